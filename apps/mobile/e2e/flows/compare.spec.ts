import { createSampleDress } from "../../dev/samples/sampleDress";
import { expect, test } from "../support/fixtures";
import { dragPointer, getPagePoint } from "../support/photoDriver";

test.beforeEach(async ({ app }) => {
  await app.launchApp([createSampleDress()]);
  await app.pressText("Linen shift dress");
  await app.pressButton("Compare");
});

test("the slider follows a drag", async ({ app, page }) => {
  await app.pressControl("radio", "Slider");
  const slider = app.getControl("slider", /^Divider/);

  await dragPointer(page, await getPagePoint(slider), await getPagePoint(slider, 0.2));

  await expect(slider).toHaveAttribute("aria-valuenow", "20");
});

test("an AI comparison from the server appears on Compare and uses the quota", async ({ app }) => {
  await app.pressButton("AI compare · 10 left today");
  await app.pressButton("Send");
  await app.getText("How the rounds compare").waitFor();

  await app.goBack();

  await expect(app.getText(/^This is a sample comparison/)).toBeVisible();
  await expect(app.getControl("button", "AI compare · 9 left today")).toBeVisible();
});
