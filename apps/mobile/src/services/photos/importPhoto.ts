import { v4 as createUuid } from "uuid";

import type { Photo } from "@/domain/schemas/photo";

import type { DeviceServices } from "../DeviceServices";
import { encodeJpeg, readImage } from "./jpegEncoding";

const STORED_LONG_EDGE = 2560;
const THUMBNAIL_LONG_EDGE = 720;

/** Cache directories in which expo-image-picker and expo-image-manipulator leave unmasked copies. */
const IMPORT_CACHE_DIRECTORIES = ["ImagePicker/", "ImageManipulator/"];

/** Writes a picked image upright and without metadata, with a thumbnail, and returns its record. */
export async function importPhoto(
  services: DeviceServices,
  sourceUri: string,
  fittingId: string
): Promise<Photo> {
  const uprightUri = await services.imageConverter.convertToJpeg(sourceUri, STORED_LONG_EDGE);
  const { stored, thumbnail } = readImage(
    await services.fileSystem.readBytes(uprightUri),
    (image) => ({
      stored: encodeJpeg(image, STORED_LONG_EDGE),
      thumbnail: encodeJpeg(image, THUMBNAIL_LONG_EDGE),
    })
  );
  return {
    id: createUuid(),
    fittingId,
    fileUri: await services.photoFiles.createFile(stored.bytes),
    thumbnailUri: await services.photoFiles.createFile(thumbnail.bytes),
    originalFileUri: null,
    originalCrop: null,
    width: stored.width,
    height: stored.height,
    viewAngle: null,
    faceHidden: false,
    masks: [],
    markers: [],
    createdAt: services.clock.now().toISOString(),
  };
}

export async function clearImportCache({ fileSystem }: DeviceServices): Promise<void> {
  for (const directory of IMPORT_CACHE_DIRECTORIES) {
    await fileSystem.deleteDirectory(fileSystem.cacheDirectoryUri + directory);
  }
}
