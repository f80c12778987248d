import type { KeyValueStorage } from "@/services/keyValueStorage";

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** Like Android, it accepts a value above 2 MB and then cannot read it. */
export function createFakeStorage(
  values = new Map<string, string>()
): KeyValueStorage & { values: Map<string, string> } {
  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }
  return {
    values,
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => void values.set(key, value),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
