import type { ProjectRecords } from "@/domain/journal";
import { buildAlteration, buildFittingChain, buildIssue, buildRecords } from "@test/builders";
import type { FakeServices } from "@test/createFakeServices";
import { openFitting, pressButton } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

export const issue = buildIssue();
export const alteration = buildAlteration({ issueId: issue.id, amountBasis: "perSide" });

/** Opens round 2 of a project whose round 1 has one issue with one change, and presses a button. */
export async function openEditor(buttonName: string, fields: Partial<ProjectRecords> = {}) {
  const records = buildRecords({
    fittings: buildFittingChain(2),
    issues: [issue],
    alterations: [alteration],
    ...fields,
  });
  const services = await openFitting(records, 2);
  await pressButton(buttonName);
  return services;
}

export async function saveRecords(services: FakeServices): Promise<ProjectRecords> {
  await pressButton("Save");
  return (await readStoredProjects(services))[0];
}
