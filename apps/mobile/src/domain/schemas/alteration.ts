import { z } from "zod";

import { idSchema, lineSchema, timestampSchema } from "../fields";
import { LENGTH_UNITS } from "../length";

export const directionSchema = z.enum(["add", "remove", "raise", "lower", "forward", "backward"]);
export type Direction = z.infer<typeof directionSchema>;

export const amountBasisSchema = z.enum(["total", "perSide", "perSeam"]);
export const bodySideSchema = z.enum(["left", "right"]);

/** One change to the pattern. */
export const alterationSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** The round at which it was decided. Null: before round 1, or copied from another project. */
  fittingId: idSchema.nullable(),
  issueId: idSchema.nullable(),
  description: lineSchema.min(1),
  area: lineSchema,
  direction: directionSchema.nullable(),
  amount: z.number().positive().nullable(),
  amountUnit: z.enum(LENGTH_UNITS),
  isApproximate: z.boolean(),
  amountBasis: amountBasisSchema.nullable(),
  bodySide: bodySideSchema.nullable(),
  revertedAtFittingId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Alteration = z.infer<typeof alterationSchema>;
