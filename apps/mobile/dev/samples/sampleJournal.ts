import type { ProjectRecords } from "@/domain/journal";
import type { Issue } from "@/domain/schemas/issue";
import type { GarmentType } from "@/domain/vocabulary";
import { buildFitting, buildIssue, buildProject, buildRecords } from "@test/builders";

import { getPastDate, getPastTimestamp } from "./sampleDates";
import { createSampleDress } from "./sampleDress";

interface ProjectOutline {
  name: string;
  garmentType: GarmentType;
  ageInDays: number;
  roundCount: number;
  issues: Partial<Issue>[];
}

export function createSampleJournal(): ProjectRecords[] {
  return [
    createSampleDress(),
    expandOutline({
      name: "Wide-leg trousers",
      garmentType: "trousers",
      ageInDays: 1,
      roundCount: 2,
      issues: [
        { title: "Front crotch bags", area: "crotch", priority: "high", status: "confirmed" },
        { title: "Back waistband gapes", area: "waist" },
        { title: "Hem drags at the heel", area: "hem", priority: "low" },
      ],
    }),
    expandOutline({
      name: "Wool wrap coat",
      garmentType: "coat",
      ageInDays: 11,
      roundCount: 1,
      issues: [{ title: "Sleeve cap puckers", area: "sleeve" }],
    }),
    expandOutline({
      name: "Everyday shirt",
      garmentType: "shirt",
      ageInDays: 27,
      roundCount: 4,
      issues: [],
    }),
    expandOutline({
      name: "Bias-cut skirt",
      garmentType: "skirt",
      ageInDays: 40,
      roundCount: 0,
      issues: [],
    }),
  ];
}

/** Builds weekly rounds. The issues belong to round 1; without issues, the last round is wearable. */
function expandOutline({
  name,
  garmentType,
  ageInDays,
  roundCount,
  issues,
}: ProjectOutline): ProjectRecords {
  const projectId = `sample-${garmentType}`;
  const getFittingId = (round: number): string => `${projectId}-round-${round}`;
  const isWearable = roundCount > 0 && issues.length === 0;
  return buildRecords({
    project: buildProject({
      id: projectId,
      name,
      garmentType,
      wearableFittingId: isWearable ? getFittingId(roundCount) : null,
      updatedAt: getPastTimestamp(ageInDays),
    }),
    fittings: Array.from({ length: roundCount }, (_, index) =>
      buildFitting({
        id: getFittingId(index + 1),
        projectId,
        round: index + 1,
        previousFittingId: index === 0 ? null : getFittingId(index),
        date: getPastDate(ageInDays + (roundCount - index - 1) * 7),
        rating: index + 2,
      })
    ),
    issues: issues.map((issue, index) =>
      buildIssue({ ...issue, id: `${projectId}-issue-${index}`, fittingId: getFittingId(1) })
    ),
  });
}
