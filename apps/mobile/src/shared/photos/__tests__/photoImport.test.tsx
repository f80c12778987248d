import { screen } from "@testing-library/react-native";

import { buildRecords } from "@test/builders";
import { UNREADABLE_IMAGE } from "@test/fakes/fakeImageServices";
import { createSolidJpeg } from "@test/images";
import { openPhotoSources } from "@test/photoScreens";
import { pressButton, renderApp } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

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
