import { unzip } from "react-native-zip-archive";

import type { Archive } from "../archive";

export const nativeArchive: Archive = {
  async extractZip(zipUri, directoryUri) {
    await unzip(zipUri, directoryUri);
  },
};
