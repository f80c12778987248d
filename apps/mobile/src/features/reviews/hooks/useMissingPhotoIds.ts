import { useQueries } from "@tanstack/react-query";

import type { Photo } from "@/domain/schemas/photo";
import { useServices } from "@/services/DeviceServices";

/** Returns the IDs of the photos whose full-size file does not exist. */
export function useMissingPhotoIds(photos: readonly Photo[]): string[] {
  const { fileSystem, photoFiles } = useServices();
  const sizeQueries = useQueries({
    queries: photos.map(({ fileUri }) => ({
      queryKey: ["photoFileSize", fileUri],
      queryFn: () => fileSystem.getFileSize(photoFiles.directoryUri + fileUri),
      networkMode: "always" as const,
    })),
  });
  return photos.filter((_, index) => sizeQueries[index]?.data === null).map((photo) => photo.id);
}
