import type { Page } from "@playwright/test";

import { createJournal, type ProjectRecords } from "@/domain/journal";
import { serializeExport } from "@/domain/journalExport";
import { patchProject } from "@/domain/projects";
import { MANIFEST_KEY } from "@/stores/persistence/storageKeys";
import { NOW } from "@test/builders";
import { buildFullProject, buildFullProjects } from "@test/fullProject";

import { createSampleJournal } from "../../dev/samples/sampleJournal";
import { test } from "../support/fixtures";

const LONG_NAME =
  "Bias-cut silk charmeuse evening gown with cowl back and detachable train, take 2";
const longNameProject = patchProject(buildFullProject(99), { name: LONG_NAME });

function createExportFile(projects: ProjectRecords[]) {
  const buffer = Buffer.from(serializeExport(createJournal(projects), NOW));
  return { name: "export.json", mimeType: "application/json", buffer };
}

async function relaunchWithManifest(page: Page, manifest: string): Promise<void> {
  await page.evaluate(
    ([key, value]) => window.preview!.services.storage.setItem(key, value),
    [MANIFEST_KEY, manifest]
  );
  await page.reload();
}

/** Makes the seventh call of a file operation wait forever, which holds the progress bar still. */
function stallFileOperation(page: Page, name: "copyFile" | "moveFile"): Promise<void> {
  return page.evaluate((operationName) => {
    let callCount = 0;
    window.preview!.services.fileSystem[operationName] = () =>
      ++callCount < 7 ? Promise.resolve() : new Promise(() => {});
  }, name);
}

test("settings and the AI notice", async ({ app, t, captureState }) => {
  await app.launchApp();
  await app.setFlag("offline");
  await app.pressButton(t("projects.settings"));
  await app.getText(t("settings.quota.unknownTitle")).waitFor();
  await captureState("settings-quota-unknown");

  await app.setFlag("offline", false);
  await app.pressButton(t("common.retry"));
  await captureState("settings-filled");
  await app.getText(t("settings.version", { version: "1.0.0" })).scrollIntoViewIfNeeded();
  await captureState("settings-preferences");

  await app.pressText(t("settings.notice.title"));
  await captureState("ai-notice-filled");
  await app.goBack();
  await app.pressText(t("backup.create.title"));
  await captureState("backup-empty");
});

test("backup, Delete all and restore", async ({ app, page, t, captureState }) => {
  await app.launchApp([...createSampleJournal(), longNameProject]);
  await app.pressButton(t("projects.settings"));
  await app.pressText(t("backup.create.title"));
  await captureState("backup-filled");
  const download = page.waitForEvent("download");
  await app.pressButton(t("backup.create.start"));
  const backupPath = await (await download).path();
  await app.getText(t("backup.create.done")).waitFor();
  await app.getText(t("backup.create.done")).waitFor({ state: "hidden" });

  await page.evaluate(
    () => (window.preview!.services.fileSystem.getAvailableBytes = async () => 0)
  );
  await app.pressButton(t("backup.create.start"));
  await captureState("backup-no-space");
  await page.evaluate(
    () => (window.preview!.services.fileSystem.getAvailableBytes = async () => 1e9)
  );
  await stallFileOperation(page, "copyFile");
  await app.pressButton(t("backup.create.start"));
  await captureState("backup-progress");

  await app.goBack();
  await app.pressText(t("backup.deleteAll.title"));
  const keyword = t("backup.deleteAll.keyword");
  await app.enterText(t("backup.deleteAll.prompt", { keyword }), keyword);
  await captureState("delete-all-typed");
  await app.pressButton(t("backup.deleteAll.confirm"));
  await app.getText(t("backup.deleteAll.done")).waitFor();
  await page.reload();

  await app.pressButton(t("projects.empty.restore"));
  await captureState("restore-start");
  await app.chooseFiles(t("backup.restore.chooseFile"), backupPath);
  await stallFileOperation(page, "moveFile");
  await app.pressButton(t("backup.restore.confirm"));
  await captureState("restore-progress");
});

test("restore previews", async ({ app, t, captureState }) => {
  const projects = buildFullProjects(60);
  await app.launchApp([longNameProject]);
  await app.pressButton(t("projects.settings"));
  await app.pressText(t("backup.restore.title"));

  await app.chooseFiles(
    t("backup.restore.chooseFile"),
    createExportFile([...projects, longNameProject])
  );
  await captureState("restore-preview");
  await app.chooseFiles(t("backup.restore.changeFile"), createExportFile([longNameProject]));
  await captureState("restore-nothing-new");
  await app.chooseFiles(
    t("backup.restore.chooseAnother"),
    createExportFile([{ ...projects[0], fittings: [] }])
  );
  await captureState("restore-bad-file");
});

test("recovery", async ({ app, page, t, captureState }) => {
  await app.launchApp(createSampleJournal());
  await relaunchWithManifest(page, '{"formatVersion":2}');
  await app.getText(t("launch.recovery.newerFormat.title")).waitFor();
  await captureState("recovery-newer-format");
  await relaunchWithManifest(page, "{");
  await app.getText(t("launch.recovery.unreadable.title")).waitFor();
  await captureState("recovery-unreadable");

  await app.pressText(t("backup.deleteAll.title"));
  await captureState("recovery-delete-all");
  await app.pressButton(t("launch.recovery.back"));
  await app.pressText(t("backup.restore.title"));
  await app.chooseFiles(t("backup.restore.chooseFile"), createExportFile(createSampleJournal()));
  await captureState("recovery-restore");

  await app.pressButton(t("backup.restore.confirm"));
  await app.pressButton(t("projects.settings"));
  await app.pressText(t("settings.quarantine.title"));
  await captureState("settings-unreadable-journal");
});

test("unfinished deletion and its retry", async ({ app, page, t, captureState }) => {
  await app.launchApp();
  await app.pressButton(t("projects.settings"));
  await app.pressText(t("backup.deleteAll.title"));
  const keyword = t("backup.deleteAll.keyword");
  await app.enterText(t("backup.deleteAll.prompt", { keyword }), keyword);
  await page.evaluate(() => {
    window.preview!.services.fileSystem.deleteDirectory = () => Promise.reject(new Error("EIO"));
  });
  await app.pressButton(t("backup.deleteAll.confirm"));
  await app.getText(t("launch.recovery.deletionPending.title")).waitFor();
  await captureState("recovery-deletion-pending");

  await page.evaluate(() => {
    window.preview!.services.fileSystem.deleteDirectory = () => new Promise(() => {});
  });
  await app.pressButton(t("common.retry"));
  await captureState("launch-loading");
});

test("unexpected error", async ({ app, page, t, captureState }) => {
  await app.launchApp();
  await page.evaluate(() => {
    Object.defineProperty(window.preview!.services, "appVersion", {
      get() {
        throw new Error("render error");
      },
    });
  });
  await app.pressButton(t("projects.settings"));
  await captureState("launch-unexpected-error");
});
