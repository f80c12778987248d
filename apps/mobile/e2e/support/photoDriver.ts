import type { Locator, Page } from "@playwright/test";

import type { Point, Size } from "@/domain/photoGeometry";
import { getColorName, QUADRANT_CENTERS } from "@test/sampleColors";

const GESTURE_STEP_COUNT = 8;

/** Converts fractions of an element to a point of the page. */
export async function getPagePoint(element: Locator, x = 0.5, y = 0.5): Promise<Point> {
  // Waits until the element has stopped moving.
  await element.scrollIntoViewIfNeeded();
  const box = (await element.boundingBox())!;
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function dragPointer(page: Page, from: Point, to: Point): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: GESTURE_STEP_COUNT });
  await page.mouse.up();
}

/** Spreads two fingers horizontally from `center`. */
export async function pinchOpen(page: Page, center: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const offset = 20 + step * 8;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [-offset, offset].map((x, id) => ({ id, x: center.x + x, y: center.y })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Decodes an image with the browser's decoder and names the colour of each quadrant. */
export async function inspectImage(page: Page, url: string): Promise<Size & { colors: string[] }> {
  const { pixels, ...size } = await page.evaluate(
    async ({ url, points }) => {
      const bitmap = await createImageBitmap(await (await fetch(url)).blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext("2d")!;
      context.drawImage(bitmap, 0, 0);
      const pixels = points.map(({ x, y }) => [
        ...context.getImageData(x * width, y * height, 1, 1).data,
      ]);
      return { width, height, pixels };
    },
    { url, points: QUADRANT_CENTERS }
  );
  return { ...size, colors: pixels.map(getColorName) };
}
