import { createSampleJournal } from "../../dev/samples/sampleJournal";
import { expect, test } from "../support/fixtures";

test("a backup restores the projects and their photos after Delete all", async ({ app, page }) => {
  const projects = createSampleJournal();
  await app.launchApp(projects);
  await app.pressButton("Settings");
  await app.pressText("Back up with photos");
  const download = page.waitForEvent("download");
  await app.pressButton("Create backup");
  const backupPath = await (await download).path();

  await app.goBack();
  await app.pressText("Delete all data");
  await app.enterText("Type DELETE to confirm", "delete");
  await app.pressButton("Delete everything");
  await app.getControl("button", "New project").waitFor();
  expect(await page.evaluate(() => window.preview!.services.photoFiles.listFileNames())).toEqual(
    []
  );

  await app.pressButton("Restore a backup");
  await app.chooseFiles("Choose a file", backupPath);
  await app.pressButton("Restore");
  await app.getControl("searchbox", "Search projects").waitFor();
  await page.reload();

  for (const { project } of projects) await expect(app.getText(project.name)).toBeVisible();
  const cover = page.locator("img[src^=blob]").first();
  await expect
    .poll(() => cover.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBe(900);
});
