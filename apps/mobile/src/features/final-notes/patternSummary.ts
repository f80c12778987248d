import { joinDetails } from "@/i18n/formatters";
import type { AlterationLine } from "@/shared/alterations/useAlterationLines";

export interface SummaryGroup {
  heading: string;
  /** Says whether the group counts towards the pattern. */
  caption?: string;
  lines?: AlterationLine[];
  notes?: string[];
}

/** The net alterations as text. The screen and the clipboard both render it, so they cannot differ. */
export interface PatternSummary {
  /** Says which garment the summary describes. */
  scope: string;
  /** What to do to a fresh copy of the pattern. */
  mainGroups: SummaryGroup[];
  /** Changes that were undone or have not been tried on. */
  otherGroups: SummaryGroup[];
}

/** Returns plain text with a blank line between groups. */
export function formatSummaryText(titleLines: readonly string[], summary: PatternSummary): string {
  const paragraphs = [
    [...titleLines, summary.scope],
    ...[...summary.mainGroups, ...summary.otherGroups].map(listGroupLines),
  ];
  return paragraphs.map((lines) => lines.filter((line) => line !== "").join("\n")).join("\n\n");
}

function listGroupLines({ heading, caption = "", lines = [], notes = [] }: SummaryGroup): string[] {
  return [
    heading,
    caption,
    ...lines.flatMap(({ description, amount, qualifier, details }) => [
      `- ${joinDetails([description, amount, qualifier])}`,
      ...details.map((detail) => `  (${detail})`),
    ]),
    ...notes.map((note) => `- ${note}`),
  ];
}
