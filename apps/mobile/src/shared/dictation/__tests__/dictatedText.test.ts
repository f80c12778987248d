import { applyResult } from "../dictatedText";

/** Each result is a transcript and whether it is final. */
function applyResults(typedText: string, ...results: [string, boolean][]): string {
  return results.reduce(
    (previous, [transcript, isFinal]) => applyResult(previous, { transcript, isFinal }),
    { text: typedText, finalLength: typedText.length }
  ).text;
}

it("replaces an interim result with the next one", () => {
  expect(applyResults("Typed.", ["The dark", false], ["The dart", false])).toBe("Typed. The dart");
});

it("appends after each final result", () => {
  expect(applyResults("", ["One.", true], ["Two.", true], ["Three", false])).toBe(
    "One. Two. Three"
  );
});

it("keeps interim words when their final result is empty", () => {
  expect(applyResults("", ["Hem dips", false], ["", true], ["at the back", false])).toBe(
    "Hem dips at the back"
  );
});

it.each([
  ["Hem:\n", "level", "Hem:\nlevel"],
  ["Hem ", "level", "Hem level"],
  ["袖窿偏紧，", "需要挖深", "袖窿偏紧，需要挖深"],
  ["放出1", "厘米", "放出1厘米"],
])("joins %j and %j without a space", (typedText, transcript, expectedText) => {
  expect(applyResults(typedText, [transcript, true])).toBe(expectedText);
});
