import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

import { UnreadableImageError, type ImageConverter } from "../imageConverter";

/** High enough that the final Skia encoding is the only visible loss. */
const INTERMEDIATE_JPEG_QUALITY = 0.95;

/** Any other format can have transparent pixels, which Android turns black in a JPEG. */
const CAMERA_FILE_PATTERN = /\.(jpe?g|hei[cf]|dng)$/i;

export const nativeImageConverter: ImageConverter = {
  async normalizeImage(uri, maxLongEdge) {
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync().catch((cause: unknown) => {
        throw new UnreadableImageError(`image ${uri} cannot be decoded`, { cause });
      });
      if (Math.max(image.width, image.height) > maxLongEdge) {
        const fullImage = image;
        context.resize(
          image.width > image.height ? { width: maxLongEdge } : { height: maxLongEdge }
        );
        image = await context.renderAsync();
        fullImage.release();
      }
      const result = await image.saveAsync(
        CAMERA_FILE_PATTERN.test(uri)
          ? { format: SaveFormat.JPEG, compress: INTERMEDIATE_JPEG_QUALITY }
          : { format: SaveFormat.PNG }
      );
      return result.uri;
    } finally {
      // 48 megapixels decode to 192 MB, which cannot wait for the garbage collector.
      image?.release();
      context.release();
    }
  },
};
