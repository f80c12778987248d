import type { ReactElement } from "react";
import { View } from "react-native";

import { playHaptic } from "../haptics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { radii, sizes } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  function selectValue(selectedValue: Value): void {
    playHaptic();
    onChange(selectedValue);
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.input,
    backgroundColor: colors.track,
  },
  touchTarget: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: radii.input - 2,
  },
  selectedSegment: { backgroundColor: colors.thumb, boxShadow: `0 1px 3px ${colors.shadow}` },
  label: { fontSize: 13 },
}));
