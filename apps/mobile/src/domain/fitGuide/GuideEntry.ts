import type { Language } from "../fields";
import type { MeasurementUnit } from "../schemas/project";
import type { BodyArea } from "../vocabulary";

/** Issues store these IDs, so they never change. */
export type GuideEntryId =
  | "frontNeckGape"
  | "backNeckGape"
  | "shoulderSlopeShallow"
  | "shoulderSlopeSteep"
  | "shoulderSeamLong"
  | "shoulderSeamShort"
  | "shoulderSeamBack"
  | "bustStrain"
  | "bustSlack"
  | "dartHeight"
  | "upperBackShort"
  | "backNarrow"
  | "backWaistPooling"
  | "armholeGape"
  | "armholeDeep"
  | "sleeveNarrow"
  | "sleeveCapLow"
  | "sleeveCapPuckers"
  | "waistSeamHeight"
  | "waistbandTight"
  | "backWaistGape"
  | "abdomenStrain"
  | "hipStrain"
  | "hipCurveSlack"
  | "hemUneven"
  | "seatStrain"
  | "seatSlack"
  | "frontCrotchShort"
  | "frontCrotchLong"
  | "crotchDepthLong"
  | "thighStrain"
  | "offGrain";

export type GarmentPart = "bodice" | "sleeve" | "skirt" | "trousers";

/** Worded as clues to verify. It describes the garment, never the body. */
interface GuideText {
  title: string;
  symptom: string;
  cause: string;
  test: string;
  change: string;
  /** Says where the starting amount applies. */
  amountNote: string;
}

export interface GuideEntry {
  id: GuideEntryId;
  area: BodyArea;
  garmentParts: GarmentPart[];
  /** The customary figure in each unit, not an exact conversion. */
  startingAmount: Record<MeasurementUnit, number> | null;
  confusedWith: GuideEntryId[];
  /** The problem's usual names in both languages. They are searched but never shown. */
  searchTerms: string;
  text: Record<Language, GuideText>;
}
