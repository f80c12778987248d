import { actionContext, buildFitting, buildRecords, buildReview } from "@test/builders";

import { listNextSteps, saveFitting } from "../fittings";
import { fittingDetailsSchema } from "../schemas/fitting";

const details = fittingDetailsSchema.parse(buildFitting());

it("assigns round 4 when round 3 is the only one left", () => {
  const records = buildRecords({ fittings: [buildFitting({ round: 3 })] });
  expect(saveFitting(records, "new", details, actionContext).fittings[1].round).toBe(4);
});

it("keeps the round and the rating of an edited fitting", () => {
  const records = buildRecords({ fittings: [buildFitting({ round: 3, rating: 4 })] });
  const { fittings } = saveFitting(
    records,
    "fitting-1",
    { ...details, notes: "Tight" },
    actionContext
  );
  expect(fittings).toMatchObject([{ round: 3, rating: 4, notes: "Tight" }]);
});

it("saves no fabric when the chosen one is no longer in the project", () => {
  const { fittings } = saveFitting(
    buildRecords(),
    "new",
    { ...details, fabricId: "removed" },
    actionContext
  );
  expect(fittings[0].fabricId).toBeNull();
});

it("takes the next steps from the round's latest completed review", () => {
  const reviews = [
    buildReview({ nextSteps: ["Older"] }),
    buildReview({ nextSteps: ["Latest"] }),
    buildReview({ status: "failed" }),
    buildReview({ kind: "compare" }),
    buildReview({ fittingId: "fitting-2", nextSteps: ["Another round"] }),
  ];
  expect(listNextSteps(buildRecords({ reviews }), "fitting-1")).toEqual(["Latest"]);
});
