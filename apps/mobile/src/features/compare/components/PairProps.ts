import type { FittingPair } from "@/domain/fittingComparison";
import type { ProjectRecords } from "@/domain/journal";

/** The props of a section that describes what happened from the earlier round to the later. */
export interface PairProps {
  records: ProjectRecords;
  pair: FittingPair;
}
