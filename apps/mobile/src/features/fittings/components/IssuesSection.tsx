import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, ListCard, ListRow, Section, Text } from "@/design-system";
import { issueStatusSchema, type Issue } from "@/domain/schemas/issue";
import { useFormatters } from "@/i18n/LanguageProvider";
import { PriorityBadge } from "@/shared/components/StatusBadges";

export function IssuesSection({ issues }: { issues: readonly Issue[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatBodyArea } = useFormatters();
  if (issues.length === 0) return null;
  const groups = issueStatusSchema.options
    .map((status) => ({ status, issues: issues.filter((issue) => issue.status === status) }))
    .filter((group) => group.issues.length > 0);
  return (
    <Section title={t("fittings.detail.issues")}>
      {groups.map((group) => (
        <Column key={group.status} gap="sm">
          <Text
            variant="overline"
            color="textTertiary"
          >{`${t(`vocabulary.issueStatus.${group.status}`)} · ${group.issues.length}`}</Text>
          <ListCard>
            {group.issues.map((issue) => (
              <ListRow
                key={issue.id}
                title={issue.title}
                subtitle={formatBodyArea(issue.area)}
                trailing={<PriorityBadge priority={issue.priority} />}
              />
            ))}
          </ListCard>
        </Column>
      ))}
    </Section>
  );
}
