import {
  buildAlteration,
  buildCard,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildRecords,
} from "@test/builders";

import { listIntegrityErrors } from "../integrity";

const fittings = buildFittingChain(2);

it("accepts records whose references all exist", () => {
  const records = buildRecords({
    fittings,
    issues: [buildIssue({ status: "fixed" })],
    alterations: [buildAlteration({ issueId: "issue-1" })],
  });

  expect(listIntegrityErrors(records)).toEqual([]);
});

it("names a dangling id with its field", () => {
  const records = buildRecords({ fittings, cards: [buildCard({ photoIds: ["photo-9"] })] });

  expect(listIntegrityErrors(records)).toEqual(["card.photoIds photo-9 does not exist"]);
});

it("reports a repeated id", () => {
  const records = buildRecords({ fittings, photos: [buildPhoto(), buildPhoto()] });

  expect(listIntegrityErrors(records)).toEqual(["photos of project project-1 repeat an id"]);
});

it("reports a fitting that follows itself", () => {
  const records = buildRecords({ fittings: [buildFitting({ previousFittingId: "fitting-1" })] });

  expect(listIntegrityErrors(records)).toEqual([
    "fitting fitting-1 does not follow a round before 1",
  ]);
});

it("reports a fixed issue whose only alteration is reverted", () => {
  const alterations = [buildAlteration({ issueId: "issue-1", revertedAtFittingId: "fitting-2" })];
  const records = buildRecords({
    fittings,
    issues: [buildIssue({ status: "fixed" })],
    alterations,
  });

  expect(listIntegrityErrors(records)).toEqual([
    "fixed issue issue-1 has no unreverted alteration",
  ]);
});
