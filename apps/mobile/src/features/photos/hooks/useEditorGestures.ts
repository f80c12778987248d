import { useEffect } from "react";
import { Keyboard } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Shape } from "@/domain/photoEdit";
import type { Point } from "@/domain/photoGeometry";
import { findById } from "@/domain/recordList";

import type { PhotoEditor } from "./usePhotoEditor";
import type { GestureValues } from "./useShapeFrame";
import type { ZoomControls } from "./useZoom";
import { findDragTarget, findShapeAt, type DragTarget } from "../gestures/hitTesting";
import { dragHandle, spanRectangle } from "../gestures/shapeTransforms";
import { mapToImage } from "../gestures/zoom";

const MIN_DRAG_DISTANCE = 6;

/** The mask that is being drawn. It has no area outside that drag. */
export const NEW_MASK: Shape = { id: "new-mask", x: 0, y: 0, w: 0, h: 0 };

interface EditorGestures {
  gesture: ComposedGesture;
  values: GestureValues;
}

/** One finger edits the tool's shapes and two fingers zoom. React learns of a drag when it ends. */
export function useEditorGestures(
  editor: PhotoEditor,
  { imageFrame, pinchGesture, panImage }: ZoomControls
): EditorGestures {
  const { edit, scene, tool, selectedId, addMask, updateShape } = editor;
  const shapes = {
    crop: [scene.cropShape],
    mask: scene.masks,
    marker: scene.markers,
    viewAngle: [],
  }[tool];
  const resizableShape = tool === "crop" ? scene.cropShape : findById(scene.masks, selectedId);
  const isAspectRatioLocked = tool === "crop" && edit.isAspectRatioLocked;
  const dragOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const dragTarget = useSharedValue<DragTarget | null>(null);
  const draggedShape = useSharedValue<Shape | null>(null);

  // Clearing it any earlier would show the shape at its old position until React has rendered.
  useEffect(() => draggedShape.set(null), [draggedShape, edit]);

  function handleTap(tappedShape: Shape | null, point: Point): void {
    const isOnImage = Math.min(point.x, point.y) >= 0 && Math.max(point.x, point.y) <= 1;
    if (tappedShape) editor.selectShape(tappedShape.id);
    else if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (isOnImage && tool === "marker") editor.addMarkerAt(point);
    else if (isOnImage && tool === "mask" && !resizableShape) editor.addMaskAt(point);
    else editor.selectShape(null);
  }

  const tapGesture = Gesture.Tap()
    .withTestId("editor-tap")
    .onEnd((event, isCompleted) => {
      if (!isCompleted) return;
      const frame = imageFrame.get();
      scheduleOnRN(handleTap, findShapeAt(shapes, frame, event), mapToImage(event, frame));
    });

  const dragGesture = Gesture.Pan()
    .withTestId("editor-drag")
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => {
      dragOrigin.set(mapToImage(event, imageFrame.get()));
      dragTarget.set(findDragTarget(shapes, resizableShape, imageFrame.get(), event));
    })
    .onChange((event) => {
      const target = dragTarget.get();
      const origin = dragOrigin.get();
      const point = mapToImage(event, imageFrame.get());
      if (target) {
        const offset = { x: point.x - origin.x, y: point.y - origin.y };
        const rectangle = dragHandle(target.shape, target.handle, offset, isAspectRatioLocked);
        draggedShape.set({ ...rectangle, id: target.shape.id });
      } else if (tool === "mask") {
        draggedShape.set({ ...spanRectangle(origin, point), id: NEW_MASK.id });
      } else {
        panImage({ x: event.changeX, y: event.changeY });
      }
    })
    .onEnd((_event, isCompleted) => {
      const shape = draggedShape.get();
      if (!shape || !isCompleted) draggedShape.set(null);
      else if (shape.id === NEW_MASK.id) scheduleOnRN(addMask, shape);
      else scheduleOnRN(updateShape, shape);
    });

  const twoFingerPanGesture = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => panImage({ x: changeX, y: changeY }));

  const zoomGesture = Gesture.Simultaneous(pinchGesture, twoFingerPanGesture);
  return {
    gesture: Gesture.Race(zoomGesture, dragGesture, tapGesture),
    values: { imageFrame, draggedShape },
  };
}
