import { buildAlterations } from "@test/builders";

import { sumAlterations } from "../alterationSum";
import { formatLength } from "../length";
import type { Alteration } from "../schemas/alteration";

/** Each part is "add 1 cm" unless its fields say otherwise. */
function sumParts(...parts: Partial<Alteration>[]) {
  return sumAlterations(buildAlterations(parts));
}

it("sums back 1″ and forward ⅜″ to back ⅝″", () => {
  const sums = sumParts(
    { direction: "backward", amount: 1, amountUnit: "in" },
    { direction: "forward", amount: 0.375, amountUnit: "in" }
  );

  expect(sums).toMatchObject([{ direction: "backward", amount: 0.625, amountUnit: "in" }]);
});

it("sums 1 cm and ½″ to 22.7 mm", () => {
  const [{ amount, amountUnit }] = sumParts({}, { amount: 0.5, amountUnit: "in" });

  expect(formatLength(amount, amountUnit)).toBe("22.7 mm");
});

it("does not round converted parts", () => {
  const [{ amount }] = sumParts({}, { amount: 0.125, amountUnit: "in" });

  expect(amount).toBeCloseTo(13.175, 9);
});

it("takes the direction of the larger part", () => {
  const sums = sumParts({ direction: "raise" }, { direction: "lower", amount: 2.5 });

  expect(sums).toMatchObject([{ direction: "lower", amount: 1.5 }]);
});

it.each<[string, Partial<Alteration>[]]>([
  ["one unit", [{}, { direction: "remove" }]],
  ["mixed units", [{ amount: 2.54 }, { direction: "remove", amountUnit: "in" }]],
  [
    "inexact binary fractions",
    [{ amount: 0.1 }, { amount: 0.2 }, { direction: "remove", amount: 0.3 }],
  ],
])("keeps equal and opposite changes in %s as a cancelled sum", (_name, parts) => {
  expect(sumParts(...parts)).toMatchObject([
    { isCancelled: true, direction: null, amount: null, parts },
  ]);
});

it("marks the sum approximate when one part is", () => {
  expect(sumParts({}, { isApproximate: true })).toMatchObject([{ amount: 2, isApproximate: true }]);
});

it("ignores case, spacing and character width in the description and area", () => {
  const sums = sumParts(
    { description: "Side seam", area: "Back yoke" },
    { description: "ＳＩＤＥ  seam", area: "backyoke" }
  );

  expect(sums).toMatchObject([{ description: "Side seam", area: "Back yoke", amount: 2 }]);
});

it.each<[string, Partial<Alteration>, Partial<Alteration>]>([
  [
    "sleeve length and sleeve width",
    { description: "Sleeve length" },
    { description: "Sleeve width" },
  ],
  ["left and right", { bodySide: "left" }, { bodySide: "right" }],
  ["one side and both sides", { bodySide: "left" }, {}],
  ["per seam and total", { amountBasis: "perSeam" }, { amountBasis: "total" }],
  ["two areas", { area: "waist" }, { area: "hip" }],
  ["two axes", { direction: "add" }, { direction: "raise" }],
  ["changes without a direction", { direction: null }, { direction: null }],
  ["a change without an amount", {}, { amount: null }],
])("never sums %s", (_name, first, second) => {
  expect(sumParts(first, second)).toMatchObject([first, second]);
});
