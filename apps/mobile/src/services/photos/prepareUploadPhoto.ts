import type { Photo } from "@/domain/schemas/photo";

import type { PhotoFiles } from "../photoFiles";
import { encodeJpeg, readImage } from "./jpegEncoding";

const UPLOAD_LONG_EDGE = 1568;

/** Returns the only form in which a photo goes to the server: resized, masked and without metadata. */
export async function prepareUploadPhoto(
  photoFiles: PhotoFiles,
  photo: Photo
): Promise<Uint8Array> {
  const storedBytes = await photoFiles.readFile(photo.fileUri);
  return readImage(storedBytes, (image) => encodeJpeg(image, UPLOAD_LONG_EDGE).bytes);
}
