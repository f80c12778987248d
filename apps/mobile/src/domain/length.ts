import { MAX_LINE_LENGTH, type Language } from "./fields";

export const LENGTH_UNITS = ["mm", "cm", "in"] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export type LengthErrorReason =
  "invalid" | "ambiguousRange" | "ambiguousFraction" | "ambiguousSeparator" | "ambiguousUnit";

export interface Length {
  value: number;
  unit: LengthUnit;
  isApproximate: boolean;
}

export type ParseLengthResult = ({ ok: true } & Length) | { ok: false; reason: LengthErrorReason };

const MILLIMETERS_PER_UNIT: Record<LengthUnit, number> = { mm: 1, cm: 10, in: 25.4 };

const APPROXIMATION =
  /^(?:about|approx(?:imately|\.)?|around|roughly|ca\.?|~|≈|大?[约約]|大概) ?| ?(?:左右|上下|-?ish|or so)$/g;
const UNIT_SUFFIXES: Record<LengthUnit, RegExp> = {
  mm: / ?(?:mm|millimet(?:er|re)s?|毫米)\.?$/,
  cm: / ?(?:cms?|centimet(?:er|re)s?|厘米|公分)\.?$/,
  in: / ?(?:["”“]|['′’‘]{2}|(?:of an )?inch|inches|ins?|英寸|英?吋)\.?$/,
};
const DECIMAL = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_GROUP = /^[1-9]\d{0,2},\d{3}$/;
const FRACTION = /^(?:(\d+)(?: ?(?:[-+&又]|and) ?| ))?(\d+) ?\/ ?(\d+)(?:ths?)?$/;
const RANGE = /^[\d.,/ ]*\d[^\d]* ?(?:-|~|to|or|到|至) ?[\d.,/ ]*\d$/;

/** Reads a length as sewists type it. A typed unit overrides defaultUnit. */
export function parseLength(text: string, defaultUnit: LengthUnit): ParseLengthResult {
  if (text.length > MAX_LINE_LENGTH) return { ok: false, reason: "invalid" };
  const normalizedText = normalizeLengthText(text);
  const exactText = normalizedText.replace(APPROXIMATION, "");
  const typedUnit = LENGTH_UNITS.find((unit) => UNIT_SUFFIXES[unit].test(exactText));
  // 寸 alone is either the Chinese cun (3.33 cm) or short for the inch (2.54 cm).
  if (!typedUnit && exactText.endsWith("寸")) return { ok: false, reason: "ambiguousUnit" };

  const signedText = typedUnit ? exactText.replace(UNIT_SUFFIXES[typedUnit], "") : exactText;
  const magnitude = parseMagnitude(signedText.replace(/^[+-] ?/, ""));
  if (typeof magnitude !== "number") return { ok: false, reason: magnitude };
  return {
    ok: true,
    value: signedText.startsWith("-") ? -magnitude : magnitude,
    unit: typedUnit ?? defaultUnit,
    isApproximate: exactText !== normalizedText,
  };
}

function normalizeLengthText(text: string): string {
  return (
    text
      // NFKC expands ¼ to 1⁄4, so without this space 1¼ would become 11⁄4.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, " $&")
      .normalize("NFKC")
      .toLowerCase()
      .replace(/[⁄∕]/g, "/")
      .replace(/。/g, ".")
      .replace(/[−‐-―]/g, "-")
      .replace(/\s+/g, " ")
      .trim()
  );
}

function parseMagnitude(text: string): number | LengthErrorReason {
  if (THOUSANDS_GROUP.test(text)) return "ambiguousSeparator";
  if (DECIMAL.test(text)) return Number(text.replace(",", "."));

  const match = FRACTION.exec(text);
  if (!match) return RANGE.test(text) ? "ambiguousRange" : "invalid";
  const whole = Number(match[1] ?? 0);
  const numerator = Number(match[2]);
  const denominator = Number(match[3]);
  if (denominator === 0) return "invalid";
  // 21/2 is usually 2 1/2 with the space left out.
  if (numerator >= denominator) return "ambiguousFraction";
  return whole + numerator / denominator;
}

export function convertLength(
  value: number,
  sourceUnit: LengthUnit,
  targetUnit: LengthUnit
): number {
  if (sourceUnit === targetUnit) return value;
  return (value * MILLIMETERS_PER_UNIT[sourceUnit]) / MILLIMETERS_PER_UNIT[targetUnit];
}

const INCH_DENOMINATORS = [1, 2, 4, 8, 16, 32];
const FLOATING_POINT_TOLERANCE = 1e-9;
const FRACTION_GLYPHS: Partial<Record<string, string>> = {
  "1/8": "⅛",
  "1/4": "¼",
  "3/8": "⅜",
  "1/2": "½",
  "5/8": "⅝",
  "3/4": "¾",
  "7/8": "⅞",
};
const DISPLAY_DECIMAL_COUNTS: Record<LengthUnit, number> = { mm: 1, cm: 2, in: 3 };
const UNIT_LABELS: Record<Language, Record<LengthUnit, string>> = {
  en: { mm: " mm", cm: " cm", in: "″" },
  zh: { mm: " 毫米", cm: " 厘米", in: " 英寸" },
};

/** Formats a length for display, such as 1⅝″ or 1.5 cm. */
export function formatLength(value: number, unit: LengthUnit, language: Language = "en"): string {
  return formatLengthValue(value, unit, DISPLAY_DECIMAL_COUNTS[unit]) + UNIT_LABELS[language][unit];
}

/** Formats the number alone. Inches that are exact to 1/32 become fractions. */
export function formatLengthValue(
  value: number,
  unit: LengthUnit,
  maxDecimalCount: number
): string {
  if (value < 0) return `-${formatLengthValue(-value, unit, maxDecimalCount)}`;
  const fraction = unit === "in" ? formatInchFraction(value) : null;
  return fraction ?? String(Number(value.toFixed(maxDecimalCount)));
}

function formatInchFraction(inches: number): string | null {
  const denominator = INCH_DENOMINATORS.find(
    (candidate) =>
      Math.abs(inches * candidate - Math.round(inches * candidate)) < FLOATING_POINT_TOLERANCE
  );
  if (denominator === undefined || denominator === 1) return null;
  const whole = Math.floor(inches);
  const fraction = `${Math.round((inches - whole) * denominator)}/${denominator}`;
  const wholeText = whole === 0 ? "" : String(whole);
  return (wholeText + (FRACTION_GLYPHS[fraction] ?? ` ${fraction}`)).trim();
}
