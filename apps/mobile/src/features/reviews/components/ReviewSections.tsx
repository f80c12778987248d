import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard, NumberPin, Row, Section, spacing, Text } from "@/design-system";
import type { Review } from "@/domain/schemas/review";

import { SuggestionCard } from "./SuggestionCard";

export function ReviewSections({
  projectId,
  review,
}: {
  projectId: string;
  review: Review;
}): ReactElement {
  const { t } = useTranslation();
  const suggestions = review.suggestedIssues;
  const acceptedCount = suggestions.filter(
    (suggestion) => suggestion.decision === "accepted"
  ).length;
  return (
    <>
      <TextSection title={t("reviews.result.evidence")} paragraphs={review.evidence} />
      <Section
        title={t("reviews.result.issues")}
        detail={t("reviews.result.acceptedCount", {
          count: acceptedCount,
          total: suggestions.length,
        })}
      >
        {suggestions.map((suggestion, suggestionIndex) => (
          <SuggestionCard
            key={suggestionIndex}
            projectId={projectId}
            reference={{ reviewId: review.id, suggestionIndex }}
            suggestion={suggestion}
          />
        ))}
      </Section>
      <TextSection title={t("reviews.result.plans")} paragraphs={review.plans} isNumbered />
      <TextSection title={t("reviews.result.fabricNotes")} paragraphs={review.fabricNotes} />
      <TextSection title={t("reviews.result.nextSteps")} paragraphs={review.nextSteps} />
    </>
  );
}

interface TextSectionProps {
  title: string;
  paragraphs: readonly string[];
  isNumbered?: boolean;
}

function TextSection({ title, paragraphs, isNumbered }: TextSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      {paragraphs.length === 0 ? (
        <Text variant="secondary" color="textTertiary">
          {t("reviews.result.emptySection")}
        </Text>
      ) : (
        <ListCard>
          {paragraphs.map((paragraph, index) => (
            <Row key={index} gap="md" align="flex-start" style={styles.paragraph}>
              {isNumbered && <NumberPin number={index + 1} />}
              <Text variant="secondary" color="textSecondary" selectable>
                {paragraph}
              </Text>
            </Row>
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: spacing.md },
});
