import type { Route } from "@playwright/test";

import { createSampleDress } from "../../dev/samples/sampleDress";
import { API_BASE_URL } from "../support/addresses";
import type { AppDriver } from "../support/AppDriver";
import { expect, test } from "../support/fixtures";
import { dragPointer, getPagePoint } from "../support/photoDriver";

// Midnight UTC is 08:00 here.
test.use({ timezoneId: "Asia/Shanghai" });

test.beforeEach(async ({ app }) => {
  await app.launchApp([createSampleDress()]);
  await app.pressText("Linen shift dress");
  await app.pressText("Round 2");
});

async function sendDefaultSelection(app: AppDriver): Promise<void> {
  await app.pressButton("Request review");
  await app.pressButton("Send");
}

/** Sends a review whose request stays pending until the test continues the returned route. */
async function sendDeferredReview(app: AppDriver): Promise<Route> {
  const routes: Route[] = [];
  await app.page.route(`${API_BASE_URL}/review`, (route) => routes.push(route));
  await sendDefaultSelection(app);
  await app.getText("Reviewing the fit").waitFor();
  await expect.poll(() => routes.length).toBe(1);
  return routes[0];
}

test("a pending review completes after its screen was closed", async ({ app }) => {
  const route = await sendDeferredReview(app);
  await app.goBack();

  await route.continue();

  await app.pressButton(/^Fit review.*Ready/);
  await expect(app.getText("Too little room at the bust")).toBeVisible();
});

test("Cancel aborts the request of a pending review", async ({ app }) => {
  const route = await sendDeferredReview(app);

  await app.pressButton("Cancel");

  await expect.poll(() => route.request().failure()?.errorText).toBe("net::ERR_ABORTED");
});

for (const [mode, expectedTitle] of [
  ["error", "The service had a problem"],
  ["malformed", "Review could not be read"],
] as const) {
  test(`a failure in provider mode ${mode} and its retry use one call of the quota`, async ({
    app,
  }) => {
    await app.setProviderMode(mode);
    await sendDefaultSelection(app);
    await expect(app.getText(expectedTitle)).toBeVisible();

    await app.setProviderMode("normal");
    await app.pressButton("Retry");
    await app.pressButton("Send");

    await expect(app.getText("0 of 3 accepted")).toBeVisible();
    await app.goBack();
    await app.pressButton("Request review");
    await expect(app.getText("9 left today")).toBeVisible();
  });
}

test("the eleventh call fails with the reset time", async ({ app, page }) => {
  const quotaRequest = page.waitForRequest(`${API_BASE_URL}/quota`);
  await app.pressButton("Request review");
  await app.getText("10 left today").waitFor();
  const installId = (await quotaRequest).headers()["x-install-id"];
  for (let callCount = 0; callCount < 10; callCount++) {
    await page.request.post(`${API_BASE_URL}/review`, {
      headers: { "X-Install-Id": installId },
      multipart: { request: JSON.stringify({ kind: "review", fields: { garmentType: "dress" } }) },
      failOnStatusCode: true,
    });
  }

  await app.pressButton("Send");

  await expect(app.getText("Daily limit reached")).toBeVisible();
  await expect(app.getText("0 left today")).toBeVisible();
  await expect(app.getText(/^The limit resets \w+ at 08:00/)).toBeVisible();
});

test("hiding a face from the sheet returns to the same selection", async ({ app, page }) => {
  await app.pressButton("Request review");
  await app.pressControl("checkbox", /^Photo 3/);

  await app.pressButton(/^Hide face: Photo 3/);
  const canvas = page.getByTestId("editor-canvas");
  await dragPointer(page, await getPagePoint(canvas, 0.05, 0.05), await getPagePoint(canvas));
  await app.pressButton("Save");

  await expect(app.getControl("button", /^Face hidden: Photo 3/)).toBeVisible();
  await expect(app.getControl("checkbox", /^Photo 3/)).toBeChecked();
  await expect(app.getControl("button", "Send")).toBeInViewport({ ratio: 1 });
});

test("Send stays in view on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setFlag("offline");

  await sendDefaultSelection(app);

  await app.getText(/^No connection/).waitFor();
  await expect(app.getControl("button", "Send")).toBeInViewport({ ratio: 1 });
});
