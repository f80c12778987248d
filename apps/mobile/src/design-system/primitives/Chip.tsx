import {
  Children,
  isValidElement,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from "react-native";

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
  return <ScrollingChipGroup>{children}</ScrollingChipGroup>;
}

/** Keeps the selected chip in view. */
function ScrollingChipGroup({ children }: Pick<ChipGroupProps, "children">): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [chipCenters, setChipCenters] = useState<Record<number, number>>({});
  const chips = Children.toArray(children).filter(isValidElement<ChipProps>);
  const selectedCenter = chipCenters[chips.findIndex((chip) => chip.props.isSelected)];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  function storeChipCenter(index: number, { x, width }: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [index]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollGroup}
      contentContainerStyle={styles.scrollContent}
    >
      {chips.map((chip, index) => (
        <View key={chip.key} onLayout={(event) => storeChipCenter(index, event.nativeEvent.layout)}>
          {chip}
        </View>
      ))}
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
