import { screen } from "@testing-library/react-native";

import {
  buildAlteration,
  buildCard,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildRecords,
} from "@test/builders";
import { enterText, openProject, pressButton } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const dress = buildRecords({
  fittings: buildFittingChain(2),
  photos: [buildPhoto()],
  issues: [buildIssue({ status: "fixed" })],
  alterations: [buildAlteration({ issueId: "issue-1" })],
  cards: [buildCard()],
});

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

it("deletes the project with its photo files", async () => {
  const services = await openProject(dress);
  await requestProjectDeletion();

  await pressButton("Delete");

  expect(await readStoredProjects(services)).toEqual([]);
  expect(await services.photoFiles.listFileNames()).toEqual([]);
});

it("returns to the list after deleting the project", async () => {
  await openProject(dress);
  await requestProjectDeletion();

  await pressButton("Delete");

  expect(screen.getByRole("button", { name: "New project" })).toBeOnTheScreen();
});

it("shows an error when the deletion cannot be saved", async () => {
  const services = await openProject(dress);
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));
  await requestProjectDeletion();

  await pressButton("Delete");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Could not delete the project/);
});

it("adds a change before round 1", async () => {
  const services = await openProject(buildRecords());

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
