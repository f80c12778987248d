import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { overlayColors, radii } from "@/design-system";
import type { Shape } from "@/domain/photoEdit";

import { useShapeFrame, type GestureValues } from "../hooks/useShapeFrame";

const DOT_DIAMETER = 12;
const BRACKET_LENGTH = 24;
const BRACKET_WIDTH = 3;

const HANDLE_OFFSETS = ["0%", "50%", "100%"] as const;
const DOT_POSITIONS = HANDLE_OFFSETS.flatMap((top) =>
  HANDLE_OFFSETS.map((left) => ({ top, left }))
).filter(({ top, left }) => top !== "50%" || left !== "50%");

const TOP = { top: -BRACKET_WIDTH, borderTopWidth: BRACKET_WIDTH };
const BOTTOM = { bottom: -BRACKET_WIDTH, borderBottomWidth: BRACKET_WIDTH };
const LEFT = { left: -BRACKET_WIDTH, borderLeftWidth: BRACKET_WIDTH };
const RIGHT = { right: -BRACKET_WIDTH, borderRightWidth: BRACKET_WIDTH };
/** A bracket that names one side is centred on it. */
const BRACKET_SIDES = [
  [TOP, LEFT],
  [TOP, RIGHT],
  [BOTTOM, LEFT],
  [BOTTOM, RIGHT],
  TOP,
  BOTTOM,
  LEFT,
  RIGHT,
];

interface OutlineProps extends ViewProps {
  shape: Shape;
  values: GestureValues;
}

export function MaskOutline({
  isSelected,
  ...props
}: OutlineProps & { isSelected: boolean }): ReactElement {
  return (
    <ShapeView {...props}>
      <View style={[styles.outline, styles.maskOutline]} />
      {isSelected &&
        DOT_POSITIONS.map((position, index) => <View key={index} style={[styles.dot, position]} />)}
    </ShapeView>
  );
}

export function CropOutline(props: OutlineProps): ReactElement {
  return (
    <ShapeView {...props}>
      <View style={[styles.grid, styles.gridColumns]} />
      <View style={[styles.grid, styles.gridRows]} />
      <View style={styles.outline} />
      {BRACKET_SIDES.map((sides, index) => (
        <View key={index} style={[styles.bracket, sides]} />
      ))}
    </ShapeView>
  );
}

function ShapeView({ shape, values, ...props }: OutlineProps): ReactElement {
  const frame = useShapeFrame(shape, values);
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return { left: x, top: y, width, height };
  });
  return <Animated.View style={[styles.shape, frameStyle]} {...props} />;
}

const styles = StyleSheet.create({
  shape: { position: "absolute", alignItems: "center", justifyContent: "center" },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderColor: overlayColors.foreground,
  },
  maskOutline: { borderWidth: 2, borderStyle: "dashed" },
  dot: {
    position: "absolute",
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    margin: -DOT_DIAMETER / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: overlayColors.foreground,
    backgroundColor: overlayColors.pin,
  },
  grid: { position: "absolute", borderColor: overlayColors.foreground, opacity: 0.45 },
  gridColumns: { width: "33.3%", height: "100%", borderLeftWidth: 1, borderRightWidth: 1 },
  gridRows: { width: "100%", height: "33.3%", borderTopWidth: 1, borderBottomWidth: 1 },
  bracket: {
    position: "absolute",
    width: BRACKET_LENGTH,
    height: BRACKET_LENGTH,
    borderColor: overlayColors.foreground,
  },
});
