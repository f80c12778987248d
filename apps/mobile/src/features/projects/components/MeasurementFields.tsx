import { useState, type ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { Chip, ChipGroup, Field, ListCard } from "@/design-system";
import { MAX_MEASUREMENT_COUNT, type Project } from "@/domain/schemas/project";
import { isListKey, MEASUREMENT_LABELS } from "@/domain/vocabulary";
import { useFormatters } from "@/i18n/LanguageProvider";
import { createLengthInput } from "@/shared/forms/lengthInput";
import { usePreferencesStore } from "@/stores/AppStores";

import type { ProjectFormControl } from "../projectForm";
import { MeasurementInputRow } from "./MeasurementInputRow";
import { MeasurementsOffer } from "./MeasurementsOffer";

interface MeasurementFieldsProps {
  control: ProjectFormControl;
  /** An earlier project whose measurements are offered. */
  measuredProject: Project | null;
}

export function MeasurementFields({
  control,
  measuredProject,
}: MeasurementFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurementLabel } = useFormatters();
  const preferredUnit = usePreferencesStore((state) => state.preferences.preferredUnit);
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: "measurements",
    keyName: "key",
  });
  const [activeId, setActiveId] = useState<string | null>(null);
  const unusedLabels = MEASUREMENT_LABELS.filter((label) =>
    fields.every((field) => field.label !== label)
  );

  function addMeasurement(label: string): void {
    const id = createUuid();
    setActiveId(id);
    append(
      { id, label, value: createLengthInput(null, preferredUnit) },
      { focusName: `measurements.${fields.length}.${label === "" ? "label" : "value"}` }
    );
  }

  return (
    <>
      {measuredProject && (
        <MeasurementsOffer control={control} project={measuredProject} onAccept={replace} />
      )}
      <Field label={t("projects.measurements.title")}>
        {fields.length > 0 && (
          <ListCard>
            {fields.map(({ key, id, label }, index) => (
              <MeasurementInputRow
                key={key}
                control={control}
                index={index}
                hasCustomLabel={!isListKey(MEASUREMENT_LABELS, label)}
                isActive={id === activeId}
                onActivate={() => setActiveId(id)}
                onRemove={() => remove(index)}
              />
            ))}
          </ListCard>
        )}
        {fields.length < MAX_MEASUREMENT_COUNT && (
          <ChipGroup layout="scroll">
            {unusedLabels.map((label) => (
              <Chip
                key={label}
                label={t("projects.measurements.add", { label: formatMeasurementLabel(label) })}
                onPress={() => addMeasurement(label)}
              />
            ))}
            <Chip
              label={t("projects.measurements.add", { label: t("common.other") })}
              onPress={() => addMeasurement("")}
            />
          </ChipGroup>
        )}
      </Field>
    </>
  );
}
