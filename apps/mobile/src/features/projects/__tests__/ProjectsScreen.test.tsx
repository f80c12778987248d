import { screen } from "@testing-library/react-native";

import * as photoRules from "@/domain/photos";
import * as projectRules from "@/domain/projects";
import { buildFittingChain, buildProject, buildRecords } from "@test/builders";
import {
  dismissTopScreen,
  emitAppState,
  enterText,
  openProject,
  pressButton,
  pressControl,
  renderApp,
} from "@test/renderApp";

const dress = buildRecords({
  project: buildProject({ wearableFittingId: "fitting-2", updatedAt: "2026-12-01T10:00:00.000Z" }),
  fittings: buildFittingChain(2),
});
const coat = buildRecords({
  project: buildProject({
    id: "project-2",
    name: "Wool wrap coat",
    garmentType: "coat",
    updatedAt: "2026-12-02T10:00:00.000Z",
  }),
});

async function renameOpenProject(name: string): Promise<void> {
  await pressButton("More actions");
  await pressButton("Edit project");
  await enterText("Name", name);
  await pressButton("Save");
}

beforeEach(() => jest.clearAllMocks());

it("lists only the projects that match the search", async () => {
  await renderApp({ projects: [dress, coat] });

  await enterText("Search projects", "WOOL");

  expect(screen.getByText("Wool wrap coat")).toBeOnTheScreen();
  expect(screen.queryByText("Linen shift dress")).toBeNull();
});

it("clears the search and the filter from the no-result state", async () => {
  await renderApp({ projects: [dress, coat] });
  await enterText("Search projects", "wool");
  await pressControl("radio", "Wearable");

  await pressButton("Show all projects");

  expect(screen.getAllByText(/^(Wool wrap coat|Linen shift dress)$/)).toHaveLength(2);
});

it("lists a project that was created while a filter excluded it", async () => {
  await renderApp({ projects: [dress] });
  await pressControl("radio", "Wearable");

  await pressButton("New project");
  await enterText("Name", "Jersey top");
  await pressButton("Save");
  await dismissTopScreen();

  expect(screen.getByRole("button", { name: "Jersey top" })).toBeOnTheScreen();
});

it("updates relative dates when the app resumes on the next day", async () => {
  const services = await renderApp({ projects: [buildRecords()] });
  jest.spyOn(services.clock, "now").mockReturnValue(new Date("2027-01-09T10:00:00.000Z"));

  await emitAppState("active");

  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});

it("defers sorting after an edit until it has the focus again", async () => {
  await openProject(dress);
  const sortSpy = jest.spyOn(projectRules, "sortProjectsByUpdate");

  await renameOpenProject("Summer dress");
  expect(sortSpy).not.toHaveBeenCalled();

  await dismissTopScreen();
  expect(sortSpy).toHaveBeenCalled();
});

it("re-renders only the row of the edited project", async () => {
  await renderApp({ projects: [dress, coat] });
  await pressButton("Linen shift dress");
  // Every render of a row looks up its project's cover.
  const coverSpy = jest.spyOn(photoRules, "findProjectCover");

  await renameOpenProject("Summer dress");
  await dismissTopScreen();

  expect(screen.getByRole("button", { name: "Summer dress" })).toBeOnTheScreen();
  const renderedIds = new Set(coverSpy.mock.calls.map(([records]) => records.project.id));
  expect(renderedIds).toEqual(new Set([dress.project.id]));
});
