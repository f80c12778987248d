import { buildFabric, buildFitting, buildProject, buildRecords } from "@test/builders";

import { deleteProject, putProject, saveProjectDetails, sortProjectsByUpdate } from "../projects";
import type { Project } from "../schemas/project";

function buildJournal(...projects: Partial<Project>[]) {
  return projects
    .map((fields) => buildRecords({ project: buildProject(fields) }))
    .reduce(putProject, new Map());
}

it("clears fabricId only in the fittings whose fabric was removed", () => {
  const linen = buildFabric({ id: "linen" });
  const records = buildRecords({
    project: buildProject({ fabrics: [buildFabric({ id: "muslin" }), linen] }),
    fittings: [
      buildFitting({ fabricId: "muslin" }),
      buildFitting({ id: "fitting-2", round: 2, fabricId: "linen" }),
    ],
  });

  const { fittings } = saveProjectDetails(records, { fabrics: [linen] });

  expect(fittings.map((fitting) => fitting.fabricId)).toEqual([null, "linen"]);
});

it("clears copiedFromId in the copies of a deleted project", () => {
  const journal = buildJournal({ id: "source" }, { id: "copy", copiedFromId: "source" });

  expect([...deleteProject(journal, "source").values()]).toMatchObject([
    { project: { id: "copy", copiedFromId: null } },
  ]);
});

it("sorts the last updated project first", () => {
  const journal = buildJournal(
    { id: "older", updatedAt: "2026-12-31T23:59:59.000Z" },
    { id: "newer", updatedAt: "2027-01-01T00:00:00.000Z" }
  );

  expect(sortProjectsByUpdate(journal).map(({ project }) => project.id)).toEqual([
    "newer",
    "older",
  ]);
});
