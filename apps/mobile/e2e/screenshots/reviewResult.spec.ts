import type { TFunction } from "i18next";

import { reviewSchema, type Review } from "@/domain/schemas/review";
import { buildFitting, buildRecords, buildReview } from "@test/builders";
import { REVIEW_CONTENT } from "@test/fakes/fakeApiTransport";

import { stubExhaustedQuota } from "./stubExhaustedQuota";
import { createSampleDress } from "../../dev/samples/sampleDress";
import type { AppDriver } from "../support/AppDriver";
import { test } from "../support/fixtures";

const ERROR_CODES = reviewSchema.shape.error.unwrap().options;

async function openReview(app: AppDriver, t: TFunction, fields: Partial<Review>) {
  const sentFields = ["garment", "fabrics", "markers", "history"];
  const records = buildRecords({
    fittings: [buildFitting()],
    photos: createSampleDress().photos.slice(0, 1),
    reviews: [buildReview({ sentFields, sentPhotoIds: ["photo-1"], ...fields })],
  });
  await app.launchApp([records]);
  await app.pressText(records.project.name);
  await app.pressText(t("vocabulary.round", { round: 1 }));
  await app.pressText(t("reviews.title.review"));
}

test("filled, each decision and the delete prompt", async ({ app, t, captureState }) => {
  const suggestedIssues = REVIEW_CONTENT.suggestedIssues.map((suggestion) => ({
    ...suggestion,
    decision: "open" as const,
  }));
  suggestedIssues[2].title =
    "Fabric pools above the back waist seam and the side seams swing toward the back";
  await openReview(app, t, { ...REVIEW_CONTENT, suggestedIssues });
  await captureState("review-result-filled");

  await app.pressButton(`${t("reviews.result.accept")}: ${suggestedIssues[0].title}`);
  await app.pressButton(`${t("reviews.result.dismiss")}: ${suggestedIssues[1].title}`);
  await app.pressControl("radio", t("reviews.section.issues.chip"));
  await captureState("review-result-decisions");

  await app.pressControl("radio", t("reviews.section.nextSteps.chip"));
  await captureState("review-result-sent");

  await app.pressButton(t("common.moreActions"));
  await app.pressButton(t("reviews.deletion.action"));
  await captureState("review-result-delete-prompt");
});

test("empty sections and no suggested issue", async ({ app, t, captureState }) => {
  await openReview(app, t, { evidence: ["The side seams hang plumb and the hem is level."] });
  await captureState("review-result-empty");
});

for (const error of ERROR_CODES) {
  test(`failure ${error}`, async ({ app, page, t, captureState }) => {
    await stubExhaustedQuota(page);
    await openReview(app, t, { status: "failed", error });
    await captureState(`review-result-failed-${error}`);
  });
}
