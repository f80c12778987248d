import { createJournal, type ProjectRecords } from "@/domain/journal";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import type { DeviceServices } from "@/services/DeviceServices";
import { loadJournal } from "@/stores/persistence/loadJournal";
import { saveJournal } from "@/stores/persistence/saveJournal";

import { createSolidJpeg } from "./images";

/** Stores the projects as an earlier launch would have. Each photo file defaults to a small JPEG. */
export async function storeProjects(
  services: DeviceServices,
  projects: readonly ProjectRecords[],
  createFileContent = (_fileName: string): Uint8Array | string => createSolidJpeg(60, 80)
): Promise<void> {
  await saveJournal(services.storage, null, createJournal(projects));
  for (const fileName of listPhotoFileNames(projects.flatMap((records) => records.photos))) {
    await services.fileSystem.writeFile(
      services.photoFiles.directoryUri + fileName,
      createFileContent(fileName)
    );
  }
}

/** Reads the projects as the next launch would. */
export async function readStoredProjects(
  services: Pick<DeviceServices, "storage">
): Promise<ProjectRecords[]> {
  const stored = await loadJournal(services.storage);
  return stored ? [...stored.journal.values()] : [];
}
