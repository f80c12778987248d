import { screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { strFromU8 } from "fflate";

import {
  MANIFEST_KEY,
  PENDING_DELETION_KEY,
  PREFERENCES_KEY,
} from "@/stores/persistence/storageKeys";
import { hasQuarantine } from "@/stores/quarantine";
import { backUpProjects, corruptJournal, createInstance } from "@test/appInstance";
import { buildFullProjects } from "@test/fullProject";
import { enterText, pressButton, renderApp } from "@test/renderApp";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

const EMPTY_STATE_TITLE = "Every good fit starts with a first muslin";
const [firstProject, secondProject] = buildFullProjects(2);

async function openRecovery() {
  const { services } = await createInstance([firstProject]);
  const corruptKey = corruptJournal(services);
  await renderApp({ services });
  return { services, corruptKey };
}

async function restoreSecondProject({ documentPicker }) {
  documentPicker.content = await backUpProjects([secondProject]);
  await pressButton("Restore a backup");
  await pressButton("Choose a file");
  await pressButton("Restore");
}

function readSharedValues({ shareSheet }) {
  return JSON.parse(strFromU8(shareSheet.sharedFiles[0].bytes)).dumps[0].values;
}

describe("recovery", () => {
  it("opens the journal on Retry after a temporary failure", async () => {
    const { services } = await createInstance([firstProject]);
    jest.spyOn(services.storage, "multiGet").mockRejectedValueOnce(new Error("database is locked"));
    await renderApp({ services });

    await pressButton("Retry");

    expect(await screen.findByText("Project 1")).toBeOnTheScreen();
  });

  it("asks for an update when the journal has a newer format", async () => {
    const { services } = await createInstance();
    services.storage.values.set(MANIFEST_KEY, '{"formatVersion":2}');

    await renderApp({ services });

    expect(screen.getByText("Update Basteline to continue")).toBeOnTheScreen();
  });

  it("shares every stored value but the preferences", async () => {
    const { services } = await openRecovery();

    await pressButton("Share the raw data");

    const expectedEntries = [...services.storage.values].filter(([key]) => key !== PREFERENCES_KEY);
    expect(readSharedValues(services)).toEqual(Object.fromEntries(expectedEntries));
  });

  it("opens the journal of a restored backup", async () => {
    const { services } = await openRecovery();

    await restoreSecondProject(services);

    expect(await screen.findByRole("button", { name: "Project 2" })).toBeOnTheScreen();
  });

  it("lets Settings share the journal that a restore quarantined", async () => {
    const { services, corruptKey } = await openRecovery();
    await restoreSecondProject(services);
    await pressButton("Settings");

    await pressButton("Unreadable journal");
    await pressButton("Share the raw data");

    expect(readSharedValues(services)[corruptKey]).toBe("[{");
  });

  it("lets Settings delete the journal that a restore quarantined", async () => {
    const { services } = await openRecovery();
    await restoreSecondProject(services);
    await pressButton("Settings");

    await pressButton("Unreadable journal");
    await pressButton("Delete unreadable journal");
    await pressButton("Delete");

    expect(await hasQuarantine(services)).toBe(false);
  });

  it("shows the empty state after Delete all", async () => {
    await openRecovery();
    await pressButton("Delete all data");

    await enterText("Type DELETE to confirm", "DELETE");
    await pressButton("Delete everything");

    expect(await screen.findByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
  });

  it("finishes on Retry a deletion that failed again at launch", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const { services } = await createInstance([firstProject]);
    services.storage.values.set(PENDING_DELETION_KEY, "pending");
    jest.spyOn(services.fileSystem, "deleteDirectory").mockRejectedValueOnce(new Error("busy"));
    await renderApp({ services });

    await pressButton("Retry");

    expect(await screen.findByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
  });
});

it("offers a restart after a render error and modifies no data", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const services = await renderApp({ projects: [firstProject] });
  const expectedData = [new Map(services.storage.values), new Map(services.fileSystem.files)];
  Object.defineProperty(services, "appVersion", {
    get() {
      throw new Error("render error");
    },
  });

  await pressButton("Settings");
  await pressButton("Restart");

  expect(reloadAppAsync).toHaveBeenCalled();
  expect([services.storage.values, services.fileSystem.files]).toEqual(expectedData);
  consoleError.mockRestore();
});
