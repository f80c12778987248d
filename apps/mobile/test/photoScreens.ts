import type { ProjectRecords } from "@/domain/journal";

import { buildFitting, buildRecords } from "./builders";
import type { FakeServices } from "./createFakeServices";
import { openFitting, openProject, pressButton } from "./renderApp";

/** Launches the app and opens the choice of camera or library in the editor of a new round. */
export async function openPhotoSources(): Promise<FakeServices> {
  const services = await openProject(buildRecords());
  await pressButton("New fitting");
  await pressButton("Add photo");
  return services;
}

/** Launches the app and opens the first photo of round 1. */
export async function openPhotoViewer(fields: Partial<ProjectRecords>): Promise<FakeServices> {
  const services = await openFitting(buildRecords({ fittings: [buildFitting()], ...fields }));
  await pressButton(/^View photo 1/);
  return services;
}
