import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRect,
} from "@shopify/react-native-skia";

import type { Size } from "@/domain/photoGeometry";
import type { Mask } from "@/domain/schemas/photo";

import { disposeAfter } from "./imageRendering";
import { photoColors } from "./photoColors";

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
const BYTES_PER_PIXEL = 4;
const OPAQUE_ALPHA = 255;
const BLUR_FILL_BOUNDS = { x: 0, y: 0, width: 2, height: 2 };

type PixelRange = [start: number, end: number];

/** Replaces every pixel that a mask touches, on a canvas of the given size in pixels. */
export function drawMasks(canvas: SkCanvas, size: Size, masks: readonly Mask[]): void {
  for (const mask of masks) {
    const bounds = getPixelBounds(mask, size);
    if (bounds.width === 0 || bounds.height === 0) continue;
    if (mask.style === "blur") {
      disposeAfter(createBlurFill(canvas, bounds), (fill) =>
        canvas.drawImageRectOptions(
          fill,
          BLUR_FILL_BOUNDS,
          bounds,
          FilterMode.Linear,
          MipmapMode.None
        )
      );
    } else {
      disposeAfter(Skia.Paint(), (paint) => {
        paint.setColor(Skia.Color(photoColors.solidMask));
        canvas.drawRect(bounds, paint);
      });
    }
  }
}

/**
 * Returns an opaque 2x2 image of the average colours of the four quadrants of `bounds`. Stretched,
 * it looks like a blur, but unlike a Gaussian blur it holds nothing that could identify a face.
 */
export function createBlurFill(canvas: SkCanvas, { x, y, width, height }: SkRect): SkImage {
  const pixels = canvas.readPixels(x, y, { width, height, ...PIXEL_FORMAT });
  if (!pixels) throw new Error(`Skia cannot read ${width}x${height} pixels at ${x},${y}`);
  const averageColors = splitRange(height).flatMap((rows) =>
    splitRange(width).flatMap((columns) => calculateAverageColor(pixels, width, rows, columns))
  );
  const fill = Skia.Image.MakeImage(
    { ...BLUR_FILL_BOUNDS, ...PIXEL_FORMAT },
    Skia.Data.fromBytes(Uint8Array.from(averageColors)),
    BLUR_FILL_BOUNDS.width * BYTES_PER_PIXEL
  );
  if (!fill) throw new Error("Skia cannot allocate the 2x2 blur fill");
  return fill;
}

/** Rounds outwards, so that no edge pixel is only partly covered. */
function getPixelBounds(mask: Mask, size: Size): SkRect {
  const x = Math.floor(mask.x * size.width);
  const y = Math.floor(mask.y * size.height);
  const right = Math.min(size.width, Math.ceil((mask.x + mask.w) * size.width));
  const bottom = Math.min(size.height, Math.ceil((mask.y + mask.h) * size.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** The halves share the middle pixel of an odd pixelCount, so that neither is ever empty. */
function splitRange(pixelCount: number): PixelRange[] {
  return [
    [0, Math.ceil(pixelCount / 2)],
    [Math.floor(pixelCount / 2), pixelCount],
  ];
}

function calculateAverageColor(
  pixels: ArrayLike<number>,
  rowLength: number,
  [top, bottom]: PixelRange,
  [left, right]: PixelRange
): number[] {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const offset = (row * rowLength + column) * BYTES_PER_PIXEL;
      red += pixels[offset] ?? 0;
      green += pixels[offset + 1] ?? 0;
      blue += pixels[offset + 2] ?? 0;
    }
  }
  const pixelCount = (bottom - top) * (right - left);
  return [...[red, green, blue].map((sum) => Math.round(sum / pixelCount)), OPAQUE_ALPHA];
}
