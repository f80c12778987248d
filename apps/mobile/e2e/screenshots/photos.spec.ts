import type { TFunction } from "i18next";
import { readFileSync } from "node:fs";

import type { ProjectRecords } from "@/domain/journal";
import { buildPhoto } from "@test/builders";
import { TAGGED_PHOTO_PATH } from "@test/jpegMetadata";

import { createSampleDress } from "../../dev/samples/sampleDress";
import type { AppDriver } from "../support/AppDriver";
import { test } from "../support/fixtures";
import { dragPointer, getPagePoint, pinchOpen } from "../support/photoDriver";

const PHOTO_FILE = {
  name: "muslin.jpg",
  mimeType: "image/jpeg",
  buffer: readFileSync(TAGGED_PHOTO_PATH),
};

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text}(?!\\d)`);
}

async function openRound(
  app: AppDriver,
  t: TFunction,
  records: ProjectRecords = createSampleDress()
): Promise<void> {
  await app.launchApp([records]);
  await app.pressText(records.project.name);
  await app.pressText(t("vocabulary.round", { round: 2 }));
}

function openViewer(app: AppDriver, t: TFunction): Promise<void> {
  return app.pressButton(matchPrefix(t("photos.viewPhoto", { number: 1 })));
}

test("photo source", async ({ app, page, t, captureState }) => {
  await app.launchApp([createSampleDress()]);
  await app.pressText("Linen shift dress");
  await app.pressButton(t("projects.detail.newFitting"));
  await app.pressButton(t("photos.addPhoto"));
  await captureState("photo-source-choice");

  for (const source of ["camera", "library"] as const) {
    await app.setFlag(`${source}Denied`);
    await app.pressButton(t(`photos.source.${source}`));
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await captureState(`photo-source-${source}-denied`);
    await app.setFlag(`${source}Denied`, false);
    await app.pressButton(t("photos.addPhoto"));
  }

  await app.chooseFiles(t("photos.source.library"), [
    PHOTO_FILE,
    { ...PHOTO_FILE, buffer: Buffer.from("text") },
  ]);
  await app.getText(t("photos.unreadable", { count: 1 })).waitFor();
  await app.pressButton(t("photos.editPhoto", { number: 1 }));
  await app.pressControl("radio", t("photos.editor.tool.mask"));
  await app.pressButton(t("photos.mask.add"));
  await app.pressControl("radio", t("photos.editor.tool.viewAngle"));
  await app.pressControl("radio", t("vocabulary.viewAngle.detail"));
  await app.pressButton(t("common.save"));
  await app.getText(t("photos.editor.saved")).waitFor();
  await app.getText(t("photos.editor.saved")).waitFor({ state: "hidden" });
  await app.getText(t("photos.title")).evaluate((label) => label.scrollIntoView({ block: "end" }));
  await captureState("photo-source-unreadable");

  await page.evaluate(() => {
    const { imageConverter } = window.preview!.services;
    const { normalizeImage } = imageConverter;
    imageConverter.normalizeImage = (uri, maxLongEdge) =>
      uri.endsWith("pending.jpg") ? new Promise(() => {}) : normalizeImage(uri, maxLongEdge);
  });
  await app.pressButton(t("photos.addPhoto"));
  await app.chooseFiles(t("photos.source.library"), [
    PHOTO_FILE,
    { ...PHOTO_FILE, name: "pending.jpg" },
  ]);
  await app.getText(t("photos.position", { number: 2, total: 2 })).waitFor();
  await captureState("photo-source-importing");
});

test("photo editor", async ({ app, page, t, captureState }) => {
  await openRound(app, t);
  await openViewer(app, t);
  await app.pressButton(t("common.edit"));
  const frame = app.getControl("button", matchPrefix(t("photos.crop.frame")));
  await dragPointer(page, await getPagePoint(frame, 1, 1), await getPagePoint(frame, 0.9, 0.85));
  await captureState("photo-editor-crop");

  await dragPointer(page, await getPagePoint(frame, 0, 0), await getPagePoint(frame, 0.45, 0.2));
  await app.pressButton(t("photos.crop.rotate"));
  await captureState("photo-editor-marker-cropped");
  await app.pressButton(t("photos.crop.reset"));

  await app.pressControl("radio", t("photos.editor.tool.mask"));
  await captureState("photo-editor-mask-empty");
  await app.pressButton(t("photos.mask.add"));
  await captureState("photo-editor-mask");

  await app.pressControl("radio", t("photos.mask.blur"));
  await app.pressControl("radio", t("photos.editor.tool.marker"));
  const originalSwitch = app.getControl("switch", matchPrefix(t("photos.editor.keepOriginal")));
  await originalSwitch.click();
  await captureState("photo-editor-marker-hint-original-kept");

  await originalSwitch.click();
  await app.pressButton(matchPrefix(t("photos.marker.name", { number: 1 })));
  await app.enterText(t("photos.marker.label", { number: 1 }), "Drag lines below the bust");
  await captureState("photo-editor-marker");

  await app.pressButton(t("common.save"));
  await app.pressButton(t("common.edit"));
  await app.getText(t("photos.editor.saved")).waitFor({ state: "hidden" });
  await app.pressControl("radio", t("photos.editor.tool.viewAngle"));
  await captureState("photo-editor-tag-permanent-mask");

  await app.setFlag("storageFull");
  await app.pressControl("radio", t("photos.editor.tool.mask"));
  await app.pressButton(t("photos.mask.add"));
  await app.pressButton(t("common.save"));
  await app.getText(t("common.saveFailed")).waitFor();
  await captureState("photo-editor-save-failed");

  await page.evaluate(() => {
    window.preview!.services.photoFiles.readFile = () => new Promise(() => {});
  });
  await app.pressButton(t("common.save"));
  await captureState("photo-editor-saving");
});

test("photo viewer", async ({ app, page, t, captureState }) => {
  await openRound(app, t);
  await openViewer(app, t);
  await captureState("photo-viewer-filled");

  const pin = app.getControl("img", t("photos.marker.name", { number: 1 }));
  await pinchOpen(page, await getPagePoint(pin));
  await pin.click();
  await captureState("photo-viewer-zoomed");

  await app.pressButton(t("common.delete"));
  await captureState("photo-viewer-delete-prompt");
});

test("missing file", async ({ app, page, t, captureState }) => {
  await openRound(app, t);
  await page.evaluate(() => {
    const { fileSystem, photoFiles } = window.preview!.services;
    return fileSystem.deleteDirectory(photoFiles.directoryUri);
  });
  await app.pressButton(matchPrefix(t("photos.viewPhoto", { number: 2 })));
  await captureState("photo-viewer-missing-file");

  await app.pressButton(t("common.edit"));
  await captureState("photo-editor-missing-file");
});

test("20 photos, a panorama and the longest label", async ({ app, t, captureState }) => {
  const records = createSampleDress();
  const markers = [
    {
      id: "marker-long",
      n: 12,
      x: 0.97,
      y: 0.9,
      label: "Side seam swings forward below the waist",
    },
  ];
  const photos = Array.from({ length: 17 }, (_, index) =>
    buildPhoto({
      id: `extra-${index}`,
      fittingId: "fitting-2",
      ...(index === 0 && { width: 2400, height: 800, markers }),
    })
  );
  await openRound(app, t, { ...records, photos: [...photos, ...records.photos] });
  await captureState("photo-carousel-panorama");

  await openViewer(app, t);
  await app.pressControl("img", t("photos.marker.name", { number: 12 }));
  await captureState("photo-viewer-20-photos");
});
