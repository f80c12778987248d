import { z } from "zod";

import { freeTextSchema, idSchema, lineSchema, timestampSchema, titleSchema } from "../fields";

export const issuePrioritySchema = z.enum(["high", "medium", "low"]);
export type IssuePriority = z.infer<typeof issuePrioritySchema>;

export const issueStatusSchema = z.enum(["open", "confirmed", "fixed", "wontfix"]);
export type IssueStatus = z.infer<typeof issueStatusSchema>;

export const followUpResultSchema = z.enum(["worsened", "unchanged", "improved", "resolved"]);
export type FollowUpResult = z.infer<typeof followUpResultSchema>;

export const issueSchema = z.object({
  id: idSchema,
  fittingId: idSchema,
  reviewId: idSchema.nullable(),
  markerId: idSchema.nullable(),
  guideEntryId: idSchema.nullable(),
  title: titleSchema,
  area: lineSchema,
  description: freeTextSchema,
  priority: issuePrioritySchema,
  status: issueStatusSchema,
  followUpResults: z.array(z.object({ fittingId: idSchema, result: followUpResultSchema })),
  createdAt: timestampSchema,
});
export type Issue = z.infer<typeof issueSchema>;
