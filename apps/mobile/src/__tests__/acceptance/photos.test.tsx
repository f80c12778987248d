import { screen, waitFor } from "@testing-library/react-native";
import { readFileSync } from "node:fs";

import { buildRecords } from "@test/builders";
import type { FakeServices } from "@test/createFakeServices";
import { UNREADABLE_IMAGE } from "@test/fakes/fakeImageServices";
import { createSolidJpeg, readImageSize, readQuadrantColors } from "@test/images";
import { listMetadataSegments, TAGGED_PHOTO_PATH } from "@test/jpegMetadata";
import { dragOnCanvas } from "@test/photoEditorDriver";
import { openProject, pressButton, pressControl, renderApp } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

async function openPhotoSources(): Promise<FakeServices> {
  const services = await openProject(buildRecords());
  await pressButton("New fitting");
  await pressButton("Add photo");
  return services;
}

it("uploads a masked photo with its mask and without EXIF data", async () => {
  const services = await openPhotoSources();
  const fetchSpy = jest.spyOn(services.apiTransport, "fetch");
  services.imagePicker.images = [readFileSync(TAGGED_PHOTO_PATH)];
  await pressButton("Take a photo");
  await pressButton("Edit photo 1");
  await pressControl("radio", "Hide face");
  await dragOnCanvas({ x: 0, y: 0 }, { x: 150, y: 200 });
  await pressButton("Save");
  await screen.findByText("Photo saved");
  await pressButton("Save");

  await pressButton("Request review");
  await screen.findByRole("checkbox", { name: /^Photo 1/, checked: true });
  await pressButton("Send");

  await waitFor(() => expect(services.apiTransport.quota.used).toBe(1));
  const [request] = fetchSpy.mock.calls.find(([{ method }]) => method === "POST");
  const upload = new Uint8Array(await (await request.formData()).get("photos").arrayBuffer());
  expect(readImageSize(upload)).toEqual({ width: 900, height: 1200 });
  expect(readQuadrantColors(upload).map((color) => color === "mask")).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(listMetadataSegments(upload)).toEqual([]);
});

it("saves a new round with one camera photo in 5 taps from the projects list", async () => {
  const services = await renderApp({ projects: [buildRecords()] });

  for (const name of ["Linen shift dress", "New fitting", "Add photo", "Take a photo"])
    await pressButton(name);
  await pressButton("Save");

  await screen.findByRole("button", { name: "View photo 1" });
  const [{ fittings, photos }] = await readStoredProjects(services);
  expect(photos).toMatchObject([{ fittingId: fittings[0].id }]);
});

it.each([
  ["Take a photo", /not allowed to use the camera/],
  ["Choose from library", /not allowed to open your photos/],
])("links to the system settings when %s is denied", async (sourceName, expectedMessage) => {
  const services = await openPhotoSources();
  jest.spyOn(services.imagePicker, "pickImages").mockResolvedValue({ status: "denied" });

  await pressButton(sourceName);
  await pressButton("Open Settings");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});

it("shows the progress of an import", async () => {
  const { imagePicker, imageConverter } = await openPhotoSources();
  const { normalizeImage } = imageConverter;
  imagePicker.images = Array(3).fill(createSolidJpeg(60, 80));
  jest
    .spyOn(imageConverter, "normalizeImage")
    .mockImplementationOnce(normalizeImage)
    .mockReturnValue(new Promise(() => {}));

  await pressButton("Choose from library");

  expect(await screen.findByRole("progressbar", { name: "2 of 3" })).toBeOnTheScreen();
});

it("gives an unreadable file and a failed write different messages", async () => {
  const services = await openPhotoSources();
  services.imagePicker.images = [UNREADABLE_IMAGE, createSolidJpeg(60, 80)];
  jest.spyOn(services.photoFiles, "createFile").mockRejectedValue(new Error("ENOSPC"));

  await pressButton("Choose from library");

  expect(await screen.findByText(/^1 photo could not be read/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 photo could not be saved/)).toBeOnTheScreen();
});

it("deletes the files of an unsaved photo once its removal is confirmed", async () => {
  const services = await openPhotoSources();
  await pressButton("Take a photo");

  await pressButton("Remove photo 1");
  await pressButton("Remove");

  expect(await services.photoFiles.listFileNames()).toEqual([]);
});
