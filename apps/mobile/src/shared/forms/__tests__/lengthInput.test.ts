import { createLengthInput, getInputUnit, setInputUnit, toggleInputFraction } from "../lengthInput";

it.each([
  ["", "¾"],
  ["1", "1¾"],
  ["1 ", "1¾"],
  ['1"', "1¾"],
  ["5/8", "¾"],
  ["1 1/2", "1¾"],
  ["1.5", "1¾"],
  ["about 2", "~2¾"],
  ["about ", "about ¾"],
  ["-", "-¾"],
  ["-1", "-1¾"],
  ["1¾", "1"],
  ["3/4", ""],
])("turns %j into %j when the ¾ key is pressed", (text, expectedText) => {
  expect(toggleInputFraction({ text, unit: "in" }, 0.75).text).toBe(expectedText);
});

it.each([
  ['5/8"', "in"],
  ["15", "cm"],
  ["half", "cm"],
])("shows for %j in a centimetre field the unit %s", (text, expectedUnit) => {
  expect(getInputUnit({ text, unit: "cm" })).toBe(expectedUnit);
});

it.each([
  ["about 4cm", "~4"],
  ["1,5", "1,5"],
])("turns %j into %j when millimetres are selected", (text, expectedText) => {
  expect(setInputUnit({ text, unit: "cm" }, "mm")).toEqual({ text: expectedText, unit: "mm" });
});

it("shows a stored value without rounding it", () => {
  expect(createLengthInput(1.2345, "cm").text).toBe("1.2345");
});
