import type { Download } from "@playwright/test";

import { MAX_FREE_TEXT_LENGTH, MAX_LINE_LENGTH, MAX_TITLE_LENGTH } from "@/domain/fields";
import {
  buildAlteration,
  buildFabric,
  buildFitting,
  buildPhoto,
  buildProject,
  buildRecords,
} from "@test/builders";

import { createSampleDress } from "../../dev/samples/sampleDress";
import { buildLongRound, downloadCardImages, openCardBuilder } from "../support/cardBuilder";
import { test } from "../support/fixtures";

const SENTENCES = {
  en: "Let the side seams out below the waist and baste the hem again before the next try-on. ",
  zh: "腰线以下的侧缝放出一些，下次试穿之前重新假缝下摆。",
};

async function saveImages(downloads: Download[], name: string, language: string): Promise<void> {
  for (const [index, download] of downloads.entries()) {
    await download.saveAs(`screenshots/card-image-${name}-${index + 1}.${language}.png`);
  }
}

test("card builder for each audience", async ({ app, t, captureState }) => {
  await openCardBuilder(app, t, createSampleDress(), 2);
  for (const audience of ["teacher", "customer", "personal", "community"] as const) {
    await app.pressControl("radio", t(`cards.audience.${audience}`));
    await captureState(`card-builder-${audience}`);
  }

  await app.pressText(t("cards.selection.title"));
  await captureState("card-builder-selection");
  await app.pressButton(`${t("cards.selection.selectAll")}: ${t("cards.selection.photos")}`);
  await app.pressButton(t("common.done"));
  await app.page.getByRole("dialog").waitFor({ state: "detached" });
  await captureState("card-builder-face-warning");
});

test("card builder with several pages", async ({ app, t, captureState }) => {
  await openCardBuilder(app, t, buildLongRound());
  await captureState("card-builder-several-pages");

  await app.pressButton(t("cards.preview.enlarge", { number: 2 }));
  await captureState("card-builder-enlarged");
  await app.pressButton(t("common.close"));

  await app.pressText(t("cards.selection.title"));
  for (const group of ["photos", "issues"] as const) {
    await app.pressButton(`${t("cards.selection.selectNone")}: ${t(`cards.selection.${group}`)}`);
  }
  await app.pressButton(t("common.done"));
  await app.page.getByRole("dialog").waitFor({ state: "detached" });
  await captureState("card-builder-nothing-selected");
});

test("card builder without permission to save", async ({ app, t, captureState }) => {
  await openCardBuilder(app, t, createSampleDress());
  await app.setFlag("imageSavingDenied");
  await app.pressButton(t("cards.action.save"));
  await app.getText(t("cards.saveDenied")).waitFor();
  await app.pressControl("radio", t("cards.amountDisplay.metric"));
  await captureState("card-builder-permission-denied");
});

test("card builder while it prepares images", async ({ app, page, t, captureState }) => {
  await openCardBuilder(app, t, buildLongRound());
  await page.evaluate(() => {
    window.preview!.services.viewCapture.captureView = () => new Promise(() => {});
  });
  await app.pressButton(t("cards.action.share"));
  await captureState("card-builder-preparing");
});

test("card builder for an empty round with a private fabric", async ({ app, t, captureState }) => {
  const project = buildProject({ fabrics: [buildFabric({ isPrivate: true })] });
  await openCardBuilder(app, t, buildRecords({ project, fittings: [buildFitting()] }));
  await captureState("card-builder-nothing-recorded");
});

test.describe("exported images", () => {
  test.use({ deviceScaleFactor: 3, colorScheme: "dark", viewport: { width: 320, height: 568 } });

  test("for each audience", async ({ app, t, language }) => {
    const dress = createSampleDress();
    await openCardBuilder(
      app,
      t,
      { ...dress, project: { ...dress.project, wearerName: "Client A" } },
      2
    );
    for (const audience of ["teacher", "customer", "community", "personal"] as const) {
      await app.pressControl("radio", t(`cards.audience.${audience}`));
      await saveImages(await downloadCardImages(app, t), audience, language);
    }
  });

  test("with the longest texts and a landscape photo", async ({ app, t, language }) => {
    const createText = (length: number): string => "".padEnd(length, SENTENCES[language]).trim();
    const records = buildRecords({
      project: buildProject({
        name: createText(MAX_TITLE_LENGTH),
        patternSource: createText(MAX_LINE_LENGTH),
        fabrics: [buildFabric({ name: "W".repeat(MAX_TITLE_LENGTH) })],
      }),
      fittings: [buildFitting({ notes: createText(MAX_FREE_TEXT_LENGTH) })],
      photos: [
        buildPhoto({
          width: 1200,
          height: 900,
          markers: [{ id: "marker-1", n: 12, x: 1, y: 1, label: createText(40) }],
        }),
      ],
      alterations: [
        buildAlteration({
          description: createText(MAX_LINE_LENGTH),
          direction: "remove",
          amount: 12.75,
          isApproximate: true,
        }),
      ],
    });
    await openCardBuilder(app, t, records);
    await app.pressControl("radio", t("cards.audience.personal"));
    await saveImages(await downloadCardImages(app, t), "longest", language);
  });

  test("with 30 issues and 8 photos", async ({ app, t, language }) => {
    await openCardBuilder(app, t, buildLongRound());
    await saveImages(await downloadCardImages(app, t), "several-pages", language);
  });
});
