import type { ProjectRecords } from "@/domain/journal";
import type { ReviewOptions } from "@/domain/reviewSelection";

import {
  buildAlteration,
  buildFabric,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
} from "./builders";

export const REVIEW_OPTIONS: ReviewOptions = {
  language: "en",
  unit: "cm",
  formatAlteration: (alteration) => alteration.description,
};

/**
 * Builds two rounds with two photos each, in which every text is a unique tag, `<owner:name>`.
 * The owner is the review field that may send the text, or "private" if none may.
 */
export function buildTaggedRecords(): ProjectRecords {
  const [firstFitting, secondFitting] = buildFittingChain(2);
  return buildRecords({
    project: buildProject({
      name: "<private:name>",
      wearerName: "<private:wearerName>",
      notes: "<private:notes>",
      finalFitNotes: "<private:finalFitNotes>",
      cuttingNotes: "<private:cuttingNotes>",
      garmentType: "<garment:type>",
      sizeCut: "<garment:size>",
      patternSource: "<patternSource:text>",
      basePatternChanges: "<history:base>",
      measurements: [{ id: "measurement-1", label: "<measurements:label>", value: 90, unit: "cm" }],
      fabrics: ["fabrics", "private"].map((owner) =>
        buildFabric({
          id: owner,
          name: `<${owner}:fabricName>`,
          fiber: `<${owner}:fiber>`,
          weight: `<${owner}:weight>`,
          isPrivate: owner === "private",
        })
      ),
    }),
    fittings: [
      { ...firstFitting, notes: "<notes:first>" },
      { ...secondFitting, notes: "<notes:second>", patternChanges: "<patternChanges:second>" },
    ],
    photos: ["fitting-1", "fitting-1", "fitting-2", "fitting-2"].map((fittingId, index) => {
      const id = `photo-${index + 1}`;
      const marker = { id: `${id}-marker`, n: 1, x: 0.5, y: 0.5, label: `<markers:${id}>` };
      return buildPhoto({ id, fittingId, markers: [marker] });
    }),
    issues: [
      buildIssue({
        title: "<issues:title>",
        area: "<issues:area>",
        description: "<issues:description>",
      }),
    ],
    alterations: [buildAlteration({ description: "<history:alteration>" })],
  });
}

/** Returns the distinct tags in the JSON form of `value`, sorted, as "owner:name". */
export function listTags(value: unknown): string[] {
  const matches = [...JSON.stringify(value).matchAll(/<(\w+:[\w-]+)>/g)];
  return [...new Set(matches.map((match) => match[1]))].sort();
}
