import { useMemo, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup, Column, Section, TextField } from "@/design-system";
import { findWearer, indexWearers, suggestWearerNames } from "@/domain/wearers";
import { useJournalStore } from "@/stores/AppStores";

import type { ProjectFormControl } from "../projectForm";
import { MeasurementFields } from "./MeasurementFields";

interface WearerFieldsProps {
  control: ProjectFormControl;
  /** Whether to offer a known wearer's latest measurements. */
  offersMeasurements: boolean;
}

export function WearerFields({ control, offersMeasurements }: WearerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const journal = useJournalStore((state) => state.journal);
  const wearers = useMemo(() => indexWearers(journal), [journal]);
  const {
    field: { ref, value: wearerName, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: "wearerName" });
  const suggestedNames = suggestWearerNames(wearers, wearerName);
  const measuredProject = findWearer(wearers, wearerName)?.measuredProject ?? null;

  return (
    <Section title={t("projects.wearer.title")}>
      <Column gap="xs">
        <TextField
          ref={ref}
          label={t("projects.wearer.name")}
          placeholder={t("projects.wearer.namePlaceholder")}
          autoCapitalize="words"
          autoCorrect={false}
          value={wearerName}
          onChangeText={onChange}
          onBlur={onBlur}
          error={error?.message}
        />
        {suggestedNames.length > 0 && (
          <ChipGroup layout="scroll">
            {suggestedNames.map((name) => (
              <Chip key={name} label={name} onPress={() => onChange(name)} />
            ))}
          </ChipGroup>
        )}
      </Column>
      <MeasurementFields
        control={control}
        measuredProject={offersMeasurements ? measuredProject : null}
      />
    </Section>
  );
}
