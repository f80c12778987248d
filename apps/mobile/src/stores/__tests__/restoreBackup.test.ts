import fc from "fast-check";

import { createJournal } from "@/domain/journal";
import { patchProject } from "@/domain/projects";
import {
  backUpProjects,
  corruptJournal,
  createBackup,
  createInstance,
  getJournal,
  launchInstance,
  readContent,
  restoreFile,
} from "@test/appInstance";
import { exportProjects } from "@test/exportProjects";
import { buildFullProject, buildFullProjects } from "@test/fullProject";

import { deleteAllData } from "../deleteAllData";
import { listQuarantinedPhotos, readQuarantinedDumps } from "../quarantine";

const [firstProject, secondProject] = buildFullProjects(2);

it("gives an equal journal and equal photo bytes after a backup, Delete all and a restore", async () => {
  const textsArbitrary = fc.array(fc.string({ unit: "binary" }), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      textsArbitrary,
      fc.infiniteStream(fc.uint8Array()),
      async (texts, contents) => {
        const instance = await createInstance(
          texts.map((text, index) => buildFullProject(index, text))
        );
        const { fileSystem, photoFiles } = instance.services;
        for (const fileName of await photoFiles.listFileNames())
          await fileSystem.writeFile(photoFiles.directoryUri + fileName, contents.next().value);
        const expectedContent = await readContent(instance);

        const zip = await createBackup(instance);
        await deleteAllData(instance.stores, instance.services);
        await restoreFile(instance, zip);

        expect(await readContent(await launchInstance(instance.services))).toEqual(expectedContent);
      }
    ),
    { seed: 1, numRuns: 25 }
  );
});

it("adds an absent project and keeps the phone's version of a present one", async () => {
  const editedFirst = patchProject(firstProject, { name: "Renamed on the phone" });
  const instance = await createInstance([editedFirst]);

  const plan = await restoreFile(instance, await backUpProjects([firstProject, secondProject]));

  expect(getJournal(instance)).toEqual(createJournal([editedFirst, secondProject]));
  expect(plan.skippedProjects).toEqual([editedFirst.project]);
});

it("does not overwrite a photo file", async () => {
  const instance = await createInstance([firstProject]);
  const uri = `${instance.services.photoFiles.directoryUri}photo-1.jpg`;
  await instance.services.fileSystem.writeFile(uri, "phone version");

  await restoreFile(instance, await backUpProjects([firstProject, secondProject]));

  expect(await instance.services.fileSystem.readText(uri)).toBe("phone version");
});

it("writes nothing when it is repeated", async () => {
  const instance = await createInstance();
  const zip = await backUpProjects([firstProject]);
  await restoreFile(instance, zip);
  const setItem = jest.spyOn(instance.services.storage, "setItem");
  const moveFile = jest.spyOn(instance.services.fileSystem, "moveFile");

  await restoreFile(instance, zip);

  expect([...setItem.mock.calls, ...moveFile.mock.calls]).toEqual([]);
});

it("restores the JSON alone with its photos missing", async () => {
  const instance = await createInstance();

  const plan = await restoreFile(instance, exportProjects([firstProject]));

  expect(getJournal(instance)).toEqual(createJournal([firstProject]));
  expect(plan.missingPhotoCount).toBe(1);
});

it("adds the missing photo files of a project that the phone has", async () => {
  const instance = await createInstance();
  await restoreFile(instance, exportProjects([firstProject]));

  const plan = await restoreFile(instance, await backUpProjects([firstProject]));

  expect(await readContent(instance)).toEqual(
    await readContent(await createInstance([firstProject]))
  );
  expect(plan.recoveredPhotoCount).toBe(1);
});

it("fails a review that was pending in the backup", async () => {
  const instance = await createInstance();
  const reviews = [{ ...firstProject.reviews[0], status: "pending" }];

  await restoreFile(instance, exportProjects([{ ...firstProject, reviews }]));

  expect(getJournal(instance).get("project-1").reviews).toMatchObject([
    { status: "failed", error: "interrupted" },
  ]);
});

it.each([
  ["project-1", "project-1"],
  ["project-9", null],
])("restores copiedFromId %s as %s", async (copiedFromId, expectedId) => {
  const instance = await createInstance([firstProject]);

  await restoreFile(instance, exportProjects([patchProject(secondProject, { copiedFromId })]));

  expect(getJournal(instance).get("project-2").project.copiedFromId).toBe(expectedId);
});

describe("over an unreadable journal", () => {
  async function recoverFirstProject() {
    const { services } = await createInstance([firstProject, secondProject]);
    const corruptKey = corruptJournal(services);
    await restoreFile(await launchInstance(services), exportProjects([firstProject]));
    return { corruptKey, ...(await launchInstance(services)) };
  }

  it("keeps the unreadable values", async () => {
    const { services, corruptKey } = await recoverFirstProject();

    expect(await readQuarantinedDumps(services)).toMatchObject([
      { values: { [corruptKey]: "[{" } },
    ]);
  });

  it("quarantines the photos that the backup does not reference", async () => {
    const { services } = await recoverFirstProject();

    const files = await listQuarantinedPhotos(services);

    expect(files.map((file) => file.name)).toEqual([
      "photo-2.jpg",
      "photo-2-thumbnail.jpg",
      "photo-2-original.jpg",
    ]);
  });

  it("returns those photos when their project is restored later", async () => {
    const instance = await recoverFirstProject();

    await restoreFile(instance, exportProjects([secondProject]));

    const expectedContent = await readContent(await createInstance([firstProject, secondProject]));
    expect(await readContent(instance)).toEqual(expectedContent);
  });
});
