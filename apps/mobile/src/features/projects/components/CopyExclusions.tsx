import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, Icon, Row, Section, Text, type IconName } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { countOmittedAlterations } from "@/domain/projectCopy";

export function CopyExclusions({ source }: { source: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const { project, fittings } = source;
  const { cancelledCount, outsideChainCount } = countOmittedAlterations(source);
  return (
    <Section title={t("projectCopy.excluded")}>
      <Card>
        <ExclusionRow icon="images-outline" text={t("projectCopy.exclusion.photos")} />
        <ExclusionRow icon="body-outline" text={t("projectCopy.exclusion.measurements")} />
        <ExclusionRow icon="document-text-outline" text={t("projectCopy.exclusion.notes")} />
        {project.wearerName !== "" && (
          <ExclusionRow icon="person-outline" text={t("projectCopy.exclusion.wearer")} />
        )}
        {project.fabrics.some((fabric) => fabric.isPrivate) && (
          <ExclusionRow
            icon="lock-closed-outline"
            text={t("projectCopy.exclusion.privateFabrics")}
          />
        )}
        {fittings.length > 0 && (
          <ExclusionRow icon="shirt-outline" text={t("projectCopy.exclusion.fittings")} />
        )}
        {cancelledCount > 0 && (
          <ExclusionRow
            icon="swap-horizontal-outline"
            text={t("projectCopy.exclusion.cancelledChanges", { count: cancelledCount })}
          />
        )}
        {outsideChainCount > 0 && (
          <ExclusionRow
            icon="git-branch-outline"
            text={t("projectCopy.exclusion.otherChanges", { count: outsideChainCount })}
          />
        )}
      </Card>
    </Section>
  );
}

/** Screen readers do not announce a strikethrough, so the label says that the item is excluded. */
function ExclusionRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="group"
      aria-label={t("projectCopy.excludedLabel", { item: text })}
      gap="md"
    >
      <Icon name={icon} color="textTertiary" />
      <Text color="textTertiary" style={styles.excludedText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  excludedText: { textDecorationLine: "line-through" },
});
