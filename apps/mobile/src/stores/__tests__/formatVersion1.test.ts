import { serializeExport } from "@/domain/journalExport";
import { createInstance, getJournal, launchInstance, restoreFile } from "@test/appInstance";
import { NOW } from "@test/builders";
import { createFakeServices } from "@test/createFakeServices";
import exportFixture from "@test/fixtures/format-v1-export.json";
import storageFixture from "@test/fixtures/format-v1-storage.json";

// Both fixtures hold the same journal. Users have such data, so never regenerate them.

const { projects, fittings, photos, issues, alterations, reviews, cards } = exportFixture;
const expectedRecords = { projects, fittings, photos, issues, alterations, reviews, cards };

const readRecords = (instance) => JSON.parse(serializeExport(getJournal(instance), NOW));

function launchFixture() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storageFixture))
    services.storage.values.set(key, value);
  return launchInstance(services);
}

it("opens a stored journal of format version 1", async () => {
  expect(readRecords(await launchFixture())).toMatchObject(expectedRecords);
});

it("opens stored preferences of format version 1", async () => {
  const { stores } = await launchFixture();

  expect(stores.preferencesStore.getState().preferences).toMatchObject(
    JSON.parse(storageFixture.preferences)
  );
});

it("restores an export of format version 1", async () => {
  const instance = await createInstance();

  await restoreFile(instance, JSON.stringify(exportFixture));

  expect(readRecords(instance)).toMatchObject(expectedRecords);
});
