import { screen } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";

import { PREFERENCES_KEY } from "@/stores/persistence/storageKeys";
import { createBackup, createInstance } from "@test/appInstance";
import { createFakeServices } from "@test/createFakeServices";
import { buildFullProjects } from "@test/fullProject";
import { enterText, pressButton, pressControl, renderApp } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

async function openSettings(services = createFakeServices()) {
  await renderApp({ projects: buildFullProjects(1), services });
  await pressButton("Settings");
  return services;
}

async function chooseRestoreFile(content, services = createFakeServices()) {
  services.documentPicker.content = content;
  await openSettings(services);
  await pressButton("Restore a backup");
  await pressButton("Choose a file");
  return services;
}

const readPreferences = ({ storage }) => JSON.parse(storage.values.get(PREFERENCES_KEY));
const backUpProjects = async (count) =>
  createBackup(await createInstance(buildFullProjects(count)));

describe("Settings", () => {
  it("shows the remaining quota with its reset time", async () => {
    const services = createFakeServices();
    services.apiTransport.quota.used = 3;
    services.apiTransport.quota.resetsAt = new Date(2027, 0, 9, 8).toISOString();

    await openSettings(services);

    expect(await screen.findByText("7 of 10 left today")).toBeOnTheScreen();
    expect(screen.getByText(/^Resets at 08:00/)).toBeOnTheScreen();
  });

  it("loads an unknown quota on Retry", async () => {
    const services = createFakeServices();
    jest.spyOn(services.apiTransport, "fetch").mockRejectedValueOnce(new TypeError("offline"));
    await openSettings(services);

    await pressButton("Retry");

    expect(await screen.findByText("10 of 10 left today")).toBeOnTheScreen();
  });

  it("applies a language at once", async () => {
    await openSettings();

    await pressControl("radio", "中文");

    expect(screen.getByText("版本 1.2.3")).toBeOnTheScreen();
  });

  it("stores the preferred unit", async () => {
    const services = await openSettings();

    await pressControl("radio", "Inches");

    expect(readPreferences(services).preferredUnit).toBe("in");
  });

  it("withdraws the consent to online dictation", async () => {
    const services = createFakeServices();
    services.storage.values.set(PREFERENCES_KEY, '{"allowsOnlineDictation":true}');
    await openSettings(services);

    await pressControl("switch", "Online dictation");

    expect(readPreferences(services).allowsOnlineDictation).toBe(false);
  });

  it("reports a preference that could not be saved", async () => {
    const services = await openSettings();
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));

    await pressControl("radio", "Inches");

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it("names the provider in the AI data notice", async () => {
    await openSettings();

    await pressButton("AI data notice");

    expect(await screen.findByText(/to Sample AI, an outside AI service/)).toBeOnTheScreen();
  });

  it("shares a JSON export without the install ID", async () => {
    const services = await openSettings();

    await pressButton("Export JSON");

    const json = strFromU8(services.shareSheet.sharedFiles[0].bytes);
    expect(JSON.parse(json).projects).toMatchObject([{ name: "Project 1" }]);
    expect(json).not.toContain(readPreferences(services).installId);
  });
});

describe("Back up with photos", () => {
  async function openBackup() {
    const services = await openSettings();
    await pressButton("Back up with photos");
    return services;
  }

  async function createSharedBackup({ shareSheet }) {
    await pressButton("Create backup");
    await screen.findByText("Backup shared");
    return Object.keys(unzipSync(shareSheet.sharedFiles[0].bytes));
  }

  it("leaves out kept originals by default", async () => {
    expect(await createSharedBackup(await openBackup())).not.toContain(
      "photos/photo-1-original.jpg"
    );
  });

  it("includes kept originals when they are ticked", async () => {
    const services = await openBackup();

    await pressControl("checkbox", "Include kept originals");

    expect(await createSharedBackup(services)).toContain("photos/photo-1-original.jpg");
  });

  it("shows no error after Cancel", async () => {
    const services = await openBackup();
    jest
      .spyOn(services.archive, "createZip")
      .mockImplementation(
        (_directoryUri, _zipUri, signal) =>
          new Promise((_resolve, reject) => signal.addEventListener("abort", reject))
      );
    await pressButton("Create backup");

    await pressButton("Cancel");

    expect(screen.getByRole("button", { name: "Create backup" })).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it.each([
    ["shared", /^Last backup: \d Jan 2027/],
    ["cancelled", "Not backed up yet"],
  ] as const)("shows after a %s share sheet: %s", async (result, expectedText) => {
    const services = await openBackup();
    jest.spyOn(services.shareSheet, "shareFiles").mockResolvedValue(result);

    await pressButton("Create backup");

    await screen.findByRole("button", { name: "Create backup" });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("Restore", () => {
  it("names the skipped project and stores nothing before the confirmation", async () => {
    const services = await chooseRestoreFile(await backUpProjects(2));

    expect(await screen.findByText("Skipped: already on this phone")).toBeOnTheScreen();
    expect(screen.getByText("Project 1")).toBeOnTheScreen();
    expect(await readStoredProjects(services)).toHaveLength(1);
  });

  it("returns to the list, which has the added project", async () => {
    await chooseRestoreFile(await backUpProjects(2));

    await pressButton("Restore");

    expect(await screen.findByRole("button", { name: "Project 2" })).toBeOnTheScreen();
  });

  it("offers no restore when the phone has everything", async () => {
    await chooseRestoreFile(await backUpProjects(1));

    expect(await screen.findByText("Nothing new to add")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Restore" })).toBeNull();
  });

  it("says how much space to free", async () => {
    const services = createFakeServices();
    jest.spyOn(services.fileSystem, "getAvailableBytes").mockResolvedValue(15_000_000);

    await chooseRestoreFile(await backUpProjects(2), services);

    expect(await screen.findByText(/not enough space.*Free 6 MB/)).toBeOnTheScreen();
  });
});

describe("Delete all", () => {
  it.each([
    [" delete ", false],
    ["ＤＥＬＥＴＥ", false],
    ["DELET", true],
    ["删除", true],
  ])("sets for the typed text %j the button's disabled state to %s", async (text, disabled) => {
    await openSettings();
    await pressButton("Delete all data");

    await enterText("Type DELETE to confirm", text);

    expect(screen.getByRole("button", { name: "Delete everything", disabled })).toBeOnTheScreen();
  });

  it("takes the Chinese word in the Chinese interface", async () => {
    const services = await openSettings();
    await pressControl("radio", "中文");
    await pressButton("删除全部数据");

    await enterText("输入“删除”以确认", "删除");
    await pressButton("全部删除");

    expect(await readStoredProjects(services)).toEqual([]);
  });

  it("reports a deletion that could not start", async () => {
    const services = await openSettings();
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));
    await pressButton("Delete all data");

    await enterText("Type DELETE to confirm", "DELETE");
    await pressButton("Delete everything");

    expect(screen.getByRole("alert")).toHaveTextContent(/did not finish/);
  });
});
