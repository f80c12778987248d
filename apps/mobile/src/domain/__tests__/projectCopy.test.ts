import {
  actionContext,
  buildAlteration,
  buildAlterations,
  buildCard,
  buildFabric,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";

import { listIntegrityErrors } from "../integrity";
import { copyProject, countOmittedAlterations } from "../projectCopy";
import type { Alteration } from "../schemas/alteration";

const PATTERN_FIELDS = {
  garmentType: "trousers",
  patternSource: "Self-drafted",
  sizeCut: "14",
  cuttingNotes: "Cut on a single layer",
};

const fullSource = buildRecords({
  project: buildProject({
    ...PATTERN_FIELDS,
    name: "SECRET name",
    wearerName: "SECRET wearer",
    notes: "SECRET notes",
    finalFitNotes: "SECRET fit notes",
    fabrics: [
      buildFabric({ fiber: "Linen", weight: "185 gsm", stretchPct: 5 }),
      buildFabric({ id: "fabric-2", name: "SECRET silk", isPrivate: true }),
    ],
    measurements: [{ id: "waist", label: "SECRET waist", value: 78, unit: "cm" }],
    wearableFittingId: "fitting-1",
  }),
  fittings: buildFittingChain(1).map((fitting) => ({ ...fitting, notes: "SECRET round notes" })),
  photos: [buildPhoto()],
  issues: [buildIssue({ title: "SECRET issue" })],
  alterations: [buildAlteration({ issueId: "issue-1" })],
  reviews: [buildReview()],
  cards: [buildCard()],
});

/** Builds three rounds. Each alteration adds 1 cm at round 1 unless its fields say otherwise. */
function buildSource(wearableFittingId: string | null, alterations: Partial<Alteration>[]) {
  return buildRecords({
    project: buildProject({ wearableFittingId }),
    fittings: buildFittingChain(3),
    alterations: buildAlterations(alterations),
  });
}

it("copies the pattern fields and records the source", () => {
  expect(copyProject(fullSource, actionContext).project).toMatchObject({
    ...PATTERN_FIELDS,
    copiedFromId: "project-1",
  });
});

it("copies only the fabrics that are not private", () => {
  expect(copyProject(fullSource, actionContext).project.fabrics).toEqual([
    { ...fullSource.project.fabrics[0], id: expect.stringMatching(/^generated/) },
  ]);
});

it("copies no private text", () => {
  expect(JSON.stringify(copyProject(fullSource, actionContext))).not.toContain("SECRET");
});

it("copies no fitting, photo, issue, review or card", () => {
  expect(copyProject(fullSource, actionContext)).toMatchObject({
    fittings: [],
    photos: [],
    issues: [],
    reviews: [],
    cards: [],
  });
});

it("copies no field that it does not list", () => {
  const unlistedField = { price: "SECRET" };
  const source = buildRecords({
    project: {
      ...buildProject({ fabrics: [{ ...buildFabric(), ...unlistedField }] }),
      ...unlistedField,
    },
    alterations: [{ ...buildAlteration({ fittingId: null }), ...unlistedField }],
  });

  expect(JSON.stringify(copyProject(source, actionContext))).not.toContain("SECRET");
});

it("leaves no reference to a record of the source", () => {
  expect(listIntegrityErrors(copyProject(fullSource, actionContext))).toEqual([]);
});

it.each([
  ["the wearable round", "fitting-2", 7],
  ["the latest round when none is wearable", null, 15],
])("sums the alterations up to and including %s", (_round, wearableFittingId, expectedAmount) => {
  const source = buildSource(wearableFittingId, [
    { fittingId: null, amount: 1 },
    { fittingId: "fitting-1", amount: 2 },
    { fittingId: "fitting-2", amount: 4 },
    { fittingId: "fitting-3", amount: 8 },
  ]);

  expect(copyProject(source, actionContext).alterations).toMatchObject([
    { fittingId: null, direction: "add", amount: expectedAmount },
  ]);
});

it("keeps an alteration's unit, approximation, basis and side", () => {
  const fields = {
    amountUnit: "in",
    isApproximate: true,
    amountBasis: "perSeam",
    bodySide: "left",
  } as const;

  expect(copyProject(buildSource(null, [fields]), actionContext).alterations).toMatchObject([
    fields,
  ]);
});

it("drops an alteration reverted at the wearable round", () => {
  const source = buildSource("fitting-2", [{ revertedAtFittingId: "fitting-2" }]);

  expect(copyProject(source, actionContext).alterations).toEqual([]);
});

it("keeps an alteration reverted after the wearable round", () => {
  const source = buildSource("fitting-2", [{ revertedAtFittingId: "fitting-3" }]);

  expect(copyProject(source, actionContext).alterations).toMatchObject([
    { amount: 1, revertedAtFittingId: null },
  ]);
});

it("drops alterations that cancel each other", () => {
  const source = buildSource(null, [{ direction: "add" }, { direction: "remove" }]);

  expect(copyProject(source, actionContext).alterations).toEqual([]);
});

it("counts the cancelled alterations and those after the wearable round as omitted", () => {
  const source = buildSource("fitting-2", [
    { direction: "add" },
    { direction: "remove" },
    { fittingId: "fitting-3" },
  ]);

  expect(countOmittedAlterations(source)).toEqual({ cancelledCount: 2, outsideChainCount: 1 });
});

it("joins the free-text changes up to the wearable round into basePatternChanges", () => {
  const source = buildRecords({
    project: buildProject({ basePatternChanges: "No pockets", wearableFittingId: "fitting-2" }),
    fittings: buildFittingChain(3).map((fitting) => ({
      ...fitting,
      patternChanges: `Tracing ${fitting.round}`,
    })),
  });

  expect(copyProject(source, actionContext).project.basePatternChanges).toBe(
    "No pockets\nTracing 1\nTracing 2"
  );
});
