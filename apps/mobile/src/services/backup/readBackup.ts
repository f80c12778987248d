import { BackupError, type BackupErrorCode } from "@/domain/backupError";
import { parseExport, type ParsedExport } from "@/domain/journalImport";

import type { ProgressListener, ZipEntry } from "../archive";
import { getCacheDirectoryUri } from "../cacheDirectories";
import type { DeviceServices } from "../DeviceServices";
import type { FileSystem } from "../fileSystem";
import { JOURNAL_FILE_NAME } from "./backupLayout";
import { assertFreeSpace, BYTES_PER_MEGABYTE } from "./diskSpace";

export const MAX_JSON_MEGABYTES = 100;
const ZIP_SIGNATURE = "PK";

export interface Backup extends ParsedExport {
  /** The files that came with the JSON. */
  fileUrisByName: ReadonlyMap<string, string>;
}

/**
 * Validates a picked ZIP or JSON export and writes only to the cache. The content decides the type,
 * because chat apps and cloud drives rename files.
 */
export async function readBackup(
  services: DeviceServices,
  uri: string,
  onProgress: ProgressListener
): Promise<Backup> {
  const { fileSystem } = services;
  const leadingBytes = await fileSystem.readLeadingBytes(uri, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...leadingBytes) === ZIP_SIGNATURE)
    return readZip(services, uri, onProgress);
  return { ...(await readExport(fileSystem, uri)), fileUrisByName: new Map() };
}

/** Deletes the picker's copy and the extracted files. */
export async function deleteRestoreFiles({ fileSystem }: DeviceServices): Promise<void> {
  await fileSystem.deleteDirectory(getCacheDirectoryUri(fileSystem, "DocumentPicker"));
  await fileSystem.deleteDirectory(getCacheDirectoryUri(fileSystem, "restore"));
}

async function readZip(
  { archive, fileSystem }: DeviceServices,
  zipUri: string,
  onProgress: ProgressListener
): Promise<Backup> {
  const entries = await archive.listZipEntries(zipUri).catch(rethrowWithCode("damaged"));
  entries.forEach(assertExtractable);
  const journalEntry = findJournalEntry(entries);
  assertJsonSize(journalEntry.size);
  const totalBytes = entries.reduce((sum, entry) => sum + entry.size, 0);
  const directoryUri = getCacheDirectoryUri(fileSystem, "restore");
  await fileSystem.deleteDirectory(directoryUri);
  await assertFreeSpace(fileSystem, totalBytes);
  await archive.extractZip(zipUri, directoryUri, onProgress).catch(rethrowWithCode("damaged"));

  // Files are found by name alone, so a backup that was zipped again inside a directory is the same.
  const files = await fileSystem.listFilesRecursively(directoryUri);
  const fileUrisByName = new Map(files.map((file) => [getBaseName(file.name), file.uri]));
  const jsonUri = fileUrisByName.get(getBaseName(journalEntry.path));
  if (!jsonUri) throw new BackupError("damaged", `entry ${journalEntry.path} was not extracted`);
  return { ...(await readExport(fileSystem, jsonUri)), fileUrisByName };
}

async function readExport(fileSystem: FileSystem, uri: string): Promise<ParsedExport> {
  const jsonBytes = (await fileSystem.getFileSize(uri)) ?? 0;
  assertJsonSize(jsonBytes);
  await assertFreeSpace(fileSystem, jsonBytes);
  return parseExport(await fileSystem.readText(uri).catch(rethrowWithCode("notBackup")));
}

function assertExtractable({ path, isEncrypted }: ZipEntry): void {
  if (isEncrypted) throw new BackupError("encrypted", `entry ${path} is encrypted`);
  if (splitPath(path).includes(".."))
    throw new BackupError("unsafeFileName", `entry ${path} is outside the archive`);
}

function assertJsonSize(jsonBytes: number): void {
  if (jsonBytes > MAX_JSON_MEGABYTES * BYTES_PER_MEGABYTE)
    throw new BackupError("tooLarge", `${jsonBytes} bytes exceed ${MAX_JSON_MEGABYTES} MB`);
}

/** Returns journal.json, or else the only JSON file, as in an export that the user zipped. */
function findJournalEntry(entries: readonly ZipEntry[]): ZipEntry {
  // macOS adds a hidden "._" file for each file that it zips.
  const jsonEntries = entries.filter(({ path }) => /^[^.].*\.json$/i.test(getBaseName(path)));
  const journalEntries = jsonEntries.filter(({ path }) => getBaseName(path) === JOURNAL_FILE_NAME);
  if (journalEntries.length > 1) {
    const paths = journalEntries.map((entry) => entry.path).join(", ");
    throw new BackupError("multipleJournals", `archive has several journals: ${paths}`);
  }
  const [entry] = jsonEntries.length === 1 ? jsonEntries : journalEntries;
  if (!entry) throw new BackupError("notBackup", `archive has no ${JOURNAL_FILE_NAME}`);
  return entry;
}

/** Some Windows tools write backslashes, which iOS extracts as part of the file name. */
function splitPath(path: string): string[] {
  return path.split(/[/\\]/);
}

function getBaseName(path: string): string {
  return splitPath(path).at(-1) ?? path;
}

function rethrowWithCode(code: BackupErrorCode): (cause: unknown) => never {
  return (cause) => {
    throw new BackupError(code, String(cause), { cause });
  };
}
