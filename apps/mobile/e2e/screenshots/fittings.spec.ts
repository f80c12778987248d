import {
  buildAlteration,
  buildFabric,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";

import { openRound } from "./fittingSteps";
import { test } from "./sectionFixture";
import { createSampleDress } from "../../dev/samples/sampleDress";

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

test("fitting editor of a follow-up", async ({ app, t, captureState, captureSection }) => {
  const dress = createSampleDress();
  const issues = dress.issues.map((issue) => ({
    ...issue,
    status: "open" as const,
    followUpResults: [],
  }));
  await openRound(app, t, { ...dress, issues }, 1);
  await app.pressButton(t("fittings.detail.followUp"));
  await captureState("fitting-editor-follow-up");
  await captureSection("fitting-editor-follow-up-end", t("fittings.notes"));
});

test("fitting detail", async ({ app, t, captureState, captureSection }) => {
  await openRound(app, t, createSampleDress(), 2);
  await captureState("fitting-detail-filled");
  await captureSection("fitting-detail-earlier-issues", t("fittings.detail.issues"));
  await captureSection("fitting-detail-changes", t("fittings.detail.changes"));
  await app.pressButton(t("common.moreActions"));
  await app.pressButton(t("fittings.detail.deleteFitting"));
  await captureState("fitting-detail-delete-prompt");
});

test("fitting detail with pending, done and failed reviews", async ({
  app,
  page,
  t,
  captureSection,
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
  await captureSection("fitting-detail-reviews", t("reviews.listTitle"));
});

test("fitting detail with nothing recorded", async ({ app, t, captureState }) => {
  await openRound(app, t, buildRecords({ fittings: buildFittingChain(1) }), 1);
  await captureState("fitting-detail-empty");
});

test("fitting detail of a round that a branch depends on", async ({ app, t, captureState }) => {
  const branchFitting = buildFitting({ id: "fitting-4", round: 4, previousFittingId: "fitting-1" });
  const records = buildRecords({
    fittings: [...buildFittingChain(3), branchFitting],
    alterations: [buildAlteration({ fittingId: "fitting-2", direction: "add", amount: 1.5 })],
  });
  await openRound(app, t, records, 2);
  await app.pressButton(t("common.moreActions"));
  await app.pressButton(t("fittings.detail.deleteFitting"));
  await app.getText(t("fittings.deletion.branchConflict", { round: 4 })).waitFor();
  await captureState("fitting-detail-delete-refused");
});

test("fitting detail at the limits", async ({ app, t, captureState, captureSection }) => {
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
  await captureSection("fitting-detail-limits-issues", t("fittings.detail.issues"));
  await app.pressButton(t("common.moreActions"));
  await app.pressButton(t("fittings.detail.editFitting"));
  await captureState("fitting-editor-limits");
});
