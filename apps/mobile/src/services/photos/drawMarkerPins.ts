import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from "@shopify/react-native-skia";

import { overlayColors } from "@/design-system/theme/colors";
import type { Size } from "@/domain/photoGeometry";
import type { Marker } from "@/domain/schemas/photo";

/**
 * Centre lines of the digits 0 to 9 in a box of DIGIT_WIDTH by DIGIT_HEIGHT. Skia has no default
 * typeface, and paths give the same pixels on every platform without loading one.
 */
const DIGIT_PATHS = [
  "M5 0C1.5 0 0 3.5 0 8s1.5 8 5 8 5-3.5 5-8S8.5 0 5 0Z",
  "M2 3 6 0v16",
  "M.5 4C.5-1.3 9.5-1.3 9.5 4.2 9.5 8 3 11.5 .5 16H10",
  "M1 0h8L4.5 6.5C11.5 6 11.5 16 4.8 16 2.5 16 1 15 .3 13",
  "M7.5 16V0L0 11.5h10",
  "M9 0H2L1 7.5C5 4.5 9.7 6.5 9.7 11c0 6-8 6.5-9.4 2",
  "M6.5 0 1 8.6M.2 11.2a4.8 4.8 0 0 0 9.6 0a4.8 4.8 0 0 0-9.6 0",
  "M0 0h10L3.5 16",
  "M1.2 3.6a3.8 3.6 0 0 0 7.6 0a3.8 3.6 0 0 0-7.6 0M.2 11.6a4.8 4.4 0 0 0 9.6 0a4.8 4.4 0 0 0-9.6 0",
  "M3.5 16 9 7.4M.2 4.8a4.8 4.8 0 0 0 9.6 0a4.8 4.8 0 0 0-9.6 0",
];
const DIGIT_WIDTH = 10;
const DIGIT_HEIGHT = 16;
const DIGIT_ADVANCE = 14;
const STROKE_WIDTH = 2.6;
const PIN_PADDING = 11;
/** The pins are drawn as if the image's long edge had this length, so they scale with it. */
const REFERENCE_LONG_EDGE = 900;

/** Draws each marker as a numbered disc on a canvas of the given size in pixels. */
export function drawMarkerPins(
  canvas: SkCanvas,
  { width, height }: Size,
  markers: readonly Marker[]
): void {
  const scale = Math.max(width, height) / REFERENCE_LONG_EDGE;
  for (const marker of markers) {
    canvas.save();
    canvas.scale(scale, scale);
    const digits = [...String(marker.n)].map(Number);
    const radius = measureDigits(digits) / 2 + PIN_PADDING;
    // A pin at the edge moves inwards, so that its number stays legible.
    const clampOffset = (fraction: number, length: number): number =>
      Math.max(radius, Math.min(fraction * length, length - radius));
    canvas.translate(clampOffset(marker.x, width / scale), clampOffset(marker.y, height / scale));
    drawPin(canvas, digits, radius);
    canvas.restore();
  }
}

function measureDigits(digits: readonly number[]): number {
  return DIGIT_WIDTH + (digits.length - 1) * DIGIT_ADVANCE;
}

function drawPin(canvas: SkCanvas, digits: readonly number[], radius: number): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(overlayColors.pin));
  canvas.drawCircle(0, 0, radius, paint);

  paint.setColor(Skia.Color(overlayColors.foreground));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawCircle(0, 0, radius, paint);

  canvas.translate(-measureDigits(digits) / 2, -DIGIT_HEIGHT / 2);
  for (const digit of digits) {
    const path = Skia.Path.MakeFromSVGString(DIGIT_PATHS[digit] ?? "");
    if (!path) throw new Error(`Skia cannot parse the path of digit ${digit}`);
    canvas.drawPath(path, paint);
    path.dispose();
    canvas.translate(DIGIT_ADVANCE, 0);
  }
  paint.dispose();
}
