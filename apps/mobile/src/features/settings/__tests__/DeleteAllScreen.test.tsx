import { screen } from "@testing-library/react-native";

import { enterText, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

import { openSettings } from "./openSettings";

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
