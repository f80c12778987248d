import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import type { DeviceServices } from "@/services/DeviceServices";
import { saveJournal } from "@/stores/persistence/saveJournal";
import { PREFERENCES_KEY } from "@/stores/persistence/storageKeys";

import { createSamplePhoto } from "./samplePhoto";

/** Replaces the stored journal with `projects` and draws a sample image for each of their photos. */
export async function replaceStoredJournal(
  { storage, fileSystem, photoFiles }: DeviceServices,
  projects: ProjectRecords[]
): Promise<void> {
  await storage.multiRemove((await storage.getAllKeys()).filter((key) => key !== PREFERENCES_KEY));
  await fileSystem.deleteDirectory(photoFiles.directoryUri);
  const bytesByFileName = new Map<string, Uint8Array>();
  for (const { fittings, photos } of projects) {
    for (const fitting of fittings) {
      for (const photo of filterByFitting(photos, fitting.id)) {
        const jpegBytes = await createSamplePhoto(fitting.round, photo);
        for (const fileName of listPhotoFileNames([photo]))
          bytesByFileName.set(fileName, jpegBytes);
      }
    }
  }
  for (const [fileName, bytes] of bytesByFileName) {
    await fileSystem.writeFile(photoFiles.directoryUri + fileName, bytes);
  }
  await saveJournal(
    storage,
    null,
    new Map(projects.map((records) => [records.project.id, records]))
  );
}
