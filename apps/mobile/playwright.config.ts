import { defineConfig } from "@playwright/test";
import { execFileSync } from "node:child_process";

import { API_BASE_URL_KEY } from "./dev/previewSettings";
import { API_ADDRESS, API_BASE_URL, PREVIEW_PORT, PREVIEW_URL } from "./e2e/support/addresses";

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

export default defineConfig({
  // The stand-in provider has one mode for all clients.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath },
    storageState: {
      cookies: [],
      origins: [
        { origin: PREVIEW_URL, localStorage: [{ name: API_BASE_URL_KEY, value: API_BASE_URL }] },
      ],
    },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "bench", testDir: "e2e/bench" },
    { name: "screenshots-en", testDir: "e2e/screenshots" },
    { name: "screenshots-zh", testDir: "e2e/screenshots", use: { locale: "zh-CN" } },
  ],
  webServer: [
    {
      command: "go -C ../server run ./dev",
      url: `${API_BASE_URL}/healthz`,
      // An empty AI_BASE_URL selects the stand-in provider, whatever the developer's shell sets.
      env: { HTTP_ADDRESS: API_ADDRESS, AI_BASE_URL: "" },
      timeout: 600_000,
    },
    {
      command: `npm run export && npx expo serve --port ${PREVIEW_PORT}`,
      cwd: "dev",
      url: PREVIEW_URL,
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      timeout: 600_000,
    },
  ],
});
