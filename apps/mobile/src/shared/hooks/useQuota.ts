import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { createApiClient, type ApiClient, type Quota } from "@/services/api/apiClient";
import { useServices } from "@/services/DeviceServices";
import { usePreferencesStore } from "@/stores/AppStores";

export const QUOTA_QUERY_KEY = ["quota"];

export function useApiClient(): ApiClient {
  const installId = usePreferencesStore((state) => state.preferences.installId);
  return createApiClient(useServices().apiTransport, installId);
}

export function useQuota(): UseQueryResult<Quota> {
  return useQuery({
    queryKey: QUOTA_QUERY_KEY,
    queryFn: useApiClient().getQuota,
    retry: false,
    networkMode: "always",
  });
}

export function getRemainingCount(quota: Quota): number {
  return Math.max(0, quota.limit - quota.used);
}
