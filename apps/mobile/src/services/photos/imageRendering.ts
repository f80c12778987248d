import {
  FilterMode,
  MipmapMode,
  processTransform2d,
  Skia,
  type SkImage,
  type SkRect,
  type SkSurface,
  type Transforms3d,
} from "@shopify/react-native-skia";

import { getCroppedSize, type Crop, type Size } from "@/domain/photoGeometry";

import { photoColors } from "./photoColors";

/** Calls `read` and then frees the resource, whose pixels cannot wait for the garbage collector. */
export function disposeAfter<Resource extends { dispose: () => void }, Result>(
  resource: Resource,
  read: (resource: Resource) => Result
): Result {
  try {
    return read(resource);
  } finally {
    resource.dispose();
  }
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Returns the transform under which the cropped and rotated part of an image fills `frame`. */
export function getCropTransform(imageSize: Size, crop: Crop, frame: SkRect): Transforms3d {
  "worklet";
  const isSideways = crop.quarterTurns % 2 === 1;
  return [
    { translateX: frame.x + frame.width / 2 },
    { translateY: frame.y + frame.height / 2 },
    { rotate: (crop.quarterTurns * Math.PI) / 2 },
    { scaleX: (isSideways ? frame.height : frame.width) / (crop.w * imageSize.width) },
    { scaleY: (isSideways ? frame.width : frame.height) / (crop.h * imageSize.height) },
    { translateX: -(crop.x + crop.w / 2) * imageSize.width },
    { translateY: -(crop.y + crop.h / 2) * imageSize.height },
  ];
}

/** Draws the crop, scaled down to maxLongEdge, on a CPU surface that exists during `read`. */
export function renderCrop<Result>(
  image: SkImage,
  crop: Crop,
  maxLongEdge: number,
  read: (surface: SkSurface, size: Size) => Result
): Result {
  const imageSize = getImageSize(image);
  const size = limitLongEdge(getCroppedSize(imageSize, crop), maxLongEdge);
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Skia cannot allocate a ${size.width}x${size.height} surface`);
  return disposeAfter(surface, () => {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(photoColors.background));
    canvas.save();
    canvas.concat(processTransform2d(getCropTransform(imageSize, crop, { x: 0, y: 0, ...size })));
    // drawImageRectOptions ignores mipmaps, and without them a fabric's weave turns into moiré.
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
    canvas.restore();
    return read(surface, size);
  });
}

function limitLongEdge({ width, height }: Size, maxLongEdge: number): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
