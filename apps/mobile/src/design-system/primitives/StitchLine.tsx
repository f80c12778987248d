import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useTheme } from "../theme/useTheme";

/** The basting stitch motif. It is SVG because iOS cannot dash a single border. */
export function StitchLine({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  const { colors } = useTheme();
  const endpoints = isVertical
    ? { x1: 1, x2: 1, y1: 0, y2: "100%" }
    : { x1: 0, x2: "100%", y1: 1, y2: 1 };
  return (
    <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          {...endpoints}
          stroke={colors.accent}
          strokeOpacity={0.65}
          strokeWidth={isVertical ? 2 : 1}
          strokeDasharray="5 4"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { height: 2, alignSelf: "stretch" },
  vertical: { width: 2, flex: 1 },
});
