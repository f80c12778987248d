import { patchProject } from "@/domain/projects";
import { buildAlteration, buildFittingChain, buildProject, buildRecords } from "@test/builders";

import { createSampleDress } from "../../dev/samples/sampleDress";
import { test } from "../support/fixtures";

const dress = createSampleDress();
const LONG_DESCRIPTION =
  "Moved the side seam and blended it to nothing between the high hip and the knee";

const RECORDS_BY_STATE = {
  filled: dress,
  "no-wearable-round": patchProject(dress, { wearableFittingId: null }),
  "no-changes": buildRecords({
    project: buildProject({ wearableFittingId: "fitting-1" }),
    fittings: buildFittingChain(1),
  }),
  "no-fittings": buildRecords(),
};

for (const [state, records] of Object.entries(RECORDS_BY_STATE)) {
  test(state, async ({ app, t, captureState }) => {
    await app.launchApp([records]);
    await app.pressText(records.project.name);
    await app.pressButton(t("finalNotes.title"));
    await captureState(`final-notes-${state}`);
  });
}

test("30 rounds with every kind of change", async ({ app, t, captureState }) => {
  const sideSeam = {
    description: LONG_DESCRIPTION,
    area: "hip",
    bodySide: "left",
    amountBasis: "perSeam",
  };
  const records = buildRecords({
    project: buildProject({
      wearableFittingId: "fitting-29",
      cuttingNotes: "Cut on a single layer. ".repeat(900).slice(0, 20_000),
    }),
    fittings: buildFittingChain(30),
    alterations: [
      { ...sideSeam, direction: "forward", amount: 4, isApproximate: true, fittingId: null },
      { ...sideSeam, direction: "backward", amount: 0.375, amountUnit: "in" },
      { description: "Leg length", area: "hem", direction: "add", amount: 2 },
      {
        description: "Leg length",
        area: "hem",
        direction: "remove",
        amount: 2,
        fittingId: "fitting-12",
      },
      {
        description: "Back waist",
        area: "waist",
        direction: "raise",
        amount: 1.5,
        revertedAtFittingId: "fitting-29",
      },
      {
        description: "Crotch curve",
        area: "crotch",
        direction: "lower",
        amount: 1,
        revertedAtFittingId: "fitting-2",
      },
      { description: "Deeper pockets", area: "", fittingId: "fitting-30" },
    ].map((fields, index) => buildAlteration({ id: `alteration-${index}`, ...fields })),
  });
  await app.launchApp([records]);
  await app.pressText(records.project.name);
  await app.pressButton(t("finalNotes.title"));
  await captureState("final-notes-long-history");

  await app
    .getText(t("finalNotes.revertedLater.heading"))
    .evaluate((element) => element.scrollIntoView());
  await captureState("final-notes-uncounted-changes");

  await app.pressButton(t("finalNotes.wearable.change"));
  await captureState("final-notes-choose-round");
});
