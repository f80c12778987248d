import { TAGGED_PHOTO_PATH } from "@test/jpegMetadata";

import { expect, test } from "../support/fixtures";

test("a project, its photo, its review and the accepted issues persist after a reload", async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButton("New project");
  await app.enterText("Name", "Linen shift dress");
  await app.pressControl("radio", "Dress");
  await app.pressButton("Save");

  await app.pressButton("New fitting");
  await app.pressButton("Add photo");
  await app.chooseFiles("Choose from library", TAGGED_PHOTO_PATH);
  await app.getControl("button", "Remove photo 1").waitFor();
  await app.pressButton("Save");

  await app.pressButton("Request review");
  await app.pressControl("checkbox", /^Photo 1/);
  await app.pressButton("Send");
  await app.pressButton("Accept: Too little room at the bust");
  await app.pressButton("Accept: Front armhole gapes");
  await app.getText("2 of 3 accepted").waitFor();

  await page.reload();
  await app.pressText("Linen shift dress");
  await app.pressText("Round 1");

  await expect(app.getText("Too little room at the bust")).toBeVisible();
  await expect(app.getText("Front armhole gapes")).toBeVisible();
  const photo = page.locator("img[src^=blob]").filter({ visible: true }).first();
  await expect
    .poll(() =>
      photo.evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight)
    )
    .toBe(3 / 4);
});
