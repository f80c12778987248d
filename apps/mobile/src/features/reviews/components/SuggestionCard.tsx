import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge, Button, Card, Row, spacing, Text } from "@/design-system";
import {
  acceptSuggestion,
  setSuggestionDecision,
  type SuggestionReference,
} from "@/domain/reviews";
import type { SuggestedIssue } from "@/domain/schemas/review";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { AppNavigation } from "@/navigation/types";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";

import { SuggestionHeader } from "./SuggestionHeader";

interface SuggestionCardProps {
  projectId: string;
  fittingId: string;
  reference: SuggestionReference;
  suggestion: SuggestedIssue;
}

export function SuggestionCard({
  projectId,
  fittingId,
  reference,
  suggestion: { title, area, description, confidence, decision },
}: SuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatBodyArea } = useFormatters();
  const navigation = useNavigation<AppNavigation>();
  const updateProject = useProjectUpdate(projectId);
  const confidenceLabel = t(`reviews.confidence.${confidence}`);

  /** Names the suggestion in each accessible label, since every card has the same buttons. */
  function getButtonProps(label: string): { label: string; "aria-label": string; size: "small" } {
    return { label, "aria-label": `${label}: ${title}`, size: "small" };
  }

  function changeDecision(nextDecision: SuggestedIssue["decision"]): void {
    void updateProject((records) => setSuggestionDecision(records, reference, nextDecision));
  }

  if (decision === "accepted") {
    return (
      <Card>
        <SuggestionHeader
          title={title}
          subtitle={joinDetails([formatBodyArea(area), confidenceLabel])}
          trailing={<Badge tone="success" icon="checkmark" label={t("reviews.result.accepted")} />}
        />
      </Card>
    );
  }
  if (decision === "dismissed") {
    return (
      <Card>
        <SuggestionHeader
          title={title}
          isMuted
          subtitle={joinDetails([formatBodyArea(area), t("reviews.result.dismissed")])}
          trailing={
            <Button
              {...getButtonProps(t("common.undo"))}
              variant="text"
              onPress={() => changeDecision("open")}
              style={styles.undo}
            />
          }
        />
      </Card>
    );
  }
  return (
    <Card>
      <SuggestionHeader
        title={title}
        subtitle={formatBodyArea(area)}
        trailing={<Badge tone="primary" label={confidenceLabel} />}
      />
      {description !== "" && (
        <Text variant="secondary" color="textSecondary" selectable>
          {description}
        </Text>
      )}
      <Row wrap gap="sm">
        <Button
          {...getButtonProps(t("reviews.result.accept"))}
          onPress={() =>
            updateProject((records, context) => acceptSuggestion(records, reference, context))
          }
          style={styles.action}
        />
        <Button
          {...getButtonProps(t("common.edit"))}
          variant="secondary"
          onPress={() =>
            navigation.navigate("IssueEditor", { projectId, fittingId, suggestion: reference })
          }
          style={styles.action}
        />
        <Button
          {...getButtonProps(t("reviews.result.dismiss"))}
          variant="neutral"
          onPress={() => changeDecision("dismissed")}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: "30%" },
  // Aligns the label with the badges of the other cards and keeps the 44-point touch target.
  undo: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
