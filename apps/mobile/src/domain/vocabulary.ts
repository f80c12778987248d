import type { components } from "@/services/api/schema.gen";

export const GARMENT_TYPES = [
  "dress",
  "top",
  "shirt",
  "skirt",
  "trousers",
  "jacket",
  "coat",
  "vest",
] as const;
export type GarmentType = (typeof GARMENT_TYPES)[number];

export type BodyArea = components["schemas"]["BodyArea"];

/** The API's body areas in fitting order, from the top down. */
export const BODY_AREAS: readonly BodyArea[] = [
  "neck",
  "shoulder",
  "chest",
  "bust",
  "back",
  "armhole",
  "sleeve",
  "waist",
  "abdomen",
  "hip",
  "seat",
  "crotch",
  "leg",
  "hem",
  "wholeGarment",
];

export const MEASUREMENT_LABELS = [
  "highBust",
  "bustGirth",
  "waistGirth",
  "hipGirth",
  "shoulderWidth",
  "backWidth",
  "backWaistLength",
  "upperArmGirth",
  "sleeveLength",
  "crotchDepth",
  "thighGirth",
  "inseamLength",
] as const;

/** Distinguishes a key of a translated list from the user's own text. */
export function isListKey<Key extends string>(keys: readonly Key[], value: string): value is Key {
  return keys.some((key) => key === value);
}
