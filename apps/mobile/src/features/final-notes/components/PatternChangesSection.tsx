import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Card, Icon, Row, Section, StitchedCircle, Text, useToast } from "@/design-system";
import { findLatestFitting } from "@/domain/fittingChain";
import type { ProjectRecords } from "@/domain/journal";
import type { Fitting } from "@/domain/schemas/fitting";
import { joinDetails } from "@/i18n/formatters";
import { useServices } from "@/services/DeviceServices";

import { usePatternSummary } from "../hooks/usePatternSummary";
import { formatSummaryText } from "../patternSummary";
import { SummaryCard } from "./SummaryCard";

interface PatternChangesSectionProps {
  records: ProjectRecords;
  /** Without it, the section describes the latest round and says so. */
  wearableFitting: Fitting | undefined;
}

export function PatternChangesSection({
  records,
  wearableFitting,
}: PatternChangesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const fitting = wearableFitting ?? findLatestFitting(records.fittings);
  const summary = usePatternSummary(records, fitting);
  const { scope, mainGroups, otherGroups } = summary;
  const hasContent = mainGroups.length + otherGroups.length > 0;
  const warning =
    hasContent && fitting !== wearableFitting ? t("finalNotes.latestRoundWarning") : "";

  async function copySummary(): Promise<void> {
    const { name, patternSource, sizeCut } = records.project;
    const pattern = joinDetails([
      patternSource,
      sizeCut && t("vocabulary.size", { size: sizeCut }),
    ]);
    try {
      await clipboard.copyText(formatSummaryText([name, pattern, warning], summary));
      showToast({ message: t("finalNotes.copied") });
    } catch {
      showToast({ message: t("finalNotes.copyFailed"), isError: true });
    }
  }

  return (
    <Section
      title={t("finalNotes.changes")}
      action={hasContent ? { label: t("finalNotes.copy"), onPress: copySummary } : undefined}
    >
      {warning !== "" && <Banner tone="warning" icon="alert-circle-outline" message={warning} />}
      {mainGroups.length > 0 ? (
        <>
          <Text variant="secondary" color="textSecondary">
            {scope}
          </Text>
          <SummaryCard groups={mainGroups} />
        </>
      ) : (
        <Card>
          <Row gap="md">
            <StitchedCircle diameter={48}>
              <Icon name="cut-outline" color="primary" />
            </StitchedCircle>
            <Text variant="secondary" color="textSecondary">
              {scope}
            </Text>
          </Row>
        </Card>
      )}
      {otherGroups.length > 0 && <SummaryCard groups={otherGroups} isCaveat />}
    </Section>
  );
}
