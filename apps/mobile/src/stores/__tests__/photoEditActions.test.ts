import { readFileSync } from "node:fs";

import { createPhotoEdit, type PhotoEdit } from "@/domain/photoEdit";
import { FULL_CROP } from "@/domain/photoGeometry";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import { getCacheDirectoryUri } from "@/services/cacheDirectories";
import { createDraftStores } from "@test/draftStores";
import { createQuadrantPng, readQuadrantColors } from "@test/images";
import { listMetadataSegments, TAGGED_PHOTO_PATH } from "@test/jpegMetadata";
import { QUADRANT_COLORS } from "@test/sampleColors";

import { pickDraftPhotos } from "../draftPhotos";
import { commitDraft } from "../fittingDraftActions";
import { listProjectPhotos, savePhotoEdit } from "../photoEditActions";

const masks = [{ id: "mask-1", x: 0, y: 0, w: 0.5, h: 0.5, style: "solid" as const }];

async function createStoredPhoto(
  location: "draft" | "journal",
  image = createQuadrantPng(120, 160)
) {
  const context = await createDraftStores();
  const { services, stores } = context;
  services.imagePicker.images = [image];
  await pickDraftPhotos(stores, services, "camera");
  if (location === "journal") await commitDraft(stores, context.getDraft());

  const getPhoto = () => listProjectPhotos(stores, "project-1")[0];
  return {
    ...context,
    getPhoto,
    readColors: async () =>
      readQuadrantColors(await services.photoFiles.readFile(getPhoto().fileUri)),
    saveEdit: (changes: Partial<PhotoEdit>) =>
      savePhotoEdit(stores, services, {
        projectId: "project-1",
        photo: getPhoto(),
        edit: { ...createPhotoEdit(getPhoto()), ...changes },
      }),
  };
}

describe.each(["draft", "journal"] as const)("a photo in the %s", (location) => {
  it("has no unmasked copy in any directory after a mask is saved", async () => {
    const { services, saveEdit } = await createStoredPhoto(location);
    const { fileSystem } = services;
    await fileSystem.writeFile(
      `${getCacheDirectoryUri(fileSystem, "cards")}card.png`,
      createQuadrantPng(120, 160)
    );

    await saveEdit({ masks });

    const files = await Promise.all([...fileSystem.files.keys()].map(fileSystem.readBytes));
    expect(files.map((bytes) => readQuadrantColors(bytes)[0])).toEqual(["mask", "mask"]);
  });

  it("is restored from a kept original when its crop and mask are removed", async () => {
    const { saveEdit, readColors } = await createStoredPhoto(location);
    await saveEdit({ masks, crop: { ...FULL_CROP, w: 0.5, quarterTurns: 1 }, keepsOriginal: true });

    await saveEdit({ masks: [], crop: FULL_CROP });

    expect(await readColors()).toEqual(QUADRANT_COLORS);
  });

  it("keeps its mask when it is rotated from a kept original", async () => {
    const { saveEdit, readColors } = await createStoredPhoto(location);
    await saveEdit({ masks, keepsOriginal: true });

    await saveEdit({ crop: { ...FULL_CROP, quarterTurns: 1 } });

    expect(await readColors()).toEqual(["blue", "mask", "yellow", "lime"]);
  });

  it("loses its original file when the user stops keeping it", async () => {
    const { saveEdit, getPhoto, listAllFileNames } = await createStoredPhoto(location);
    await saveEdit({ masks, keepsOriginal: true });
    const { fileUri, thumbnailUri } = getPhoto();

    await saveEdit({ keepsOriginal: false });

    expect(listAllFileNames()).toEqual([fileUri, thumbnailUri].sort());
  });

  it("is not encoded again when only its markers change", async () => {
    const { saveEdit, getPhoto } = await createStoredPhoto(location);
    const photo = getPhoto();
    const marker = { id: "marker-1", n: 1, x: 0.5, y: 0.5, label: "Gapes" };

    await saveEdit({ markers: [{ ...marker, w: 0, h: 0 }] });

    expect(getPhoto()).toEqual({ ...photo, markers: [marker] });
  });

  it("keeps exactly its previous files when the record cannot be stored", async () => {
    const { services, saveEdit, getPhoto, listAllFileNames } = await createStoredPhoto(location);
    const photo = getPhoto();
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));

    await expect(saveEdit({ masks })).rejects.toThrow("SQLITE_FULL");

    expect(listAllFileNames()).toEqual(listPhotoFileNames([photo]).sort());
  });
});

it("stores no metadata in the photo, its thumbnail or its kept original", async () => {
  const { services, saveEdit, getPhoto } = await createStoredPhoto(
    "journal",
    readFileSync(TAGGED_PHOTO_PATH)
  );

  await saveEdit({ masks, keepsOriginal: true });

  const files = await Promise.all(
    listPhotoFileNames([getPhoto()]).map(services.photoFiles.readFile)
  );
  expect(files.map(listMetadataSegments)).toEqual([[], [], []]);
});

it("keeps an edit when a draft that outlived its commit is committed again", async () => {
  const { stores, getDraft, saveEdit, readColors } = await createStoredPhoto("draft");
  const staleDraft = getDraft();
  await commitDraft(stores, staleDraft);
  await stores.fittingDraftStore.getState().updateDraft(() => staleDraft);

  await saveEdit({ masks });
  await commitDraft(stores, staleDraft);

  expect(await readColors()).toEqual(["mask", "lime", "blue", "yellow"]);
});
