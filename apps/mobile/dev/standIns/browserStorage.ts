import * as indexedDb from "idb-keyval";

import type { KeyValueStorage } from "@/services/keyValueStorage";

import { getPreviewFlag } from "../previewSettings";

// AsyncStorage uses localStorage in a browser, and a large journal exceeds its 5 MB.
const store = indexedDb.createStore("basteline-storage", "values");

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await indexedDb.get<string>(key, store)) ?? null,
  async setItem(key, value) {
    if (getPreviewFlag("storageFull")) throw new Error("preview flag storageFull is on");
    await indexedDb.set(key, value, store);
  },
  async multiGet(keys) {
    const values = await indexedDb.getMany<string | undefined>([...keys], store);
    return keys.map((key, index) => [key, values[index] ?? null] as const);
  },
  multiRemove: (keys) => indexedDb.delMany([...keys], store),
  getAllKeys: () => indexedDb.keys<string>(store),
};
