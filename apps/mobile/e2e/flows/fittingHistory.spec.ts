import type { Locator } from "@playwright/test";

import type { AppDriver } from "../support/AppDriver";
import { expect, test } from "../support/fixtures";

const CROTCH_ISSUE = "Baggy front crotch";
const WAIST_ISSUE = "Gaping back waist";

function getRow(app: AppDriver, title: string): Locator {
  return app.getControl("button", new RegExp(`^${title}`));
}

async function enterChange(app: AppDriver, description: string, direction: string, amount: string) {
  await app.enterText("Change you made", description);
  await app.getControl("radiogroup", "Direction").getByRole("radio", { name: direction }).click();
  await app.enterText("Amount", amount);
}

async function checkIssue(app: AppDriver, title: string, result: string) {
  await app.getControl("radiogroup", title).getByRole("radio", { name: result }).click();
}

async function createProject(app: AppDriver) {
  await app.pressButton("New project");
  await app.enterText("Name", "Wide-leg trousers");
  await app.pressControl("radio", "Trousers");
  await app.pressButton("Add fabric");
  await app.enterText("Fabric 1", "Calico");
  await app.pressButton("Save");

  await app.pressButton("Add change");
  await enterChange(app, "Side seam", "Back", '1"');
  await app.pressButton("Save");
}

async function recordFirstRound(app: AppDriver) {
  await app.pressButton("New fitting");
  await app.pressControl("radio", "Calico");
  await app.pressButton("Save");

  await app.pressButton("Add issue");
  await app.enterText("Title", CROTCH_ISSUE);
  await app.pressControl("radio", "Crotch");
  await enterChange(app, "Front crotch curve", "Lower", "");
  await app.pressButton("Save");

  await app.pressButton("Add issue");
  await app.enterText("Title", WAIST_ISSUE);
  await app.pressControl("radio", "Waist");
  await enterChange(app, "Back waist", "Raise", "about 4cm");
  await app.pressButton("Save");

  await app.pressButton("Add change");
  await enterChange(app, "Side seam", "Forward", '3/8"');
  await app.pressButton("Save");
}

async function recordSecondRound(app: AppDriver) {
  await app.pressButton("Follow-up");
  await app.pressButton("New fabric…");
  await app.pressButton("Add fabric");
  await app.enterText("Fabric 2", "Cotton twill");
  await app.pressButton("Save");
  await expect(app.getControl("radio", "Cotton twill")).toBeChecked();
  await app.pressButton("Save");

  await checkIssue(app, CROTCH_ISSUE, "Worse");
  await getRow(app, CROTCH_ISSUE).click();
  await app.pressControl("switch", /^Undone/);
  await enterChange(app, "Crotch depth", "Remove", '1 1/2"');
  await app.pressButton("Save");

  await app.pressButton("Add change");
  await enterChange(app, "Hip curve", "Add", "1,5 cm");
  await app.pressControl("radio", "Hip");
  await app.pressControl("radio", "Left only");
  await app.pressButton("Save");
}

async function recordThirdRound(app: AppDriver) {
  await app.pressButton("Follow-up");
  await app.pressButton("Save");
  await checkIssue(app, CROTCH_ISSUE, "Solved");
  await checkIssue(app, WAIST_ISSUE, "Solved");
  await app.pressControl("switch", "Wearable");
  await expect(app.getControl("switch", "Wearable")).toBeChecked();
}

test("three rounds of trousers are recorded without free-text notes", async ({ app, page }) => {
  await app.launchApp();
  await createProject(app);
  await recordFirstRound(app);
  await recordSecondRound(app);
  await recordThirdRound(app);

  await page.reload();
  await app.pressText("Wide-leg trousers");
  await expect(getRow(app, "Side seam")).toContainText("Back 1″");
  await expect(getRow(app, "Round 3")).toContainText(/Wearable.*No open issues/);

  await app.pressText("Round 1");
  await expect(getRow(app, "Back waist")).toContainText("Raise about 4 cm");
  await expect(getRow(app, "Side seam")).toContainText("Forward ⅜″");
  await app.goBack();

  await app.pressText("Round 2");
  await expect(app.getText(/Cotton twill/)).toBeVisible();
  await expect(
    app.getControl("radiogroup", CROTCH_ISSUE).getByRole("radio", { checked: true })
  ).toHaveText("Worse");
  await expect(getRow(app, "Front crotch curve")).toContainText("Undone in round 2");
  await expect(getRow(app, "Crotch depth")).toContainText("Remove 1½″");
  await expect(getRow(app, "Hip curve")).toContainText(/Hip · Left only.*Add 1.5 cm/);
  await expect(app.getText(/Solved in round 3$/)).toHaveCount(2);
});
