import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkRect,
} from "@shopify/react-native-skia";

import type { Point, Size } from "@/domain/photoGeometry";
import { disposeAfter, getImageSize } from "@/services/photos/imageRendering";
import { readImage } from "@/services/photos/jpegEncoding";

import { getColorName, QUADRANT_CENTERS, QUADRANT_COLORS } from "./sampleColors";

export function createSolidJpeg(width: number, height: number, color = "tan"): Uint8Array {
  return createImage({ width, height }, ImageFormat.JPEG, (canvas) =>
    canvas.drawColor(Skia.Color(color))
  );
}

/** Returns a lossless image of equal cells, whose colours are given row by row. */
export function createGridPng(size: Size, rows: readonly (readonly string[])[]): Uint8Array {
  return createImage(size, ImageFormat.PNG, (canvas) => {
    const paint = Skia.Paint();
    canvas.scale(size.width / rows[0]!.length, size.height / rows.length);
    for (const [y, colors] of rows.entries()) {
      for (const [x, color] of colors.entries()) {
        paint.setColor(Skia.Color(color));
        canvas.drawRect({ x, y, width: 1, height: 1 }, paint);
      }
    }
  });
}

export function createQuadrantPng(width: number, height: number): Uint8Array {
  return createGridPng({ width, height }, [QUADRANT_COLORS.slice(0, 2), QUADRANT_COLORS.slice(2)]);
}

export function readImageSize(imageBytes: Uint8Array): Size {
  return readImage(imageBytes, getImageSize);
}

/** Returns the RGBA values of the pixels in `bounds`. */
export function readPixels(imageBytes: Uint8Array, { x, y, width, height }: SkRect): number[] {
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return readImage(imageBytes, (image) => [...image.readPixels(x, y, imageInfo)!]);
}

/** Names the colour at a point given in fractions of the image. */
export function readColorName(imageBytes: Uint8Array, point: Point): string {
  const { width, height } = readImageSize(imageBytes);
  const pixel = { x: Math.floor(point.x * width), y: Math.floor(point.y * height) };
  return getColorName(readPixels(imageBytes, { ...pixel, width: 1, height: 1 }));
}

export function readQuadrantColors(imageBytes: Uint8Array): string[] {
  return QUADRANT_CENTERS.map((point) => readColorName(imageBytes, point));
}

function createImage(
  { width, height }: Size,
  format: ImageFormat,
  draw: (canvas: SkCanvas) => void
): Uint8Array {
  return disposeAfter(Skia.Surface.Make(width, height)!, (surface) => {
    draw(surface.getCanvas());
    return disposeAfter(surface.makeImageSnapshot(), (image) => image.encodeToBytes(format, 90));
  });
}
