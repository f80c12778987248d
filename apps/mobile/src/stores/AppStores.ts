import { createContext, use } from "react";
import { useStore, type StoreApi } from "zustand";

import type { ProjectRecords } from "@/domain/journal";
import type { DeviceServices } from "@/services/DeviceServices";

import { createFittingDraftStore, type FittingDraftState } from "./fittingDraftStore";
import { createJournalStore, type JournalState } from "./journalStore";
import { createPreferencesStore, type PreferencesState } from "./preferencesStore";

export interface AppStores {
  journalStore: StoreApi<JournalState>;
  preferencesStore: StoreApi<PreferencesState>;
  fittingDraftStore: StoreApi<FittingDraftState>;
}

export function createAppStores(services: DeviceServices): AppStores {
  return {
    journalStore: createJournalStore(services),
    preferencesStore: createPreferencesStore(services),
    fittingDraftStore: createFittingDraftStore(services),
  };
}

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error("useStores requires a StoresContext provider");
  return stores;
}

export function useJournalStore<Slice>(selector: (state: JournalState) => Slice): Slice {
  return useStore(useStores().journalStore, selector);
}

export function usePreferencesStore<Slice>(selector: (state: PreferencesState) => Slice): Slice {
  return useStore(useStores().preferencesStore, selector);
}

export function useFittingDraftStore<Slice>(selector: (state: FittingDraftState) => Slice): Slice {
  return useStore(useStores().fittingDraftStore, selector);
}

/** Returns undefined once the project is deleted, while its screens are still closing. */
export function useProjectRecords(projectId: string): ProjectRecords | undefined {
  return useJournalStore((state) => state.journal.get(projectId));
}
