import { screen } from "@testing-library/react-native";

import { buildFullProjects } from "@test/fullProject";
import { enterText, pressButton, renderApp } from "@test/renderApp";

it("shows the empty state and empties the photo directory after Delete all of 2 projects", async () => {
  const services = await renderApp({ projects: buildFullProjects(2) });
  await pressButton("Settings");
  await pressButton("Delete all data");

  await enterText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");

  expect(await screen.findByText("Every good fit starts with a first muslin")).toBeOnTheScreen();
  expect(await services.photoFiles.listFileNames()).toEqual([]);
});
