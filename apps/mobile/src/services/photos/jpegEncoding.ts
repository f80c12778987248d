import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia";

const JPEG_QUALITY = 85;

export interface EncodedJpeg {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Decodes imageBytes for the duration of `read` and then frees the pixels. */
export function readImage<Result>(
  imageBytes: Uint8Array,
  read: (image: SkImage) => Result
): Result {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(imageBytes));
  if (!image) throw new Error(`Skia cannot decode imageBytes of length ${imageBytes.length}`);
  try {
    return read(image);
  } finally {
    image.dispose();
  }
}

/** Scales the image down to maxLongEdge and encodes it. Skia's encoder writes no metadata. */
export function encodeJpeg(
  image: SkImage,
  maxLongEdge: number,
  drawOverlay?: (canvas: SkCanvas, size: { width: number; height: number }) => void
): EncodedJpeg {
  const scale = Math.min(1, maxLongEdge / Math.max(image.width(), image.height()));
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia cannot allocate a ${width}x${height} surface`);
  try {
    surface
      .getCanvas()
      .drawImageRectOptions(
        image,
        Skia.XYWHRect(0, 0, image.width(), image.height()),
        Skia.XYWHRect(0, 0, width, height),
        FilterMode.Linear,
        MipmapMode.Nearest
      );
    drawOverlay?.(surface.getCanvas(), { width, height });
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    return { bytes, width, height };
  } finally {
    surface.dispose();
  }
}
