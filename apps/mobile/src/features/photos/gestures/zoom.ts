import { clamp } from "react-native-reanimated";

import type { Point, Rectangle, Size } from "@/domain/photoGeometry";

// A worklet captures the functions that it calls when it is defined, so callees come first.

/** A region of the viewport, in points. */
export type Frame = Point & Size;

/** x and y are the offset of the image's centre from the viewport's centre. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The size of the image at scale 1. */
  fittedSize: Size;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

export function createZoomLayout(viewport: Size, aspectRatio: number, inset: number): ZoomLayout {
  "worklet";
  const maxWidth = Math.min(
    viewport.width - 2 * inset,
    (viewport.height - 2 * inset) * aspectRatio
  );
  const width = Math.max(1, maxWidth);
  return { viewport, fittedSize: { width, height: width / aspectRatio } };
}

/** Moves the image by `offset`, but never an edge of it into the viewport. */
export function panZoom(zoom: Zoom, { viewport, fittedSize }: ZoomLayout, offset: Point): Zoom {
  "worklet";
  const maxX = Math.max(0, (fittedSize.width * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + offset.x, -maxX, maxX),
    y: clamp(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor` and keeps the part of the image at focalPoint in position. */
export function scaleZoom(zoom: Zoom, layout: ZoomLayout, factor: number, focalPoint: Point): Zoom {
  "worklet";
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  return panZoom({ ...zoom, scale }, layout, {
    x: (layout.viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (layout.viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  });
}

export function getImageFrame(zoom: Zoom, { viewport, fittedSize }: ZoomLayout): Frame {
  "worklet";
  const width = fittedSize.width * zoom.scale;
  const height = fittedSize.height * zoom.scale;
  return {
    x: (viewport.width - width) / 2 + zoom.x,
    y: (viewport.height - height) / 2 + zoom.y,
    width,
    height,
  };
}

/** Converts from fractions of the image to points of the viewport. */
export function mapToViewport({ x, y, w, h }: Rectangle, imageFrame: Frame): Frame {
  "worklet";
  return {
    x: imageFrame.x + x * imageFrame.width,
    y: imageFrame.y + y * imageFrame.height,
    width: w * imageFrame.width,
    height: h * imageFrame.height,
  };
}

/** Converts from points of the viewport to fractions of the image. */
export function mapToImage({ x, y }: Point, imageFrame: Frame): Point {
  "worklet";
  return { x: (x - imageFrame.x) / imageFrame.width, y: (y - imageFrame.y) / imageFrame.height };
}
