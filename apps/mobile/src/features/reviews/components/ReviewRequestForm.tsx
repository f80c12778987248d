import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Banner, Button, CheckboxRow, Column, ListCard, Row, Text } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting, toggleItem } from "@/domain/recordList";
import { REVIEW_FIELD_NAMES, type ReviewFieldName } from "@/domain/reviewSelection";
import type { Fitting } from "@/domain/schemas/fitting";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { useServices } from "@/services/DeviceServices";
import { getRemainingCount, useQuota } from "@/shared/hooks/useQuota";

import { PhotoChecklist } from "./PhotoChecklist";
import { useReviewSubmission } from "../hooks/useReviewSubmission";

interface ReviewRequestFormProps {
  records: ProjectRecords;
  fitting: Fitting;
  onSent: (reviewId: string) => void;
}

export function ReviewRequestForm({
  records,
  fitting,
  onSent,
}: ReviewRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatGarmentType } = useFormatters();
  const { connectivity } = useServices();
  const { data: quota } = useQuota();
  const submitReview = useReviewSubmission(records.project, fitting);
  const photos = filterByFitting(records.photos, fitting.id);
  const fieldTexts: Record<ReviewFieldName, string> = {
    garment: joinDetails([formatGarmentType(records.project.garmentType), records.project.sizeCut]),
    patternChanges: fitting.patternChanges.trim(),
    notes: fitting.notes.trim(),
  };
  const availableNames = REVIEW_FIELD_NAMES.filter((name) => fieldTexts[name] !== "");
  const [fieldNames, setFieldNames] = useState<ReviewFieldName[]>(
    availableNames.filter((name) => name !== "notes")
  );
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [status, setStatus] = useState<"idle" | "sending" | "offline">("idle");
  const isEmpty = fieldNames.length + photoIds.length === 0;

  async function sendSelection(): Promise<void> {
    setStatus("sending");
    if (await connectivity.isOffline()) return setStatus("offline");
    const reviewId = await submitReview({
      fieldNames,
      photos: photos.filter((photo) => photoIds.includes(photo.id)),
    });
    if (reviewId) onSent(reviewId);
    else setStatus("idle");
  }

  return (
    <Column gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="title" role="heading">
          {t("reviews.request.title")}
        </Text>
        {quota && (
          <Badge
            tone="primary"
            label={t("reviews.request.remainingCount", { count: getRemainingCount(quota) })}
          />
        )}
      </Row>
      <PhotoChecklist photos={photos} selectedIds={photoIds} onChange={setPhotoIds} />
      {availableNames.length > 0 && (
        <Column gap="sm">
          <Text variant="overline" color="textTertiary">
            {t("reviews.request.details")}
          </Text>
          <ListCard>
            {availableNames.map((name) => (
              <CheckboxRow
                key={name}
                title={t(`reviews.field.${name}`)}
                subtitle={fieldTexts[name]}
                subtitleLineCount={2}
                value={fieldNames.includes(name)}
                onChange={() => setFieldNames(toggleItem(fieldNames, name))}
              />
            ))}
          </ListCard>
        </Column>
      )}
      <Banner
        icon="cloud-upload-outline"
        message={
          quota
            ? t("reviews.request.notice", { providerName: quota.providerName })
            : t("reviews.request.noticeWithoutProvider")
        }
      />
      {isEmpty && <Banner tone="warning" message={t("reviews.request.nothingSelected")} />}
      {status === "offline" && (
        <Banner tone="error" icon="cloud-offline-outline" message={t("reviews.request.offline")} />
      )}
      <Button
        label={t("reviews.request.send")}
        isDisabled={isEmpty}
        isLoading={status === "sending"}
        onPress={sendSelection}
      />
    </Column>
  );
}
