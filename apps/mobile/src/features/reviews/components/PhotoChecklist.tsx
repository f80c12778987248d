import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
// On Android, the sheet's pan gesture takes the touches of React Native's own ScrollView.
import { ScrollView } from "react-native-gesture-handler";

import { Banner, Column, playHaptic, spacing, Text, useAnnouncement } from "@/design-system";
import {
  listSelectedMarkers,
  MAX_REVIEW_PHOTO_COUNT,
  type ReviewSelection,
} from "@/domain/reviewSelection";
import type { Photo } from "@/domain/schemas/photo";
import { joinDetails } from "@/i18n/formatters";

import { PhotoOption } from "./PhotoOption";

interface PhotoChecklistProps {
  /** The photos of one round. */
  photos: readonly Photo[];
  /** Tells the two rounds of a comparison apart. */
  roundLabel: string | undefined;
  selection: ReviewSelection;
  missingPhotoIds: readonly string[];
  onToggle: (photoId: string) => void;
  onHideFace: (photoId: string) => void;
}

export function PhotoChecklist({
  photos,
  roundLabel,
  selection,
  missingPhotoIds,
  onToggle,
  onHideFace,
}: PhotoChecklistProps): ReactElement | null {
  const { t } = useTranslation();
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);
  const maximum = MAX_REVIEW_PHOTO_COUNT;
  const limitMessage = isLimitExceeded ? t("reviews.request.photoLimit", { maximum }) : undefined;
  useAnnouncement(limitMessage);
  if (photos.length === 0) return null;

  const isSelected = (photo: Photo): boolean => selection.photoIds.includes(photo.id);
  const selectedCount = photos.filter(isSelected).length;

  function togglePhoto(photo: Photo): void {
    const exceedsLimit = selectedCount >= maximum && !isSelected(photo);
    setIsLimitExceeded(exceedsLimit);
    if (exceedsLimit) return;
    playHaptic();
    onToggle(photo.id);
  }

  return (
    <Column>
      <Text variant="overline" color="textTertiary">
        {joinDetails([
          roundLabel,
          t("reviews.request.photoCount", { count: selectedCount, maximum }),
        ])}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {photos.map((photo, index) => (
          <PhotoOption
            key={photo.id}
            photo={photo}
            label={joinDetails([
              t("photos.photoNumber", { number: index + 1 }),
              photo.viewAngle && t(`vocabulary.viewAngle.${photo.viewAngle}`),
              roundLabel,
            ])}
            markers={listSelectedMarkers(photo, selection)}
            isChecked={isSelected(photo)}
            isMissing={missingPhotoIds.includes(photo.id)}
            onToggle={() => togglePhoto(photo)}
            onHideFace={() => onHideFace(photo.id)}
          />
        ))}
      </ScrollView>
      {limitMessage && (
        <Column style={styles.limit}>
          <Banner tone="warning" message={limitMessage} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screen, marginTop: spacing.sm },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  limit: { paddingBottom: spacing.md },
});
