import {
  applyAnnotations,
  applyRenderedEdit,
  getSourceFileName,
  hasPixelChanges,
  type PhotoEdit,
  type RenderedFiles,
} from "@/domain/photoEdit";
import { cropRegions, snapCropToPixels, type Crop, type Size } from "@/domain/photoGeometry";
import type { Mask, Photo } from "@/domain/schemas/photo";

import type { PhotoFiles } from "../photoFiles";
import { drawMasks } from "./drawMasks";
import { disposeAfter, getImageSize, renderCrop } from "./imageRendering";
import { encodeJpeg, encodeSnapshot, readImage } from "./jpegEncoding";

export const STORED_LONG_EDGE = 2560;
const THUMBNAIL_LONG_EDGE = 720;

interface EncodedPhoto extends Size {
  /** The requested crop, moved to whole pixels. */
  crop: Crop;
  bytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

/** Crops and masks an image. The thumbnail is scaled from the masked pixels, never the source. */
export function encodePhoto(
  sourceBytes: Uint8Array,
  requestedCrop: Crop,
  sourceMasks: readonly Mask[]
): EncodedPhoto {
  return readImage(sourceBytes, (source) => {
    const crop = snapCropToPixels(requestedCrop, getImageSize(source));
    return renderCrop(source, crop, STORED_LONG_EDGE, (surface, size) => {
      drawMasks(surface.getCanvas(), size, cropRegions(sourceMasks, crop));
      return disposeAfter(surface.makeImageSnapshot(), (snapshot) => ({
        ...size,
        crop,
        bytes: encodeSnapshot(snapshot),
        thumbnailBytes: encodeJpeg(snapshot, THUMBNAIL_LONG_EDGE).bytes,
      }));
    });
  });
}

/** Writes the photo and its thumbnail, or neither. */
export async function writePhotoFiles(
  photoFiles: PhotoFiles,
  { bytes, thumbnailBytes, width, height }: EncodedPhoto
): Promise<RenderedFiles> {
  const fileUri = await photoFiles.createFile(bytes);
  try {
    return { fileUri, thumbnailUri: await photoFiles.createFile(thumbnailBytes), width, height };
  } catch (error) {
    await photoFiles.deleteFiles([fileUri]);
    throw error;
  }
}

/** Returns the edited record. It writes new files only if the crop or the masks changed. */
export async function writeEditedPhoto(
  photoFiles: PhotoFiles,
  photo: Photo,
  edit: PhotoEdit
): Promise<Photo> {
  if (!hasPixelChanges(photo, edit)) return applyAnnotations(photo, edit);
  const sourceBytes = await photoFiles.readFile(getSourceFileName(photo));
  const encodedPhoto = encodePhoto(sourceBytes, edit.crop, edit.masks);
  const files = await writePhotoFiles(photoFiles, encodedPhoto);
  return applyRenderedEdit(photo, { ...edit, crop: encodedPhoto.crop }, files);
}
