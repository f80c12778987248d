import { createInstance, getDraft, getPreferences, launchInstance } from "@test/appInstance";
import { NOW } from "@test/builders";
import { writeCacheFiles } from "@test/cacheFiles";
import { storeDraftWithPhoto } from "@test/draftStores";
import { buildFullProjects } from "@test/fullProject";

import { deleteAllData } from "../deleteAllData";
import { PREFERENCES_KEY } from "../persistence/storageKeys";
import { beginQuarantine } from "../quarantine";

it("leaves no file, no draft and no key but the preferences", async () => {
  const instance = await createInstance(buildFullProjects(2));
  const { services, stores } = instance;
  await storeDraftWithPhoto(instance, "project-1");
  await writeCacheFiles(services);
  await beginQuarantine(services);

  await deleteAllData(stores, services);

  expect([...services.fileSystem.files.keys()]).toEqual([]);
  expect([...services.storage.values.keys()]).toEqual([PREFERENCES_KEY]);
  expect(getDraft(instance)).toBeNull();
});

it("generates a new install ID", async () => {
  const instance = await createInstance();
  const { installId } = getPreferences(instance);

  await deleteAllData(instance.stores, instance.services);

  expect(getPreferences(await launchInstance(instance.services)).installId).not.toBe(installId);
});

it("resets every preference except the language and the unit", async () => {
  const instance = await createInstance();
  const retainedFields = { language: "zh", preferredUnit: "in" };
  const { updatePreferences } = instance.stores.preferencesStore.getState();
  await updatePreferences({ ...retainedFields, allowsOnlineDictation: true, lastBackupAt: NOW });

  await deleteAllData(instance.stores, instance.services);

  expect(getPreferences(await launchInstance(instance.services))).toEqual({
    ...retainedFields,
    installId: expect.any(String),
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
