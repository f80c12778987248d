import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { LanguageProvider } from "@/i18n/LanguageProvider";
import { ServicesContext } from "@/services/DeviceServices";
import { createAppStores, StoresContext } from "@/stores/AppStores";
import { createFakeServices } from "@test/createFakeServices";

import { useQuotaStatus } from "../hooks/useQuotaStatus";

const LOCAL_NOW = new Date(2027, 0, 8, 15, 58, 30);
const RESET_DELAY_MS = 90_000;

/** Adds a few milliseconds, in which a fetch that falls due resolves and renders. */
function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs + 10));
}

async function renderExhaustedQuota(resetsAt = new Date(LOCAL_NOW.getTime() + RESET_DELAY_MS)) {
  const services = { ...createFakeServices(), clock: { now: () => new Date() } };
  Object.assign(services.apiTransport.quota, { used: 10, resetsAt: resetsAt.toISOString() });
  const stores = createAppStores(services);
  const queryClient = new QueryClient();
  const { result } = renderHook(useQuotaStatus, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <QueryClientProvider client={queryClient}>
            <LanguageProvider language="en">{children}</LanguageProvider>
          </QueryClientProvider>
        </StoresContext>
      </ServicesContext>
    ),
  });
  await advanceTime(0);
  return { result, stores, transport: services.apiTransport };
}

beforeEach(() => jest.setSystemTime(LOCAL_NOW));

it.each([
  [new Date(2027, 0, 8, 16), "The limit resets today at 16:00."],
  [new Date(2027, 0, 9, 8), "The limit resets tomorrow at 08:00."],
])("describes the reset at %p in local time", async (resetsAt, expectedMessage) => {
  const { result } = await renderExhaustedQuota(resetsAt);

  expect(result.current.resetMessage).toBe(expectedMessage);
});

it("fetches the new quota at the reset", async () => {
  const { result, transport } = await renderExhaustedQuota();
  await advanceTime(RESET_DELAY_MS - 1000);
  transport.quota.used = 0;

  await advanceTime(1000);

  expect(result.current).toEqual({
    badge: { label: "10 left today", tone: "primary" },
    providerName: "Sample AI",
  });
});

it("reports an unknown quota when the server is unreachable at the reset", async () => {
  const { result, transport } = await renderExhaustedQuota();
  jest.spyOn(transport, "handleQuota").mockRejectedValue(new Error("fetch failed"));

  await advanceTime(RESET_DELAY_MS);

  expect(result.current).toEqual({
    badge: { label: "Count unknown", tone: "info" },
    providerName: "Sample AI",
  });
});

it("stays exhausted while only the phone's clock is past the reset", async () => {
  const { result } = await renderExhaustedQuota();

  await advanceTime(2 * RESET_DELAY_MS);

  expect(result.current.badge.label).toBe("0 left today");
});

it("discards the quota when the install ID changes", async () => {
  const { result, stores, transport } = await renderExhaustedQuota();
  jest.spyOn(transport, "handleQuota").mockReturnValue(new Promise(() => {}));
  const { updatePreferences } = stores.preferencesStore.getState();

  await act(() => updatePreferences({ installId: "0b0e8c5e-6f0c-4a53-9a55-3f1d2c7b9e10" }));

  expect(result.current).toEqual({ badge: { label: "Checking…", tone: "info" } });
});
