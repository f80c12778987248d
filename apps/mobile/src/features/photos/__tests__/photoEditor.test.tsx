import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import type { Photo } from "@/domain/schemas/photo";
import { buildPhoto } from "@test/builders";
import type { FakeServices } from "@test/createFakeServices";
import { dragOnCanvas, tapCanvas } from "@test/photoEditorDriver";
import { openPhotoViewer } from "@test/photoScreens";
import { enterText, flushTasks, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const MASK = { x: 0, y: 0, w: 0.5, h: 0.25, style: "solid" } as const;
const MARKER = { id: "marker-1", n: 1, x: 0.5, y: 0.25, label: "Gapes" };
const EDITABLE_PHOTO = buildPhoto({
  masks: [MASK],
  faceHidden: true,
  originalFileUri: "original.jpg",
});

async function openEditor(tool: string, ...photos: Photo[]): Promise<FakeServices> {
  const services = await openPhotoViewer({ photos });
  await pressButton("Edit");
  await pressControl("radio", tool);
  return services;
}

async function savePhoto(services: FakeServices): Promise<Photo> {
  await pressButton("Save");
  await screen.findByText("Photo saved");
  const [{ photos }] = await readStoredProjects(services);
  return photos[0];
}

async function runAccessibilityAction(name: RegExp, actionName: string): Promise<void> {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await flushTasks();
}

describe("hide face", () => {
  it("moves a box that is dragged by its middle", async () => {
    const services = await openEditor("Hide face", EDITABLE_PHOTO);

    await dragOnCanvas({ x: 75, y: 50 }, { x: 150, y: 250 });

    expect((await savePhoto(services)).masks).toEqual([{ ...MASK, x: 0.25, y: 0.5 }]);
  });

  it("resizes a selected box by its corner", async () => {
    const services = await openEditor("Hide face", EDITABLE_PHOTO);

    await tapCanvas({ x: 75, y: 50 });
    await dragOnCanvas({ x: 150, y: 100 }, { x: 225, y: 200 });

    expect((await savePhoto(services)).masks).toEqual([{ ...MASK, w: 0.75, h: 0.5 }]);
  });

  it("adds no box when a second finger cancels the drag", async () => {
    await openEditor("Hide face", buildPhoto());

    await dragOnCanvas({ x: 75, y: 50 }, { x: 150, y: 250 }, State.CANCELLED);

    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  it("adds and enlarges a box without a gesture", async () => {
    await openEditor("Hide face", buildPhoto());

    await pressButton("Add box");
    await runAccessibilityAction(/^Box 1.*30% wide/, "enlarge");

    expect(screen.getByRole("button", { name: /^Box 1.*36% wide/ })).toBeOnTheScreen();
  });

  it("restores a deleted box on Undo", async () => {
    const services = await openEditor("Hide face", EDITABLE_PHOTO);
    await runAccessibilityAction(/^Box 1/, "activate");
    await pressControl("radio", "Blur");
    await pressButton("Delete box");

    await pressButton("Undo");

    expect((await savePhoto(services)).masks).toEqual([{ ...MASK, style: "blur" }]);
  });

  it("says that saved boxes are permanent when the kept original is missing", async () => {
    const services = await openPhotoViewer({ photos: [EDITABLE_PHOTO] });
    await services.photoFiles.deleteFiles(["original.jpg"]);

    await pressButton("Hide face");

    expect(await screen.findByText(/^The boxes saved earlier are permanent/)).toBeOnTheScreen();
  });
});

describe("markers", () => {
  it("places a labelled pin with a number that the round has not used", async () => {
    const services = await openEditor(
      "Markers",
      buildPhoto(),
      buildPhoto({ id: "photo-2", markers: [MARKER] })
    );

    await tapCanvas({ x: 75, y: 300 });
    await enterText("Label of marker 2", " 腰部起皱 ");

    expect((await savePhoto(services)).markers).toMatchObject([
      { n: 2, x: 0.25, y: 0.75, label: "腰部起皱" },
    ]);
  });

  it("moves a dragged pin", async () => {
    const services = await openEditor("Markers", buildPhoto({ markers: [MARKER] }));

    await dragOnCanvas({ x: 150, y: 100 }, { x: 225, y: 200 });

    expect((await savePhoto(services)).markers).toEqual([{ ...MARKER, x: 0.75, y: 0.5 }]);
  });

  it("moves a pin with a screen reader action", async () => {
    const services = await openEditor("Markers", buildPhoto({ markers: [MARKER] }));

    await runAccessibilityAction(/^Marker 1 Gapes/, "moveDown");

    expect((await savePhoto(services)).markers).toEqual([{ ...MARKER, y: 0.3 }]);
  });

  it("undoes the keystrokes of a label in one step", async () => {
    await openEditor("Markers", buildPhoto({ markers: [MARKER] }));
    await tapCanvas({ x: 150, y: 100 });
    await enterText("Label of marker 1", "Gapes a");
    await enterText("Label of marker 1", "Gapes at");

    await pressButton("Undo");

    expect(screen.getByLabelText("Label of marker 1")).toHaveDisplayValue("Gapes");
  });

  it("warns that a crop removes a marker", async () => {
    await openEditor("Crop", buildPhoto({ markers: [{ ...MARKER, y: 0.01 }] }));

    await runAccessibilityAction(/^Crop frame/, "shrink");

    expect(screen.getByText("1 marker is outside the crop. Saving removes it.")).toBeOnTheScreen();
  });
});

it("tags the photo's view", async () => {
  const services = await openEditor("Tag", buildPhoto());

  await pressControl("radio", "Back");

  expect((await savePhoto(services)).viewAngle).toBe("back");
});

it("keeps the original when the user asks for it", async () => {
  const services = await openEditor("Crop", buildPhoto());

  await pressButton("Rotate right");
  await pressControl("switch", /^Keep the original photo/);

  expect(await savePhoto(services)).toMatchObject({
    originalFileUri: "photo-1.jpg",
    width: 80,
    height: 60,
  });
});

it("keeps the edit for another attempt after a failed save", async () => {
  const services = await openEditor("Hide face", buildPhoto());
  await pressButton("Add box");
  jest.spyOn(services.photoFiles, "createFile").mockRejectedValueOnce(new Error("ENOSPC"));

  await pressButton("Save");
  await screen.findByText(/^Could not save/);

  expect((await savePhoto(services)).faceHidden).toBe(true);
});

it("changes nothing when the user discards the edit", async () => {
  const services = await openEditor("Hide face", buildPhoto());
  await pressButton("Add box");

  await pressButton("Close");
  await pressButton("Discard");

  expect((await readStoredProjects(services))[0].photos).toEqual([buildPhoto()]);
  expect(services.fileSystem.files.size).toBe(2);
});

it("explains that a missing file cannot be edited", async () => {
  const services = await openPhotoViewer({ photos: [buildPhoto()] });
  await services.photoFiles.deleteFiles(["photo-1.jpg"]);

  await pressButton("Edit");

  expect(await screen.findByRole("heading", { name: "Photo missing" })).toBeOnTheScreen();
});
