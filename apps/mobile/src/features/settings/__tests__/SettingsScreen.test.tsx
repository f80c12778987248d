import { screen } from "@testing-library/react-native";
import { strFromU8 } from "fflate";

import { PREFERENCES_KEY } from "@/stores/persistence/storageKeys";
import { createFakeServices } from "@test/createFakeServices";
import { pressButton, pressControl } from "@test/renderApp";

import { openSettings } from "./openSettings";

const readPreferences = ({ storage }) => JSON.parse(storage.values.get(PREFERENCES_KEY));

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

it("applies a language immediately", async () => {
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
