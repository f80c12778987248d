import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { Section, Text, useConfirmation } from "@/design-system";
import type { Fitting } from "@/domain/schemas/fitting";
import { MAX_FABRIC_COUNT } from "@/domain/schemas/project";

import type { ProjectFormControl } from "../projectForm";
import { FabricInputCard } from "./FabricInputCard";

interface FabricFieldsProps {
  control: ProjectFormControl;
  /** The project's fittings, to confirm the removal of a fabric that one of them uses. */
  fittings: readonly Fitting[];
}

export function FabricFields({ control, fittings }: FabricFieldsProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { fields, append, remove } = useFieldArray({ control, name: "fabrics", keyName: "key" });

  function addFabric(): void {
    append(
      { id: createUuid(), name: "", fiber: "", weight: "", stretch: "", isPrivate: false },
      { focusName: `fabrics.${fields.length}.name` }
    );
  }

  async function removeFabric(fabricId: string, index: number): Promise<void> {
    const rounds = fittings
      .filter((fitting) => fitting.fabricId === fabricId)
      .map((fitting) => fitting.round);
    const canRemove =
      rounds.length === 0 ||
      (await requestConfirmation({
        title: t("projects.fabrics.removeUsed.title"),
        message: t("projects.fabrics.removeUsed.message", {
          count: rounds.length,
          rounds: rounds.join(t("common.listSeparator")),
        }),
        confirmLabel: t("projects.fabrics.removeUsed.confirm"),
        isDestructive: true,
      }));
    if (canRemove) remove(index);
  }

  const addAction = { label: t("projects.fabrics.add"), onPress: addFabric };
  return (
    <Section
      title={t("projects.fabrics.title")}
      action={fields.length < MAX_FABRIC_COUNT ? addAction : undefined}
    >
      {fields.length === 0 && (
        <Text variant="secondary" color="textTertiary">
          {t("projects.fabrics.hint")}
        </Text>
      )}
      {fields.map(({ key, id, isPrivate }, index) => (
        <FabricInputCard
          key={key}
          control={control}
          index={index}
          isInitiallyOpen={isPrivate}
          onRemove={() => removeFabric(id, index)}
        />
      ))}
    </Section>
  );
}
