import { CACHE_DIRECTORY_NAMES, getCacheDirectoryUri } from "@/services/cacheDirectories";
import { createInstance, launchInstance, readContent } from "@test/appInstance";
import { buildFitting, buildPhoto, buildRecords, NOW } from "@test/builders";
import { createFakeServices } from "@test/createFakeServices";
import { buildFullProjects } from "@test/fullProject";

import { deleteAllData } from "../deleteAllData";
import { FITTING_DRAFT_KEY, PREFERENCES_KEY } from "../persistence/storageKeys";
import { beginQuarantine } from "../quarantine";

const getPreferences = ({ stores }) => stores.preferencesStore.getState().preferences;
const getDraft = ({ stores }) => stores.fittingDraftStore.getState().draft;

async function storeDraft({ services, stores }, projectId) {
  await services.fileSystem.writeFile(`${services.photoFiles.directoryUri}draft.jpg`, "draft");
  await stores.fittingDraftStore.getState().updateDraft(() => ({
    projectId,
    fittingId: "fitting-1",
    details: buildFitting(),
    addedPhotos: [buildPhoto({ id: "draft" })],
    removedPhotoIds: [],
  }));
}

async function fillCaches({ fileSystem }) {
  for (const name of CACHE_DIRECTORY_NAMES)
    await fileSystem.writeFile(`${getCacheDirectoryUri(fileSystem, name)}file`, "content");
}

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

  it.each(["{", "null"])("get one lasting install ID when they are stored as %s", async (json) => {
    const services = createFakeServices();
    services.storage.values.set(PREFERENCES_KEY, json);

    const { installId } = getPreferences(await launchInstance(services));

    expect(getPreferences(await launchInstance(services)).installId).toBe(installId);
  });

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
    await storeDraft(instance, "project-1");
    await instance.services.photoFiles.createFile(new Uint8Array(1));

    const { services } = await launchInstance(instance.services);

    expect(await services.photoFiles.listFileNames()).toEqual(["draft.jpg"]);
  });

  it("discards a draft whose project is gone, with its photos", async () => {
    const instance = await createInstance([buildRecords()]);
    await storeDraft(instance, "deleted-project");

    const { services } = await launchInstance(instance.services);

    expect(services.storage.values.has(FITTING_DRAFT_KEY)).toBe(false);
    expect(await services.photoFiles.listFileNames()).toEqual([]);
  });

  it("opens the journal and keeps all photo files when the draft is unreadable", async () => {
    const instance = await createInstance([buildRecords()]);
    await storeDraft(instance, "project-1");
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
    await fillCaches(services);
    const clearLibraryCaches = jest.spyOn(services.fileSystem, "clearLibraryCaches");

    await launchInstance(services);

    expect(services.fileSystem.files.size).toBe(0);
    expect(clearLibraryCaches).toHaveBeenCalled();
  });

  it("imports the picker's pending photo before it clears the caches", async () => {
    const instance = await createInstance([buildRecords()]);
    const { imagePicker } = instance.services;
    await storeDraft(instance, "project-1");
    const { uris } = await imagePicker.pickImages("camera");
    jest.spyOn(imagePicker, "getPendingImageUris").mockResolvedValue(uris);

    expect(getDraft(await launchInstance(instance.services)).addedPhotos).toHaveLength(2);
  });
});

describe("deleteAllData", () => {
  it("leaves no file, no draft and no key but the preferences", async () => {
    const instance = await createInstance(buildFullProjects(2));
    const { services, stores } = instance;
    await storeDraft(instance, "project-1");
    await fillCaches(services);
    await beginQuarantine(services);

    await deleteAllData(stores, services);

    expect([...services.fileSystem.files.keys()]).toEqual([]);
    expect([...services.storage.values.keys()]).toEqual([PREFERENCES_KEY]);
    expect(getDraft(instance)).toBeNull();
  });

  it("generates a new install ID and keeps only the language and the unit", async () => {
    const instance = await createInstance();
    const retained = { language: "zh", preferredUnit: "in" };
    const { updatePreferences, preferences } = instance.stores.preferencesStore.getState();
    await updatePreferences({ ...retained, allowsOnlineDictation: true, lastBackupAt: NOW });

    await deleteAllData(instance.stores, instance.services);

    expect(getPreferences(await launchInstance(instance.services))).toEqual({
      ...retained,
      installId: expect.not.stringMatching(preferences.installId),
      allowsOnlineDictation: false,
      lastBackupAt: null,
    });
  });

  it("blocks updates until an interrupted deletion has finished", async () => {
    const { services, stores } = await createInstance(buildFullProjects(1));
    jest.spyOn(services.fileSystem, "deleteDirectory").mockRejectedValue(new Error("busy"));
    await expect(deleteAllData(stores, services)).rejects.toThrow("busy");

    const update = stores.journalStore.getState().updateJournal(() => new Map());

    await expect(update).rejects.toThrow("deletionPending");
  });
});
