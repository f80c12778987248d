import { z } from "zod";

import { freeTextSchema, idSchema, lineSchema, timestampSchema, titleSchema } from "../fields";

const suggestionSchema = z.object({
  title: titleSchema,
  area: lineSchema,
  description: freeTextSchema,
  confidence: z.enum(["low", "med", "high"]),
});

const suggestedIssueSchema = suggestionSchema.extend({
  decision: z.enum(["open", "accepted", "dismissed"]),
});
export type SuggestedIssue = z.infer<typeof suggestedIssueSchema>;

/** The sections that the AI service writes. */
export const reviewContentSchema = z.object({
  evidence: z.array(freeTextSchema),
  suggestedIssues: z.array(suggestionSchema),
  plans: z.array(freeTextSchema),
  fabricNotes: z.array(freeTextSchema),
  nextSteps: z.array(freeTextSchema),
  summary: freeTextSchema.optional(),
});
export type ReviewContent = z.infer<typeof reviewContentSchema>;

/** Stored as a code so that its message follows the interface language. */
const reviewErrorCodeSchema = z.enum([
  "timeout",
  "unreachable",
  "serverError",
  "serverBusy",
  "quotaExhausted",
  "requestRejected",
  "unreadableReply",
  "interrupted",
  "photoUnavailable",
  "saveFailed",
]);
export type ReviewErrorCode = z.infer<typeof reviewErrorCodeSchema>;

export const reviewSchema = reviewContentSchema.extend({
  id: idSchema,
  fittingId: idSchema,
  kind: z.enum(["review", "compare"]),
  compareFittingId: idSchema.nullable(),
  sentFields: z.array(z.string()),
  sentPhotoIds: z.array(idSchema),
  status: z.enum(["pending", "done", "failed"]),
  suggestedIssues: z.array(suggestedIssueSchema),
  summary: freeTextSchema.nullable(),
  error: reviewErrorCodeSchema.nullable(),
  createdAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;
