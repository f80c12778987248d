import {
  actionContext,
  buildAlteration,
  buildCard,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildRecords,
} from "@test/builders";

import { changeAudience, createDefaultSettings, storeCard } from "../cardSettings";

const records = buildRecords({
  fittings: buildFittingChain(3),
  photos: [buildPhoto({ id: "masked", faceHidden: true }), buildPhoto({ id: "unmasked" })],
});

describe("createDefaultSettings", () => {
  it("selects the issues that the round found, followed up or left open", () => {
    const issues = [
      buildIssue({ id: "open" }),
      buildIssue({ id: "closed-earlier", status: "wontfix" }),
      buildIssue({
        id: "solved-here",
        status: "fixed",
        followUpResults: [{ fittingId: "fitting-2", result: "resolved" }],
      }),
      buildIssue({ id: "found-here", fittingId: "fitting-2", status: "wontfix" }),
      buildIssue({ id: "found-later", fittingId: "fitting-3" }),
    ];

    const { issueIds } = createDefaultSettings({ ...records, issues }, "fitting-2", "en");

    expect(issueIds).toEqual(["open", "solved-here", "found-here"]);
  });

  it("selects the alterations up to the round", () => {
    const alterations = [null, "fitting-1", "fitting-2", "fitting-3"].map((fittingId) =>
      buildAlteration({ id: fittingId ?? "base", fittingId })
    );

    const { alterationIds } = createDefaultSettings({ ...records, alterations }, "fitting-2", "en");

    expect(alterationIds).toEqual(["base", "fitting-1", "fitting-2"]);
  });

  it("hides private notes", () => {
    expect(createDefaultSettings(records, "fitting-1", "en").hidePrivate).toBe(true);
  });
});

describe("changeAudience", () => {
  const personalCard = buildCard({
    audience: "personal",
    hidePrivate: false,
    photoIds: ["masked", "unmasked"],
  });

  it.each(["teacher", "customer", "community"] as const)(
    "hides private notes for %s",
    (audience) => {
      expect(changeAudience(records, personalCard, audience).hidePrivate).toBe(true);
    }
  );

  it("shows private notes for personal", () => {
    expect(changeAudience(records, buildCard(), "personal").hidePrivate).toBe(false);
  });

  it("deselects photos without a hidden face for community", () => {
    expect(changeAudience(records, personalCard, "community").photoIds).toEqual(["masked"]);
  });

  it("selects those photos again after community", () => {
    const communityDraft = changeAudience(records, personalCard, "community");

    expect(changeAudience(records, communityDraft, "teacher").photoIds).toEqual(
      personalCard.photoIds
    );
  });

  it("does not select a photo that the user deselected", () => {
    const communityDraft = changeAudience(
      records,
      buildCard({ photoIds: ["masked"] }),
      "community"
    );

    expect(changeAudience(records, communityDraft, "teacher").photoIds).toEqual(["masked"]);
  });

  it("changes nothing when the audience is the current one", () => {
    const card = buildCard({ audience: "community", hidePrivate: false, photoIds: ["unmasked"] });

    expect(changeAudience(records, card, "community")).toBe(card);
  });
});

describe("storeCard", () => {
  const storedCard = buildCard({ photoIds: ["masked", "unmasked"] });
  const recordsWithCard = { ...records, cards: [storedCard] };

  it("adds no second card for the same selection in another order", () => {
    const settings = { ...storedCard, photoIds: ["unmasked", "masked"] };

    expect(storeCard(recordsWithCard, settings, actionContext)).toBe(recordsWithCard);
  });

  it("stores a reopened card with changed settings as a new card", () => {
    const draft = changeAudience(records, storedCard, "community");

    expect(storeCard(recordsWithCard, draft, actionContext).cards).toEqual([
      storedCard,
      buildCard({
        id: expect.stringMatching(/^generated/),
        audience: "community",
        photoIds: ["masked"],
      }),
    ]);
  });
});
