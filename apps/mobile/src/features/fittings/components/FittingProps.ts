import type { ProjectRecords } from "@/domain/journal";
import type { Fitting } from "@/domain/schemas/fitting";

/** The props of each part of the fitting detail screen. */
export interface FittingProps {
  records: ProjectRecords;
  fitting: Fitting;
}
