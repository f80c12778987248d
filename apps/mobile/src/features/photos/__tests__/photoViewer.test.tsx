import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import type { ProjectRecords } from "@/domain/journal";
import { buildFitting, buildIssue, buildPhoto, buildRecords } from "@test/builders";
import type { FakeServices } from "@test/createFakeServices";
import { fireGesture } from "@test/photoEditorDriver";
import { openFitting, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const PHOTOS = [
  buildPhoto({ markers: [{ id: "marker-1", n: 1, x: 0.5, y: 0.25, label: "Gapes" }] }),
  buildPhoto({ id: "photo-2" }),
];

async function openViewer(fields: Partial<ProjectRecords> = {}): Promise<FakeServices> {
  const services = await openFitting(
    buildRecords({ fittings: [buildFitting()], photos: PHOTOS, ...fields })
  );
  await pressButton("View photo 1");
  return services;
}

it.each([
  [-900, "Photo 2"],
  [0, "Photo 1"],
])("ends a short swipe at velocity %i on %s", async (velocityX, expectedName) => {
  await openViewer();

  await fireGesture("viewer-pan-0", [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX: -150 },
    { state: State.END, translationX: -150, velocityX },
  ]);

  expect(screen.getByRole("radio", { name: expectedName })).toBeChecked();
});

it("hides the pins when the marker switch is turned off", async () => {
  await openViewer();
  const pin = screen.getByRole("img", { name: "Marker 1" });

  await pressControl("switch", "Show markers");

  expect(pin).not.toBeOnTheScreen();
});

it("starts an issue that is linked to a marker", async () => {
  const services = await openViewer();

  await pressButton("Marker 1, Gapes, Start an issue");
  await pressButton("Save");

  const [{ issues }] = await readStoredProjects(services);
  expect(issues).toMatchObject([{ title: "Gapes", markerId: "marker-1" }]);
});

it("opens the issue that a marker already has", async () => {
  await openViewer({ issues: [buildIssue({ title: "Loose armhole", markerId: "marker-1" })] });

  await pressButton("Marker 1, Gapes, Issue: Loose armhole");

  expect(await screen.findByDisplayValue("Loose armhole")).toBeOnTheScreen();
});

it("deletes a photo with its files and unlinks its issue", async () => {
  const services = await openViewer({ issues: [buildIssue({ markerId: "marker-1" })] });

  await pressButton("Delete");
  await pressButton("Delete photo");

  expect(await readStoredProjects(services)).toMatchObject([
    { photos: [{ id: "photo-2" }], issues: [{ markerId: null }] },
  ]);
  expect(await services.photoFiles.listFileNames()).toEqual([
    "photo-2.jpg",
    "photo-2-thumbnail.jpg",
  ]);
});

it("returns to the round after its only photo is deleted", async () => {
  await openViewer({ photos: [buildPhoto()] });

  await pressButton("Delete");
  await pressButton("Delete photo");

  expect(await screen.findByRole("button", { name: "Request review" })).toBeOnTheScreen();
});
