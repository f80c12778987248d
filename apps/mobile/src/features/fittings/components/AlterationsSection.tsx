import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Disclosure, ListCard, Section, Text } from "@/design-system";
import { listTriedAlterations } from "@/domain/alterationHistory";
import { listRoundAlterations } from "@/domain/alterations";
import type { Alteration } from "@/domain/schemas/alteration";
import type { AppNavigation } from "@/navigation/types";
import { AlterationRow } from "@/shared/components/AlterationRow";

import type { FittingProps } from "./FittingProps";

/** The changes made or undone at the round, and the earlier ones that it was sewn with. */
export function AlterationsSection({ records, fitting }: FittingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const alterations = listRoundAlterations(records.alterations, fitting.id);
  const triedAlterations = listTriedAlterations(records, fitting.id);

  function openEditor(alterationId?: string): void {
    const { projectId, id: fittingId } = fitting;
    navigation.navigate("AlterationEditor", { projectId, fittingId, alterationId });
  }

  function renderRow(alteration: Alteration): ReactElement {
    return (
      <AlterationRow
        key={alteration.id}
        alteration={alteration}
        fittings={records.fittings}
        onPress={() => openEditor(alteration.id)}
      />
    );
  }

  return (
    <Section
      title={t("fittings.detail.changes")}
      action={{ label: t("fittings.detail.addChange"), onPress: () => openEditor() }}
    >
      {alterations.length > 0 ? (
        <ListCard>{alterations.map(renderRow)}</ListCard>
      ) : (
        <Text variant="secondary" color="textTertiary">
          {t("fittings.detail.noChanges")}
        </Text>
      )}
      {triedAlterations.length > 0 && (
        <Disclosure label={t("fittings.detail.triedChanges", { count: triedAlterations.length })}>
          <ListCard>{triedAlterations.map(renderRow)}</ListCard>
        </Disclosure>
      )}
    </Section>
  );
}
