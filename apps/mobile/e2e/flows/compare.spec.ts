import { createSampleDress } from "../../dev/samples/sampleDress";
import { expect, test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.launchApp([createSampleDress()]);
  await app.pressText("Linen shift dress");
  await app.pressButton("Compare");
});

test("the slider follows a drag", async ({ app, page }) => {
  await app.pressControl("radio", "Slider");
  const slider = app.getControl("slider", /^Divider/);
  const { x, y, width, height } = (await slider.boundingBox())!;

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 5, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute("aria-valuenow", "20");
});

test("an AI comparison from the server appears on Compare and uses the quota", async ({ app }) => {
  await app.pressButton("AI compare · 10 left today");
  await app.pressButton("Send");
  await app.getText("How the rounds compare").waitFor();

  await app.goBack();

  await expect(app.getText("Read the full comparison")).toBeVisible();
  await expect(app.getControl("button", "AI compare · 9 left today")).toBeVisible();
});
