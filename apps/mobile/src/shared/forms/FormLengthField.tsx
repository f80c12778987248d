import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Column, createStyles, radii, SegmentedControl, TextField } from "@/design-system";
import { LENGTH_UNITS, type LengthUnit } from "@/domain/length";

import { FractionKeys } from "./FractionKeys";
import { getInputUnit, setInputUnit, type LengthInput } from "./lengthInput";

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
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const input: LengthInput = value;
  const inputUnit = getInputUnit(input);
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
              value={inputUnit}
              onChange={(unit) => onChange(setInputUnit(input, unit))}
            />
          </View>
        }
      />
      {inputUnit === "in" && <FractionKeys input={input} onChange={onChange} />}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  // Extends the control's track to the inner edge of the field's 1-point border.
  units: {
    alignSelf: "stretch",
    justifyContent: "center",
    padding: 1,
    borderTopRightRadius: radii.input - 1,
    borderBottomRightRadius: radii.input - 1,
    backgroundColor: colors.track,
  },
}));
