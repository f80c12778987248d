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

export const languagePreferenceSchema = z.enum(["system", ...languageSchema.options]);

const preferencesSchema = z.object({
  installId: z.uuid(),
  language: languagePreferenceSchema,
  preferredUnit: measurementUnitSchema,
  allowsOnlineDictation: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState {
  preferences: Preferences;
  load: () => Promise<void>;
  updatePreferences: (patch: Partial<Preferences>) => Promise<void>;
  /** Generates a new install ID and keeps only the language and the unit. */
  resetPreferences: () => Promise<void>;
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

/** Drops each invalid field by itself, so that it does not also reset the others. */
function parseValidPreferences(json: string): Partial<Preferences> {
  try {
    const fields = z.looseObject({}).parse(JSON.parse(json));
    return Object.fromEntries(
      Object.entries(preferencesSchema.shape)
        .filter(([name, schema]) => schema.safeParse(fields[name]).success)
        .map(([name]) => [name, fields[name]])
    );
  } catch {
    return {};
  }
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
      const preferences = { ...get().preferences, ...parseValidPreferences(json ?? "{}") };
      set({ preferences });
      // Storing the defaults keeps a new install ID the same at the next launch.
      if (JSON.stringify(preferences) !== json) await get().updatePreferences(preferences);
    },

    updatePreferences: (patch) =>
      enqueueTask(async () => {
        const preferences = { ...get().preferences, ...patch };
        await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
        set({ preferences });
      }),

    resetPreferences() {
      const { language, preferredUnit } = get().preferences;
      const defaults = createDefaultPreferences(systemSettings);
      return get().updatePreferences({ ...defaults, language, preferredUnit });
    },
  }));
}
