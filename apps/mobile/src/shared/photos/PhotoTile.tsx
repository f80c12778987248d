import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  ColorSchemeContext,
  Icon,
  overlayColors,
  radii,
  sizes,
  spacing,
  Touchable,
  type IconName,
} from "@/design-system";
import type { Photo } from "@/domain/schemas/photo";

import { PhotoImage } from "./PhotoImage";
import { usePhotoLabel } from "./usePhotoLabel";
import { ViewAngleLabel } from "./ViewAngleLabel";

export const TILE_SIZE = { width: 104, minHeight: 136 };
const BADGE_INSET = 6;

interface PhotoTileProps {
  photo: Photo;
  number: number;
  onEdit: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photo, number, onEdit, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const getPhotoLabel = usePhotoLabel();
  return (
    <View>
      <Touchable
        aria-label={getPhotoLabel(t("photos.editPhoto", { number }), photo)}
        onPress={onEdit}
      >
        <PhotoImage fileName={photo.thumbnailUri} style={TILE_SIZE}>
          <ViewAngleLabel viewAngle={photo.viewAngle} />
          {photo.faceHidden && (
            <View style={styles.maskStatus}>
              <IconBadge icon="eye-off" />
            </View>
          )}
        </PhotoImage>
      </Touchable>
      <Touchable
        aria-label={t("photos.removePhoto", { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <IconBadge icon="close" />
      </Touchable>
    </View>
  );
}

function IconBadge({ icon }: { icon: IconName }): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.badge}>
        <Icon name={icon} size={16} />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  maskStatus: { position: "absolute", top: BADGE_INSET, left: BADGE_INSET },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: BADGE_INSET,
  },
  badge: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: overlayColors.label },
});
