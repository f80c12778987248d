import { buildAlteration, buildFitting, buildFittingChain, buildRecords } from "@test/builders";

import { listAlterationsAfterFitting, listTriedAlterations } from "../alterationHistory";

const records = buildRecords({
  fittings: [
    ...buildFittingChain(3),
    buildFitting({ id: "fitting-4", round: 4, previousFittingId: "fitting-1" }),
  ],
  alterations: [
    buildAlteration({ id: "base", fittingId: null }),
    buildAlteration({ id: "first", fittingId: "fitting-1", revertedAtFittingId: "fitting-2" }),
    buildAlteration({ id: "second", fittingId: "fitting-2" }),
  ],
});

it.each([
  [null, ["base"]],
  ["fitting-1", ["base", "first"]],
  ["fitting-2", ["base", "second"]],
  ["fitting-4", ["base", "first"]],
])("lists the pattern after %s as %j", (fittingId, expectedIds) => {
  expect(listAlterationsAfterFitting(records, fittingId).map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  ["fitting-1", ["base"]],
  ["fitting-2", ["base", "first"]],
  ["fitting-3", ["base", "second"]],
  ["fitting-4", ["base", "first"]],
])("lists the garment of %s as sewn with %j", (fittingId, expectedIds) => {
  expect(listTriedAlterations(records, fittingId).map(({ id }) => id)).toEqual(expectedIds);
});
