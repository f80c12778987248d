import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { createStyles, playHaptic, radii, sizes, spacing, Text, Touchable } from "@/design-system";

import {
  createLengthInput,
  getInputFraction,
  toggleInputFraction,
  type LengthInput,
} from "./lengthInput";

const EIGHTHS = [1, 2, 3, 4, 5, 6, 7].map((numerator) => numerator / 8);
const KEY_INSET = 3;

interface FractionKeysProps {
  input: LengthInput;
  onChange: (input: LengthInput) => void;
}

/** A key for each eighth of an inch. The touch targets adjoin, so that all seven fit in a card. */
export function FractionKeys({ input, onChange }: FractionKeysProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedFraction = getInputFraction(input);

  function pressKey(fraction: number): void {
    playHaptic();
    onChange(toggleInputFraction(input, fraction));
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("alterations.fraction")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.keys}
      contentContainerStyle={styles.content}
    >
      {EIGHTHS.map((fraction) => {
        const isSelected = fraction === selectedFraction;
        return (
          <Touchable
            key={fraction}
            role="radio"
            aria-checked={isSelected}
            onPress={() => pressKey(fraction)}
            style={styles.touchTarget}
          >
            <View style={[styles.key, isSelected && styles.selectedKey]}>
              <Text variant="input" color={isSelected ? "onPrimary" : "textSecondary"}>
                {createLengthInput(fraction, "in").text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  // Keys that do not fit scroll under the card's padding to its edge.
  keys: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg - KEY_INSET },
  touchTarget: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: sizes.button,
    minHeight: sizes.touchTarget,
    padding: KEY_INSET,
  },
  key: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedKey: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
