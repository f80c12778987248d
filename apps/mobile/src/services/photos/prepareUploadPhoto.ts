import type { Marker, Photo } from "@/domain/schemas/photo";

import type { PhotoFiles } from "../photoFiles";
import { drawMarkerPins } from "./drawMarkerPins";
import { encodeJpeg, readImage } from "./jpegEncoding";

const UPLOAD_LONG_EDGE = 1568;

/**
 * Returns the only form in which a photo goes to the server: resized, masked and without metadata.
 * It reads fileUri, which has the masks applied, and draws `markers` on the returned copy only.
 */
export async function prepareUploadPhoto(
  photoFiles: PhotoFiles,
  photo: Photo,
  markers: readonly Marker[] = []
): Promise<Uint8Array> {
  const storedBytes = await photoFiles.readFile(photo.fileUri);
  const upload = readImage(storedBytes, (image) =>
    encodeJpeg(image, UPLOAD_LONG_EDGE, (canvas, size) => drawMarkerPins(canvas, size, markers))
  );
  return upload.bytes;
}
