import * as indexedDb from "idb-keyval";

import type { DeviceServices } from "@/services/DeviceServices";
import type { FileSystem } from "@/services/fileSystem";
import { createPhotoFiles } from "@/services/photoFiles";
import { createMemoryFileSystem } from "@test/fakes/memoryFileSystem";

const store = indexedDb.createStore("basteline-files", "files");
const UNLOADABLE_IMAGE_URI = "data:,";

/** Keeps files in IndexedDB, so that photos survive a reload. */
export async function createBrowserFiles(): Promise<
  Pick<DeviceServices, "fileSystem" | "photoFiles">
> {
  const files = new Map(await indexedDb.entries<string, Blob>(store));
  const memoryFileSystem = createMemoryFileSystem(files, (uri, content) =>
    content ? indexedDb.set(uri, content, store) : indexedDb.del(uri, store)
  );
  const fileSystem: FileSystem = {
    ...memoryFileSystem,
    async readBytes(uri) {
      if (uri.startsWith("file:")) return memoryFileSystem.readBytes(uri);
      // In a browser, libraries return blob: and data: URIs instead of cache files.
      return new Uint8Array(await (await fetch(uri)).arrayBuffer());
    },
  };

  const photoFiles = createPhotoFiles(fileSystem);
  const objectUrls = new WeakMap<Blob, string>();
  function getImageUri(fileName: string): string {
    const content = files.get(photoFiles.directoryUri + fileName);
    if (!content) return UNLOADABLE_IMAGE_URI;
    const objectUrl = objectUrls.get(content) ?? URL.createObjectURL(content);
    objectUrls.set(content, objectUrl);
    return objectUrl;
  }

  return { fileSystem, photoFiles: { ...photoFiles, getImageUri } };
}
