import { buildFitting, buildFittingChain, buildProject, buildRecords } from "@test/builders";

import { deleteFitting } from "../fittingDeletion";
import { listPatternNotes } from "../patternNotes";

const records = buildRecords({
  project: buildProject({ basePatternChanges: "Graded 12 to 14 at the hip" }),
  fittings: [
    buildFitting({ id: "fitting-1", patternChanges: "Dart  lowered\n½″" }),
    buildFitting({
      id: "fitting-2",
      round: 2,
      previousFittingId: "fitting-1",
      patternChanges: "Sleeve redrafted",
    }),
    buildFitting({
      id: "fitting-3",
      round: 3,
      previousFittingId: "fitting-1",
      patternChanges: "Neckline scooped",
    }),
    buildFitting({
      id: "fitting-4",
      round: 4,
      previousFittingId: "fitting-3",
      patternChanges: " \n",
    }),
  ],
});

describe("listPatternNotes", () => {
  it("lists only the base changes before round 1", () => {
    expect(listPatternNotes(records, null)).toEqual(["Graded 12 to 14 at the hip"]);
  });

  it("includes the round's own text verbatim and nothing later", () => {
    expect(listPatternNotes(records, "fitting-1")).toEqual([
      "Graded 12 to 14 at the hip",
      "Dart  lowered\n½″",
    ]);
  });

  it("omits a round outside the chain", () => {
    expect(listPatternNotes(records, "fitting-3")).toEqual([
      "Graded 12 to 14 at the hip",
      "Dart  lowered\n½″",
      "Neckline scooped",
    ]);
  });

  it("omits blank text", () => {
    expect(listPatternNotes(records, "fitting-4")).toHaveLength(3);
  });
});

it("keeps the text of a deleted middle round", () => {
  const fittings = buildFittingChain(3).map((fitting) => ({
    ...fitting,
    patternChanges: `Change ${fitting.round}`,
  }));

  const result = deleteFitting(buildRecords({ fittings }), "fitting-2");

  expect(listPatternNotes(result, "fitting-3")).toEqual(["Change 1", "Change 2\nChange 3"]);
});
