import * as fc from "fast-check";

import { diffText, type TextSegment } from "../textDiff";

function listChangedText(segments: TextSegment[]): string[] {
  return segments.filter((segment) => segment.isChanged).map((segment) => segment.text.trim());
}

it.each([
  ["Traced a new front", "Traced a new facing", ["front"], ["facing"]],
  ["Took in 1.5 cm", "Took in 2.5 cm", ["1.5"], ["2.5"]],
  ["Lowered 5/8″.", "Lowered 3/8″.", ["5/8″"], ["3/8″"]],
  ["Trued the hem", "Trued the hem, then the cuff", [], [", then the cuff"]],
  ["Ärmel gekürzt", "Ärmel verlängert", ["gekürzt"], ["verlängert"]],
  ["袖窿降低1厘米，画顺", "袖窿抬高1.5厘米，画顺", ["降低1"], ["抬高1.5"]],
  ["", "New sleeve", [], ["New sleeve"]],
  ["New  sleeve ", "New\nsleeve", [], []],
])("diffs %j and %j", (beforeText, afterText, expectedRemoved, expectedAdded) => {
  const { before, after } = diffText(beforeText, afterText);

  expect([before, after].map(listChangedText)).toEqual([expectedRemoved, expectedAdded]);
});

it("finds one changed word in 20,000 characters", () => {
  const padding = "seam ".repeat(1999);

  const { after } = diffText(`${padding}front ${padding}`, `${padding}back ${padding}`);

  expect(listChangedText(after)).toEqual(["back"]);
});

it("marks the whole text as changed above the maximum edit length", () => {
  const afterText = "后片".repeat(10_000);

  expect(diffText("前片".repeat(10_000), afterText).after).toEqual([
    { text: afterText, isChanged: true },
  ]);
});

it("preserves both texts in its segments", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."ab1.,( \n袖。🧵") });
  const joinSegments = (segments: TextSegment[]) => segments.map(({ text }) => text).join("");
  const property = fc.property(textArbitrary, textArbitrary, (beforeText, afterText) => {
    const { before, after } = diffText(beforeText, afterText);

    expect([before, after].map(joinSegments)).toEqual([beforeText.trim(), afterText.trim()]);
  });

  fc.assert(property, { seed: 1 });
});
