import { screen } from "@testing-library/react-native";

import type { ProjectRecords } from "@/domain/journal";
import { buildFabric, buildFitting, buildProject, buildRecords } from "@test/builders";
import {
  doubleTapButton,
  enterText,
  openProject,
  pressButton,
  pressControl,
  renderApp,
} from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const measuredRecords = buildRecords({
  project: buildProject({
    wearerName: "Client A",
    measurements: [
      { id: "waist", label: "waistGirth", value: 78, unit: "cm" },
      { id: "hip", label: "hipGirth", value: 42.25, unit: "in" },
    ],
  }),
});

async function startNewProject(projects?: ProjectRecords[]) {
  const services = await renderApp({ projects });
  await pressButton("New project");
  await enterText("Name", "Jersey top");
  return services;
}

async function openEditor(records: ProjectRecords) {
  const services = await openProject(records);
  await pressButton("More actions");
  await pressButton("Edit project");
  return services;
}

it("saves a private fabric with its stretch", async () => {
  const services = await startNewProject();

  await pressButton("Add fabric");
  await enterText("Fabric 1", "Jersey");
  await pressButton("Details and privacy");
  await enterText("Stretch", "40 %");
  await pressControl("switch", "Private");
  await pressButton("Save");

  const [{ project }] = await readStoredProjects(services);
  expect(project.fabrics).toMatchObject([{ name: "Jersey", stretchPct: 40, isPrivate: true }]);
});

it("saves measurements with a listed and a custom label", async () => {
  const services = await startNewProject();

  await pressButton("+ Waist");
  await enterText("Waist", "785 mm");
  await pressButton("+ Other…");
  await enterText("What you measured", "Wrist");
  await enterText("Measurement", "16");
  await pressButton("Save");

  const [{ project }] = await readStoredProjects(services);
  expect(project.measurements).toMatchObject([
    { label: "waistGirth", value: 78.5, unit: "cm" },
    { label: "Wrist", value: 16, unit: "cm" },
  ]);
});

it("keeps an invalid measurement's input on screen until and after it is corrected", async () => {
  await startNewProject();
  await pressButton("+ Waist");
  await enterText("Waist", "78-80");
  await pressButton("+ Hip");

  await enterText("Waist", "7");

  expect(screen.getByLabelText("Waist")).toHaveDisplayValue("7");
});

it.each([
  ["Waist", "hip"],
  ["Hip", "waist"],
])("removes only the measurement %s", async (label, expectedId) => {
  const services = await openEditor(measuredRecords);

  await pressButton(label);
  await pressButton(`Remove ${label}`);
  await pressButton("Save");

  const [{ project }] = await readStoredProjects(services);
  expect(project.measurements).toEqual(
    measuredRecords.project.measurements.filter(({ id }) => id === expectedId)
  );
});

it("adds a known wearer's measurements without overwriting a typed one", async () => {
  const services = await startNewProject([measuredRecords]);
  await pressButton("+ Waist");
  await enterText("Waist", "80");
  await pressButton("+ Hip");

  await pressButton("Client A");
  await pressButton("Use 1 measurement");
  await pressButton("Save");

  const [, { project }] = await readStoredProjects(services);
  expect(project.measurements).toMatchObject([
    { label: "waistGirth", value: 80, unit: "cm" },
    { label: "hipGirth", value: 42.25, unit: "in" },
  ]);
});

describe("removing a fabric that a round uses", () => {
  const records = buildRecords({
    project: buildProject({
      fabrics: [buildFabric(), buildFabric({ id: "fabric-2", name: "Lining" })],
    }),
    fittings: [buildFitting({ fabricId: "fabric-1" })],
  });

  it("names the round in a confirmation", async () => {
    await openEditor(records);

    await pressButton("Remove fabric 1");

    expect(screen.getByText(/^Round 1 was sewn in it/)).toBeOnTheScreen();
  });

  it("keeps the round, without a fabric", async () => {
    const services = await openEditor(records);

    await pressButton("Remove fabric 1");
    await pressButton("Remove fabric");
    await pressButton("Save");

    expect(await readStoredProjects(services)).toMatchObject([
      {
        project: { fabrics: [{ id: "fabric-2", name: "Lining" }] },
        fittings: [{ fabricId: null }],
      },
    ]);
  });
});

it("creates one project on a double tap on Save", async () => {
  const services = await startNewProject();

  await doubleTapButton("Save");

  expect(await readStoredProjects(services)).toHaveLength(1);
});

it("shows an error and keeps the input when the save fails", async () => {
  const services = await startNewProject();
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Could not save/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Jersey top");
});
