import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { buildIssue, buildPhoto } from "@test/builders";
import { fireGesture } from "@test/photoEditorDriver";
import { openPhotoViewer } from "@test/photoScreens";
import { pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const photos = [
  buildPhoto({ markers: [{ id: "marker-1", n: 1, x: 0.5, y: 0.25, label: "Gapes" }] }),
  buildPhoto({ id: "photo-2" }),
];

it.each([
  [-900, "Photo 2"],
  [0, "Photo 1"],
])("ends a short swipe at velocity %i on %s", async (velocityX, expectedName) => {
  await openPhotoViewer({ photos });

  await fireGesture("viewer-pan-0", [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX: -150 },
    { state: State.END, translationX: -150, velocityX },
  ]);

  expect(screen.getByRole("radio", { name: expectedName })).toBeChecked();
});

it("hides the pins when the marker switch is turned off", async () => {
  await openPhotoViewer({ photos });
  const pin = screen.getByRole("img", { name: "Marker 1" });

  await pressControl("switch", "Show markers");

  expect(pin).not.toBeOnTheScreen();
});

it("starts an issue that is linked to a marker", async () => {
  const services = await openPhotoViewer({ photos });

  await pressButton("Marker 1, Gapes, Start an issue");
  await pressButton("Save");

  const [{ issues }] = await readStoredProjects(services);
  expect(issues).toMatchObject([{ title: "Gapes", markerId: "marker-1" }]);
});

it("opens the issue that a marker already has", async () => {
  await openPhotoViewer({
    photos,
    issues: [buildIssue({ title: "Loose armhole", markerId: "marker-1" })],
  });

  await pressButton("Marker 1, Gapes, Issue: Loose armhole");

  expect(await screen.findByDisplayValue("Loose armhole")).toBeOnTheScreen();
});

async function deleteOpenPhoto(): Promise<void> {
  await pressButton("Delete");
  await pressButton("Delete photo");
}

it("deletes a photo with its files", async () => {
  const services = await openPhotoViewer({ photos });

  await deleteOpenPhoto();

  expect(await readStoredProjects(services)).toMatchObject([{ photos: [{ id: "photo-2" }] }]);
  expect(await services.photoFiles.listFileNames()).toEqual([
    "photo-2.jpg",
    "photo-2-thumbnail.jpg",
  ]);
});

it("unlinks an issue from the marker of a deleted photo", async () => {
  const services = await openPhotoViewer({
    photos,
    issues: [buildIssue({ markerId: "marker-1" })],
  });

  await deleteOpenPhoto();

  expect(await readStoredProjects(services)).toMatchObject([{ issues: [{ markerId: null }] }]);
});

it("returns to the round after its only photo is deleted", async () => {
  await openPhotoViewer({ photos: [buildPhoto()] });

  await deleteOpenPhoto();

  expect(await screen.findByRole("button", { name: "Request review" })).toBeOnTheScreen();
});
