import { useDerivedValue, type DerivedValue } from "react-native-reanimated";

import type { Shape } from "@/domain/photoEdit";

import { mapToViewport, type Frame } from "../gestures/zoom";

/** The values that change on every frame of a gesture, without a React render. */
export interface GestureValues {
  imageFrame: DerivedValue<Frame>;
  draggedShape?: DerivedValue<Shape | null>;
}

/** Returns the position of a shape in the viewport, following the zoom and any drag of it. */
export function useShapeFrame(
  shape: Shape,
  { imageFrame, draggedShape }: GestureValues
): DerivedValue<Frame> {
  return useDerivedValue(() => {
    const dragged = draggedShape?.get();
    return mapToViewport(dragged?.id === shape.id ? dragged : shape, imageFrame.get());
  });
}
