import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Badge,
  Card,
  Column,
  createStyles,
  radii,
  Row,
  Section,
  spacing,
  StitchLine,
  Text,
  type Tone,
} from "@/design-system";
import type { IssueHistoryEntry } from "@/domain/issueHistory";
import type { FollowUpResult } from "@/domain/schemas/issue";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";

const RESULT_TONES: Record<FollowUpResult, Tone> = {
  worsened: "error",
  unchanged: "warning",
  improved: "success",
  resolved: "success",
};

/** The issue's changes and checks, round by round. */
export function IssueHistory({ entries }: { entries: readonly IssueHistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatRound } = useFormatters();
  const styles = useStyles();
  return (
    <Section title={t("issues.history.title")}>
      <Card style={styles.card}>
        {entries.map(
          ({ round, isOrigin, result, revertedAlterations, addedAlterations }, index) => (
            <Row key={round ?? 0} gap="md" align="stretch">
              <Column gap="xs" align="center">
                <View style={styles.dot} />
                {index < entries.length - 1 && <StitchLine isVertical />}
              </Column>
              <Column fill gap="xs" style={styles.entry}>
                <Row wrap gap="sm" justify="space-between">
                  <Text variant="bodyStrong">{formatRound(round)}</Text>
                  {isOrigin && <Badge tone="info" label={t("issues.history.found")} />}
                  {result && (
                    <Badge
                      tone={RESULT_TONES[result]}
                      icon={result === "resolved" ? "checkmark" : undefined}
                      label={t(`vocabulary.followUpResult.${result}`)}
                    />
                  )}
                </Row>
                {addedAlterations.map((alteration) => (
                  <Text key={alteration.id} variant="secondary" color="textSecondary">
                    {joinDetails([alteration.description, formatAmount(alteration)])}
                  </Text>
                ))}
                {revertedAlterations.map(({ id, description }) => (
                  <Text key={id} variant="secondary" color="textTertiary">
                    {t("issues.history.undone", { description })}
                  </Text>
                ))}
              </Column>
            </Row>
          )
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingBottom: 0 },
  dot: {
    width: 12,
    height: 12,
    marginTop: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  entry: { paddingBottom: spacing.lg },
}));
