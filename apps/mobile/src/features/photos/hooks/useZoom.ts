import { useEffect } from "react";
import type { LayoutChangeEvent } from "react-native";
import { Gesture, type PinchGesture } from "react-native-gesture-handler";
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from "react-native-reanimated";

import { motion } from "@/design-system";
import type { Point } from "@/domain/photoGeometry";

import {
  createZoomLayout,
  getImageFrame,
  INITIAL_ZOOM,
  panZoom,
  scaleZoom,
  type Frame,
  type Zoom,
} from "../gestures/zoom";

const DOUBLE_TAP_SCALE = 3;

interface ZoomOptions {
  aspectRatio: number;
  /** The margin around the image at scale 1. */
  inset?: number;
  /** The zoom is reset whenever this value changes. */
  resetKey: string | boolean;
}

export interface ZoomControls {
  zoom: DerivedValue<Zoom>;
  imageFrame: DerivedValue<Frame>;
  pinchGesture: PinchGesture;
  handleLayout: (event: LayoutChangeEvent) => void;
  /** A worklet. */
  panImage: (offset: Point) => void;
  /** A worklet that zooms in on focalPoint, or back out. */
  toggleZoom: (focalPoint: Point) => void;
}

/** Fits an image into a viewport and zooms it on the UI thread. */
export function useZoom({ aspectRatio, inset = 0, resetKey }: ZoomOptions): ZoomControls {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const requestedZoom = useSharedValue({ ...INITIAL_ZOOM });
  const layout = useDerivedValue(() => createZoomLayout(viewport.get(), aspectRatio, inset));
  // The keyboard resizes the viewport, which changes how far the image can be panned.
  const zoom = useDerivedValue(() => panZoom(requestedZoom.get(), layout.get(), { x: 0, y: 0 }));
  const imageFrame = useDerivedValue(() => getImageFrame(zoom.get(), layout.get()));

  useEffect(() => requestedZoom.set({ ...INITIAL_ZOOM }), [requestedZoom, resetKey]);

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX, y: focalY };
    requestedZoom.set(scaleZoom(requestedZoom.get(), layout.get(), scaleChange, focalPoint));
  });

  function panImage(offset: Point): void {
    "worklet";
    requestedZoom.set(panZoom(requestedZoom.get(), layout.get(), offset));
  }

  function toggleZoom(focalPoint: Point): void {
    "worklet";
    const targetZoom =
      zoom.get().scale > 1
        ? INITIAL_ZOOM
        : scaleZoom(INITIAL_ZOOM, layout.get(), DOUBLE_TAP_SCALE, focalPoint);
    requestedZoom.set(withTiming({ ...targetZoom }, { duration: motion.durationMs }));
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewport.set({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  return { zoom, imageFrame, pinchGesture, handleLayout, panImage, toggleZoom };
}
