import { deletePhotos } from "@/domain/photos";
import { patchProject, putProject } from "@/domain/projects";
import { buildFitting, buildPhoto, buildProject, buildRecords, NOW } from "@test/builders";
import { createFakeServices } from "@test/createFakeServices";
import { readStoredProjects, storeProjects } from "@test/storedJournal";

import { createJournalStore } from "../journalStore";
import { MANIFEST_KEY } from "../persistence/storageKeys";

async function loadStore(records = buildRecords(), manifest?: string) {
  const services = createFakeServices();
  await storeProjects(services, [records]);
  if (manifest) services.storage.values.set(MANIFEST_KEY, manifest);
  const store = createJournalStore(services);
  await store.getState().load();
  return { services, store, ...store.getState() };
}

function appendNote(text) {
  return (records) => patchProject(records, { notes: records.project.notes + text });
}

it("applies simultaneous updates one after the other", async () => {
  const { services, updateProject } = await loadStore();

  await Promise.all(["a", "b", "c"].map((text) => updateProject("project-1", appendNote(text))));

  expect(await readStoredProjects(services)).toMatchObject([{ project: { notes: "abc" } }]);
});

it("sets updatedAt when a project changes", async () => {
  const { store, updateProject } = await loadStore(
    buildRecords({ project: buildProject({ updatedAt: "2026-01-01T00:00:00.000Z" }) })
  );

  await updateProject("project-1", appendNote("a"));

  expect(store.getState().journal.get("project-1").project.updatedAt).toBe(NOW);
});

it("keeps its state when a save fails", async () => {
  const { services, store, journal, updateProject } = await loadStore();
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));

  await expect(updateProject("project-1", appendNote("a"))).rejects.toThrow("disk full");

  expect(store.getState().journal).toBe(journal);
});

it("refuses to store a record that the next load would reject", async () => {
  const { updateProject } = await loadStore();

  await expect(
    updateProject("project-1", (records) => patchProject(records, { name: "" }))
  ).rejects.toThrow("name");
});

it("deletes a photo's files with its record", async () => {
  const { services, updateProject } = await loadStore(
    buildRecords({ fittings: [buildFitting()], photos: [buildPhoto()] })
  );

  await updateProject("project-1", (records) => deletePhotos(records, ["photo-1"]));

  expect(await services.photoFiles.listFileNames()).toEqual([]);
});

it.each([
  ["unreadable", "{"],
  ["newerFormat", '{"formatVersion":2}'],
])("blocks writes in status %s", async (expectedStatus, manifest) => {
  const { updateJournal } = await loadStore(buildRecords(), manifest);

  await expect(updateJournal((journal) => putProject(journal, buildRecords()))).rejects.toThrow(
    expectedStatus
  );
});
