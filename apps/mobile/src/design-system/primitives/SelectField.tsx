import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionSheet } from "./ActionSheet";
import { Field, useFieldStyles } from "./Field";
import { Icon, type IconName } from "./Icon";
import type { Option } from "./SegmentedControl";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { spacing } from "../theme/tokens";

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({ label, valueText, icon, onPress }: PickerButtonProps): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[fieldStyles.frame, styles.button]}
    >
      {icon && <Icon name={icon} size={18} />}
      <Text variant="input" style={[styles.value, icon && styles.valueAfterIcon]}>
        {valueText}
      </Text>
      {!icon && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one option from a sheet. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const actions = options.map((option) => ({
    label: option.label,
    isSelected: option === selectedOption,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedOption?.label ?? ""}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={label} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SelectField<Value>(props: SelectProps<Value>): ReactElement {
  return (
    <Field label={props.label}>
      <Select {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  value: { flexGrow: 1 },
  valueAfterIcon: { marginLeft: spacing.sm },
});
