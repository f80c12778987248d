import {
  actionContext,
  buildAlteration,
  buildCard,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildRecords,
} from "@test/builders";

import {
  deleteAlteration,
  listAlterationSuggestions,
  listReversalFittings,
  listRoundAlterations,
  saveAlteration,
} from "../alterations";

const alteration = buildAlteration({ issueId: "issue-1" });
const records = buildRecords({
  fittings: buildFittingChain(2),
  issues: [buildIssue({ status: "fixed" })],
  alterations: [alteration],
  cards: [buildCard({ alterationIds: [alteration.id] })],
});

it("returns a fixed issue to confirmed when its last alteration is reverted", () => {
  const reverted = { ...alteration, revertedAtFittingId: "fitting-2" };
  expect(saveAlteration(records, reverted, actionContext).issues[0].status).toBe("confirmed");
});

it("returns a fixed issue to confirmed when its last alteration is deleted", () => {
  expect(deleteAlteration(records, alteration.id).issues[0].status).toBe("confirmed");
});

it("keeps an issue fixed while another alteration answers it", () => {
  const alterations = [alteration, { ...alteration, id: "alteration-2" }];
  expect(deleteAlteration({ ...records, alterations }, alteration.id).issues[0].status).toBe(
    "fixed"
  );
});

it("removes a deleted alteration from cards", () => {
  expect(deleteAlteration(records, alteration.id).cards[0].alterationIds).toEqual([]);
});

it.each([
  [null, ["initial"]],
  ["fitting-1", ["later"]],
  ["fitting-2", ["initial"]],
])("lists the alterations made or reverted at %s", (fittingId, expectedIds) => {
  const alterations = [
    buildAlteration({ id: "initial", fittingId: null, revertedAtFittingId: "fitting-2" }),
    buildAlteration({ id: "later" }),
  ];
  expect(listRoundAlterations(alterations, fittingId).map(({ id }) => id)).toEqual(expectedIds);
});

it("allows a reversal only at the alteration's round and the rounds that follow it", () => {
  const branch = buildFitting({ id: "fitting-4", round: 4, previousFittingId: "fitting-1" });
  const fittings = listReversalFittings([...buildFittingChain(3), branch], "fitting-2");
  expect(fittings.map(({ round }) => round)).toEqual([3, 2]);
});

it.each([
  ["", ["Side seam", "Bust dart"]],
  ["SEAM", ["Side seam"]],
  ["side seam ", []],
])("suggests for the text %j the descriptions %j", (text, expectedDescriptions) => {
  const alterations = ["side  seam", "Bust dart", "Side seam"].map((description) =>
    buildAlteration({ description })
  );
  expect(
    listAlterationSuggestions(alterations, text).map(({ description }) => description)
  ).toEqual(expectedDescriptions);
});
