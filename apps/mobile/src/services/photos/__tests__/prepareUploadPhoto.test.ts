import { readFileSync } from "node:fs";

import type { Marker } from "@/domain/schemas/photo";
import { buildPhoto } from "@test/builders";
import { createFakeServices } from "@test/createFakeServices";
import { createSolidJpeg, readColorName, readImageSize } from "@test/images";
import { listMetadataSegments, TAGGED_PHOTO_PATH } from "@test/jpegMetadata";

import { prepareUploadPhoto } from "../prepareUploadPhoto";

const MARKER = { id: "marker-1", n: 1, x: 0.25, y: 0.5, label: "Gapes" };
/** Inside the pin of MARKER, beside its digit. */
const PIN_POINT = { x: 0.26, y: 0.5 };

async function prepareUpload(storedBytes: Uint8Array, markers?: Marker[]): Promise<Uint8Array> {
  const { photoFiles } = createFakeServices();
  const photo = buildPhoto({
    fileUri: await photoFiles.createFile(storedBytes),
    originalFileUri: await photoFiles.createFile(createSolidJpeg(60, 80, "red")),
    markers: [MARKER],
  });
  return prepareUploadPhoto(photoFiles, photo, markers);
}

it.each([
  [2560, 320, { width: 1568, height: 196 }],
  [320, 2560, { width: 196, height: 1568 }],
  [60, 80, { width: 60, height: 80 }],
])("uploads a %ix%i photo as %j", async (width, height, expectedSize) => {
  expect(readImageSize(await prepareUpload(createSolidJpeg(width, height)))).toEqual(expectedSize);
});

it("drops the EXIF, XMP and IPTC segments of a stored file", async () => {
  const storedBytes = readFileSync(TAGGED_PHOTO_PATH);

  const upload = await prepareUpload(storedBytes);

  expect(listMetadataSegments(storedBytes).sort()).toEqual([
    "Exif",
    "Photoshop 3.0",
    "http://ns.adobe.com/xap/1.0/",
  ]);
  expect(listMetadataSegments(upload)).toEqual([]);
});

it("shows neither the kept original nor a marker by default", async () => {
  const upload = await prepareUpload(createSolidJpeg(1568, 200, "white"));

  expect(readColorName(upload, PIN_POINT)).toBe("white");
});

it("draws a pin at each given marker", async () => {
  const upload = await prepareUpload(createSolidJpeg(1568, 200, "white"), [MARKER]);

  expect(readColorName(upload, PIN_POINT)).toBe("pin");
});

it("draws a different pin for each number from 1 to 12", async () => {
  const storedBytes = createSolidJpeg(450, 60, "white");

  const uploads = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      prepareUpload(storedBytes, [{ ...MARKER, n: index + 1 }])
    )
  );

  expect(new Set(uploads.map(String)).size).toBe(12);
});
