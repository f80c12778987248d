import { screen } from "@testing-library/react-native";

import { buildRecords } from "@test/builders";
import { enterText, openProject, pressButton } from "@test/renderApp";

it("selects the fabric that New fabric adds", async () => {
  await openProject(buildRecords());
  await pressButton("New fitting");
  await pressButton("New fabric…");
  await pressButton("Add fabric");
  await enterText("Fabric 1", "Wool");

  await pressButton("Save");

  expect(screen.getByRole("radio", { name: "Wool" })).toBeChecked();
});
