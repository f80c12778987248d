import { buildProject, buildRecords } from "@test/builders";

import { putProject } from "../projects";
import type { Measurement, Project } from "../schemas/project";
import { findWearer, indexWearers, suggestWearerNames } from "../wearers";

const measurements: Measurement[] = [{ id: "waist", label: "waistGirth", value: 78, unit: "cm" }];

/** Indexes "project-1" onwards, each created a year after the one before. */
function indexProjects(...projects: Partial<Project>[]) {
  const recordsList = projects.map((fields, index) =>
    buildRecords({
      project: buildProject({
        id: `project-${index + 1}`,
        createdAt: `${2020 + index}-01-01T00:00:00.000Z`,
        ...fields,
      }),
    })
  );
  return indexWearers(recordsList.reduce(putProject, new Map()));
}

it("takes the measurements of the newest project although an older one was updated later", () => {
  const wearers = indexProjects(
    { wearerName: "Client A", measurements, updatedAt: "2030-01-01T00:00:00.000Z" },
    { wearerName: "Client A", measurements }
  );

  expect(findWearer(wearers, "Client A")?.measuredProject?.id).toBe("project-2");
});

it("skips newer projects that have no measurements or another wearer", () => {
  const wearers = indexProjects(
    { wearerName: "Client A", measurements },
    { wearerName: "Client A" },
    { wearerName: "Client B", measurements }
  );

  expect(findWearer(wearers, "Client A")?.measuredProject?.id).toBe("project-1");
});

it("finds a wearer whatever the case and spacing of the name", () => {
  expect(findWearer(indexProjects({ wearerName: "Client A" }), " client  a ")?.name).toBe(
    "Client A"
  );
});

it("does not treat projects without a wearer name as one wearer", () => {
  expect(findWearer(indexProjects({ measurements }), "")).toBeUndefined();
});

it.each([
  ["", ["Client B", "Me", "Client A"]],
  ["cli", ["Client B", "Client A"]],
  ["me", []],
])("suggests for %j the names %j", (text, expectedNames) => {
  const wearers = indexProjects(
    { wearerName: "Client A" },
    { wearerName: "Me" },
    { wearerName: "Me" },
    { wearerName: "Client B" }
  );

  expect(suggestWearerNames(wearers, text)).toEqual(expectedNames);
});
