import { v4 as createUuid } from "uuid";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand";

import { languageSchema, timestampSchema } from "@/domain/fields";
import { measurementUnitSchema } from "@/domain/schemas/project";
import type { DeviceServices } from "@/services/DeviceServices";
import type { SystemSettings } from "@/services/systemSettings";

import { PREFERENCES_KEY } from "./persistence/storageKeys";
import { createTaskQueue } from "./taskQueue";

const INCH_REGION_CODES = ["US", "LR", "MM"];

const preferencesSchema = z.object({
  installId: z.uuid(),
  language: z.enum(["system", ...languageSchema.options]),
  preferredUnit: measurementUnitSchema,
  allowsOnlineDictation: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState {
  preferences: Preferences;
  load: () => Promise<void>;
  updatePreferences: (patch: Partial<Preferences>) => Promise<void>;
}

function createDefaultPreferences(systemSettings: SystemSettings): Preferences {
  const regionCode = systemSettings.getLocales()[0]?.regionCode ?? "";
  return {
    installId: createUuid(),
    language: "system",
    preferredUnit: INCH_REGION_CODES.includes(regionCode) ? "in" : "cm",
    allowsOnlineDictation: false,
    lastBackupAt: null,
  };
}

export function createPreferencesStore({
  storage,
  systemSettings,
}: DeviceServices): StoreApi<PreferencesState> {
  const enqueueTask = createTaskQueue();
  return createStore<PreferencesState>((set, get) => ({
    preferences: createDefaultPreferences(systemSettings),

    async load() {
      const json = await storage.getItem(PREFERENCES_KEY);
      if (json === null) await get().updatePreferences(createDefaultPreferences(systemSettings));
      else set({ preferences: preferencesSchema.parse(JSON.parse(json)) });
    },

    updatePreferences: (patch) =>
      enqueueTask(async () => {
        const preferences = { ...get().preferences, ...patch };
        await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
        set({ preferences });
      }),
  }));
}
