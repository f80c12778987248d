import { deletePhotos } from "@/domain/photos";
import { deleteProject, putProject } from "@/domain/projects";
import {
  corruptJournal,
  createBackup,
  createInstance,
  launchInstance,
  readContent,
  restoreFile,
} from "@test/appInstance";
import { buildRecords } from "@test/builders";
import { failEachWrite, FAILURE_MODES } from "@test/failingWrites";
import { buildFullProject, buildFullProjects } from "@test/fullProject";

import { deleteAllData } from "../deleteAllData";

const [first, second] = buildFullProjects(2);
const third = buildFullProject(3);
const deleteFirstPhoto = (records) => deletePhotos(records, ["photo-1"]);

function updateJournal(update) {
  return ({ stores }) => stores.journalStore.getState().updateJournal(update);
}

async function restoreSecondAndThird(instance) {
  await restoreFile(instance, await createBackup(await createInstance([second, third])));
}

async function createUnreadableInstance() {
  const { services } = await createInstance([first, second]);
  corruptJournal(services);
  return launchInstance(services);
}

const OPERATIONS = [
  {
    name: "the first save",
    arrange: () => createInstance(),
    act: updateJournal((journal) => putProject(journal, buildRecords())),
    expectedProjects: [buildRecords()],
  },
  {
    name: "a save",
    arrange: () => createInstance([first, second]),
    act: updateJournal((journal) =>
      putProject(journal, deleteFirstPhoto(journal.get("project-1")))
    ),
    expectedProjects: [deleteFirstPhoto(first), second],
  },
  {
    name: "a cascade delete",
    arrange: () => createInstance([first, second]),
    act: updateJournal((journal) => deleteProject(journal, "project-1")),
    expectedProjects: [second],
  },
  {
    name: "a restore",
    arrange: () => createInstance([first, second]),
    act: restoreSecondAndThird,
    expectedProjects: [first, second, third],
  },
  {
    name: "a restore into a new install",
    arrange: () => createInstance(),
    act: restoreSecondAndThird,
    expectedProjects: [second, third],
  },
  {
    name: "a restore over an unreadable journal",
    arrange: createUnreadableInstance,
    act: restoreSecondAndThird,
    expectedProjects: [second, third],
  },
  {
    name: "Delete all",
    arrange: () => createInstance([first, second]),
    act: ({ stores, services }) => deleteAllData(stores, services),
    expectedProjects: [],
  },
  {
    name: "Delete all of an unreadable journal",
    arrange: createUnreadableInstance,
    act: ({ stores, services }) => deleteAllData(stores, services),
    expectedProjects: [],
  },
];

describe.each(FAILURE_MODES)("when any one write is %s", (mode) => {
  it.each(OPERATIONS)(
    "$name leaves the old or the new journal, with its photo files",
    async ({ arrange, act, expectedProjects }) => {
      const oldContent = await readContent(await arrange());
      // No photo file is deleted while the journal is unreadable, not even a surplus one.
      if (oldContent.status === "unreadable")
        oldContent.files = expect.objectContaining(oldContent.files);
      const newContent = await readContent(await createInstance(expectedProjects));

      const contents = [];
      for (const { services } of await failEachWrite(mode, arrange, act))
        contents.push(await readContent(await launchInstance(services)));

      expect(contents[0]).toEqual(oldContent);
      expect(contents.at(-1)).toEqual(newContent);
      for (const content of contents) expect([oldContent, newContent]).toContainEqual(content);
    }
  );
});

it.each(OPERATIONS)(
  "$name succeeds when it is repeated after a rejected write",
  async (operation) => {
    const { arrange, act, expectedProjects } = operation;
    const expectedContent = await readContent(await createInstance(expectedProjects));

    for (const instance of await failEachWrite("rejected", arrange, act)) {
      await act(instance);

      expect(await readContent(await launchInstance(instance.services))).toEqual(expectedContent);
    }
  }
);
