import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Icon, ListCard, ListRow, Section, type Tone } from "@/design-system";
import { toCalendarDate } from "@/domain/calendarDate";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";
import type { Review } from "@/domain/schemas/review";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { AppNavigation } from "@/navigation/types";

const STATUS_TONES: Record<Review["status"], Tone> = {
  pending: "info",
  done: "success",
  failed: "error",
};

interface ReviewsSectionProps {
  records: ProjectRecords;
  fittingId: string;
}

export function ReviewsSection({ records, fittingId }: ReviewsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation<AppNavigation>();
  const reviews = filterByFitting(records.reviews, fittingId).reverse();
  if (reviews.length === 0) return null;
  return (
    <Section title={t("reviews.listTitle")}>
      <ListCard>
        {reviews.map((review) => (
          <ListRow
            key={review.id}
            title={t("reviews.title")}
            subtitle={formatDate(toCalendarDate(new Date(review.createdAt)))}
            leading={<Icon name="sparkles-outline" color="primary" />}
            trailing={
              <Badge
                tone={STATUS_TONES[review.status]}
                label={t(`reviews.status.${review.status}`)}
              />
            }
            onPress={() =>
              navigation.navigate("ReviewResult", {
                projectId: records.project.id,
                reviewId: review.id,
              })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
