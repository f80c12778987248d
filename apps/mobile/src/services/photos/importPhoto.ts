import { v4 as createUuid } from "uuid";

import { FULL_CROP } from "@/domain/photoGeometry";
import type { Photo } from "@/domain/schemas/photo";

import type { DeviceServices } from "../DeviceServices";
import { encodePhoto, STORED_LONG_EDGE, writePhotoFiles } from "./writePhotoFiles";

/** Writes a picked image upright and without metadata, with a thumbnail, and returns its record. */
export async function importPhoto(
  { imageConverter, fileSystem, photoFiles, clock }: DeviceServices,
  sourceUri: string,
  fittingId: string
): Promise<Photo> {
  const uprightUri = await imageConverter.normalizeImage(sourceUri, STORED_LONG_EDGE);
  const encodedPhoto = encodePhoto(await fileSystem.readBytes(uprightUri), FULL_CROP, []);
  return {
    id: createUuid(),
    fittingId,
    ...(await writePhotoFiles(photoFiles, encodedPhoto)),
    originalFileUri: null,
    originalCrop: null,
    viewAngle: null,
    faceHidden: false,
    masks: [],
    markers: [],
    createdAt: clock.now().toISOString(),
  };
}
