import type { TFunction } from "i18next";
import { z } from "zod";

import {
  formatLengthValue,
  LENGTH_UNITS,
  parseLength,
  type Length,
  type LengthUnit,
} from "@/domain/length";

/** Enough to show every stored value without rounding it. */
const INPUT_DECIMAL_COUNT = 10;

/** What a length field holds: the text as typed, and the unit for text that names none. */
export interface LengthInput {
  text: string;
  unit: LengthUnit;
}

export function createLengthInput(
  value: number | null,
  unit: LengthUnit,
  isApproximate = false
): LengthInput {
  if (value === null) return { text: "", unit };
  return {
    text: (isApproximate ? "~" : "") + formatLengthValue(value, unit, INPUT_DECIMAL_COUNT),
    unit,
  };
}

/** Returns the unit in effect: a typed unit overrides the selected one. */
export function getInputUnit({ text, unit }: LengthInput): LengthUnit {
  const result = parseLength(text, unit);
  return result.ok ? result.unit : unit;
}

/** Selects a unit, and removes a typed unit that would override it. */
export function setInputUnit({ text }: LengthInput, unit: LengthUnit): LengthInput {
  const result = parseLength(text, unit);
  return result.ok && result.unit !== unit
    ? createLengthInput(result.value, unit, result.isApproximate)
    : { text, unit };
}

/** Returns the fractional part of the typed number, or null if the text is not a length. */
export function getInputFraction({ text, unit }: LengthInput): number | null {
  const result = parseLength(text, unit);
  return result.ok ? Math.abs(result.value) % 1 : null;
}

/** Replaces the fractional part of the typed inches, or removes it if it equals `fraction`. */
export function toggleInputFraction(input: LengthInput, fraction: number): LengthInput {
  const result = parseLength(input.text, "in");
  if (!result.ok) return { text: input.text + createLengthInput(fraction, "in").text, unit: "in" };
  const nextFraction = getInputFraction(input) === fraction ? 0 : fraction;
  const magnitude = Math.floor(Math.abs(result.value)) + nextFraction;
  if (magnitude === 0) return createLengthInput(null, "in");
  return createLengthInput(result.value < 0 ? -magnitude : magnitude, "in", result.isApproximate);
}

/** Parses a LengthInput to a Length of any sign, or to null if it is blank. */
export function createLengthInputSchema(t: TFunction): z.ZodType<Length | null, LengthInput> {
  return z
    .object({ text: z.string(), unit: z.enum(LENGTH_UNITS) })
    .transform(({ text, unit }, context) => {
      if (text.trim() === "") return null;
      const result = parseLength(text, unit);
      if (result.ok)
        return { value: result.value, unit: result.unit, isApproximate: result.isApproximate };
      context.addIssue(t(`validation.length.${result.reason}`));
      return z.NEVER;
    });
}
