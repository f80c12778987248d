import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Icon, ListCard, ListRow, Section, type IconName, type Tone } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";
import type { Review } from "@/domain/schemas/review";
import type { AppNavigation } from "@/navigation/types";
import { useReviewCaption } from "@/shared/hooks/useReviewCaption";

const STATUS_TONES: Record<Review["status"], Tone> = {
  pending: "info",
  done: "success",
  failed: "error",
};

const KIND_ICONS: Record<Review["kind"], IconName> = {
  review: "sparkles-outline",
  compare: "git-compare-outline",
};

interface ReviewsSectionProps {
  records: ProjectRecords;
  fittingId: string;
}

export function ReviewsSection({ records, fittingId }: ReviewsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const reviews = filterByFitting(records.reviews, fittingId).reverse();
  if (reviews.length === 0) return null;
  return (
    <Section title={t("reviews.listTitle")}>
      <ListCard>
        {reviews.map((review) => (
          <ReviewRow key={review.id} records={records} review={review} />
        ))}
      </ListCard>
    </Section>
  );
}

function ReviewRow({ records, review }: { records: ProjectRecords; review: Review }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const caption = useReviewCaption(review, records.fittings);
  return (
    <ListRow
      title={t(`reviews.title.${review.kind}`)}
      subtitle={caption}
      leading={<Icon name={KIND_ICONS[review.kind]} color="primary" />}
      trailing={
        <Badge tone={STATUS_TONES[review.status]} label={t(`reviews.status.${review.status}`)} />
      }
      onPress={() =>
        navigation.navigate("ReviewResult", { projectId: records.project.id, reviewId: review.id })
      }
    />
  );
}
