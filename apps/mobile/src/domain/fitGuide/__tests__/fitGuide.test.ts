import { buildIssue } from "@test/builders";

import { convertLength } from "../../length";
import { issueSchema } from "../../schemas/issue";
import { GUIDE_ENTRIES } from "../guideEntries";
import { getGuideIssueText, localizeGuideIssue } from "../guideIssue";
import { searchGuide } from "../guideSearch";

describe("GUIDE_ENTRIES", () => {
  const entryIds = GUIDE_ENTRIES.map((entry) => entry.id);

  it("links each entry only to other entries that exist", () => {
    const brokenLinks = GUIDE_ENTRIES.flatMap((entry) =>
      entry.confusedWith.filter((id) => id === entry.id || !entryIds.includes(id))
    );

    expect(brokenLinks).toEqual([]);
  });

  it("gives starting amounts that agree within 1.5 mm in both units", () => {
    const differences = GUIDE_ENTRIES.flatMap(({ startingAmount }) =>
      startingAmount
        ? Math.abs(convertLength(startingAmount.in, "in", "cm") - startingAmount.cm)
        : []
    );

    expect(Math.max(...differences)).toBeLessThan(0.15);
  });

  it.each(["en", "zh"] as const)("prefills valid issues in %s", (language) => {
    const issues = entryIds.map((id) =>
      buildIssue({ ...getGuideIssueText(id, language), guideEntryId: id })
    );

    expect(issueSchema.array().parse(issues)).toEqual(issues);
  });
});

describe("searchGuide", () => {
  it.each([
    ["FBA", "bustStrain"],
    ["ｆｂａ", "bustStrain"],
    ["swayback", "backWaistPooling"],
    ["Sway back", "backWaistPooling"],
    ["溜肩", "shoulderSlopeShallow"],
    ["armhole gapes", "armholeGape"],
    ["whiskers", "frontCrotchShort"],
  ])("finds for %s the entry %s", (query, expectedId) => {
    expect(searchGuide({ query }).map((entry) => entry.id)).toEqual([expectedId]);
  });

  it("filters by body area", () => {
    expect(searchGuide({ area: "seat" }).map((entry) => entry.id)).toEqual([
      "seatStrain",
      "seatSlack",
    ]);
  });

  it("lists the entries for the garment type before the others", () => {
    const relevance = searchGuide({ garmentType: "trousers" }).map((entry) =>
      entry.garmentParts.includes("trousers")
    );

    expect(relevance.indexOf(false)).toBe(relevance.lastIndexOf(true) + 1);
  });
});

describe("localizeGuideIssue", () => {
  const issue = buildIssue({
    ...getGuideIssueText("armholeGape", "en"),
    guideEntryId: "armholeGape",
  });

  it("translates unedited text", () => {
    expect(localizeGuideIssue(issue, "zh")).toMatchObject({
      title: "前袖窿起空",
      description: "前袖窿边鼓起，不服帖。\n验证方法：从起空处向胸点别一个省。",
    });
  });

  it("keeps a description that the user edited", () => {
    expect(localizeGuideIssue({ ...issue, description: "Left side only" }, "zh").description).toBe(
      "Left side only"
    );
  });

  it("keeps the text of an issue that did not come from the guide", () => {
    expect(localizeGuideIssue({ ...issue, guideEntryId: null }, "zh").title).toBe(
      "Front armhole gapes"
    );
  });
});
