import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Card, Column, Row, Text } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { getSentSelection, listSelectedMarkers } from "@/domain/reviewSelection";
import type { Review } from "@/domain/schemas/review";
import { useReviewCaption } from "@/shared/hooks/useReviewCaption";
import { PhotoImage } from "@/shared/photos/PhotoImage";

import { ThumbnailPins } from "./ThumbnailPins";

const THUMBNAIL_WIDTH = 72;

interface SentSummaryProps {
  records: ProjectRecords;
  review: Review;
}

/** The photos and the names of the details in a review's request. */
export function SentSummary({ records, review }: SentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const caption = useReviewCaption(review, records.fittings);
  const selection = getSentSelection(review);
  const photos = records.photos.filter((photo) => selection.photoIds.includes(photo.id));
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong" role="heading">
          {t(`reviews.sent.title.${review.status}`)}
        </Text>
        <Text variant="caption" color="textTertiary">
          {caption}
        </Text>
      </Column>
      {photos.length > 0 && (
        <Column gap="sm">
          <Row
            wrap
            gap="sm"
            accessible
            role="img"
            aria-label={t("reviews.sent.photoCount", { count: photos.length })}
          >
            {photos.map((photo) => (
              <PhotoImage
                key={photo.id}
                fileName={photo.thumbnailUri}
                style={{ width: THUMBNAIL_WIDTH, aspectRatio: photo.width / photo.height }}
              >
                <ThumbnailPins markers={listSelectedMarkers(photo, selection)} />
              </PhotoImage>
            ))}
          </Row>
          {review.status === "done" && (
            <Text variant="caption" color="textTertiary">
              {t("reviews.sent.photoNote")}
            </Text>
          )}
        </Column>
      )}
      {selection.fieldNames.length > 0 && (
        <Row wrap gap="sm">
          {selection.fieldNames.map((name) => (
            <Badge key={name} tone="info" label={t(`reviews.field.${name}`)} />
          ))}
        </Row>
      )}
    </Card>
  );
}
