import * as searchText from "@/domain/searchText";
import { buildProject, buildRecords } from "@test/builders";

import { searchProjects, type SearchCriteria } from "../projectSearch";

const projects = [
  {
    id: "a",
    name: "Summer linen",
    garmentType: "trousers",
    wearerName: "Client A",
    wearableFittingId: "fitting-1",
  },
  {
    id: "b",
    name: "Winter linen",
    garmentType: "Apron",
    patternSource: "Self-drafted",
    notes: "Summer",
  },
].map((fields) => buildRecords({ project: buildProject(fields) }));

function searchIds(criteria: Partial<SearchCriteria>): string[] {
  return searchProjects(projects, { query: "", filter: "all", ...criteria }).map(
    ({ project }) => project.id
  );
}

it.each([
  ["the name and not the notes", "summer", ["a"]],
  ["the wearer", "client", ["a"]],
  ["the pattern source", "drafted", ["b"]],
  ["the English garment label", "Trousers", ["a"]],
  ["the Chinese garment label", "裤子", ["a"]],
  ["a custom garment type", "apron", ["b"]],
  ["words from different fields", "linen apron", ["b"]],
])("matches %s", (_field, query, expectedIds) => {
  expect(searchIds({ query })).toEqual(expectedIds);
});

it.each([
  ["all", ["a", "b"]],
  ["inProgress", ["b"]],
  ["wearable", ["a"]],
] as const)("applies the filter %s to the query's matches", (filter, expectedIds) => {
  expect(searchIds({ query: "linen", filter })).toEqual(expectedIds);
});

it("normalizes only the projects that it has not searched before", () => {
  searchIds({ query: "l" });
  const normalizeSpy = jest.spyOn(searchText, "normalizeSearchText");

  searchProjects([...projects, buildRecords()], { query: "li", filter: "all" });

  expect(normalizeSpy.mock.calls).toEqual([[expect.stringContaining("Linen shift dress")]]);
});
