import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup, Column, Field, TextField } from "@/design-system";

import type { FormTextBinding } from "./FormTextField";

interface FormChoiceFieldProps<Values extends FieldValues, Output> extends FormTextBinding<
  Values,
  Output
> {
  label: string;
  /** The label of the input for the user's own text. */
  customLabel: string;
  listKeys: readonly string[];
  formatKey: (key: string) => string;
  /** "scroll" keeps a long list on one line. */
  layout?: "wrap" | "scroll";
}

/** Holds either a key of a translated list, chosen with one tap, or the user's own text. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  customLabel,
  listKeys,
  formatKey,
  layout,
}: FormChoiceFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const isCustom = hasChosenCustom || (value !== "" && !listKeys.includes(value));

  function changeValue(nextValue: string, isCustomValue: boolean): void {
    setHasChosenCustom(isCustomValue);
    onChange(nextValue);
  }

  return (
    <Column gap="sm">
      <Field label={label}>
        <ChipGroup layout={layout}>
          {listKeys.map((key) => {
            const isSelected = !isCustom && key === value;
            return (
              <Chip
                key={key}
                label={formatKey(key)}
                isSelected={isSelected}
                onPress={() => changeValue(isSelected ? "" : key, false)}
              />
            );
          })}
          <Chip
            label={t("common.other")}
            isSelected={isCustom}
            onPress={() => changeValue(isCustom ? value : "", true)}
          />
        </ChipGroup>
      </Field>
      {isCustom && (
        <TextField
          ref={ref}
          label={customLabel}
          autoFocus={hasChosenCustom}
          value={value}
          onChangeText={(text) => changeValue(text, true)}
          onBlur={onBlur}
          error={error?.message}
        />
      )}
    </Column>
  );
}
