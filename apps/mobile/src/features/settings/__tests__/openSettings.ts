import { createFakeServices } from "@test/createFakeServices";
import { buildFullProjects } from "@test/fullProject";
import { pressButton, renderApp } from "@test/renderApp";

export async function openSettings(services = createFakeServices()) {
  await renderApp({ projects: buildFullProjects(1), services });
  await pressButton("Settings");
  return services;
}
