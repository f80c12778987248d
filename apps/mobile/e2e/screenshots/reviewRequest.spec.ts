import type { TFunction } from "i18next";

import type { ProjectRecords } from "@/domain/journal";
import {
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";

import { stubExhaustedQuota } from "./stubExhaustedQuota";
import { createSampleDress } from "../../dev/samples/sampleDress";
import type { AppDriver } from "../support/AppDriver";
import { test } from "../support/fixtures";

async function openSecondRound(app: AppDriver, t: TFunction, records: ProjectRecords) {
  await app.launchApp([records]);
  await app.pressText(records.project.name);
  await app.pressText(t("vocabulary.round", { round: 2 }));
}

async function openSheet(app: AppDriver, t: TFunction, records = createSampleDress()) {
  await openSecondRound(app, t, records);
  await app.pressButton(t("fittings.detail.requestReview"));
  await app.getControl("button", t("reviews.request.send")).waitFor();
}

test("filled, offline and sending", async ({ app, page, t, captureState }) => {
  await openSheet(app, t);
  await captureState("review-request-filled");

  await app.setFlag("offline");
  await app.pressButton(t("reviews.request.expandValues"));
  await app.pressButton(t("reviews.request.send"));
  await app.getText(t("reviews.request.offline")).waitFor();
  await page
    .getByRole("checkbox")
    .last()
    .evaluate((row) => row.scrollIntoView({ block: "nearest" }));
  await captureState("review-request-offline");

  await app.setFlag("offline", false);
  await page.route("**/review", () => {});
  await app.pressButton(t("reviews.request.send"));
  await app.getText(t("reviews.progress.title.review")).waitFor();
  await captureState("review-request-sending");
});

test("quota loading, on an empty fitting", async ({ app, page, t, captureState }) => {
  await page.route("**/quota", () => {});
  const project = buildProject({ garmentType: "" });
  await openSheet(app, t, buildRecords({ project, fittings: buildFittingChain(2) }));
  await captureState("review-request-quota-loading");
});

test("quota unknown, with nothing selected", async ({ app, page, t, captureState }) => {
  await page.route("**/quota", (route) => route.abort());
  const photos = [buildPhoto({ fittingId: "fitting-2" })];
  await openSheet(app, t, buildRecords({ fittings: buildFittingChain(2), photos }));
  await app.pressText(t("reviews.field.garment"));
  await captureState("review-request-quota-unknown-nothing-selected");
});

test("quota used up", async ({ app, page, t, captureState }) => {
  await stubExhaustedQuota(page);
  await openSheet(app, t);
  await captureState("review-request-quota-used-up");
});

test("a fifth of 20 photos, one of them missing", async ({ app, page, t, captureState }) => {
  const photos = Array.from({ length: 20 }, (_, index) =>
    buildPhoto({ id: `photo-${index + 1}`, fittingId: "fitting-2", faceHidden: index > 1 })
  );
  await openSecondRound(app, t, buildRecords({ fittings: buildFittingChain(2), photos }));
  await page.evaluate(() =>
    window.preview!.services.photoFiles.deleteFiles(["photo-2.jpg", "photo-2-thumbnail.jpg"])
  );
  await app.pressButton(t("fittings.detail.requestReview"));
  await app.pressControl("checkbox", t("photos.photoNumber", { number: 1 }));
  await captureState("review-request-fifth-photo");
});

test("too much text", async ({ app, t, captureState }) => {
  const description = "The side seam swings forward below the hip. ".repeat(500).slice(0, 20_000);
  const issues = Array.from({ length: 14 }, (_, index) =>
    buildIssue({ id: `issue-${index}`, description })
  );
  await openSheet(app, t, buildRecords({ fittings: buildFittingChain(2), issues }));
  await app.getText(t("reviews.request.tooLarge")).waitFor();
  await captureState("review-request-too-large");
});

test("comparison and its result", async ({ app, t, captureState }) => {
  const failedComparison = buildReview({
    kind: "compare",
    fittingId: "fitting-2",
    compareFittingId: "fitting-1",
    sentFields: ["garment", "markers", "history"],
    sentPhotoIds: ["photo-1", "photo-2"],
    status: "failed",
    error: "timeout",
  });
  await openSecondRound(app, t, { ...createSampleDress(), reviews: [failedComparison] });
  await app.pressText(t("reviews.title.compare"));
  await app.pressButton(t("common.retry"));
  await captureState("review-request-compare");

  await app.pressButton(t("reviews.request.send"));
  await app.getText(t("reviews.section.summary.title")).waitFor();
  await captureState("review-result-compare");
});

test("a pending review and a finished comparison in the fitting's list", async ({
  app,
  page,
  t,
  captureState,
}) => {
  const reviews = [
    buildReview({ kind: "compare", fittingId: "fitting-2", compareFittingId: "fitting-1" }),
  ];
  await page.route("**/review", () => {});
  await openSheet(app, t, buildRecords({ fittings: buildFittingChain(2), reviews }));
  await app.pressButton(t("reviews.request.send"));
  await app.getText(t("reviews.progress.title.review")).waitFor();
  await app.goBack();
  await app.getText(t("reviews.status.done")).scrollIntoViewIfNeeded();
  await captureState("review-list");
});
