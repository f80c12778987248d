import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { ScreenStackItem } from "react-native-screens";

import * as photoRules from "@/domain/photos";
import * as projectRules from "@/domain/projects";
import {
  buildAlteration,
  buildCard,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
} from "@test/builders";
import {
  enterText,
  flushTasks,
  openProject,
  pressButton,
  pressControl,
  renderApp,
} from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const dress = buildRecords({
  project: buildProject({ wearableFittingId: "fitting-2", updatedAt: "2026-12-01T10:00:00.000Z" }),
  fittings: buildFittingChain(2),
  photos: [buildPhoto()],
  issues: [buildIssue({ status: "fixed" })],
  alterations: [buildAlteration({ issueId: "issue-1" })],
  cards: [buildCard()],
});
const coat = buildRecords({
  project: buildProject({
    id: "project-2",
    name: "Wool wrap coat",
    garmentType: "coat",
    updatedAt: "2026-12-02T10:00:00.000Z",
  }),
});

/** Sends the event of the native back button and back gesture. */
async function dismissTopScreen(): Promise<void> {
  fireEvent(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!, "dismissed", {
    nativeEvent: { dismissCount: 1 },
  });
  await flushTasks();
}

async function renameOpenProject(name: string): Promise<void> {
  await pressButton("More actions");
  await pressButton("Edit project");
  await enterText("Name", name);
  await pressButton("Save");
}

beforeEach(() => jest.clearAllMocks());

describe("Projects", () => {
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

    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener("active");
    });

    expect(screen.getByText("Yesterday")).toBeOnTheScreen();
  });

  it("does not sort for an edit made while another screen covers it", async () => {
    await openProject(dress);
    const sortSpy = jest.spyOn(projectRules, "sortProjectsByUpdate");

    await renameOpenProject("Summer dress");

    expect(sortSpy).not.toHaveBeenCalled();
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
});

describe("Project detail", () => {
  async function requestProjectDeletion(): Promise<void> {
    await pressButton("More actions");
    await pressButton("Delete project");
  }

  it("shows the fixed issue count on the round that found the issue", async () => {
    await openProject(dress);

    expect(screen.getByRole("button", { name: "Round 1" })).toHaveTextContent(/1 fixed/);
  });

  it("says what deleting the project removes", async () => {
    await openProject(dress);

    await requestProjectDeletion();

    expect(screen.getByText(/2 fittings, 1 photo, 1 issue, 1 change, 1 card/)).toBeOnTheScreen();
  });

  it("keeps the project when the deletion is cancelled", async () => {
    const services = await openProject(dress);
    await requestProjectDeletion();

    await pressButton("Cancel");

    expect(await readStoredProjects(services)).toEqual([dress]);
  });

  it("deletes the project with its photo files and returns to the list", async () => {
    const services = await openProject(dress);
    await requestProjectDeletion();

    await pressButton("Delete");

    expect(await readStoredProjects(services)).toEqual([]);
    expect(await services.photoFiles.listFileNames()).toEqual([]);
    expect(screen.getByRole("button", { name: "Restore a backup" })).toBeOnTheScreen();
  });

  it("shows an error when the deletion cannot be saved", async () => {
    const services = await openProject(dress);
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));
    await requestProjectDeletion();

    await pressButton("Delete");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Could not delete the project/);
  });

  it("reopens a stored card with its options", async () => {
    await openProject({ ...dress, cards: [buildCard({ audience: "community" })] });

    await pressButton("Card for the community");

    expect(screen.getByRole("radio", { name: "Community" })).toBeChecked();
  });

  it("adds a change before round 1", async () => {
    const services = await openProject(coat);

    await pressButton("Add change");
    await enterText("Change you made", "Side seam");
    await pressButton("Save");

    const [{ alterations }] = await readStoredProjects(services);
    expect(alterations).toMatchObject([{ description: "Side seam", fittingId: null }]);
  });

  it("deletes a stored card", async () => {
    const services = await openProject(dress);

    await pressButton(/^Delete: Card for a teacher/);
    await pressButton("Delete card");

    expect(await readStoredProjects(services)).toMatchObject([{ cards: [] }]);
  });
});
