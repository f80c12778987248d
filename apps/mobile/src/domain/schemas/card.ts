import { z } from "zod";

import { idSchema, languageSchema, timestampSchema } from "../fields";

export const cardSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  fittingId: idSchema,
  language: languageSchema,
  audience: z.enum(["teacher", "customer", "community", "personal"]),
  amountDisplay: z.enum(["asEntered", "metric", "inches"]),
  issueIds: z.array(idSchema),
  alterationIds: z.array(idSchema),
  /** Whether the changes written as free text are selected. */
  includePatternNotes: z.boolean(),
  photoIds: z.array(idSchema),
  hideFabric: z.boolean(),
  hidePrivate: z.boolean(),
  createdAt: timestampSchema,
});
export type Card = z.infer<typeof cardSchema>;
