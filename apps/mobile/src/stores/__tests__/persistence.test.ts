import fc from "fast-check";

import { rateFitting } from "@/domain/fittings";
import { createJournal } from "@/domain/journal";
import { patchProject, putProject } from "@/domain/projects";
import { buildFitting, buildProject, buildRecords, buildReview } from "@test/builders";
import { createFakeStorage } from "@test/fakes/fakeStorage";
import { buildFullProjects } from "@test/fullProject";

import { loadJournal } from "../persistence/loadJournal";
import { saveJournal } from "../persistence/saveJournal";
import { MANIFEST_KEY } from "../persistence/storageKeys";

const LONG_TEXT = "袖窿太紧，前胸有斜向拉纹 🧵👗".repeat(60);

async function storeFullProjects(count) {
  const storage = createFakeStorage();
  const journal = createJournal(buildFullProjects(count, LONG_TEXT));
  return { storage, journal, stored: await saveJournal(storage, null, journal) };
}

it("cannot read a value above 2 MB from the fake storage, as on Android", async () => {
  const storage = createFakeStorage();
  await storage.setItem("key", "省".repeat(700_000));

  await expect(storage.getItem("key")).rejects.toThrow("CursorWindow");
});

it("round-trips 1,000 projects with Chinese text and emoji", async () => {
  const { storage, journal } = await storeFullProjects(1000);

  const loaded = await loadJournal(storage);

  expect(Buffer.byteLength(LONG_TEXT) * 1000).toBeGreaterThan(2 * 1024 * 1024);
  expect([...loaded.journal.values()]).toEqual([...journal.values()]);
});

it("writes one chunk and the manifest for an edit of one record", async () => {
  const { storage, journal, stored } = await storeFullProjects(100);
  const setItem = jest.spyOn(storage, "setItem");
  const records = rateFitting(journal.get("project-1"), "fitting-1", 5);

  await saveJournal(storage, stored, putProject(journal, records));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    expect.stringContaining("/fittings/"),
    MANIFEST_KEY,
  ]);
});

it("does not split a full chunk when one of its records grows by about 5 KB", async () => {
  const { storage, journal, stored } = await storeFullProjects(100);
  const records = patchProject(journal.get("project-1"), { cuttingNotes: LONG_TEXT.repeat(2) });

  const { chunks } = await saveJournal(storage, stored, putProject(journal, records));

  expect(chunks).toHaveLength(stored.chunks.length);
});

it("keeps the manifest above the length that iOS stores inline", async () => {
  const { storage } = await storeFullProjects(0);

  expect(storage.values.get(MANIFEST_KEY).length).toBeGreaterThan(1024);
});

it("frees the chunks of a save that ran out of space", async () => {
  const { storage, stored } = await storeFullProjects(0);
  jest
    .spyOn(storage, "setItem")
    .mockImplementationOnce(async (key, value) => void storage.values.set(key, value))
    .mockRejectedValue(new Error("disk full"));

  await expect(saveJournal(storage, stored, createJournal(buildFullProjects(1)))).rejects.toThrow();

  expect([...storage.values.keys()]).toEqual([MANIFEST_KEY]);
});

it("keeps the old journal when a rejected manifest is still cached, as on iOS", async () => {
  const { storage, journal, stored } = await storeFullProjects(1);
  jest.spyOn(storage, "setItem").mockImplementation(async (key, value) => {
    storage.values.set(key, value);
    throw new Error("disk full");
  });

  await expect(saveJournal(storage, stored, new Map())).rejects.toThrow("disk full");

  expect((await loadJournal(storage)).journal).toEqual(journal);
});

it("refuses a record that Android could not read back", async () => {
  const reviews = [buildReview({ evidence: Array(40).fill("省".repeat(20_000)) })];
  const journal = createJournal([buildRecords({ fittings: [buildFitting()], reviews })]);

  await expect(saveJournal(createFakeStorage(), null, journal)).rejects.toThrow("MAX_RECORD_BYTES");
});

it.each([
  ["a missing manifest", (values) => values.delete(MANIFEST_KEY)],
  ["a missing chunk", (values, key) => values.delete(key)],
  ["a truncated chunk", (values, key) => values.set(key, "[{")],
  ["an invalid record", (values, key) => values.set(key, "[{}]")],
  ["a record without its parent", (values, key) => values.set(key, "[]")],
])("fails to load %s and changes nothing", async (_name, corruptValues) => {
  const { storage, stored } = await storeFullProjects(1);
  corruptValues(storage.values, stored.chunks[0].key);
  const expectedValues = new Map(storage.values);

  await expect(loadJournal(storage)).rejects.toThrow();

  expect(storage.values).toEqual(expectedValues);
});

it("loads records in their saved order after any additions, edits, moves and deletions", async () => {
  const editArbitrary = fc.record({
    projectId: fc.constantFrom("a", "b", "c"),
    rounds: fc.shuffledSubarray([1, 2, 3, 4, 5]),
    editedRound: fc.integer({ min: 1, max: 5 }),
  });

  function applyEdit(journal, { projectId, rounds, editedRound }) {
    const fittings = rounds.map((round) => {
      const fitting =
        journal.get(projectId)?.fittings.find((candidate) => candidate.round === round) ??
        buildFitting({ id: projectId + round, projectId, round, notes: "省".repeat(8000) });
      return round === editedRound ? { ...fitting, notes: `${fitting.notes}!` } : fitting;
    });
    return putProject(
      journal,
      buildRecords({ project: buildProject({ id: projectId }), fittings })
    );
  }

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(editArbitrary, { maxLength: 2 })), async (saves) => {
      const storage = createFakeStorage();
      let stored = await saveJournal(storage, null, new Map());

      for (const edits of saves)
        stored = await saveJournal(storage, stored, edits.reduce(applyEdit, stored.journal));

      expect((await loadJournal(storage)).journal).toEqual(stored.journal);
    }),
    { seed: 1, numRuns: 50 }
  );
});
