import { screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";

import { pressButton, pressControl } from "@test/renderApp";

import { openSettings } from "./openSettings";

async function openBackup() {
  const services = await openSettings();
  jest.spyOn(services.clock, "now").mockReturnValue(new Date(2027, 0, 8, 23, 30));
  await pressButton("Back up with photos");
  return services;
}

async function createSharedBackup({ shareSheet }) {
  await pressButton("Create backup");
  await screen.findByText("Backup shared");
  return Object.keys(unzipSync(shareSheet.sharedFiles[0].bytes));
}

it("omits kept originals by default", async () => {
  expect(await createSharedBackup(await openBackup())).not.toContain("photos/photo-1-original.jpg");
});

it("includes kept originals when their checkbox is checked", async () => {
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
  ["shared", /^Last backup: 8 Jan 2027/],
  ["cancelled", "Not backed up yet"],
] as const)("shows after a %s share sheet: %s", async (result, expectedText) => {
  const services = await openBackup();
  jest.spyOn(services.shareSheet, "shareFiles").mockResolvedValue(result);

  await pressButton("Create backup");

  await screen.findByRole("button", { name: "Create backup" });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["Yes, it is saved", /^Last backup: 8 Jan 2027/],
  ["Not yet", "Not backed up yet"],
])("shows after an unknown share result and the answer %j: %s", async (answer, expectedText) => {
  const services = await openBackup();
  jest.spyOn(services.shareSheet, "shareFiles").mockResolvedValue("unknown");
  await pressButton("Create backup");

  await pressButton(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
