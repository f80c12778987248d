import { useTranslation } from "react-i18next";

import { findById } from "@/domain/recordList";
import type { Fitting } from "@/domain/schemas/fitting";
import type { Review } from "@/domain/schemas/review";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";

/** Returns when the review was requested, after the two rounds if it is a comparison. */
export function useReviewCaption(review: Review, fittings: readonly Fitting[]): string {
  const { t } = useTranslation();
  const { formatTimestampDate, formatTime } = useFormatters();
  const fitting = findById(fittings, review.fittingId);
  const compareFitting = findById(fittings, review.compareFittingId);
  return joinDetails([
    fitting &&
      compareFitting &&
      t("reviews.comparedRounds", { earlier: compareFitting.round, later: fitting.round }),
    formatTimestampDate(review.createdAt),
    formatTime(new Date(review.createdAt)),
  ]);
}
