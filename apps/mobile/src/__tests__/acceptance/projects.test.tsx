import { screen } from "@testing-library/react-native";

import { buildFittingChain, buildRecords } from "@test/builders";
import { openProject, pressButton, renderApp } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

it("shows the empty state and a New project button on a fresh install", async () => {
  await renderApp();

  expect(screen.getByText("Every good fit starts with a first muslin")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New project" })).toBeOnTheScreen();
});

it("blocks saving with an inline error when the project name is empty", async () => {
  const services = await renderApp();
  await pressButton("New project");

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent("Give the project a name.");
  expect(await readStoredProjects(services)).toEqual([]);
});

it("adds round 3, linked to round 2, to a project with 2 fittings", async () => {
  const services = await openProject(buildRecords({ fittings: buildFittingChain(2) }));

  await pressButton("New fitting");
  await pressButton("Save");

  const [{ fittings }] = await readStoredProjects(services);
  expect(fittings.at(-1)).toMatchObject({ round: 3, previousFittingId: "fitting-2" });
});
