import { createSampleDress } from "../../dev/samples/sampleDress";
import { expect, test } from "../support/fixtures";

test("cutting notes saved in the middle of a dictated sentence persist after a reload", async ({
  app,
  page,
}) => {
  await app.launchApp([createSampleDress()]);
  await app.pressText("Linen shift dress");
  await app.pressButton("Final notes");
  await app.enterText("Cutting notes", "Typed first.");
  await app.pressButton("Dictate: Cutting notes");
  await app.getText("I can reach forward without pulling").waitFor();
  await app.pressButton("Save");
  await app.getControl("textbox", "Cutting notes").waitFor({ state: "hidden" });

  await page.reload();
  await app.pressText("Linen shift dress");
  await app.pressButton("Final notes");

  await expect(app.getControl("textbox", "Cutting notes")).toHaveValue(
    "Typed first. Sits well when standing. I can reach forward without pulling"
  );
});
