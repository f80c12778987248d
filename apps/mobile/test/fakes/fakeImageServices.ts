import { randomUUID } from "node:crypto";

import type { FileSystem } from "@/services/fileSystem";
import { UnreadableImageError, type ImageConverter } from "@/services/imageConverter";
import type { ImagePicker } from "@/services/imagePicker";

import { createSolidJpeg } from "../images";

/** The fake converter rejects an empty file as the real one rejects any that it cannot decode. */
export const UNREADABLE_IMAGE = new Uint8Array();

/** Like the real picker, it leaves a copy of each of `images` in the cache directory. */
export function createFakeImagePicker(fileSystem: FileSystem) {
  const picker: ImagePicker & { images: Uint8Array[] } = {
    images: [createSolidJpeg(60, 80)],
    async pickImages() {
      const uris = [];
      for (const image of picker.images) {
        const uri = `${fileSystem.cacheDirectoryUri}ImagePicker/${randomUUID()}.jpg`;
        await fileSystem.writeFile(uri, image);
        uris.push(uri);
      }
      return { status: "granted", uris };
    },
    getPendingImageUris: async () => [],
  };
  return picker;
}

/** Copies the file unchanged, so that tests see what the Skia step does to it. */
export function createFakeImageConverter(fileSystem: FileSystem): ImageConverter {
  return {
    async normalizeImage(sourceUri) {
      if (!(await fileSystem.getFileSize(sourceUri))) {
        throw new UnreadableImageError(`image ${sourceUri} is empty or missing`);
      }
      const uri = `${fileSystem.cacheDirectoryUri}ImageManipulator/${randomUUID()}.jpg`;
      await fileSystem.copyFile(sourceUri, uri);
      return uri;
    },
  };
}
