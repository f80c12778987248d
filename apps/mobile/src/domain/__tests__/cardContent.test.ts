import {
  buildAlteration,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildRecords,
} from "@test/builders";

import { buildCardContent } from "../cardContent";
import { createDefaultSettings, type CardSettings } from "../cardSettings";
import { GUIDE_ENTRIES } from "../fitGuide/guideEntries";
import { getGuideIssueText } from "../fitGuide/guideIssue";
import type { ProjectRecords } from "../journal";

/** Builds the content of a card of round 2 of 3. */
function buildContent(fields: Partial<ProjectRecords>, settings: Partial<CardSettings> = {}) {
  const records = buildRecords({ fittings: buildFittingChain(3), ...fields });
  return buildCardContent(records, {
    ...createDefaultSettings(records, "fitting-2", "en"),
    ...settings,
  });
}

function buildMarkedPhoto(id: string, n: number) {
  return buildPhoto({
    id,
    fittingId: "fitting-2",
    markers: [{ id: `${id}-marker`, n, x: 0, y: 0, label: "" }],
  });
}

describe("changes", () => {
  it("sums only the selected parts of a change", () => {
    const alterations = [1, 2, 4].map((amount) =>
      buildAlteration({ id: `add-${amount}`, direction: "add", amount })
    );

    const { changes } = buildContent({ alterations }, { alterationIds: ["add-1", "add-4"] });

    expect(changes.tried).toMatchObject([{ direction: "add", amount: 5 }]);
  });

  it("lists what the round decided or undid apart from what it tried on", () => {
    const alterations = [
      buildAlteration({ id: "tried", amount: 1 }),
      buildAlteration({ id: "untried", amount: 2, fittingId: "fitting-2" }),
      buildAlteration({ id: "reverted", amount: 3, revertedAtFittingId: "fitting-2" }),
    ];

    expect(buildContent({ alterations }).changes).toMatchObject({
      tried: [{ amount: 1 }],
      untried: [{ amount: 2 }],
      reverted: [{ amount: 3 }],
    });
  });

  it("keeps a change that a later round undid", () => {
    const alterations = [buildAlteration({ revertedAtFittingId: "fitting-3" })];

    expect(buildContent({ alterations }).changes.tried).toHaveLength(1);
  });
});

describe("issues", () => {
  it("shows an issue that a later round solved as open at this round", () => {
    const issues = [
      buildIssue({
        status: "fixed",
        followUpResults: [{ fittingId: "fitting-3", result: "resolved" }],
      }),
    ];

    expect(buildContent({ issues }).issues).toMatchObject([
      { isOpen: true, details: { status: "solvedLater" } },
    ]);
  });

  it("translates the unedited title of an issue from the fit guide", () => {
    const [{ id, text }] = GUIDE_ENTRIES;
    const issues = [buildIssue({ guideEntryId: id, ...getGuideIssueText(id, "en") })];

    expect(buildContent({ issues }, { language: "zh" }).issues[0].title).toBe(text.zh.title);
  });
});

describe("marker numbers", () => {
  const issues = [buildIssue({ markerId: "back-marker" })];

  it("keeps numbers that are unique on the card", () => {
    const photos = [buildMarkedPhoto("front", 1), buildMarkedPhoto("back", 4)];

    expect(buildContent({ photos, issues }).issues[0].markerNumber).toBe(4);
  });

  it("renumbers pins and issues alike when two photos share a number", () => {
    const photos = [buildMarkedPhoto("front", 1), buildMarkedPhoto("back", 1)];

    expect(buildContent({ photos, issues })).toMatchObject({
      photos: [{ markers: [{ n: 1 }] }, { markers: [{ n: 2 }] }],
      issues: [{ markerNumber: 2 }],
    });
  });

  it("gives an issue no number when its photo is not selected", () => {
    const photos = [buildMarkedPhoto("back", 1)];

    expect(buildContent({ photos, issues }, { photoIds: [] }).issues[0].markerNumber).toBeNull();
  });
});
