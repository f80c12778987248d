import { useMemo, useState } from "react";
import type { ViewProps } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "@/design-system";

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 10;
/** A drag must be this far sideways to move the slider, so that a vertical one scrolls the screen. */
const ACTIVATION_DISTANCE = 6;

interface SliderPosition {
  /** The distance from the track's left edge, from 0 to 100. */
  percent: SharedValue<number>;
  gesture: PanGesture;
  /** Measures the track and makes it adjustable with a screen reader. */
  trackProps: ViewProps;
}

/** A drag stays on the UI thread; React renders only when it ends. */
export function useSliderPosition(): SliderPosition {
  const percent = useSharedValue(INITIAL_PERCENT);
  const trackWidth = useSharedValue(1);
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("photo-slider")
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ x }) => percent.set(clamp((x / trackWidth.get()) * 100, 0, 100)))
        .onEnd(() => scheduleOnRN(setSettledPercent, Math.round(percent.get()))),
    [percent, trackWidth]
  );

  function stepPosition(step: number): void {
    const nextPercent = clamp(settledPercent + step, 0, 100);
    percent.set(withTiming(nextPercent, { duration: motion.durationMs }));
    setSettledPercent(nextPercent);
  }

  return {
    percent,
    gesture,
    trackProps: {
      onLayout: ({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width),
      accessible: true,
      // role="slider" does not set the iOS trait that enables the swipe gestures.
      accessibilityRole: "adjustable",
      "aria-valuemin": 0,
      "aria-valuemax": 100,
      "aria-valuenow": settledPercent,
      accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
      onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
        stepPosition(
          actionName === "increment" ? ACCESSIBILITY_STEP_PERCENT : -ACCESSIBILITY_STEP_PERCENT
        ),
    },
  };
}
