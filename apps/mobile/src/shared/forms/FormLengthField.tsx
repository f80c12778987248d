import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipGroup, Column, SegmentedControl, TextField } from "@/design-system";
import { LENGTH_UNITS, type LengthUnit } from "@/domain/length";

import type { LengthInput } from "./lengthInput";

const FRACTION_GLYPHS = ["⅛", "¼", "⅜", "½", "⅝", "¾", "⅞"];

interface FormLengthFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, LengthInput>;
  label: string;
  units?: readonly LengthUnit[];
}

/** A length as sewists type it, with its unit and, in inches, fraction keys. */
export function FormLengthField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  units = LENGTH_UNITS,
}: FormLengthFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const input: LengthInput = value;
  const unitOptions = units.map((unit) => ({ value: unit, label: t(`vocabulary.unit.${unit}`) }));
  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label={label}
        // The decimal keypad has no slash.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        autoCapitalize="none"
        value={input.text}
        onChangeText={(text) => onChange({ ...input, text })}
        onBlur={onBlur}
        error={error?.message}
        trailing={
          <View style={styles.units}>
            <SegmentedControl
              label={t("common.unit")}
              options={unitOptions}
              value={input.unit}
              onChange={(unit) => onChange({ ...input, unit })}
            />
          </View>
        }
      />
      {input.unit === "in" && (
        <ChipGroup>
          {FRACTION_GLYPHS.map((glyph) => (
            <Chip
              key={glyph}
              label={glyph}
              onPress={() => onChange({ ...input, text: input.text.replace(/[¼-¾⅛-⅞]?$/, glyph) })}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  units: { padding: 1 },
});
