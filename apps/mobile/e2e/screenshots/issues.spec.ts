import { getGuideIssueText } from "@/domain/fitGuide/guideIssue";
import { buildAlteration, buildFittingChain, buildIssue, buildRecords } from "@test/builders";

import { openRound } from "./fittingSteps";
import { test } from "./sectionFixture";
import { createSampleDress } from "../../dev/samples/sampleDress";

test("new issue", async ({ app, t, language, captureState, captureSection }) => {
  await openRound(app, t, createSampleDress(), 3);
  await app.pressButton(t("fittings.detail.addIssue"));
  await captureState("issue-editor-new");

  await app.enterText(t("issues.title"), "Drag lines below the bust");
  await app.pressControl("radio", t("vocabulary.issueStatus.fixed"));
  await app.pressControl("radio", t("vocabulary.unit.in"));
  await app.pressControl("radio", "⅝");
  await app.pressButton(t("common.save"));
  await app.pressButton(t("common.moreDetails"));
  await captureSection("issue-editor-fixed-without-change", t("issues.status"));

  const guideTitle = getGuideIssueText("armholeGape", language)!.title;
  await app.pressButton(t("issues.guide.open"));
  await app.page.getByLabel(t("fitGuide.search")).fill(guideTitle);
  await app.pressText(guideTitle);
  await app.pressButton(t("fitGuide.entry.addToThisFitting"));
  await captureState("issue-editor-replace-prompt");
  await app.pressButton(t("issues.guide.replace"));
  await captureState("issue-editor-from-guide");
});

test("issue from a suggestion", async ({ app, t, captureState }) => {
  await openRound(app, t, createSampleDress(), 1);
  await app.pressText(t("reviews.title.review"));
  await app.pressButton(new RegExp(`^${t("common.edit")}.*Front neckline stands away`));
  await captureState("issue-editor-from-suggestion");
});

test("issue from a marker", async ({ app, t, captureState }) => {
  await openRound(app, t, createSampleDress(), 2);
  await app.pressButton(new RegExp(`^${t("photos.viewPhoto", { number: 1 })}`));
  await app.pressText(t("photos.viewer.addIssue"));
  await captureState("issue-editor-from-marker");
});

test("issue with a history", async ({ app, t, captureState, captureSection }) => {
  await openRound(app, t, createSampleDress(), 2);
  await app.pressText("Drag lines below the bust");
  await captureState("issue-editor-filled");
  await app.getControl("switch", /./).first().click();
  await captureSection("issue-editor-changes", t("issues.status"));
  await captureSection("issue-editor-history", t("issues.history.title"));
  await app.pressButton(t("issues.deletion.action"));
  await captureState("issue-editor-delete-prompt");
});

test("issue solved without a change", async ({ app, t, captureState }) => {
  const records = buildRecords({
    fittings: buildFittingChain(2),
    issues: [buildIssue()],
    alterations: [buildAlteration({ direction: "add", amount: 1.5 })],
  });
  await openRound(app, t, records, 2);
  await app.pressControl("radio", t("vocabulary.followUpResult.resolved"));
  await captureState("fitting-detail-choose-solution");
  await app.pressButton(t("fittings.detail.otherSolution"));
  await app.getText(t("fittings.detail.chooseSolution")).waitFor({ state: "hidden" });
  await captureState("issue-editor-solved");
});

test("alteration editor", async ({ app, t, captureState }) => {
  await openRound(app, t, createSampleDress(), 2);
  await app.pressButton(t("fittings.detail.addChange"));
  await app.pressControl("textbox", t("alterations.description"));
  await captureState("alteration-editor-new");
  await app.pressButton(t("common.close"));

  await app.pressText("Full bust adjustment");
  await captureState("alteration-editor-filled");
  await app.pressButton(t("alterations.deletion.action"));
  await captureState("alteration-editor-delete-prompt");
});
