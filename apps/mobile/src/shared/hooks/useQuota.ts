import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";

import { createApiClient, type Quota } from "@/services/api/apiClient";
import { useServices } from "@/services/DeviceServices";
import { usePreferencesStore } from "@/stores/AppStores";

/** Applies while the phone's clock is past the reset and the server's is not. */
const MIN_REFETCH_INTERVAL_MS = 5_000;
/** Timers stop while a phone sleeps, so a single timer set for the reset would fire late. */
const MAX_REFETCH_INTERVAL_MS = 60_000;

export function getQuotaQueryKey(installId: string): QueryKey {
  return ["quota", installId];
}

/** Fetches the install's quota on mount and, while it is exhausted, until it resets. */
export function useQuota(): UseQueryResult<Quota> {
  const { apiTransport, clock } = useServices();
  const installId = usePreferencesStore((state) => state.preferences.installId);
  return useQuery({
    queryKey: getQuotaQueryKey(installId),
    queryFn: () => createApiClient(apiTransport, installId).getQuota(),
    retry: false,
    networkMode: "always",
    refetchInterval: ({ state }) => getRefetchInterval(state.data, clock.now()),
  });
}

export function getRemainingCount(quota: Quota): number {
  return Math.max(0, quota.limit - quota.used);
}

function getRefetchInterval(quota: Quota | undefined, now: Date): number | false {
  if (!quota || getRemainingCount(quota) > 0) return false;
  const resetDelayMs = Date.parse(quota.resetsAt) - now.getTime();
  return Math.min(Math.max(resetDelayMs, MIN_REFETCH_INTERVAL_MS), MAX_REFETCH_INTERVAL_MS);
}
