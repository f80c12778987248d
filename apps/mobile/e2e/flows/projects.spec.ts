import { createSampleJournal } from "../../dev/samples/sampleJournal";
import { expect, test } from "../support/fixtures";

test("a copy with a new wearer is found by search after a reload", async ({ app, page }) => {
  await app.launchApp(createSampleJournal());
  await app.pressText("Linen shift dress");
  await app.pressButton("More actions");
  await app.pressButton("Copy to new project");
  await app.pressButton("Continue");
  await app.enterText("Name", "Crêpe shift dress");
  await app.enterText("Made for", "Client B");
  await app.pressButton("Save");
  await app.getText("Project saved").waitFor();

  await page.reload();
  await app.getControl("searchbox", "Search projects").pressSequentially("crepe client");
  await expect(app.getText("Linen shift dress")).toBeHidden();
  await app.pressText("Crêpe shift dress");

  await expect(app.getText("Add ⅞″")).toBeVisible();
});

test("an added fabric or measurement receives the focus", async ({ app }) => {
  await app.launchApp();
  await app.pressButton("New project");

  await app.pressButton("Add fabric");
  await expect(app.getControl("textbox", "Fabric 1")).toBeFocused();
  await app.pressButton("+ Waist");
  await expect(app.getControl("textbox", "Waist")).toBeFocused();
});
