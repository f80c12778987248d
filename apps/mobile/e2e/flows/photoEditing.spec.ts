import { buildFitting, buildPhoto, buildRecords } from "@test/builders";
import { listMetadataSegments, TAGGED_PHOTO_PATH } from "@test/jpegMetadata";

import type { AppDriver } from "../support/AppDriver";
import { expect, test } from "../support/fixtures";
import { dragPointer, getPagePoint, inspectImage, pinchOpen } from "../support/photoDriver";

async function openViewer(app: AppDriver): Promise<void> {
  const markers = [{ id: "marker-1", n: 1, x: 0.6, y: 0.6, label: "Gapes" }];
  const photos = [buildPhoto({ markers }), buildPhoto({ id: "photo-2" })];
  await app.launchApp([buildRecords({ fittings: [buildFitting()], photos })]);
  await app.pressText("Linen shift dress");
  await app.pressText("Round 1");
  await app.pressButton("View photo 1");
}

test("the uploaded photo has the mask and no metadata", async ({ app, page }) => {
  await app.launchApp([buildRecords()]);
  await app.pressText("Linen shift dress");
  await app.pressButton("New fitting");
  await app.pressButton("Add photo");
  await app.chooseFiles("Take a photo", TAGGED_PHOTO_PATH);
  await app.pressButton("Edit photo 1");
  await app.pressControl("radio", "Hide face");
  const canvas = page.getByTestId("editor-canvas");
  await dragPointer(page, await getPagePoint(canvas, 0.05, 0.05), await getPagePoint(canvas));
  await app.pressControl("switch", /^Keep the original photo/);
  await app.pressButton("Save");
  await canvas.waitFor({ state: "hidden" });
  await app.pressButton("Save");

  await app.pressButton("Request review");
  await app.getControl("checkbox", /^Photo 1/).check();
  // Chromium exposes the file parts of a request only while requests are intercepted.
  await page.route("**/review", (route) => route.continue());
  const pendingRequest = page.waitForRequest((request) => request.method() === "POST");
  await app.pressButton("Send");

  const request = await pendingRequest;
  const form = await new Response(request.postDataBuffer(), {
    headers: request.headers(),
  }).formData();
  const upload = Buffer.from(await (form.get("photos") as File).arrayBuffer());
  const { colors } = await inspectImage(
    page,
    `data:image/jpeg;base64,${upload.toString("base64")}`
  );
  expect(colors.map((color) => color === "mask")).toEqual([true, false, false, false]);
  expect(listMetadataSegments(upload)).toEqual([]);
});

test("a marker keeps its image position through a dragged crop and a rotation", async ({
  app,
  page,
}) => {
  await openViewer(app);
  await app.pressButton("Edit");
  const frame = app.getControl("button", /^Crop frame/);

  await dragPointer(page, await getPagePoint(frame, 0, 0), await getPagePoint(frame));
  await app.pressButton("Rotate right");
  await app.pressButton("Save");

  await app.pressButton("Edit");
  await app.pressControl("radio", "Markers");
  await expect(app.getControl("button", /80% from the left, 20% from the top/)).toBeVisible();
});

test("a pinch in the editor zooms without drawing a box", async ({ app, page }) => {
  await openViewer(app);
  await app.pressButton("Hide face");
  await app.pressButton("Add box");
  const boxes = app.getControl("button", /^Box/);
  const center = await getPagePoint(page.getByTestId("editor-canvas"));
  const { width } = (await boxes.boundingBox())!;

  await pinchOpen(page, center);

  await expect(boxes).toHaveCount(1);
  await expect.poll(async () => (await boxes.boundingBox())!.width).toBeGreaterThan(width * 1.5);
});

test("a swipe in the viewer shows the next photo", async ({ app, page }) => {
  await openViewer(app);
  const start = await getPagePoint(app.getControl("img", "Marker 1"));

  await dragPointer(page, { ...start, x: 360 }, { ...start, x: 40 });

  await expect(app.getText("2 of 2")).toBeVisible();
});

test("a drag pans a zoomed photo instead of changing it", async ({ app, page }) => {
  await openViewer(app);
  const pin = app.getControl("img", "Marker 1");
  await pinchOpen(page, await getPagePoint(pin));
  const start = await getPagePoint(pin);

  await dragPointer(page, { ...start, x: 360 }, { ...start, x: 40 });

  await expect.poll(async () => (await pin.boundingBox())!.x).toBeLessThan(start.x - 100);
  await expect(app.getText("1 of 2")).toBeVisible();
});

test("a double tap in the viewer zooms to a scale of 3", async ({ app, page }) => {
  await openViewer(app);
  const pin = app.getControl("img", "Marker 1");
  const start = await getPagePoint(pin);

  await page.mouse.dblclick(start.x - 40, start.y);

  await expect.poll(async () => (await getPagePoint(pin)).x).toBeCloseTo(start.x + 80, -1);
});
