import { findGuideEntry } from "@/domain/fitGuide/guideEntries";

import { createSampleJournal } from "../../dev/samples/sampleJournal";
import { test } from "../support/fixtures";

test.beforeEach(async ({ app, t }) => {
  await app.launchApp(createSampleJournal());
  await app.pressButton(t("fitGuide.title"));
});

test("fit guide list", async ({ app, page, t, captureState }) => {
  await captureState("fit-guide-list");
  await app.getControl("searchbox", t("fitGuide.search")).fill("zip");
  await captureState("fit-guide-no-result");

  await app.pressButton(t("fitGuide.noResult.showAll"));
  await page.setViewportSize({ width: 390, height: 4200 });
  await captureState("fit-guide-all-diagrams");
});

test("fit guide entry", async ({ app, t, language, captureState }) => {
  await app.getControl("searchbox", t("fitGuide.search")).fill("FBA");
  await app.pressText(findGuideEntry("bustStrain").text[language].title);
  await captureState("fit-guide-entry");
  await app.getText(t("fitGuide.entry.confusedWith")).scrollIntoViewIfNeeded();
  await captureState("fit-guide-entry-steps");
  await app.pressButton(t("fitGuide.entry.addToFitting"));
  await captureState("fit-guide-choose-fitting");
});
