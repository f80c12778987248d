import { listPhotoFileNames } from "@/domain/schemas/photo";
import { createDraftStores } from "@test/draftStores";
import { UNREADABLE_IMAGE } from "@test/fakes/fakeImageServices";
import { createSolidJpeg } from "@test/images";
import { readStoredProjects } from "@test/storedJournal";

import { pickDraftPhotos } from "../draftPhotos";
import { commitDraft, discardDraft } from "../fittingDraftActions";

const IMAGE = createSolidJpeg(60, 80);

it("imports the other images when one is unreadable", async () => {
  const { services, stores, getDraft } = await createDraftStores();
  services.imagePicker.images = [IMAGE, UNREADABLE_IMAGE, IMAGE];

  const outcome = await pickDraftPhotos(stores, services, "library");

  expect(outcome).toEqual({ status: "finished", unreadableCount: 1, unsavedCount: 0 });
  expect(getDraft().addedPhotos).toHaveLength(2);
});

it("leaves no copy of an imported image in the cache", async () => {
  const { services, stores, getDraft, listAllFileNames } = await createDraftStores();

  await pickDraftPhotos(stores, services, "camera");

  expect(listAllFileNames()).toEqual(listPhotoFileNames([getDraft().addedPhotos[0]]).sort());
});

it("leaves no file when the disk fills between a photo and its thumbnail", async () => {
  const { services, stores, listAllFileNames } = await createDraftStores();
  const { createFile } = services.photoFiles;
  jest
    .spyOn(services.photoFiles, "createFile")
    .mockImplementationOnce(createFile)
    .mockRejectedValue(new Error("ENOSPC"));

  const outcome = await pickDraftPhotos(stores, services, "camera");

  expect(outcome).toEqual({ status: "finished", unreadableCount: 0, unsavedCount: 1 });
  expect(listAllFileNames()).toEqual([]);
});

it("leaves no file when the draft cannot be stored", async () => {
  const { services, stores, listAllFileNames } = await createDraftStores();
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));

  const outcome = await pickDraftPhotos(stores, services, "camera");

  expect(outcome).toMatchObject({ unsavedCount: 1 });
  expect(listAllFileNames()).toEqual([]);
});

it("saves the photos of a picker that had not returned when the draft was committed", async () => {
  const { services, stores, getDraft } = await createDraftStores();
  services.imagePicker.images = [IMAGE, IMAGE];

  void pickDraftPhotos(stores, services, "library");
  await commitDraft(stores, getDraft());

  const [{ photos }] = await readStoredProjects(services);
  expect(photos).toHaveLength(2);
});

it.each([0, 1, 2])(
  "leaves no file when the draft is discarded after %i of 3 images",
  async (discardIndex) => {
    const { services, stores, listAllFileNames } = await createDraftStores();
    services.imagePicker.images = [IMAGE, IMAGE, IMAGE];
    let pendingDiscard;

    await pickDraftPhotos(stores, services, "library", ({ completedCount }) => {
      if (completedCount === discardIndex) pendingDiscard = discardDraft(stores, services);
    });
    await pendingDiscard;

    expect(listAllFileNames()).toEqual([]);
  }
);

it("reports the images as unsaved when there is no stored draft", async () => {
  const { services, stores } = await createDraftStores();
  await discardDraft(stores, services);

  expect(await pickDraftPhotos(stores, services, "camera")).toMatchObject({ unsavedCount: 1 });
});

it("adds no photo to another round's draft that was opened before the picker returned", async () => {
  const { services, stores, getDraft } = await createDraftStores();

  const pendingOutcome = pickDraftPhotos(stores, services, "library");
  stores.fittingDraftStore.setState({ draft: { ...getDraft(), fittingId: "fitting-2" } });
  await pendingOutcome;

  expect(getDraft().addedPhotos).toEqual([]);
});
