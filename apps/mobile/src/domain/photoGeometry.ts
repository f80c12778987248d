export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A region in fractions of an image's width and height. A point has a w and h of 0. */
export interface Rectangle extends Point {
  w: number;
  h: number;
}

/** A region of a source image, which is then rotated clockwise. */
export interface Crop extends Rectangle {
  quarterTurns: number;
}

export const FULL_CROP: Crop = { x: 0, y: 0, w: 1, h: 1, quarterTurns: 0 };

/** Absorbs the rounding error of a mapped point that lies exactly on the edge of a crop. */
const EDGE_TOLERANCE = 1e-9;

export function getCroppedSize(sourceSize: Size, crop: Crop): Size {
  const width = sourceSize.width * crop.w;
  const height = sourceSize.height * crop.h;
  return crop.quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Converts from fractions of the source image to fractions of the cropped and rotated image. */
export function mapToCrop<Region extends Rectangle>(region: Region, crop: Crop): Region {
  const unrotated = {
    x: (region.x - crop.x) / crop.w,
    y: (region.y - crop.y) / crop.h,
    w: region.w / crop.w,
    h: region.h / crop.h,
  };
  return { ...region, ...rotateRectangle(unrotated, crop.quarterTurns) };
}

/** The inverse of mapToCrop. */
export function mapToSource(region: Rectangle, crop: Crop): Rectangle {
  const { x, y, w, h } = rotateRectangle(region, (4 - crop.quarterTurns) % 4);
  return { x: crop.x + x * crop.w, y: crop.y + y * crop.h, w: w * crop.w, h: h * crop.h };
}

/** Maps regions to the crop, clips them to its edges and omits those that are outside it. */
export function cropRegions<Region extends Rectangle>(
  regions: readonly Region[],
  crop: Crop
): Region[] {
  return regions
    .map((region) => mapToCrop(region, crop))
    .filter(({ x, y, w, h }) => overlapsUnitRange(x, w) && overlapsUnitRange(y, h))
    .map((region) => {
      const x = clampFraction(region.x);
      const y = clampFraction(region.y);
      const w = clampFraction(region.x + region.w) - x;
      const h = clampFraction(region.y + region.h) - y;
      return { ...region, x, y, w, h };
    });
}

/** Like mapToSource, but each side that touches the crop's edge extends to the source's edge. */
export function extendToSource({ x, y, w, h }: Rectangle, crop: Crop): Rectangle {
  const source = mapToCrop(FULL_CROP, crop);
  const left = x < EDGE_TOLERANCE ? source.x : x;
  const top = y < EDGE_TOLERANCE ? source.y : y;
  const right = x + w > 1 - EDGE_TOLERANCE ? source.x + source.w : x + w;
  const bottom = y + h > 1 - EDGE_TOLERANCE ? source.y + source.h : y + h;
  return mapToSource({ x: left, y: top, w: right - left, h: bottom - top }, crop);
}

/** Returns the largest centred part of `crop` whose width divided by height is aspectRatio. */
export function fitCropToAspectRatio(crop: Crop, sourceSize: Size, aspectRatio: number): Crop {
  const { width, height } = getCroppedSize(sourceSize, crop);
  const w = Math.min(1, (height * aspectRatio) / width);
  const h = Math.min(1, width / aspectRatio / height);
  return { ...crop, ...mapToSource({ x: (1 - w) / 2, y: (1 - h) / 2, w, h }, crop) };
}

/** Moves the crop's edges to whole pixels of the source, so that cropping does not resample. */
export function snapCropToPixels(crop: Crop, { width, height }: Size): Crop {
  const [x, w] = snapRange(crop.x, crop.w, width);
  const [y, h] = snapRange(crop.y, crop.h, height);
  return { x, y, w, h, quarterTurns: crop.quarterTurns };
}

function snapRange(start: number, length: number, pixelCount: number): [number, number] {
  const firstPixel = Math.min(Math.round(clampFraction(start) * pixelCount), pixelCount - 1);
  const endPixel = Math.max(Math.round(clampFraction(start + length) * pixelCount), firstPixel + 1);
  return [firstPixel / pixelCount, (endPixel - firstPixel) / pixelCount];
}

function rotateRectangle({ x, y, w, h }: Rectangle, quarterTurns: number): Rectangle {
  if (quarterTurns === 0) return { x, y, w, h };
  return rotateRectangle({ x: 1 - y - h, y: x, w: h, h: w }, quarterTurns - 1);
}

function overlapsUnitRange(start: number, length: number): boolean {
  const tolerance = length === 0 ? EDGE_TOLERANCE : 0;
  return start + length > -tolerance && start < 1 + tolerance;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}
