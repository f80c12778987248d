import { buildAlteration, buildFitting, buildIssue, buildRecords, NOW } from "@test/builders";
import { exportProjects } from "@test/exportProjects";
import { buildFullProject } from "@test/fullProject";

import { parseExport } from "../journalImport";

it("exports the format version and every entity, and nothing else", () => {
  const { project, issues, ...otherRecords } = buildFullProject(1);

  expect(JSON.parse(exportProjects([buildFullProject(1)]))).toEqual({
    app: "basteline",
    formatVersion: 1,
    exportedAt: NOW,
    projects: [project],
    issues: [{ ...issues[0], actualChange: "Full bust adjustment", amount: 15, amountUnit: "mm" }],
    ...otherRecords,
  });
});

it.each([
  ["no alteration", [], ["", null, "mm"]],
  ["no amount", [{ description: "A" }], ["A", null, "mm"]],
  ["centimetres", [{ description: "A", amount: 1.13 }], ["A", 11.3, "mm"]],
  ["inches", [{ description: "A", amount: 0.625, amountUnit: "in" }], ["A", 0.625, "in"]],
  [
    "two alterations",
    [{ description: "A", amount: 1 }, { description: "B" }],
    ["A; B", null, "mm"],
  ],
  [
    "a reverted one",
    [{ revertedAtFittingId: "fitting-1" }, { description: "B", amount: 2 }],
    ["B", 20, "mm"],
  ],
  ["a style change", [{ issueId: null, amount: 1 }], ["", null, "mm"]],
])("derives an issue's actual change from %s", (_name, fields, expectedChange) => {
  const alterations = fields.map((field) => buildAlteration({ issueId: "issue-1", ...field }));
  const records = buildRecords({ fittings: [buildFitting()], issues: [buildIssue()], alterations });

  const [issue] = JSON.parse(exportProjects([records])).issues;

  expect([issue.actualChange, issue.amount, issue.amountUnit]).toEqual(expectedChange);
});

it("parses text that still has its byte order mark, as Android reads it", () => {
  const { journal } = parseExport(`\uFEFF${exportProjects([buildRecords()])}`);

  expect([...journal.values()]).toEqual([buildRecords()]);
});
