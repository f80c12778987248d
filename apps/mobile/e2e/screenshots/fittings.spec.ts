import {
  buildAlteration,
  buildFabric,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";

import { openRound, scrollToText } from "./fittingSteps";
import { createSampleDress } from "../../dev/samples/sampleDress";
import { test } from "../support/fixtures";

test("fitting editor", async ({ app, page, t, captureState }) => {
  await app.launchApp([buildRecords()]);
  await app.pressText("Linen shift dress");
  await app.pressButton(t("projects.detail.newFitting"));
  await captureState("fitting-editor-first-round");
  await app.enterText(t("fittings.notes"), "Tight across the front.");
  await page.reload();
  await app.getText(t("fittings.editor.draftRestored")).waitFor();
  await captureState("fitting-editor-restored-draft");
});

test("fitting editor of a follow-up", async ({ app, t, captureState }) => {
  const dress = createSampleDress();
  const issues = dress.issues.map((issue) => ({
    ...issue,
    status: "open" as const,
    followUpResults: [],
  }));
  await openRound(app, t, { ...dress, issues }, 1);
  await app.pressButton(t("fittings.detail.followUp"));
  await captureState("fitting-editor-follow-up");
  await scrollToText(app, t("fittings.notes"));
  await captureState("fitting-editor-follow-up-end");
});

test("fitting detail", async ({ app, t, captureState }) => {
  await openRound(app, t, createSampleDress(), 2);
  await captureState("fitting-detail-filled");
  await scrollToText(app, t("fittings.detail.issues"));
  await captureState("fitting-detail-earlier-issues");
  await scrollToText(app, t("fittings.detail.changes"));
  await captureState("fitting-detail-changes");
  await app.pressButton(t("common.moreActions"));
  await app.pressButton(t("fittings.detail.deleteFitting"));
  await captureState("fitting-detail-delete-prompt");
});

test("fitting detail with pending, done and failed reviews", async ({
  app,
  page,
  t,
  captureState,
}) => {
  const dress = createSampleDress();
  const reviews = [
    ...dress.reviews,
    buildReview({ id: "done", fittingId: "fitting-2" }),
    buildReview({ id: "failed", fittingId: "fitting-2", status: "failed", error: "timeout" }),
  ];
  await openRound(app, t, { ...dress, reviews }, 2);
  await page.route("**/review", () => {});
  await app.pressButton(t("fittings.detail.requestReview"));
  await app.pressButton(t("reviews.request.send"));
  await app.getText(t("reviews.progress.title.review")).waitFor();
  await app.goBack();
  await scrollToText(app, t("reviews.listTitle"));
  await captureState("fitting-detail-reviews");
});

test("fitting detail with nothing recorded", async ({ app, t, captureState }) => {
  await openRound(app, t, buildRecords({ fittings: buildFittingChain(1) }), 1);
  await captureState("fitting-detail-empty");
});

test("fitting detail at the limits", async ({ app, t, captureState }) => {
  const longText =
    "Diagonal drag lines from the left bust point to the side seam when reaching high";
  const notes = "Pulls when I reach. ".repeat(1000);
  const records = buildRecords({
    project: buildProject({
      fabrics: [
        buildFabric({
          name: "Garment-washed European linen and cotton blend in undyed oatmeal, 185 g/m²",
        }),
      ],
    }),
    fittings: buildFittingChain(30).map((fitting) => ({ ...fitting, fabricId: "fabric-1", notes })),
    photos: Array.from({ length: 20 }, (_, index) =>
      buildPhoto({ id: `photo-${index}`, fittingId: "fitting-30" })
    ),
    issues: [
      buildIssue({ title: longText }),
      buildIssue({ id: "issue-2", fittingId: "fitting-30", title: longText }),
    ],
    alterations: [
      buildAlteration({
        fittingId: "fitting-29",
        description: longText,
        direction: "forward",
        amount: 12.75,
        isApproximate: true,
      }),
    ],
  });
  await openRound(app, t, records, 30);
  await captureState("fitting-detail-limits");
  await scrollToText(app, t("fittings.detail.issues"));
  await captureState("fitting-detail-limits-issues");
  await app.pressButton(t("common.moreActions"));
  await app.pressButton(t("fittings.detail.editFitting"));
  await captureState("fitting-editor-limits");
});
