/** Top left, top right, bottom left and bottom right. */
export const QUADRANT_COLORS = ["red", "lime", "blue", "yellow"];
export const QUADRANT_CENTERS = [
  { x: 0.25, y: 0.25 },
  { x: 0.75, y: 0.25 },
  { x: 0.25, y: 0.75 },
  { x: 0.75, y: 0.75 },
];

const NAMED_COLORS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
  mask: [59, 59, 56],
  pin: [154, 91, 62],
};
const JPEG_TOLERANCE = 12;

/** Names an RGB or RGBA pixel, or else returns its values for the failure message. */
export function getColorName(pixel: readonly number[]): string {
  const match = Object.entries(NAMED_COLORS).find(([, color]) =>
    color.every((value, channel) => Math.abs(value - pixel[channel]!) <= JPEG_TOLERANCE)
  );
  return match?.[0] ?? pixel.join();
}
