import type { ReactElement } from "react";
import { useController, type FieldPath } from "react-hook-form";
import { View } from "react-native";

import { Chip, ChipGroup, Row } from "@/design-system";

import type { AlterationFormValues } from "../alterationForm";

interface OptionalChoiceProps<Value> {
  name: `alterations.${number}.${"direction" | "amountBasis" | "bodySide"}`;
  /** Names the group for screen readers. */
  label: string;
  /** The chips of a group wrap to a new line together. */
  valueGroups: readonly (readonly Value[])[];
  formatValue: (value: Value) => string;
  /** A field whose validity depends on this choice. */
  dependentName?: FieldPath<AlterationFormValues>;
}

/** Chips for a value that can be null. Pressing the selected chip clears it. */
export function OptionalChoice<Value extends string>({
  name,
  label,
  valueGroups,
  formatValue,
  dependentName,
}: OptionalChoiceProps<Value>): ReactElement {
  const { field } = useController<AlterationFormValues>({ name, rules: { deps: dependentName } });

  function toggleValue(value: Value): void {
    field.onChange(value === field.value ? null : value);
    // A chip has no blur event, and the form validates only touched fields.
    field.onBlur();
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ChipGroup>
        {valueGroups.map((values) => (
          <Row key={values.join()} gap="sm">
            {values.map((value) => (
              <Chip
                key={value}
                label={formatValue(value)}
                isSelected={value === field.value}
                onPress={() => toggleValue(value)}
              />
            ))}
          </Row>
        ))}
      </ChipGroup>
    </View>
  );
}
