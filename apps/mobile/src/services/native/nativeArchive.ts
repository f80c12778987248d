import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from "react-native-zip-archive";

import type { Archive } from "../archive";

// The library removes "file://" from a URI but does not decode the rest.
export const nativeArchive: Archive = {
  async createZip(directoryUri, zipUri, signal) {
    await zip(decodeURIComponent(directoryUri), decodeURIComponent(zipUri), {
      compressionLevel: NO_COMPRESSION,
      signal,
    });
  },

  listZipEntries: async (zipUri) => listContents(decodeURIComponent(zipUri)),

  async extractZip(zipUri, directoryUri, onProgress) {
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      await unzip(decodeURIComponent(zipUri), decodeURIComponent(directoryUri));
    } finally {
      subscription.remove();
    }
  },
};
