import { listFittingChain } from "./fittingChain";
import type { ProjectRecords } from "./journal";

/** Returns the pattern changes written as text, verbatim, from before round 1 through the fitting. */
export function listPatternNotes(records: ProjectRecords, fittingId: string | null): string[] {
  return [
    records.project.basePatternChanges,
    ...listFittingChain(records.fittings, fittingId).map((fitting) => fitting.patternChanges),
  ].filter((note) => note.trim() !== "");
}
