import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Row, Text } from "@/design-system";
import { toggleItem } from "@/domain/recordList";
import { MAX_REVIEW_PHOTO_COUNT } from "@/domain/reviewSelection";
import type { Photo } from "@/domain/schemas/photo";
import { PhotoCheckbox } from "@/shared/photos/PhotoCheckbox";

interface PhotoChecklistProps {
  photos: readonly Photo[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function PhotoChecklist({
  photos,
  selectedIds,
  onChange,
}: PhotoChecklistProps): ReactElement | null {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  const isFull = selectedIds.length >= MAX_REVIEW_PHOTO_COUNT;
  return (
    <Column gap="sm">
      <Text variant="overline" color="textTertiary">
        {t("reviews.request.photoCount", {
          count: selectedIds.length,
          maximum: MAX_REVIEW_PHOTO_COUNT,
        })}
      </Text>
      <Row wrap gap="sm">
        {photos.map((photo, index) => (
          <PhotoCheckbox
            key={photo.id}
            photo={photo}
            label={t("photos.photoNumber", { number: index + 1 })}
            isChecked={selectedIds.includes(photo.id)}
            isDisabled={isFull && !selectedIds.includes(photo.id)}
            onPress={() => onChange(toggleItem(selectedIds, photo.id))}
          />
        ))}
      </Row>
    </Column>
  );
}
