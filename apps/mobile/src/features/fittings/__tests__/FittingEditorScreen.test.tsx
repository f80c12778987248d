import { screen } from "@testing-library/react-native";

import {
  buildAlteration,
  buildFabric,
  buildFittingChain,
  buildIssue,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";
import {
  doubleTapButton,
  enterText,
  openFitting,
  pressButton,
  pressControl,
  relaunchApp,
} from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const NEXT_STEP = "Check that the waist seam is level.";
const reviews = [buildReview({ nextSteps: [NEXT_STEP] })];

async function openFollowUpEditor() {
  const services = await openFitting(
    buildRecords({
      project: buildProject({ fabrics: [buildFabric()] }),
      fittings: buildFittingChain(1),
      issues: [buildIssue(), buildIssue({ id: "issue-2", status: "wontfix" })],
      alterations: [buildAlteration()],
      reviews,
    })
  );
  await pressButton("Follow-up");
  return services;
}

it.each([
  ["changes", "Full bust adjustment"],
  ["guidance", NEXT_STEP],
  ["open issue count", /^1 issue is still open from earlier rounds/],
])("shows the previous round's %s", async (_name, text) => {
  await openFollowUpEditor();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("saves the chosen date and fabric", async () => {
  const services = await openFollowUpEditor();
  await pressButton(/^Date/);
  await enterText("Date picker", "2027-01-06");
  await pressControl("radio", "Washed linen");

  await pressButton("Save");

  const [{ fittings }] = await readStoredProjects(services);
  expect(fittings[1]).toMatchObject({ date: "2027-01-06", fabricId: "fabric-1" });
});

it("creates one fitting on a double tap on Save", async () => {
  const services = await openFollowUpEditor();

  await doubleTapButton("Save");

  expect((await readStoredProjects(services))[0].fittings).toHaveLength(2);
});

it("saves the fields of a draft after the app was killed", async () => {
  const services = await openFollowUpEditor();
  await enterText("Notes", "Pulls when I sit");
  await pressControl("radio", "Washed linen");

  await relaunchApp(services);
  await pressButton("Save");

  const [{ fittings }] = await readStoredProjects(services);
  expect(fittings[1]).toMatchObject({
    notes: "Pulls when I sit",
    fabricId: "fabric-1",
    previousFittingId: "fitting-1",
  });
});

it("saves the photo of a draft after the app was killed", async () => {
  const services = await openFollowUpEditor();
  await pressButton("Add photo");
  await pressButton("Choose from library");
  await screen.findByRole("button", { name: "Remove photo 1" });

  await relaunchApp(services);
  await pressButton("Save");

  const [{ photos }] = await readStoredProjects(services);
  expect(await services.photoFiles.listFileNames()).toContain(photos[0].fileUri);
});

it("restores draft notes above the length limit without truncating them", async () => {
  const services = await openFollowUpEditor();
  await enterText("Notes", "a".repeat(20_001));

  await relaunchApp(services);
  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/This has 20,001/);
});

it("does not restore a discarded draft", async () => {
  const services = await openFollowUpEditor();
  await enterText("Notes", "Pulls when I sit");
  await pressButton("Close");
  await pressButton("Discard");

  await relaunchApp(services);

  expect(screen.getByRole("button", { name: "New project" })).toBeOnTheScreen();
});
