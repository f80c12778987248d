import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { playHaptic } from "../haptics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { radii, sizes, spacing } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one choice of a group. Without it the chip is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  function handlePress(): void {
    playHaptic();
    onPress();
  }
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant={isSelected ? "label" : "secondary"}
          color={isSelected ? "onPrimary" : "textSecondary"}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
  /** "scroll" is one line that runs under the screen's side padding. */
  layout?: "wrap" | "scroll";
}

export function ChipGroup({ children, layout = "wrap" }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  if (layout === "wrap") return <View style={styles.wrapGroup}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollGroup}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  wrapGroup: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  scrollGroup: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
