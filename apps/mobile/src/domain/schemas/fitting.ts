import { z } from "zod";

import { freeTextSchema, idSchema, timestampSchema } from "../fields";

export const fittingSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  round: z.int().min(1),
  previousFittingId: idSchema.nullable(),
  /** A calendar date, YYYY-MM-DD, that never shifts with the time zone. */
  date: z.iso.date(),
  fabricId: idSchema.nullable(),
  patternChanges: freeTextSchema,
  notes: freeTextSchema,
  rating: z.int().min(1).max(5).nullable(),
  createdAt: timestampSchema,
});
export type Fitting = z.infer<typeof fittingSchema>;

/** The fields that the fitting editor changes. */
export const fittingDetailsSchema = fittingSchema.pick({
  previousFittingId: true,
  date: true,
  fabricId: true,
  patternChanges: true,
  notes: true,
});
export type FittingDetails = z.infer<typeof fittingDetailsSchema>;
