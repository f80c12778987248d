import { buildRecords } from "@test/builders";

import { test } from "./sectionFixture";

test.beforeEach(async ({ app }) => {
  await app.launchApp([buildRecords()]);
  await app.pressText("Linen shift dress");
});

test("online question, failure and listening", async ({
  app,
  page,
  t,
  captureState,
  captureSection,
}) => {
  const microphoneLabel = t("dictation.start", { fieldLabel: t("fittings.notes") });
  await app.setFlag("recognizerOnline");
  await app.setFlag("offline");
  await app.pressButton(t("projects.detail.newFitting"));
  await app.pressButton(microphoneLabel);
  await captureState("dictation-online-question");

  await app.pressButton(t("dictation.online.confirm"));
  await captureSection("dictation-failed", t("fittings.notes"));

  await app.setFlag("offline", false);
  await app.pressButton(microphoneLabel);
  await page
    .getByText(/pulling$|拉扯$/)
    .last()
    .waitFor();
  await captureSection("dictation-listening", t("fittings.notes"));
});

for (const [flag, state] of [
  ["microphoneDenied", "microphone-denied"],
  ["recognizerMissing", "no-recognizer"],
] as const) {
  test(state, async ({ app, t, captureSection }) => {
    await app.setFlag(flag);
    await app.pressButton(t("projects.detail.newFitting"));
    await captureSection(`dictation-${state}`, t("fittings.notes"));
  });
}
