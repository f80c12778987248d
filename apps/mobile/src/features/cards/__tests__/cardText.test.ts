import { changeAudience, createDefaultSettings, type CardSettings } from "@/domain/cardSettings";
import type { ProjectRecords } from "@/domain/journal";
import {
  buildAlteration,
  buildFabric,
  buildFitting,
  buildIssue,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";

import { createCardOutput } from "../cardOutput";

const dress = buildRecords({
  project: buildProject({
    wearerName: "Client A",
    patternSource: "Self-drafted",
    sizeCut: "14",
    fabrics: [buildFabric({ fiber: "Linen", stretchPct: 0 })],
    notes: "For summer.",
  }),
  fittings: [buildFitting({ notes: "Tight across the front. \r\n\n\n\nWaist rides up.\n" })],
  issues: [
    buildIssue({ priority: "high", description: "Folds on both sides." }),
    buildIssue({ id: "issue-2", title: "Hem dips", area: "hem", status: "wontfix" }),
  ],
  alterations: [
    buildAlteration({
      fittingId: null,
      direction: "add",
      amount: 0.625,
      amountUnit: "in",
      amountBasis: "perSide",
    }),
  ],
  reviews: [buildReview({ fabricNotes: ["Linen relaxes with wear."] })],
});

function createText(
  { audience = "teacher", ...settings }: Partial<CardSettings>,
  records: ProjectRecords = dress
): string {
  const draft = changeAudience(
    records,
    createDefaultSettings(records, "fitting-1", "en"),
    audience
  );
  return createCardOutput(records, { ...draft, ...settings }).text;
}

it("gives a teacher descriptions, priority, status, pattern source and size", () => {
  expect(createText({ audience: "teacher" })).toBe(`Linen shift dress
Dress · Size 14 · Round 1 · 4 Jan 2027
Pattern: Self-drafted

Changes made
- Full bust adjustment: Add ⅝″ (Bust · Each side)

Still to solve
- Drag lines below the bust (Bust · High priority · Open)
  Folds on both sides.

Closed issues
- Hem dips (Hem · Medium priority · Won’t fix)

Fabric
- Washed linen (Linen · No stretch)

Fabric notes from the AI review
Linen relaxes with wear.`);
});

it("gives a customer the wearer's name, the changes and the titles of open issues", () => {
  expect(createText({ audience: "customer", hideFabric: true })).toBe(`Linen shift dress
Made for Client A
Dress · Round 1 · 4 Jan 2027

Changes made
- Full bust adjustment: Increased (Bust)

Still to solve
- Drag lines below the bust`);
});

it("gives the community pattern, size and changes under the garment type", () => {
  expect(createText({ audience: "community", hideFabric: true })).toBe(`Dress
Size 14 · Round 1 · 4 Jan 2027
Pattern: Self-drafted

Changes made
- Full bust adjustment: Add ⅝″ (Bust · Each side)`);
});

it("heads a community card without a garment type with a neutral word", () => {
  const records = { ...dress, project: buildProject({ garmentType: "" }) };

  expect(createText({ audience: "community" }, records)).toMatch(/^Garment\n/);
});

it("ends a personal card with the notes, without repeated blank lines", () => {
  expect(createText({ audience: "personal" })).toMatch(
    /\n\nFitting notes\nTight across the front\.\n\nWaist rides up\.\n\nProject notes\nFor summer\.$/
  );
});

it("translates everything but the user's words into Chinese", () => {
  expect(createText({ language: "zh", hideFabric: true })).toBe(`Linen shift dress
连衣裙 · 尺码 14 · 第 1 次试衣 · 2027年1月4日
纸样：Self-drafted

已做修改
- Full bust adjustment：加 ⅝ 英寸（胸部 · 每侧）

待解决
- Drag lines below the bust（胸部 · 高优先级 · 待确认）
  Folds on both sides.

已处理的问题
- Hem dips（下摆 · 中优先级 · 不修改）`);
});

it("shows equal and opposite changes as cancelled", () => {
  const alterations = (["raise", "lower"] as const).map((direction) =>
    buildAlteration({ id: direction, description: "Bust dart", direction, amount: 1 })
  );

  expect(createText({}, { ...dress, alterations })).toContain("- Bust dart: Cancels out");
});

it("keeps template syntax in the user's text as typed", () => {
  const patternSource = "{{source}} $t(common.save) $& <b>";
  const records = { ...dress, project: buildProject({ patternSource }) };

  expect(createText({}, records)).toContain(`Pattern: ${patternSource}\n`);
});

it.each([
  [0.5, "in", "metric", "about 1.3 cm"],
  [6, "mm", "metric", "6 mm"],
  [1.27, "cm", "inches", "½″"],
  [1, "cm", "inches", "about ⅜″"],
  [0.5, "mm", "inches", "about 1/16″"],
  [0.3, "in", "inches", "0.3″"],
  [1.5, "cm", "asEntered", "1.5 cm"],
] as const)(
  "shows %d %s with amountDisplay %s as %s",
  (amount, amountUnit, amountDisplay, expected) => {
    const alterations = [buildAlteration({ direction: "add", amount, amountUnit })];

    expect(createText({ amountDisplay }, { ...dress, alterations })).toContain(
      `: Add ${expected} (`
    );
  }
);
