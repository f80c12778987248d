import type { Page } from "@playwright/test";

/** Makes the server's quota responses report that every call is used. */
export async function stubExhaustedQuota(page: Page): Promise<void> {
  await page.route("**/quota", async (route) => {
    const response = await route.fetch();
    const quota = await response.json();
    await route.fulfill({ response, json: { ...quota, used: quota.limit } });
  });
}
