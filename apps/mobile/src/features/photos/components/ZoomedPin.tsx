import type { ReactElement } from "react";
import { StyleSheet, View, type AccessibilityProps, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { NUMBER_PIN_DIAMETER, NumberPin, overlayColors, radii, spacing } from "@/design-system";
import type { MarkerShape } from "@/domain/photoEdit";
import type { Point } from "@/domain/photoGeometry";
import { OverlayLabel } from "@/shared/photos/OverlayLabel";

import { useShapeFrame, type GestureValues } from "../hooks/useShapeFrame";

const MAX_LABEL_WIDTH = 190;
const LABEL_OFFSET = NUMBER_PIN_DIAMETER + spacing.sm;
/** Within this fraction of an edge of the photo, a label extends away from that edge. */
const EDGE_FRACTION = 0.3;

interface ZoomedPinProps extends AccessibilityProps {
  marker: MarkerShape;
  values: GestureValues;
  /** A selected pin shows its label. */
  isSelected: boolean;
}

/** A marker's pin that follows the zoomed photo and keeps its own size. */
export function ZoomedPin({ marker, values, isSelected, ...props }: ZoomedPinProps): ReactElement {
  const frame = useShapeFrame(marker, values);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: frame.get().x }, { translateY: frame.get().y }],
  }));
  return (
    <Animated.View style={[styles.pin, isSelected && styles.selectedPin, positionStyle]} {...props}>
      <NumberPin number={marker.n} />
      {isSelected && marker.label.trim() !== "" && (
        <View style={[styles.labelArea, getLabelPosition(marker)]}>
          <OverlayLabel text={marker.label} />
        </View>
      )}
    </Animated.View>
  );
}

function getLabelPosition({ x, y }: Point): ViewStyle {
  const vertical = y > 1 - EDGE_FRACTION ? { bottom: LABEL_OFFSET } : { top: LABEL_OFFSET };
  if (x < EDGE_FRACTION) return { ...vertical, left: spacing.lg, alignItems: "flex-start" };
  if (x > 1 - EDGE_FRACTION) return { ...vertical, right: spacing.lg, alignItems: "flex-end" };
  return { ...vertical, left: (NUMBER_PIN_DIAMETER - MAX_LABEL_WIDTH) / 2, alignItems: "center" };
}

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    top: -NUMBER_PIN_DIAMETER / 2,
    left: -NUMBER_PIN_DIAMETER / 2,
    borderRadius: radii.full,
  },
  selectedPin: { zIndex: 1, boxShadow: `0 0 0 4px ${overlayColors.scrim}` },
  labelArea: { position: "absolute", width: MAX_LABEL_WIDTH, pointerEvents: "none" },
});
