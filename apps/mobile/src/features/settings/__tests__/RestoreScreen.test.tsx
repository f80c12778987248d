import { screen } from "@testing-library/react-native";

import { backUpProjects } from "@test/appInstance";
import { createFakeServices } from "@test/createFakeServices";
import { buildFullProjects } from "@test/fullProject";
import { pressButton } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

import { openSettings } from "./openSettings";

async function chooseRestoreFile(content, services = createFakeServices()) {
  services.documentPicker.content = content;
  await openSettings(services);
  await pressButton("Restore a backup");
  await pressButton("Choose a file");
  return services;
}

it("names the skipped project", async () => {
  await chooseRestoreFile(await backUpProjects(buildFullProjects(2)));

  expect(await screen.findByText("Skipped: already on this phone")).toBeOnTheScreen();
  expect(screen.getByText("Project 1")).toBeOnTheScreen();
});

it("stores nothing before the confirmation", async () => {
  const services = await chooseRestoreFile(await backUpProjects(buildFullProjects(2)));

  await screen.findByRole("button", { name: "Restore" });

  expect(await readStoredProjects(services)).toHaveLength(1);
});

it("returns to the list, which has the added project", async () => {
  await chooseRestoreFile(await backUpProjects(buildFullProjects(2)));

  await pressButton("Restore");

  expect(await screen.findByRole("button", { name: "Project 2" })).toBeOnTheScreen();
});

it("offers no restore when the phone has everything", async () => {
  await chooseRestoreFile(await backUpProjects(buildFullProjects(1)));

  expect(await screen.findByText("Nothing new to add")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Restore" })).toBeNull();
});

it("says how much space to free", async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileSystem, "getAvailableBytes").mockResolvedValue(15_000_000);

  await chooseRestoreFile(await backUpProjects(buildFullProjects(2)), services);

  expect(await screen.findByText(/not enough space.*Free 6 MB/)).toBeOnTheScreen();
});
