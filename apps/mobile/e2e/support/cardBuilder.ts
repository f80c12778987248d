import type { Download, JSHandle, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { ProjectRecords } from "@/domain/journal";
import { buildFitting, buildIssue, buildPhoto, buildRecords } from "@test/builders";

import type { AppDriver } from "./AppDriver";
import { expect } from "./fixtures";

const EXPORT_TIMEOUT_MS = 180_000;

/** Round 1 with 30 issues and 8 marked photos, two of them landscape. */
export function buildLongRound(): ProjectRecords {
  const photos = Array.from({ length: 8 }, (_, index) =>
    buildPhoto({
      id: `photo-${index}`,
      ...(index % 4 === 2 && { width: 1200, height: 900 }),
      markers: [
        { id: `marker-${index}`, n: 1, x: index / 7, y: 0.5, label: `Pinned fold ${index + 1}` },
      ],
    })
  );
  const issues = Array.from({ length: 30 }, (_, index) =>
    buildIssue({
      id: `issue-${index}`,
      title: `Drag line ${index + 1}`,
      description: "Folds run from the bust point to the side seam. ".repeat(index % 3),
      markerId: photos[index]?.markers[0].id ?? null,
    })
  );
  return buildRecords({ fittings: [buildFitting()], photos, issues });
}

export async function openCardBuilder(
  app: AppDriver,
  t: TFunction,
  records: ProjectRecords,
  round = 1
): Promise<void> {
  await app.launchApp([records]);
  await app.pressText(records.project.name);
  await app.pressText(t("vocabulary.round", { round }));
  await app.pressButton(t("fittings.detail.makeCard"));
  await app.getControl("button", t("cards.action.share")).waitFor();
}

/** Records the URIs of the next saveImages call, once it has resolved. */
function recordSavedImageUris(page: Page): Promise<JSHandle<string[]>> {
  return page.evaluateHandle(() => {
    const savedUris: string[] = [];
    const { photoLibrary } = window.preview!.services;
    const { saveImages } = photoLibrary;
    photoLibrary.saveImages = async (uris) => {
      photoLibrary.saveImages = saveImages;
      const result = await saveImages(uris);
      savedUris.push(...uris);
      return result;
    };
    return savedUris;
  });
}

/** Presses Save image, which downloads each page in the preview. */
export async function downloadCardImages(app: AppDriver, t: TFunction): Promise<Download[]> {
  const downloads: Download[] = [];
  const addDownload = (download: Download): number => downloads.push(download);
  const savedUris = await recordSavedImageUris(app.page);
  app.page.on("download", addDownload);
  await app.pressButton(t("cards.action.save"));
  await app.page.waitForFunction((uris) => uris.length > 0, savedUris, {
    timeout: EXPORT_TIMEOUT_MS,
  });
  await expect.poll(() => downloads.length).toBe((await savedUris.jsonValue()).length);
  app.page.off("download", addDownload);
  return downloads;
}
