import type { Download, JSHandle, Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { createSampleDress } from "../../dev/samples/sampleDress";
import { buildLongRound, downloadCardImages, openCardBuilder } from "../support/cardBuilder";
import { expect, test } from "../support/fixtures";

test.use({ deviceScaleFactor: 3 });

interface CapturedPage {
  text: string;
  loadedPhotoCount: number;
  clippedElementCount: number;
}

async function readImages(downloads: Download[]): Promise<Buffer[]> {
  return Promise.all(downloads.map(async (download) => readFile(await download.path())));
}

function getPngSize(png: Buffer): { width: number; height: number } {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

/** Records what each page holds at the moment it is captured. */
function recordCapturedPages(page: Page): Promise<JSHandle<CapturedPage[]>> {
  return page.evaluateHandle(() => {
    const capturedPages: CapturedPage[] = [];
    const { viewCapture } = window.preview!.services;
    const { captureView } = viewCapture;
    viewCapture.captureView = (view, size, uri) => {
      const root = view as unknown as HTMLElement;
      const bounds = root.getBoundingClientRect();
      capturedPages.push({
        text: root.innerText,
        loadedPhotoCount: [...root.querySelectorAll("img")].filter(
          (image) => image.naturalWidth > 0
        ).length,
        clippedElementCount: [...root.querySelectorAll("div")]
          .map((element) => element.getBoundingClientRect())
          .filter(
            ({ left, right, bottom }) =>
              left < bounds.left || right > bounds.right || bottom > bounds.bottom
          ).length,
      });
      return captureView(view, size, uri);
    };
    return capturedPages;
  });
}

test("a long card is exported as images 1080 px wide and at most 2700 px high", async ({
  app,
  t,
}) => {
  await openCardBuilder(app, t, buildLongRound());

  const sizes = (await readImages(await downloadCardImages(app, t))).map(getPngSize);

  expect(sizes.length).toBeGreaterThan(1);
  expect(new Set(sizes.map(({ width }) => width))).toEqual(new Set([1080]));
  expect(Math.max(...sizes.map(({ height }) => height))).toBeLessThanOrEqual(2700);
});

test("the captured pages contain all 30 issues and 8 photos without clipping", async ({
  app,
  page,
  t,
}) => {
  const records = buildLongRound();
  await openCardBuilder(app, t, records);
  const recording = await recordCapturedPages(page);

  await downloadCardImages(app, t);

  const capturedPages = await recording.jsonValue();
  const text = capturedPages.map((capturedPage) => capturedPage.text).join("\n");
  expect(text.match(/Drag line \d+/g)).toEqual(records.issues.map((issue) => issue.title));
  expect(text.match(/Pinned fold \d+/g)).toHaveLength(8);
  expect(capturedPages.reduce((sum, { loadedPhotoCount }) => sum + loadedPhotoCount, 0)).toBe(8);
  expect(capturedPages.filter(({ clippedElementCount }) => clippedElementCount > 0)).toEqual([]);
});

test("a 320-point phone in the dark theme exports the same images", async ({ app, page, t }) => {
  await openCardBuilder(app, t, createSampleDress());
  const expectedImages = await readImages(await downloadCardImages(app, t));

  await page.emulateMedia({ colorScheme: "dark" });
  await page.setViewportSize({ width: 320, height: 568 });
  const images = await readImages(await downloadCardImages(app, t));

  expect(Buffer.concat(images).equals(Buffer.concat(expectedImages))).toBe(true);
});
