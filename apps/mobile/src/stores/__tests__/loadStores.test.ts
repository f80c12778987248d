import {
  createInstance,
  getDraft,
  getPreferences,
  launchInstance,
  readContent,
} from "@test/appInstance";
import { buildRecords } from "@test/builders";
import { writeCacheFiles } from "@test/cacheFiles";
import { createFakeServices } from "@test/createFakeServices";
import { storeDraftWithPhoto } from "@test/draftStores";
import { buildFullProjects } from "@test/fullProject";

import { FITTING_DRAFT_KEY, PREFERENCES_KEY } from "../persistence/storageKeys";

describe("preferences", () => {
  it.each([
    ["US", "in"],
    ["CN", "cm"],
    [null, "cm"],
  ])("default in region %s to the unit %s", async (regionCode, expectedUnit) => {
    const services = createFakeServices();
    services.systemSettings.getLocales.mockReturnValue([{ languageCode: "en", regionCode }]);

    expect(getPreferences(await launchInstance(services)).preferredUnit).toBe(expectedUnit);
  });

  it("keep their valid fields when one is invalid", async () => {
    const instance = await createInstance();
    const expected = { ...getPreferences(instance), language: "zh" };
    const { services } = instance;
    services.storage.values.set(PREFERENCES_KEY, JSON.stringify({ ...expected, preferredUnit: 7 }));

    expect(getPreferences(await launchInstance(services))).toEqual(expected);
  });

  it.each(["{", "null"])(
    "get one persistent install ID when they are stored as %s",
    async (json) => {
      const services = createFakeServices();
      services.storage.values.set(PREFERENCES_KEY, json);

      const { installId } = getPreferences(await launchInstance(services));

      expect(getPreferences(await launchInstance(services)).installId).toBe(installId);
    }
  );

  it("are not overwritten when storage fails to read them", async () => {
    const { services } = await createInstance();
    const expectedValues = new Map(services.storage.values);
    jest.spyOn(services.storage, "getItem").mockRejectedValue(new Error("device is locked"));

    await launchInstance(services);

    expect(services.storage.values).toEqual(expectedValues);
  });
});

describe("a launch", () => {
  it("deletes photo files that neither the journal nor the draft references", async () => {
    const instance = await createInstance([buildRecords()]);
    await storeDraftWithPhoto(instance, "project-1");
    await instance.services.photoFiles.createFile(new Uint8Array(1));

    const { services } = await launchInstance(instance.services);

    expect(await services.photoFiles.listFileNames()).toEqual(["draft.jpg"]);
  });

  it("discards a draft whose project was deleted, with its photos", async () => {
    const instance = await createInstance([buildRecords()]);
    await storeDraftWithPhoto(instance, "deleted-project");

    const { services } = await launchInstance(instance.services);

    expect(services.storage.values.has(FITTING_DRAFT_KEY)).toBe(false);
    expect(await services.photoFiles.listFileNames()).toEqual([]);
  });

  it("opens the journal and keeps all photo files when the draft is unreadable", async () => {
    const instance = await createInstance([buildRecords()]);
    await storeDraftWithPhoto(instance, "project-1");
    const expectedContent = await readContent(instance);
    instance.services.storage.values.set(FITTING_DRAFT_KEY, "{");

    expect(await readContent(await launchInstance(instance.services))).toEqual(expectedContent);
  });

  it("enters recovery when storage is empty but photo files exist", async () => {
    const instance = await createInstance(buildFullProjects(1));
    const { files } = await readContent(instance);
    instance.services.storage.values.clear();

    const content = await readContent(await launchInstance(instance.services));

    expect(content).toMatchObject({ status: "unreadable", files });
  });

  it("clears every cache", async () => {
    const services = createFakeServices();
    await writeCacheFiles(services);
    const clearLibraryCaches = jest.spyOn(services.fileSystem, "clearLibraryCaches");

    await launchInstance(services);

    expect(services.fileSystem.files.size).toBe(0);
    expect(clearLibraryCaches).toHaveBeenCalled();
  });

  it("imports the picker's pending photo before it clears the caches", async () => {
    const instance = await createInstance([buildRecords()]);
    const { imagePicker } = instance.services;
    await storeDraftWithPhoto(instance, "project-1");
    const { uris } = await imagePicker.pickImages("camera");
    jest.spyOn(imagePicker, "getPendingImageUris").mockResolvedValue(uris);

    expect(getDraft(await launchInstance(instance.services)).addedPhotos).toHaveLength(2);
  });
});
