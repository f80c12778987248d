import type { TFunction } from "i18next";
import { v4 as createUuid } from "uuid";
import { z } from "zod";

import type { AlterationDetails } from "@/domain/alterations";
import type { IssueDetails } from "@/domain/issueEditing";
import { findResolvingFitting } from "@/domain/issueHistory";
import type { ProjectRecords } from "@/domain/journal";
import type { LengthUnit } from "@/domain/length";
import { findById } from "@/domain/recordList";
import { findSuggestion } from "@/domain/reviews";
import type { Fitting } from "@/domain/schemas/fitting";
import { issueSchema, type Issue } from "@/domain/schemas/issue";
import type { RootStackParamList } from "@/navigation/types";

import {
  createAlterationInput,
  createAlterationInputSchema,
  createBlankAlterationInput,
  type AlterationFormValues,
} from "./alterationForm";

const issueDetailsSchema = issueSchema.omit({
  fittingId: true,
  reviewId: true,
  followUpResults: true,
  createdAt: true,
});

export type IssueFormValues = IssueDetails & AlterationFormValues;
export type IssueFormOutput = IssueDetails & { alterations: AlterationDetails[] };

/** Returns the values of a new issue, prefilled from the route's suggestion or marker. */
export function createNewIssueValues(
  records: ProjectRecords,
  params: RootStackParamList["IssueEditor"],
  unit: LengthUnit
): IssueFormValues {
  const suggestion = params.suggestion && findSuggestion(records, params.suggestion);
  const markers = records.photos.flatMap((photo) => photo.markers);
  const marker = findById(markers, params.markerId);
  return {
    id: createUuid(),
    title: suggestion?.title ?? marker?.label ?? "",
    area: suggestion?.area ?? "",
    description: suggestion?.description ?? "",
    priority: "medium",
    status: "open",
    markerId: marker?.id ?? null,
    guideEntryId: null,
    alterations: [createBlankAlterationInput(params.fittingId, unit)],
  };
}

/** Returns the round that resolved an issue which still lacks the alteration to become fixed. */
export function findPendingResolution(records: ProjectRecords, issue: Issue): Fitting | undefined {
  return issue.status === "fixed" ? undefined : findResolvingFitting(records, issue);
}

/** Returns the values of a saved issue as seen from the round fittingId. */
export function createSavedIssueValues(
  records: ProjectRecords,
  issue: Issue,
  fittingId: string,
  unit: LengthUnit
): IssueFormValues {
  const details = issueDetailsSchema.parse(issue);
  const alterations = records.alterations
    .filter((alteration) => alteration.issueId === issue.id)
    .map((alteration) => createAlterationInput(alteration, unit))
    // An empty area follows the issue's when that is edited.
    .map((input) => (input.area === issue.area ? { ...input, area: "" } : input));
  const resolvingFitting = findPendingResolution(records, issue);
  if (resolvingFitting) {
    // That round was sewn with the missing alteration, so it belongs to the round before.
    alterations.push(createBlankAlterationInput(resolvingFitting.previousFittingId, unit));
    return { ...details, status: "fixed", alterations };
  }
  if (issue.status !== "fixed" && !alterations.some((input) => input.fittingId === fittingId)) {
    alterations.push(createBlankAlterationInput(fittingId, unit));
  }
  return { ...details, alterations };
}

/** Validates the issue editor and leaves blank alteration blocks out of its output. */
export function createIssueFormSchema(t: TFunction): z.ZodType<IssueFormOutput, IssueFormValues> {
  return issueDetailsSchema
    .extend({ alterations: z.array(createAlterationInputSchema(t)) })
    .superRefine(({ status, alterations }, context) => {
      const unreverted = alterations.filter(
        (alteration) => alteration.revertedAtFittingId === null
      );
      if (status === "fixed" && unreverted.every(({ description }) => description === "")) {
        const path = unreverted[0]
          ? ["alterations", alterations.indexOf(unreverted[0]), "description"]
          : ["status"];
        context.addIssue({ code: "custom", path, message: t("issues.changeRequired") });
      }
      alterations.forEach((alteration, index) => {
        if (alteration.description !== "" || isBlank(alteration)) return;
        const path = ["alterations", index, "description"];
        context.addIssue({ code: "custom", path, message: t("alterations.descriptionRequired") });
      });
    })
    .transform((values) => ({
      ...values,
      alterations: values.alterations.filter((alteration) => !isBlank(alteration)),
    }));
}

function isBlank(alteration: AlterationDetails): boolean {
  const { description, area, direction, amount, amountBasis, bodySide } = alteration;
  return ![description, area, direction, amount, amountBasis, bodySide].some(Boolean);
}
