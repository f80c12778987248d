import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

import type { ImageConverter } from "../imageConverter";

/** High enough that the final Skia encoding is the only visible loss. */
const INTERMEDIATE_JPEG_QUALITY = 0.95;

export const nativeImageConverter: ImageConverter = {
  async convertToJpeg(uri, maxLongEdge) {
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maxLongEdge) {
        const fullImage = image;
        context.resize(
          image.width > image.height ? { width: maxLongEdge } : { height: maxLongEdge }
        );
        image = await context.renderAsync();
        fullImage.release();
      }
      const result = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: INTERMEDIATE_JPEG_QUALITY,
      });
      return result.uri;
    } finally {
      // 48 megapixels decode to 192 MB, which cannot wait for the garbage collector.
      image?.release();
      context.release();
    }
  },
};
