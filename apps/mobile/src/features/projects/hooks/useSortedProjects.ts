import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import type { ProjectRecords } from "@/domain/journal";
import { sortProjectsByUpdate } from "@/domain/projects";
import { useStores } from "@/stores/AppStores";

/**
 * Returns the projects, last updated first. It follows the journal only while the screen has focus,
 * so a save on a screen above it causes no sort and no render.
 */
export function useSortedProjects(): ProjectRecords[] {
  const { journalStore } = useStores();
  const [journal, setJournal] = useState(journalStore.getState().journal);
  useFocusEffect(
    useCallback(() => {
      setJournal(journalStore.getState().journal);
      return journalStore.subscribe((state) => setJournal(state.journal));
    }, [journalStore])
  );
  return useMemo(() => sortProjectsByUpdate(journal), [journal]);
}
