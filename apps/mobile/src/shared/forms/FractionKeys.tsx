import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import {
  createStyles,
  playHaptic,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from "@/design-system";

import {
  createLengthInput,
  getInputFraction,
  toggleInputFraction,
  type LengthInput,
} from "./lengthInput";

const EIGHTHS = [1, 2, 3, 4, 5, 6, 7].map((numerator) => numerator / 8);
const KEY_INSET = 3;
/** In a narrower window, seven adjoining touch targets do not fit across a card. */
const MIN_WINDOW_WIDTH_FOR_ONE_ROW = 375;

interface FractionKeysProps {
  input: LengthInput;
  onChange: (input: LengthInput) => void;
}

/** A key for each eighth of an inch. */
export function FractionKeys({ input, onChange }: FractionKeysProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fitsOneRow = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ONE_ROW;
  const selectedFraction = getInputFraction(input);

  function pressKey(fraction: number): void {
    playHaptic();
    onChange(toggleInputFraction(input, fraction));
  }

  return (
    <Row wrap role="radiogroup" aria-label={t("alterations.fraction")} style={styles.keys}>
      {EIGHTHS.map((fraction) => {
        const isSelected = fraction === selectedFraction;
        return (
          <Touchable
            key={fraction}
            role="radio"
            aria-checked={isSelected}
            onPress={() => pressKey(fraction)}
            style={[styles.touchTarget, fitsOneRow ? styles.oneRowTarget : styles.twoRowTarget]}
          >
            <View style={[styles.key, isSelected && styles.selectedKey]}>
              <Text variant="input" color={isSelected ? "onPrimary" : "textSecondary"}>
                {createLengthInput(fraction, "in").text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  keys: { marginHorizontal: -KEY_INSET },
  touchTarget: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, padding: KEY_INSET },
  oneRowTarget: { flexGrow: 1, maxWidth: sizes.button },
  twoRowTarget: { width: "25%" },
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
