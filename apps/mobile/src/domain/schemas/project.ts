import { z } from "zod";

import { freeTextSchema, idSchema, lineSchema, timestampSchema, titleSchema } from "../fields";

export const MAX_FABRIC_COUNT = 30;
export const MAX_MEASUREMENT_COUNT = 100;

export const fabricSchema = z.object({
  id: idSchema,
  name: lineSchema.min(1),
  fiber: lineSchema,
  weight: lineSchema,
  stretchPct: z.number().min(0).nullable(),
  isPrivate: z.boolean(),
});
export type Fabric = z.infer<typeof fabricSchema>;

export const measurementUnitSchema = z.enum(["cm", "in"]);
export type MeasurementUnit = z.infer<typeof measurementUnitSchema>;

export const measurementSchema = z.object({
  id: idSchema,
  label: lineSchema.min(1),
  value: z.number().positive(),
  unit: measurementUnitSchema,
});
export type Measurement = z.infer<typeof measurementSchema>;

export const projectSchema = z.object({
  id: idSchema,
  name: titleSchema,
  wearerName: lineSchema,
  garmentType: lineSchema,
  patternSource: lineSchema,
  sizeCut: lineSchema,
  fabrics: z.array(fabricSchema).max(MAX_FABRIC_COUNT),
  measurements: z.array(measurementSchema).max(MAX_MEASUREMENT_COUNT),
  notes: freeTextSchema,
  basePatternChanges: freeTextSchema,
  finalFitNotes: freeTextSchema,
  cuttingNotes: freeTextSchema,
  wearableFittingId: idSchema.nullable(),
  copiedFromId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Project = z.infer<typeof projectSchema>;
