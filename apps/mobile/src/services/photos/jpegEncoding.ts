import { ImageFormat, Skia, type SkCanvas, type SkImage } from "@shopify/react-native-skia";

import { FULL_CROP, type Size } from "@/domain/photoGeometry";

import { disposeAfter, renderCrop } from "./imageRendering";

export const JPEG_QUALITY = 85;

export interface EncodedJpeg extends Size {
  bytes: Uint8Array;
}

/** The caller disposes the returned image. */
export function decodeImage(imageBytes: Uint8Array): SkImage {
  const image = disposeAfter(Skia.Data.fromBytes(imageBytes), (data) =>
    Skia.Image.MakeImageFromEncoded(data)
  );
  if (!image) throw new Error(`Skia cannot decode imageBytes of length ${imageBytes.length}`);
  return image;
}

/** Decodes imageBytes for the duration of `read` and then frees the pixels. */
export function readImage<Result>(
  imageBytes: Uint8Array,
  read: (image: SkImage) => Result
): Result {
  return disposeAfter(decodeImage(imageBytes), read);
}

/** Skia's encoder writes no EXIF, XMP or IPTC segment. */
export function encodeSnapshot(snapshot: SkImage): Uint8Array {
  return snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}

/** Scales the image down to maxLongEdge and encodes it. */
export function encodeJpeg(
  image: SkImage,
  maxLongEdge: number,
  drawOverlay?: (canvas: SkCanvas, size: Size) => void
): EncodedJpeg {
  return renderCrop(image, FULL_CROP, maxLongEdge, (surface, size) => {
    drawOverlay?.(surface.getCanvas(), size);
    return { ...size, bytes: disposeAfter(surface.makeImageSnapshot(), encodeSnapshot) };
  });
}
