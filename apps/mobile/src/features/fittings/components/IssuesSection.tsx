import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, ListCard, Section, Text } from "@/design-system";
import { listFittingChain } from "@/domain/fittingChain";
import { listEarlierIssues } from "@/domain/issueHistory";
import { isIssueUnresolved } from "@/domain/issues";
import { filterByFitting } from "@/domain/recordList";
import { issueStatusSchema } from "@/domain/schemas/issue";
import type { AppNavigation } from "@/navigation/types";

import { EarlierIssueCard } from "./EarlierIssueCard";
import type { FittingProps } from "./FittingProps";
import { IssueRow } from "./IssueRow";

/** The round's own issues by status, then those of earlier rounds by the round that found them. */
export function IssuesSection({ records, fitting }: FittingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const ownIssues = filterByFitting(records.issues, fitting.id);
  const earlierIssues = listEarlierIssues(records, fitting);
  const statusGroups = issueStatusSchema.options
    .map((status) => ({ status, issues: ownIssues.filter((issue) => issue.status === status) }))
    .filter(({ issues }) => issues.length > 0);
  const roundGroups = listFittingChain(records.fittings, fitting.previousFittingId)
    .map(({ id, round }) => ({ round, issues: filterByFitting(earlierIssues, id) }))
    .filter(({ issues }) => issues.length > 0);

  function addIssue(): void {
    navigation.navigate("IssueEditor", { projectId: fitting.projectId, fittingId: fitting.id });
  }

  return (
    <Section
      title={t("fittings.detail.issues")}
      action={{ label: t("fittings.detail.addIssue"), onPress: addIssue }}
    >
      {ownIssues.length + earlierIssues.length === 0 && (
        <Text variant="secondary" color="textTertiary">
          {t("fittings.detail.noIssues")}
        </Text>
      )}
      {statusGroups.map(({ status, issues }) => (
        <IssueGroup
          key={status}
          title={`${t(`vocabulary.issueStatus.${status}`)} · ${issues.length}`}
        >
          <ListCard>
            {issues.map((issue) => (
              <IssueRow key={issue.id} records={records} fitting={fitting} issue={issue} />
            ))}
          </ListCard>
        </IssueGroup>
      ))}
      {roundGroups.map(({ round, issues }) => (
        <IssueGroup
          key={round}
          title={
            issues.some(isIssueUnresolved)
              ? t("fittings.detail.stillOpenFromRound", { round })
              : t("fittings.detail.fromRound", { round })
          }
        >
          {issues.map((issue) => (
            <EarlierIssueCard key={issue.id} records={records} fitting={fitting} issue={issue} />
          ))}
        </IssueGroup>
      ))}
    </Section>
  );
}

function IssueGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="overline" color="textTertiary" role="heading">
        {title}
      </Text>
      <Column gap="md">{children}</Column>
    </Column>
  );
}
