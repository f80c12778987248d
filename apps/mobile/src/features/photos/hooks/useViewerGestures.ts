import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { clamp, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "@/design-system";
import type { Shape } from "@/domain/photoEdit";

import type { ZoomControls } from "./useZoom";
import { findShapeAt } from "../gestures/hitTesting";

/** A released swipe counts as having continued at its velocity for this long. */
const SWIPE_PROJECTION_SECONDS = 0.3;
/** How far the first and last page can be pulled, as a fraction of a page. */
const MAX_OVERSCROLL = 0.15;
const MAX_TAP_DISTANCE = 24;

export interface PagingProps {
  index: number;
  pageCount: number;
  /** The index of the page in view, which is fractional during a swipe. */
  scrollPosition: SharedValue<number>;
  onIndexChange: (index: number) => void;
}

interface ViewerGestureOptions extends PagingProps {
  pageWidth: number;
  markers: readonly Shape[];
  onSelectMarker: (markerId: string | null) => void;
}

/** A drag pans a zoomed photo and otherwise turns the page. A tap selects the nearest marker. */
export function useViewerGestures(
  { zoom, imageFrame, pinchGesture, panImage, toggleZoom }: ZoomControls,
  options: ViewerGestureOptions
): ComposedGesture {
  const { index, pageCount, pageWidth, scrollPosition, onIndexChange } = options;
  const { markers, onSelectMarker } = options;
  const minIndex = Math.max(0, index - 1);
  const maxIndex = Math.min(pageCount - 1, index + 1);

  const panGesture = Gesture.Pan()
    .withTestId(`viewer-pan-${index}`)
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (zoom.get().scale > 1 || numberOfPointers > 1) return panImage({ x: changeX, y: changeY });
      const position = scrollPosition.get() - changeX / pageWidth;
      scrollPosition.set(clamp(position, minIndex - MAX_OVERSCROLL, maxIndex + MAX_OVERSCROLL));
    })
    .onEnd(({ velocityX }) => {
      const isSwipe = zoom.get().scale === 1 && scrollPosition.get() !== index;
      const position = scrollPosition.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / pageWidth;
      const targetIndex = isSwipe ? clamp(Math.round(position), minIndex, maxIndex) : index;
      scrollPosition.set(withTiming(targetIndex, { duration: motion.durationMs }));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoom({ x, y }));

  const tapGesture = Gesture.Tap().onStart((event) => {
    scheduleOnRN(onSelectMarker, findShapeAt(markers, imageFrame.get(), event)?.id ?? null);
  });

  return Gesture.Race(
    Gesture.Simultaneous(pinchGesture, panGesture),
    Gesture.Exclusive(doubleTapGesture, tapGesture)
  );
}
