import { sizes } from "@/design-system/theme/tokens";
import type { Shape } from "@/domain/photoEdit";
import type { Point } from "@/domain/photoGeometry";

import { MOVE_HANDLE, type Edge, type Handle } from "./shapeTransforms";
import { mapToViewport, type Frame } from "./zoom";

const HIT_SLOP = sizes.touchTarget / 2;

export interface DragTarget {
  shape: Shape;
  handle: Handle;
}

function measureDistance(frame: Frame, point: Point): number {
  "worklet";
  return Math.max(
    0,
    frame.x - point.x,
    point.x - frame.x - frame.width,
    frame.y - point.y,
    point.y - frame.y - frame.height
  );
}

function findEdge(offset: number, length: number): Edge {
  "worklet";
  // The middle half of a small shape always moves it.
  const edgeDepth = Math.min(HIT_SLOP, length / 4);
  if (offset < edgeDepth) return -1;
  return offset > length - edgeDepth ? 1 : 0;
}

/** Returns the nearest shape within HIT_SLOP of a viewport point, or the topmost of several. */
export function findShapeAt(
  shapes: readonly Shape[],
  imageFrame: Frame,
  point: Point
): Shape | null {
  "worklet";
  let nearestShape: Shape | null = null;
  let nearestDistance = HIT_SLOP;
  for (const shape of shapes) {
    const distance = measureDistance(mapToViewport(shape, imageFrame), point);
    if (distance <= nearestDistance) {
      nearestShape = shape;
      nearestDistance = distance;
    }
  }
  return nearestShape;
}

/** Only resizableShape has handles, and it takes precedence over shapes that overlap it. */
export function findDragTarget(
  shapes: readonly Shape[],
  resizableShape: Shape | undefined,
  imageFrame: Frame,
  point: Point
): DragTarget | null {
  "worklet";
  if (resizableShape && findShapeAt([resizableShape], imageFrame, point)) {
    const { x, y, width, height } = mapToViewport(resizableShape, imageFrame);
    const handle = { x: findEdge(point.x - x, width), y: findEdge(point.y - y, height) };
    return { shape: resizableShape, handle };
  }
  const shape = findShapeAt(shapes, imageFrame, point);
  return shape && { shape, handle: MOVE_HANDLE };
}
