import { listAlterationsAfterFitting } from "./alterationHistory";
import { sumAlterations, type AlterationSum } from "./alterationSum";
import { findLatestFitting } from "./fittingChain";
import type { ActionContext, ProjectRecords } from "./journal";
import { listPatternNotes } from "./patternNotes";
import { createProjectRecords } from "./projects";
import type { Alteration } from "./schemas/alteration";
import type { Fabric } from "./schemas/project";

/** Returns the round after which a copy takes the pattern: the wearable one, or else the latest. */
export function getCopiedFittingId({ project, fittings }: ProjectRecords): string | null {
  return project.wearableFittingId ?? findLatestFitting(fittings)?.id ?? null;
}

/**
 * Returns a new, still unnamed project with the source's pattern. Every copied field is listed by
 * name in this module, so a field added to a schema stays private until it is listed too.
 */
export function copyProject(source: ProjectRecords, context: ActionContext): ProjectRecords {
  const { project } = source;
  const projectId = context.createId();
  const fittingId = getCopiedFittingId(source);
  const records = createProjectRecords(
    {
      id: projectId,
      name: "",
      garmentType: project.garmentType,
      patternSource: project.patternSource,
      sizeCut: project.sizeCut,
      fabrics: project.fabrics
        .filter((fabric) => !fabric.isPrivate)
        .map((fabric) => copyFabric(fabric, context)),
      basePatternChanges: listPatternNotes(source, fittingId).join("\n"),
      cuttingNotes: project.cuttingNotes,
      copiedFromId: project.id,
    },
    context.now
  );
  const alterations = sumAlterations(listAlterationsAfterFitting(source, fittingId))
    .filter((sum) => !sum.isCancelled)
    .map((sum) => copyAlterationSum(sum, projectId, context));
  return { ...records, alterations };
}

/** Counts the source's alterations that are not reverted and still do not reach a copy. */
export function countOmittedAlterations(source: ProjectRecords): {
  cancelledCount: number;
  outsideChainCount: number;
} {
  const applied = listAlterationsAfterFitting(source, getCopiedFittingId(source));
  const cancelled = sumAlterations(applied)
    .filter((sum) => sum.isCancelled)
    .flatMap((sum) => sum.parts);
  const outsideChain = source.alterations.filter(
    (alteration) => alteration.revertedAtFittingId === null && !applied.includes(alteration)
  );
  return { cancelledCount: cancelled.length, outsideChainCount: outsideChain.length };
}

function copyFabric(
  { name, fiber, weight, stretchPct }: Fabric,
  { createId }: ActionContext
): Fabric {
  return { id: createId(), name, fiber, weight, stretchPct, isPrivate: false };
}

function copyAlterationSum(
  sum: AlterationSum,
  projectId: string,
  { now, createId }: ActionContext
): Alteration {
  return {
    id: createId(),
    projectId,
    fittingId: null,
    issueId: null,
    description: sum.description,
    area: sum.area,
    direction: sum.direction,
    amount: sum.amount,
    amountUnit: sum.amountUnit,
    isApproximate: sum.isApproximate,
    amountBasis: sum.amountBasis,
    bodySide: sum.bodySide,
    revertedAtFittingId: null,
    createdAt: now,
  };
}
