import { buildProject, buildRecords } from "@test/builders";

import { createSampleJournal } from "../../dev/samples/sampleJournal";
import { expect, test } from "../support/fixtures";

test("a copy keeps the source's alterations after a reload", async ({ app, page }) => {
  await app.launchApp(createSampleJournal());
  await app.pressText("Linen shift dress");
  await app.pressButton("More actions");
  await app.pressButton("Copy to new project");
  await app.pressButton("Continue");
  await app.enterText("Name", "Crêpe shift dress");
  await app.pressButton("Save");
  await app.getControl("button", "New fitting").waitFor();

  await page.reload();
  await app.pressText("Crêpe shift dress");

  await expect(app.getText("Add ⅞″")).toBeVisible();
});

test("a query typed key by key filters the projects", async ({ app }) => {
  const project = buildProject({ id: "project-2", name: "Crêpe blouse", wearerName: "Client B" });
  await app.launchApp([buildRecords(), buildRecords({ project })]);
  await app.getText("Linen shift dress").waitFor();

  await app.getControl("searchbox", "Search projects").pressSequentially("crepe client");

  await expect(app.getText("Linen shift dress")).toBeHidden();
  await expect(app.getText("Crêpe blouse")).toBeVisible();
});

for (const [rowType, buttonName, fieldLabel] of [
  ["fabric", "Add fabric", "Fabric 1"],
  ["measurement", "+ Waist", "Waist"],
]) {
  test(`an added ${rowType} receives the focus`, async ({ app }) => {
    await app.launchApp();
    await app.pressButton("New project");

    await app.pressButton(buttonName);

    await expect(app.getControl("textbox", fieldLabel)).toBeFocused();
  });
}
