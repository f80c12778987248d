import * as fc from "fast-check";

import { convertLength, formatLength, parseLength } from "../length";

describe("parseLength", () => {
  it.each([
    '5/8"',
    "5/8″",
    "5/8”",
    "⅝ in",
    "5⁄8 inch",
    "5/8''",
    "5/8’’",
    "5 / 8 IN.",
    "5/8ths of an inch",
    "⅝英寸",
    '.625"',
    "0,625 inches",
  ])("reads %s as 0.625 in", (text) => {
    expect(parseLength(text, "cm")).toEqual({
      ok: true,
      value: 0.625,
      unit: "in",
      isApproximate: false,
    });
  });

  it.each(["1 1/4", "1-1/4", "1¼", "1 ¼", "1–1/4", "1¹⁄₄", "1 and 1/4", "1又1/4", " 1\u00a01/4 "])(
    "reads the mixed number %s as 1.25 in the default unit",
    (text) => {
      expect(parseLength(text, "in")).toEqual({
        ok: true,
        value: 1.25,
        unit: "in",
        isApproximate: false,
      });
    }
  );

  it.each(["1,5 cm", "1.5CM", "１．５ｃｍ", "1。5厘米", "1.5公分", "1，5㎝", "+1.5 centimetres"])(
    "reads %s as 1.5 cm",
    (text) => {
      expect(parseLength(text, "in")).toEqual({
        ok: true,
        value: 1.5,
        unit: "cm",
        isApproximate: false,
      });
    }
  );

  it.each([
    "about 4cm",
    "~4 cm",
    "约4厘米",
    "4厘米左右",
    "Approx. 4 cm",
    "～4cm",
    "大约 4 厘米左右",
    "4cm-ish",
  ])("reads %s as approximately 4 cm", (text) => {
    expect(parseLength(text, "in")).toEqual({
      ok: true,
      value: 4,
      unit: "cm",
      isApproximate: true,
    });
  });

  it.each(['-1 1/2"', "−1½″", "- 1-1/2 in"])(
    "applies the sign of %s to the whole mixed number",
    (text) => {
      expect(parseLength(text, "cm")).toMatchObject({ value: -1.5, unit: "in" });
    }
  );

  it.each([
    ["2-3 cm", "ambiguousRange"],
    ["2cm to 3cm", "ambiguousRange"],
    ["2～3厘米", "ambiguousRange"],
    ['1/4-1/2"', "ambiguousRange"],
    ['21/2"', "ambiguousFraction"],
    ["11/8", "ambiguousFraction"],
    ["1,250", "ambiguousSeparator"],
    ["1寸", "ambiguousUnit"],
  ])("refuses %s as %s", (text, reason) => {
    expect(parseLength(text, "cm")).toEqual({ ok: false, reason });
  });

  it.each([
    "1/0",
    "1/",
    "1e3",
    "1..5",
    "half an inch",
    "",
    "cm",
    "5 cm wide",
    "1 2",
    "5'",
    "9".repeat(400),
  ])("refuses %j as invalid", (text) => {
    expect(parseLength(text, "cm")).toEqual({ ok: false, reason: "invalid" });
  });
});

describe("formatLength", () => {
  it.each([
    [1.625, "in", "1⅝″"],
    [0.1875, "in", "3/16″"],
    [2.03125, "in", "2 1/32″"],
    [2, "in", "2″"],
    [0.3, "in", "0.3″"],
    [1.5, "cm", "1.5 cm"],
    [22.700000001, "mm", "22.7 mm"],
  ] as const)("shows %d %s as %s", (value, unit, expectedText) => {
    expect(formatLength(value, unit)).toBe(expectedText);
  });

  it("produces text that parseLength reads back as the same length", () => {
    const stepsPerUnit = { mm: 10, cm: 100, in: 32 };
    const property = fc.property(
      fc.integer({ min: -5000, max: 5000 }),
      fc.constantFrom("mm", "cm", "in"),
      fc.constantFrom("en", "zh"),
      (stepCount, unit, language) => {
        const value = stepCount / stepsPerUnit[unit];
        expect(parseLength(formatLength(value, unit, language), "mm")).toEqual({
          ok: true,
          value,
          unit,
          isApproximate: false,
        });
      }
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

it("converts at 25.4 mm per inch", () => {
  expect(convertLength(0.5, "in", "cm")).toBe(1.27);
});
