import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Button, Card, Column, Row, Text } from "@/design-system";
import {
  acceptSuggestion,
  setSuggestionDecision,
  type SuggestionReference,
} from "@/domain/reviews";
import type { SuggestedIssue } from "@/domain/schemas/review";
import { useFormatters } from "@/i18n/LanguageProvider";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";

interface SuggestionCardProps {
  projectId: string;
  reference: SuggestionReference;
  suggestion: SuggestedIssue;
}

export function SuggestionCard({
  projectId,
  reference,
  suggestion,
}: SuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatBodyArea } = useFormatters();
  const updateProject = useProjectUpdate(projectId);
  const { title, area, description, confidence, decision } = suggestion;

  function changeDecision(nextDecision: SuggestedIssue["decision"]): void {
    void updateProject((records) => setSuggestionDecision(records, reference, nextDecision));
  }

  return (
    <Card>
      <Row gap="sm">
        <Column fill>
          <Text variant="bodyStrong" color={decision === "dismissed" ? "textTertiary" : "text"}>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatBodyArea(area)}
          </Text>
        </Column>
        {decision === "open" && (
          <Badge tone="primary" label={t(`reviews.confidence.${confidence}`)} />
        )}
        {decision === "accepted" && (
          <Badge tone="success" icon="checkmark" label={t("reviews.result.accepted")} />
        )}
        {decision === "dismissed" && (
          <Button
            variant="text"
            size="small"
            label={t("common.undo")}
            onPress={() => changeDecision("open")}
          />
        )}
      </Row>
      {decision === "open" && (
        <>
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
          <Row wrap gap="sm">
            <Button
              grow
              size="small"
              label={t("reviews.result.accept")}
              aria-label={`${t("reviews.result.accept")}: ${title}`}
              onPress={() =>
                updateProject((records, context) => acceptSuggestion(records, reference, context))
              }
            />
            <Button
              grow
              size="small"
              variant="neutral"
              label={t("reviews.result.dismiss")}
              onPress={() => changeDecision("dismissed")}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
