import { clamp } from "react-native-reanimated";

import type { Point, Rectangle } from "@/domain/photoGeometry";

// Values are fractions of the image, and every result lies inside it.

/** The dragged edge of one axis: -1 for its start, 1 for its end and 0 for neither. */
export type Edge = -1 | 0 | 1;

export interface Handle {
  x: Edge;
  y: Edge;
}

export const MOVE_HANDLE: Handle = { x: 0, y: 0 };
export const MIN_SHAPE_LENGTH = 0.03;

type Range = [start: number, length: number];

function resizeRange([start, length]: Range, edge: Edge, offset: number): Range {
  "worklet";
  if (edge === 0) return [start, length];
  const end = start + length;
  const minLength = Math.min(length, MIN_SHAPE_LENGTH);
  const newLength = clamp(length + edge * offset, minLength, edge === 1 ? 1 - start : end);
  return [edge === 1 ? start : end - newLength, newLength];
}

function getMaxFactor([start, length]: Range, edge: Edge): number {
  "worklet";
  if (edge === 0) return 1 / length;
  return (edge === 1 ? 1 - start : start + length) / length;
}

function scaleRange([start, length]: Range, edge: Edge, factor: number): Range {
  "worklet";
  const newLength = length * factor;
  const anchorFraction = (1 - edge) / 2;
  return [clamp(start + (length - newLength) * anchorFraction, 0, 1 - newLength), newLength];
}

export function moveRectangle({ x, y, w, h }: Rectangle, offset: Point): Rectangle {
  "worklet";
  return { x: clamp(x + offset.x, 0, 1 - w), y: clamp(y + offset.y, 0, 1 - h), w, h };
}

/** Scales both axes around the point opposite `handle`, which is the centre for MOVE_HANDLE. */
export function scaleRectangle(
  { x, y, w, h }: Rectangle,
  handle: Handle,
  factor: number
): Rectangle {
  "worklet";
  const minFactor = Math.min(1, MIN_SHAPE_LENGTH / Math.min(w, h));
  const maxFactor = Math.min(getMaxFactor([x, w], handle.x), getMaxFactor([y, h], handle.y));
  const allowedFactor = clamp(factor, minFactor, maxFactor);
  const [left, width] = scaleRange([x, w], handle.x, allowedFactor);
  const [top, height] = scaleRange([y, h], handle.y, allowedFactor);
  return { x: left, y: top, w: width, h: height };
}

export function dragHandle(
  rectangle: Rectangle,
  handle: Handle,
  offset: Point,
  isAspectRatioLocked: boolean
): Rectangle {
  "worklet";
  const edgeCount = Math.abs(handle.x) + Math.abs(handle.y);
  if (edgeCount === 0) return moveRectangle(rectangle, offset);
  if (isAspectRatioLocked) {
    const growth = (handle.x * offset.x) / rectangle.w + (handle.y * offset.y) / rectangle.h;
    return scaleRectangle(rectangle, handle, 1 + growth / edgeCount);
  }
  const [x, w] = resizeRange([rectangle.x, rectangle.w], handle.x, offset.x);
  const [y, h] = resizeRange([rectangle.y, rectangle.h], handle.y, offset.y);
  return { x, y, w, h };
}

function spanRange(from: number, to: number): Range {
  "worklet";
  const start = clamp(Math.min(from, to), 0, 1 - MIN_SHAPE_LENGTH);
  return [start, clamp(Math.max(from, to) - start, MIN_SHAPE_LENGTH, 1 - start)];
}

/** Returns the rectangle that has `from` and `to` as opposite corners. */
export function spanRectangle(from: Point, to: Point): Rectangle {
  "worklet";
  const [x, w] = spanRange(from.x, to.x);
  const [y, h] = spanRange(from.y, to.y);
  return { x, y, w, h };
}
