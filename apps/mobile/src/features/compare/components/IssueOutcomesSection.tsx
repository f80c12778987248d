import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, ListRow, type IconName, type Tone } from "@/design-system";
import { compareIssues, type IssueOutcome } from "@/domain/fittingComparison";
import { findFollowUpResult } from "@/domain/issueHistory";
import { findById } from "@/domain/recordList";
import type { Issue } from "@/domain/schemas/issue";
import { joinDetails } from "@/i18n/formatters";

import { ListSection } from "./ListSection";
import type { PairProps } from "./PairProps";

const OUTCOME_BADGES: Record<IssueOutcome, { tone: Tone; icon?: IconName }> = {
  resolved: { tone: "success", icon: "checkmark" },
  unresolved: { tone: "warning" },
  new: { tone: "primary", icon: "add" },
  wontfix: { tone: "info" },
  unchecked: { tone: "info" },
};

export function IssueOutcomesSection({ records, pair }: PairProps): ReactElement {
  const { t } = useTranslation();
  const comparedIssues = compareIssues(records, pair);

  function formatHistory(issue: Issue): string {
    const foundAt = findById(records.fittings, issue.fittingId);
    const result = findFollowUpResult(issue, pair.later.id);
    return joinDetails([
      foundAt && t("compare.issues.foundInRound", { round: foundAt.round }),
      result &&
        result !== "resolved" &&
        t(`compare.issues.result.${result}`, { round: pair.later.round }),
    ]);
  }

  return (
    <ListSection title={t("compare.issues.title")} emptyMessage={t("compare.issues.none")}>
      {comparedIssues.map(({ issue, outcome }) => (
        <View key={issue.id} accessible>
          <ListRow
            title={issue.title}
            subtitle={formatHistory(issue)}
            trailing={
              <Badge {...OUTCOME_BADGES[outcome]} label={t(`compare.issues.outcome.${outcome}`)} />
            }
          />
        </View>
      ))}
    </ListSection>
  );
}
