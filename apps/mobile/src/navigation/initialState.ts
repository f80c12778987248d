import type { InitialState } from "@react-navigation/native";

import type { AppStores } from "@/stores/AppStores";

/** Reopens the fitting editor if the process was killed while it held a draft. */
export function getInitialState({
  journalStore,
  fittingDraftStore,
}: AppStores): InitialState | undefined {
  const { draft } = fittingDraftStore.getState();
  if (!draft || !journalStore.getState().journal.has(draft.projectId)) return undefined;
  const { projectId, fittingId } = draft;
  return {
    routes: [
      { name: "Projects" },
      { name: "ProjectDetail", params: { projectId } },
      { name: "FittingEditor", params: { projectId, fittingId } },
    ],
  };
}
