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
