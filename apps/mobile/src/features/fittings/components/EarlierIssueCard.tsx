import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionSheet, Card, SegmentedControl, spacing, type SheetAction } from "@/design-system";
import { hasUnrevertedAlteration } from "@/domain/alterations";
import {
  listResolutionCandidates,
  recordFollowUpResult,
  resolveIssueWithAlteration,
} from "@/domain/followUpResults";
import { findFollowUpResult, findResolvingFitting } from "@/domain/issueHistory";
import { followUpResultSchema, type FollowUpResult, type Issue } from "@/domain/schemas/issue";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { AppNavigation } from "@/navigation/types";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";

import type { FittingProps } from "./FittingProps";
import { IssueRow } from "./IssueRow";

/** An issue of an earlier round, with one tap for how it looks at this one. */
export function EarlierIssueCard({
  records,
  fitting,
  issue,
}: FittingProps & { issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useNavigation<AppNavigation>();
  const updateProject = useProjectUpdate(fitting.projectId);
  const [isChoosingAlteration, setIsChoosingAlteration] = useState(false);
  const reference = { issueId: issue.id, fittingId: fitting.id };
  const savedResult = findFollowUpResult(issue, fitting.id);
  const candidates = listResolutionCandidates(records, fitting.id);

  function saveResult(result: FollowUpResult | null): Promise<boolean> {
    return updateProject((current) => recordFollowUpResult(current, reference, result));
  }

  async function resolveInEditor(): Promise<void> {
    if (await saveResult("resolved")) {
      navigation.navigate("IssueEditor", { projectId: fitting.projectId, ...reference });
    }
  }

  async function selectResult(result: FollowUpResult): Promise<void> {
    const needsAlteration =
      result === "resolved" && !hasUnrevertedAlteration(records.alterations, issue.id);
    if (result === savedResult) await saveResult(null);
    else if (!needsAlteration) await saveResult(result);
    else if (candidates.length > 0) setIsChoosingAlteration(true);
    else await resolveInEditor();
  }

  function describeStatus(): string {
    const resolvingFitting = findResolvingFitting(records, issue);
    if (!resolvingFitting) return t(`vocabulary.issueStatus.${issue.status}`);
    return issue.status === "fixed"
      ? t("fittings.detail.solvedAtRound", { round: resolvingFitting.round })
      : t("fittings.detail.changeMissing");
  }

  const candidateActions = candidates.map((alteration): SheetAction => ({
    label: joinDetails([alteration.description, formatAmount(alteration)]),
    icon: "cut-outline",
    onPress: () =>
      updateProject((current) => resolveIssueWithAlteration(current, reference, alteration.id)),
  }));
  return (
    <Card style={styles.card}>
      <IssueRow records={records} fitting={fitting} issue={issue} detail={describeStatus()} />
      <SegmentedControl
        label={issue.title}
        options={followUpResultSchema.options.map((value) => ({
          value,
          label: t(`vocabulary.followUpResult.${value}`),
        }))}
        value={savedResult}
        onChange={selectResult}
      />
      {isChoosingAlteration && (
        <ActionSheet
          title={t("fittings.detail.chooseSolution")}
          actions={[
            ...candidateActions,
            { label: t("fittings.detail.otherSolution"), icon: "add", onPress: resolveInEditor },
          ]}
          onClose={() => setIsChoosingAlteration(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
});
