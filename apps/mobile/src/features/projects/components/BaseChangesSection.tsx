import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, Section, Text } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";
import type { AppNavigation } from "@/navigation/types";
import { AlterationRow } from "@/shared/components/AlterationRow";
import { NoteCard } from "@/shared/components/NoteCard";

/** The changes made to the pattern before round 1, or copied from another project. */
export function BaseChangesSection({ records }: { records: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { id: projectId, basePatternChanges } = records.project;
  const alterations = filterByFitting(records.alterations, null);

  function openEditor(alterationId?: string): void {
    navigation.navigate("AlterationEditor", { projectId, fittingId: null, alterationId });
  }

  return (
    <Section
      title={t("vocabulary.beforeFirstRound")}
      action={{ label: t("projects.detail.addChange"), onPress: () => openEditor() }}
    >
      {alterations.length === 0 && basePatternChanges.trim() === "" && (
        <Text variant="secondary" color="textTertiary">
          {t("projects.detail.noBaseChanges")}
        </Text>
      )}
      {alterations.length > 0 && (
        <ListCard>
          {alterations.map((alteration) => (
            <AlterationRow
              key={alteration.id}
              alteration={alteration}
              fittings={records.fittings}
              onPress={() => openEditor(alteration.id)}
            />
          ))}
        </ListCard>
      )}
      <NoteCard label={t("projects.detail.patternNotes")} text={basePatternChanges} />
    </Section>
  );
}
