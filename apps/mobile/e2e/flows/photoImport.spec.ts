import type { FileChooser, Page } from "@playwright/test";
import path from "node:path";

import { FITTING_DRAFT_KEY } from "@/stores/persistence/storageKeys";
import { buildRecords } from "@test/builders";
import { QUADRANT_COLORS } from "@test/sampleColors";

import type { AppDriver } from "../support/AppDriver";
import { expect, test } from "../support/fixtures";
import { inspectImage } from "../support/photoDriver";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../test/fixtures");
const IMPORT_TIMEOUT_MS = 180_000;

/** Imports files into a new round and inspects the stored file of each resulting photo. */
async function importFiles(
  app: AppDriver,
  files: Parameters<FileChooser["setFiles"]>[0],
  expectedCount = 1
) {
  await app.launchApp([buildRecords()]);
  await app.pressText("Linen shift dress");
  await app.pressButton("New fitting");
  await app.pressButton("Add photo");
  await app.chooseFiles("Choose from library", files);
  await app
    .getControl("button", `Edit photo ${expectedCount}`)
    .waitFor({ timeout: IMPORT_TIMEOUT_MS });
  const urls: string[] = await app.page.evaluate(async (draftKey) => {
    const { storage, photoFiles } = window.preview!.services;
    const { addedPhotos } = JSON.parse((await storage.getItem(draftKey))!);
    return addedPhotos.map(({ fileUri }) => photoFiles.getImageUri(fileUri));
  }, FITTING_DRAFT_KEY);
  return Promise.all(urls.map((url) => inspectImage(app.page, url)));
}

async function createQuadrantFile(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    ({ width, height, colors }) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const context = canvas.getContext("2d")!;
      context.scale(width / 2, height / 2);
      for (const [index, color] of colors.entries()) {
        context.fillStyle = color;
        context.fillRect(index % 2, Math.floor(index / 2), 1, 1);
      }
      return canvas.toDataURL("image/jpeg");
    },
    { width, height, colors: QUADRANT_COLORS }
  );
  return {
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(dataUrl.split(",")[1], "base64"),
  };
}

test("all eight EXIF orientations are stored upright", async ({ app }) => {
  const files = [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) =>
    path.join(FIXTURE_DIRECTORY, `orientations/${orientation}.jpg`)
  );

  const images = await importFiles(app, files, 8);

  expect(images).toEqual(Array(8).fill({ width: 48, height: 64, colors: QUADRANT_COLORS }));
});

test("a transparent PNG is stored on white", async ({ app }) => {
  const [image] = await importFiles(app, path.join(FIXTURE_DIRECTORY, "transparent.png"));

  expect(image.colors).toEqual(["black", "white", "white", "white"]);
});

for (const [name, width, height, expectedHeight] of [
  ["a panorama", 12_000, 1500, 320],
  ["a 48-megapixel photo", 8000, 6000, 1920],
] as const) {
  test(`${name} is stored with a long edge of 2560 pixels`, async ({ app, page }) => {
    const images = await importFiles(app, await createQuadrantFile(page, width, height));

    expect(images).toEqual([{ width: 2560, height: expectedHeight, colors: QUADRANT_COLORS }]);
  });
}

test("an unreadable file is reported and the next photo is imported", async ({ app, page }) => {
  const unreadableFile = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };

  const images = await importFiles(app, [unreadableFile, await createQuadrantFile(page, 48, 64)]);

  expect(images).toHaveLength(1);
  await expect(app.getText("1 photo could not be read and was left out.")).toBeVisible();
});
