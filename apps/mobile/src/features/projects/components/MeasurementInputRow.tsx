import { useMemo, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Column, spacing } from "@/design-system";
import { measurementUnitSchema } from "@/domain/schemas/project";
import { useFormatters } from "@/i18n/LanguageProvider";
import { FormLengthField } from "@/shared/forms/FormLengthField";
import { FormTextField } from "@/shared/forms/FormTextField";

import { createMeasurementInputSchema, type ProjectFormControl } from "../projectForm";
import { MeasurementRow } from "./MeasurementRow";

interface MeasurementInputRowProps {
  control: ProjectFormControl;
  index: number;
  hasCustomLabel: boolean;
  isActive: boolean;
  onActivate: () => void;
  onRemove: () => void;
}

/** Shows its inputs while it is the active row, and otherwise collapses to one line. */
export function MeasurementInputRow({
  control,
  index,
  hasCustomLabel,
  isActive,
  onActivate,
  onRemove,
}: MeasurementInputRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurementLabel } = useFormatters();
  const path = `measurements.${index}` as const;
  const input = useWatch({ control, name: path });
  const result = useMemo(() => createMeasurementInputSchema(t), [t]).safeParse(input);
  // A row left invalid stays expanded, so that its error shows and a correction is not cut short.
  const [wasLeftInvalid, setWasLeftInvalid] = useState(false);
  if (!isActive && !result.success && !wasLeftInvalid) setWasLeftInvalid(true);
  const title = formatMeasurementLabel(input.label) || t("projects.measurements.customValue");

  if (!isActive && !wasLeftInvalid) {
    return <MeasurementRow label={title} length={result.data ?? null} onPress={onActivate} />;
  }
  return (
    <Column gap="xs" style={styles.inputs}>
      {hasCustomLabel && (
        <FormTextField
          control={control}
          name={`${path}.label`}
          label={t("projects.measurements.customLabel")}
          placeholder={t("projects.measurements.customLabelPlaceholder")}
        />
      )}
      <FormLengthField
        control={control}
        name={`${path}.value`}
        label={hasCustomLabel ? t("projects.measurements.customValue") : title}
        units={measurementUnitSchema.options}
      />
      <Button
        variant="neutral"
        size="small"
        icon="trash-outline"
        label={t("projects.measurements.remove")}
        aria-label={t("projects.measurements.removeNamed", { label: title })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  inputs: { paddingTop: spacing.md },
  removeButton: { alignSelf: "flex-end", marginRight: -spacing.md },
});
