import type { TFunction } from "i18next";

import type { ProjectRecords } from "@/domain/journal";
import { patchById } from "@/domain/recordList";
import { viewAngleSchema } from "@/domain/schemas/photo";
import type { Review } from "@/domain/schemas/review";
import {
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildRecords,
  buildReview,
} from "@test/builders";

import { createSampleDress } from "../../dev/samples/sampleDress";
import type { AppDriver } from "../support/AppDriver";
import { test } from "../support/fixtures";

const dress = createSampleDress();

async function openCompare(app: AppDriver, t: TFunction, records: ProjectRecords): Promise<void> {
  await app.launchApp([records]);
  await app.pressText(records.project.name);
  await app.pressButton(t("compare.title"));
}

async function scrollToHeading(app: AppDriver, name: string): Promise<void> {
  await app.getControl("heading", name).evaluate((element) => element.scrollIntoView());
}

async function scrollToAiComparison(app: AppDriver, t: TFunction): Promise<void> {
  const card = app.getControl("button", new RegExp(`${t("reviews.title.compare")} ·`)).first();
  await card.evaluate((element) => element.scrollIntoView());
}

function addComparison(fields: Partial<Review>): ProjectRecords {
  const pairIds = { fittingId: "fitting-3", compareFittingId: "fitting-2" };
  const review = buildReview({ id: "comparison", kind: "compare", ...pairIds, ...fields });
  return { ...dress, reviews: [...dress.reviews, review] };
}

const RECORDS_BY_STATE = {
  "one-fitting": buildRecords({ fittings: buildFittingChain(1) }),
  "round-without-photos": {
    ...dress,
    photos: dress.photos.filter((photo) => photo.fittingId !== "fitting-3"),
  },
  "no-differences": buildRecords({
    fittings: buildFittingChain(2).map((fitting) => ({
      ...fitting,
      patternChanges: "Straight from the pattern",
    })),
  }),
};

for (const [state, records] of Object.entries(RECORDS_BY_STATE)) {
  test(state, async ({ app, t, captureState }) => {
    await openCompare(app, t, records);
    await captureState(`compare-${state}`);
  });
}

test("side by side, slider and details", async ({ app, t, captureState }) => {
  const fittings = patchById(dress.fittings, "fitting-1", {
    patternChanges: "Traced size 14 and trued the side seam",
  });
  await openCompare(app, t, { ...dress, fittings });
  await app.pressButton(new RegExp(`^${t("compare.side.left")}`));
  await app.pressControl("radio", t("vocabulary.round", { round: 1 }));
  await captureState("compare-side-by-side");

  await app.pressControl("radio", t("compare.photos.slider"));
  await captureState("compare-slider");

  await scrollToHeading(app, t("compare.diff.title"));
  await captureState("compare-details");
});

test("finished AI comparison", async ({ app, t, captureState }) => {
  const summary =
    "This is a sample comparison. The folds below the bust are gone in round 3, and the waist seam sits level.";
  await openCompare(app, t, addComparison({ summary }));
  await scrollToAiComparison(app, t);
  await captureState("compare-ai-summary");
});

test("failed AI comparison", async ({ app, t, captureState }) => {
  await openCompare(app, t, addComparison({ status: "failed", error: "timeout" }));
  await scrollToAiComparison(app, t);
  await captureState("compare-ai-failed");
});

test("pending AI comparison", async ({ app, t, captureState }) => {
  await app.setProviderMode("delay");
  await openCompare(app, t, dress);
  await app.pressButton(new RegExp(`^${t("compare.ai.request")}`));
  await app.pressButton(t("reviews.request.send"));
  await app.getText(t("reviews.progress.title.compare")).waitFor();
  await app.goBack();
  await scrollToAiComparison(app, t);
  await captureState("compare-ai-pending");
});

test("30 rounds, 20 photos and 20,000 characters", async ({ app, t, captureState }) => {
  const records = buildRecords({
    fittings: buildFittingChain(30).map((fitting) => ({
      ...fitting,
      patternChanges:
        fitting.round === 30 ? "袖窿抬高1.5厘米，侧缝画顺" : "袖窿降低1厘米，肩缝画顺",
      notes: fitting.round === 30 ? "Pulls at the back. ".repeat(1100).slice(0, 20_000) : "",
    })),
    photos: Array.from({ length: 40 }, (_, index) =>
      buildPhoto({
        id: `photo-${index}`,
        fittingId: index < 20 ? "fitting-29" : "fitting-30",
        viewAngle: viewAngleSchema.options[index % 5] ?? null,
        height: index < 20 ? 1200 : 700,
      })
    ),
    issues: [
      buildIssue({
        title: "Diagonal folds run from the shoulder blade to the underarm when reaching forward",
      }),
    ],
  });
  await openCompare(app, t, records);
  await captureState("compare-many-photos");

  await scrollToHeading(app, t("compare.issues.title"));
  await captureState("compare-long-text");

  await scrollToHeading(app, t("compare.diff.title"));
  await captureState("compare-long-notes");
});
