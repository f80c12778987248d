import { screen } from "@testing-library/react-native";

import { buildFittingChain, buildPhoto, buildProject, buildRecords } from "@test/builders";
import { enterText, openProject, pressButton, renderApp } from "@test/renderApp";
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

it("copies a project without its photos and measurements", async () => {
  const services = await openProject(
    buildRecords({
      project: buildProject({
        measurements: [{ id: "waist", label: "waistGirth", value: 78, unit: "cm" }],
      }),
      fittings: buildFittingChain(1),
      photos: [buildPhoto()],
    })
  );

  await pressButton("More actions");
  await pressButton("Copy to new project");
  await pressButton("Continue");
  await enterText("Name", "Second dress");
  await pressButton("Save");

  const [, copy] = await readStoredProjects(services);
  expect(copy).toMatchObject({
    project: { name: "Second dress", garmentType: "dress", measurements: [] },
    photos: [],
  });
});
