import * as fc from "fast-check";

import { buildAlterations, buildFitting, buildFittingChain, buildRecords } from "@test/builders";

import { deleteFitting } from "../fittingDeletion";
import type { ProjectRecords } from "../journal";
import { calculateNetAlterations } from "../netAlterations";
import type { Alteration } from "../schemas/alteration";

const BRANCH_FITTING = buildFitting({
  id: "fitting-5",
  round: 5,
  previousFittingId: "fitting-1",
  patternChanges: "Tried a raglan sleeve",
});

/** Rounds 1 to 4 form a chain, and round 5 follows round 1. Each alteration defaults to "add 1 cm". */
function buildHistory(...alterations: Partial<Alteration>[]): ProjectRecords {
  return buildRecords({
    fittings: [...buildFittingChain(4), BRANCH_FITTING],
    alterations: buildAlterations(alterations),
  });
}

function listSums(records: ProjectRecords, fittingId: string | null) {
  return calculateNetAlterations(records, fittingId).areaGroups.flatMap((group) => group.sums);
}

it("sums the changes from before round 1 and from earlier rounds, in round order", () => {
  const records = buildHistory({ fittingId: "fitting-2" }, { fittingId: null, amount: 2 });

  expect(listSums(records, "fitting-3")).toMatchObject([
    { amount: 3, parts: [{ fittingId: null }, { fittingId: "fitting-2" }] },
  ]);
});

it("sums only the changes from before round 1 without a fitting", () => {
  expect(listSums(buildHistory({ fittingId: null }, {}), null)).toMatchObject([{ amount: 1 }]);
});

it("orders listed areas from the top down, then custom areas, then no area", () => {
  const areas = ["", "Back yoke", "hem", "back  YOKE", "wholeGarment", "neck"];

  const { areaGroups } = calculateNetAlterations(
    buildHistory(...areas.map((area) => ({ area }))),
    "fitting-2"
  );

  expect(areaGroups.map((group) => group.area)).toEqual([
    "neck",
    "hem",
    "wholeGarment",
    "Back yoke",
    "",
  ]);
});

it("lists a change reverted before the round without counting it", () => {
  const records = buildHistory({ revertedAtFittingId: "fitting-2" });

  expect(calculateNetAlterations(records, "fitting-3")).toMatchObject({
    areaGroups: [],
    reverted: records.alterations,
  });
});

it.each([
  ["the round itself", "fitting-3"],
  ["a later round", "fitting-4"],
  ["a round of another chain", "fitting-5"],
])("counts and flags a change reverted at %s", (_name, revertedAtFittingId) => {
  const records = buildHistory({ revertedAtFittingId });

  expect(calculateNetAlterations(records, "fitting-3")).toMatchObject({
    areaGroups: [{ sums: [{ direction: "add", amount: 1 }] }],
    revertedLater: records.alterations,
  });
});

it.each([
  ["the round itself", "fitting-3"],
  ["a later round", "fitting-4"],
  ["a round of another chain", "fitting-5"],
])("lists a change decided at %s as untried", (_name, fittingId) => {
  const records = buildHistory({ fittingId });

  expect(calculateNetAlterations(records, "fitting-3")).toMatchObject({
    areaGroups: [],
    untried: records.alterations,
  });
});

it.each([
  ["fitting-5", { patternNotes: ["Tried a raglan sleeve"], untriedNoteFittings: [] }],
  ["fitting-3", { patternNotes: [], untriedNoteFittings: [BRANCH_FITTING] }],
])("separates the chain's free text from the rest for %s", (fittingId, expectedText) => {
  expect(calculateNetAlterations(buildHistory(), fittingId)).toMatchObject(expectedText);
});

describe("for any history", () => {
  const toFittingId = (round: number) => (round >= 1 && round <= 5 ? `fitting-${round}` : null);
  const historyArbitrary = fc
    .array(
      fc.record({
        area: fc.constantFrom("bust", "hem"),
        direction: fc.constantFrom("add", "remove"),
        amount: fc.integer({ min: 1, max: 9 }),
        round: fc.integer({ min: 0, max: 5 }),
        roundsUntilReversal: fc.integer({ min: 0, max: 8 }),
      })
    )
    .map((changes) =>
      buildHistory(
        ...changes.map(({ round, roundsUntilReversal, ...fields }) => ({
          ...fields,
          fittingId: toFittingId(round),
          revertedAtFittingId: toFittingId(round + roundsUntilReversal),
        }))
      )
    );

  it("lists every alteration exactly once", () => {
    const property = fc.property(historyArbitrary, fc.nat(5), (records, round) => {
      const { untried, reverted } = calculateNetAlterations(records, toFittingId(round));
      const counted = listSums(records, toFittingId(round)).flatMap((sum) => sum.parts);

      expect([...counted, ...untried, ...reverted].map(({ id }) => id).sort()).toEqual(
        records.alterations.map(({ id }) => id).sort()
      );
    });

    fc.assert(property, { seed: 1 });
  });

  it("keeps a round's figures when an earlier round of its chain is deleted", () => {
    const listFigures = (records: ProjectRecords) =>
      listSums(records, "fitting-4").map(({ area, direction, amount }) => [
        area,
        direction,
        amount,
      ]);
    const property = fc.property(historyArbitrary, fc.constantFrom(1, 2, 3), (records, round) => {
      expect(listFigures(deleteFitting(records, `fitting-${round}`))).toEqual(listFigures(records));
    });

    fc.assert(property, { seed: 1 });
  });
});
