import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Icon, Row, sizes, spacing, Text, Touchable } from "@/design-system";
import type { Marker, Photo } from "@/domain/schemas/photo";
import { PhotoCheckbox } from "@/shared/photos/PhotoCheckbox";

import { ThumbnailPins } from "./ThumbnailPins";

interface PhotoOptionProps {
  photo: Photo;
  label: string;
  /** The markers that the uploaded copy would show. */
  markers: readonly Marker[];
  isChecked: boolean;
  isMissing: boolean;
  onToggle: () => void;
  onHideFace: () => void;
}

export function PhotoOption({
  photo,
  label,
  markers,
  isChecked,
  isMissing,
  onToggle,
  onHideFace,
}: PhotoOptionProps): ReactElement {
  const { t } = useTranslation();
  const actionLabel = t(`reviews.request.${photo.faceHidden ? "faceHidden" : "hideFace"}`);
  const actionColor = photo.faceHidden ? "textTertiary" : "primary";
  return (
    <Column align="flex-start">
      <PhotoCheckbox
        photo={photo}
        label={label}
        isChecked={isChecked}
        isMissing={isMissing}
        onPress={onToggle}
      >
        {!isMissing && <ThumbnailPins markers={markers} />}
      </PhotoCheckbox>
      {isMissing ? (
        <Row style={styles.caption}>
          <Text variant="captionStrong" color="error">
            {t("photos.missingFile")}
          </Text>
        </Row>
      ) : (
        <Touchable
          aria-label={`${actionLabel}: ${label}`}
          onPress={onHideFace}
          style={styles.caption}
        >
          {!photo.faceHidden && <Icon name="eye-off-outline" size={14} color={actionColor} />}
          <Text variant="captionStrong" color={actionColor}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingBottom: spacing.md,
  },
});
