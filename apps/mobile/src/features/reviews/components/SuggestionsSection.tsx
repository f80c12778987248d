import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Section } from "@/design-system";
import { countSuggestions } from "@/domain/reviews";
import type { Review } from "@/domain/schemas/review";
import type { AppNavigation } from "@/navigation/types";

import { SuggestionCard } from "./SuggestionCard";

interface SuggestionsSectionProps {
  projectId: string;
  review: Review;
}

export function SuggestionsSection({ projectId, review }: SuggestionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { fittingId } = review;
  const title = t("reviews.section.issues.title");
  const total = review.suggestedIssues.length;
  if (total === 0) {
    return (
      <Section title={title}>
        <Banner
          message={t("reviews.result.noSuggestions")}
          action={{
            label: t("reviews.result.addIssue"),
            onPress: () => navigation.navigate("IssueEditor", { projectId, fittingId }),
          }}
        />
      </Section>
    );
  }
  const count = countSuggestions(review, "accepted");
  return (
    <Section title={title} detail={t("reviews.result.acceptedCount", { count, total })}>
      {review.suggestedIssues.map((suggestion, suggestionIndex) => (
        <SuggestionCard
          key={suggestionIndex}
          projectId={projectId}
          fittingId={fittingId}
          reference={{ reviewId: review.id, suggestionIndex }}
          suggestion={suggestion}
        />
      ))}
    </Section>
  );
}
