import { strToU8, unzipSync, zipSync } from "fflate";

import { createJournal } from "@/domain/journal";
import {
  createBackup,
  createInstance,
  getJournal,
  readContent,
  restoreFile,
} from "@test/appInstance";
import { NOW } from "@test/builders";
import { exportProjects } from "@test/exportProjects";
import { buildFullProjects } from "@test/fullProject";

const [firstProject, secondProject, phoneProject] = buildFullProjects(3);
const json = exportProjects([firstProject, secondProject]);
const jsonBytes = strToU8(json);
const zip = zipSync({ "journal.json": jsonBytes });

async function expectRefusal(instance, content, expectedError) {
  const expectedValues = new Map(instance.services.storage.values);
  const expectedContent = await readContent(instance);

  await expect(restoreFile(instance, content)).rejects.toMatchObject(expectedError);

  expect(instance.services.storage.values).toEqual(expectedValues);
  expect(await readContent(instance)).toEqual(expectedContent);
}

it.each([
  ["a byte order mark", `\uFEFF${json}`],
  ["CRLF line endings", `${json.replaceAll("\n", "\r\n")}\r\n`],
  ["tab indentation", JSON.stringify(JSON.parse(json), null, "\t")],
  ["no indentation", JSON.stringify(JSON.parse(json))],
  ["timestamps with a UTC offset", json.replaceAll(NOW, "2027-01-08 15:30:00+05:30")],
  ["a ZIP around it", zipSync({ "basteline-export (1).json": jsonBytes })],
])("restores the same journal from an export with %s", async (_name, content) => {
  const instance = await createInstance();

  await restoreFile(instance, content);

  expect(getJournal(instance)).toEqual(createJournal([firstProject, secondProject]));
});

it.each([
  ["inside a directory", (path) => [`备份 100%/${path}`]],
  ["by macOS", (path) => [`backup/${path}`, `__MACOSX/backup/._${path.split("/").at(-1)}`]],
  ["with backslashes", (path) => [`backup/${path}`.replaceAll("/", "\\")]],
])("restores the same content from a backup zipped again %s", async (_name, listPaths) => {
  const source = await createInstance([firstProject, secondProject]);
  const entries = Object.entries(unzipSync(await createBackup(source))).flatMap(([path, bytes]) =>
    listPaths(path).map((newPath) => [newPath, bytes])
  );
  const instance = await createInstance();

  await restoreFile(instance, zipSync(Object.fromEntries(entries)));

  expect(await readContent(instance)).toEqual(await readContent(source));
});

it.each([
  ["truncated JSON", "damaged", json.slice(0, -100)],
  ["a truncated ZIP", "damaged", zip.slice(0, -100)],
  ["an empty file", "damaged", ""],
  ["another app's JSON", "notBackup", '{"formatVersion": 3, "projects": []}'],
  ["a JSON array", "notBackup", "[]"],
  ["a JPEG", "notBackup", new Uint8Array([0xff, 0xd8, 0xff])],
  ["a ZIP without a journal", "notBackup", zipSync({ "notes.txt": jsonBytes })],
  [
    "two journals",
    "multipleJournals",
    zipSync({ "a/journal.json": jsonBytes, "b/journal.json": jsonBytes }),
  ],
  ["a newer formatVersion", "newerFormat", '{"app": "basteline", "formatVersion": 2}'],
  ["a ZIP entry outside the archive", "unsafeFileName", zipSync({ "../journal.json": jsonBytes })],
])("refuses %s as %s and changes nothing", async (_name, code, content) => {
  await expectRefusal(await createInstance([phoneProject]), content, { code });
});

it.each([
  ['"formatVersion": 1', '"formatVersion": "1"', "invalidRecord", "formatVersion"],
  ['"Project 2"', '""', "invalidRecord", "projects.1.name"],
  ['"id": "fitting-2"', '"id": "other"', "brokenReference", "parent record fitting-2"],
  ['"issueId": "issue-2"', '"issueId": "issue-9"', "brokenReference", "issueId issue-9"],
  ['"issueId": "issue-2"', '"issueId": "issue-1"', "brokenReference", "issueId issue-1"],
  ['"photo-2.jpg"', '"../photo-2.jpg"', "unsafeFileName", "photos.1.fileUri"],
  ['"photo-2-original.jpg"', '"a\\\\b.jpg"', "unsafeFileName", "photos.1.originalFileUri"],
  ['"project-2"', '"project-1"', "duplicateId", "projects id project-1"],
  ['"fitting-2"', '"fitting-1"', "duplicateId", "fittings id fitting-1"],
  ['"photo-2.jpg"', '"photo-1.jpg"', "duplicateId", "file name photo-1.jpg"],
  ['"fitting-2"', '"fitting-3"', "conflict", "fittings id fitting-3"],
  ['"photo-2.jpg"', '"photo-3.jpg"', "conflict", "file name photo-3.jpg"],
])("refuses an export with %s changed to %s as %s", async (oldText, newText, code, detail) => {
  const instance = await createInstance([phoneProject]);

  await expectRefusal(instance, json.replaceAll(oldText, newText), {
    code,
    message: expect.stringContaining(detail),
  });
});

it("refuses JSON above 100 MB without reading it", async () => {
  const instance = await createInstance();
  jest.spyOn(instance.services.fileSystem, "getFileSize").mockResolvedValue(100_000_001);
  const readText = jest.spyOn(instance.services.fileSystem, "readText");

  await expectRefusal(instance, json, { code: "tooLarge" });

  expect(readText).not.toHaveBeenCalled();
});

it.each([
  ["tooLarge", { size: 100_000_001, isEncrypted: false }],
  ["encrypted", { size: 1, isEncrypted: true }],
])("refuses a ZIP as %s without extracting it", async (code, entry) => {
  const instance = await createInstance();
  const { archive } = instance.services;
  jest.spyOn(archive, "listZipEntries").mockResolvedValue([{ path: "journal.json", ...entry }]);
  const extractZip = jest.spyOn(archive, "extractZip");

  await expectRefusal(instance, zip, { code });

  expect(extractZip).not.toHaveBeenCalled();
});

it.each([
  ["JSON", json],
  ["ZIP", zip],
])("reports how much space is missing for a %s file", async (_name, content) => {
  const instance = await createInstance();
  jest.spyOn(instance.services.fileSystem, "getAvailableBytes").mockResolvedValue(20_000_000);

  await expectRefusal(instance, content, {
    code: "insufficientSpace",
    missingBytes: jsonBytes.length,
  });
});
