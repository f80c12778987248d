import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { overlayColors } from "../theme/colors";
import { radii } from "../theme/tokens";

export const NUMBER_PIN_DIAMETER = 28;

/** The numbered disc of a photo marker or a step. */
export function NumberPin({ number }: { number: number }): ReactElement {
  return (
    <View testID="number-pin" style={styles.pin}>
      <Text variant="captionStrong" allowFontScaling={false} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: NUMBER_PIN_DIAMETER,
    height: NUMBER_PIN_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: overlayColors.foreground,
    backgroundColor: overlayColors.pin,
  },
  number: { color: overlayColors.foreground },
});
