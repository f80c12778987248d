import path from "node:path";

/** 1200 by 900 pixels with EXIF orientation 6, so upright it is a portrait. It has GPS tags. */
export const TAGGED_PHOTO_PATH = path.join(__dirname, "fixtures/muslin-orientation-6.jpg");

const FIRST_APPLICATION_MARKER = 0xe0;
const START_OF_SCAN_MARKER = 0xda;
const COLOR_SEGMENT_IDENTIFIERS = ["JFIF", "ICC_PROFILE"];

/** Returns the identifier of each application or comment segment that does not describe colour. */
export function listMetadataSegments(jpegBytes: Uint8Array): string[] {
  const jpeg = Buffer.from(jpegBytes);
  const identifiers: string[] = [];
  let offset = 2;
  while (jpeg.readUint8(offset + 1) !== START_OF_SCAN_MARKER) {
    if (jpeg.readUint8(offset + 1) >= FIRST_APPLICATION_MARKER) {
      identifiers.push(jpeg.toString("latin1", offset + 4, jpeg.indexOf(0, offset + 4)));
    }
    offset += 2 + jpeg.readUint16BE(offset + 2);
  }
  return identifiers.filter((identifier) => !COLOR_SEGMENT_IDENTIFIERS.includes(identifier));
}
