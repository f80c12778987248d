import { textStyles, type TextVariant } from "@/design-system";

export type CardTextVariant = Exclude<TextVariant, "input">;

/** Average glyph widths, as a fraction of the font size. */
const GLYPH_WIDTHS = { space: 0.2, lowercase: 0.56, uppercase: 0.72, wide: 1 };
/** Chinese characters, full-width punctuation and emoji start here. */
const FIRST_WIDE_CHARACTER = "\u2e80";

/**
 * A run that stays on one line: a line break, a word with its spaces, or one wide character with the
 * emoji parts and the closing punctuation that belong to it.
 */
const UNBREAKABLE_RUN =
  /\n|(?:[!-\u1fff\u2010-\u2e7f]{1,24}|[^\n])(?:\u200d[^\n]|[\ufe0f\u{1f3fb}-\u{1f3ff}，。、；：！？）]){0,8} */gu;

export function estimateTextWidth(text: string, variant: CardTextVariant): number {
  const relativeWidth = [...text].reduce((sum, character) => sum + getGlyphWidth(character), 0);
  return relativeWidth * textStyles[variant].fontSize;
}

function getGlyphWidth(character: string): number {
  if (character >= FIRST_WIDE_CHARACTER) return GLYPH_WIDTHS.wide;
  if (character === " ") return GLYPH_WIDTHS.space;
  return character === character.toLowerCase() ? GLYPH_WIDTHS.lowercase : GLYPH_WIDTHS.uppercase;
}

/** Splits text where it is expected to wrap. Joining the lines gives the text back. */
export function estimateLines(text: string, variant: CardTextVariant, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;
  for (const run of text.match(UNBREAKABLE_RUN) ?? []) {
    const runWidth = estimateTextWidth(run, variant);
    const isOverflowing = run !== "\n" && line !== "" && lineWidth + runWidth > maxWidth;
    if (isOverflowing || line.endsWith("\n")) {
      lines.push(line);
      line = "";
      lineWidth = 0;
    }
    line += run;
    lineWidth += runWidth;
  }
  return line === "" ? lines : [...lines, line];
}

export function estimateTextHeight(
  text: string,
  variant: CardTextVariant,
  maxWidth: number
): number {
  return estimateLines(text, variant, maxWidth).length * textStyles[variant].lineHeight;
}
