import { createSampleJournal } from "../../dev/samples/sampleJournal";
import { test } from "../support/fixtures";

test("backup after a share of unknown result", async ({ app, page, t, captureState }) => {
  await app.launchApp(createSampleJournal());
  await page.evaluate(() => {
    window.preview!.services.shareSheet.shareFiles = async () => "unknown";
  });
  await app.pressButton(t("projects.settings"));
  await app.pressText(t("backup.create.title"));
  await app.pressButton(t("backup.create.start"));
  await app.getText(t("backup.create.check.title")).waitFor();

  await captureState("backup-saved-question");
});
