import { toCalendarDate } from "@/domain/calendarDate";

import { getCacheDirectoryUri } from "../cacheDirectories";
import type { DeviceServices } from "../DeviceServices";

/**
 * Deletes the previous export and returns a URI such as ".../basteline-backup-2027-01-08.zip". An
 * export outlives its share sheet, because on Android the receiving app reads it afterwards.
 */
export async function prepareExportUri(
  services: DeviceServices,
  name: string,
  extension: "json" | "zip"
): Promise<string> {
  await deleteExports(services);
  const directoryUri = getCacheDirectoryUri(services.fileSystem, "exports");
  return `${directoryUri}basteline-${name}-${toCalendarDate(services.clock.now())}.${extension}`;
}

export function deleteExports({ fileSystem }: DeviceServices): Promise<void> {
  return fileSystem.deleteDirectory(getCacheDirectoryUri(fileSystem, "exports"));
}

export async function shareJson(
  services: DeviceServices,
  name: string,
  json: string
): Promise<void> {
  const uri = await prepareExportUri(services, name, "json");
  await services.fileSystem.writeFile(uri, json);
  await services.shareSheet.shareFiles([uri], "application/json");
}
