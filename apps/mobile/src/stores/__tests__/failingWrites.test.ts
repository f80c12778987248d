import { deletePhotos } from "@/domain/photos";
import { deleteProject, putProject } from "@/domain/projects";
import {
  backUpProjects,
  corruptJournal,
  createInstance,
  launchInstance,
  readContent,
  restoreFile,
} from "@test/appInstance";
import { buildRecords } from "@test/builders";
import { failEachWrite, FAILURE_MODES } from "@test/failingWrites";
import { buildFullProject, buildFullProjects } from "@test/fullProject";

import { deleteAllData } from "../deleteAllData";

const [firstProject, secondProject] = buildFullProjects(2);
const thirdProject = buildFullProject(3);
const deleteFirstPhoto = (records) => deletePhotos(records, ["photo-1"]);

function updateJournal(update) {
  return ({ stores }) => stores.journalStore.getState().updateJournal(update);
}

async function restoreTwoProjects(instance) {
  await restoreFile(instance, await backUpProjects([secondProject, thirdProject]));
}

async function createUnreadableInstance() {
  const { services } = await createInstance([firstProject, secondProject]);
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
    arrange: () => createInstance([firstProject, secondProject]),
    act: updateJournal((journal) =>
      putProject(journal, deleteFirstPhoto(journal.get("project-1")))
    ),
    expectedProjects: [deleteFirstPhoto(firstProject), secondProject],
  },
  {
    name: "a cascade delete",
    arrange: () => createInstance([firstProject, secondProject]),
    act: updateJournal((journal) => deleteProject(journal, "project-1")),
    expectedProjects: [secondProject],
  },
  {
    name: "a restore",
    arrange: () => createInstance([firstProject, secondProject]),
    act: restoreTwoProjects,
    expectedProjects: [firstProject, secondProject, thirdProject],
  },
  {
    name: "a restore into a new install",
    arrange: () => createInstance(),
    act: restoreTwoProjects,
    expectedProjects: [secondProject, thirdProject],
  },
  {
    name: "a restore over an unreadable journal",
    arrange: createUnreadableInstance,
    act: restoreTwoProjects,
    expectedProjects: [secondProject, thirdProject],
  },
  {
    name: "Delete all",
    arrange: () => createInstance([firstProject, secondProject]),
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
