import { fireEvent, screen } from "@testing-library/react-native";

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
  enterText,
  flushTasks,
  openFitting,
  pressButton,
  pressControl,
  relaunchApp,
} from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const NEXT_STEP = "Check that the waist seam is level.";
const reviews = [buildReview({ nextSteps: [NEXT_STEP] })];

describe("fitting editor", () => {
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
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushTasks();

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
});

describe("fitting detail", () => {
  const records = buildRecords({ fittings: buildFittingChain(2), issues: [buildIssue()], reviews });

  it("says when nothing is recorded yet", async () => {
    await openFitting(buildRecords({ fittings: buildFittingChain(1) }));

    expect(screen.getByText("Nothing recorded yet")).toBeOnTheScreen();
  });

  it("shows the previous round's guidance", async () => {
    await openFitting(records, 2);

    expect(screen.getByText(NEXT_STEP)).toBeOnTheScreen();
  });

  it("records an earlier issue's result with one tap", async () => {
    const services = await openFitting(records, 2);

    await pressControl("radio", "Better");

    const [{ issues }] = await readStoredProjects(services);
    expect(issues[0].followUpResults).toEqual([{ fittingId: "fitting-2", result: "improved" }]);
  });

  it("asks for the change of a solved issue and files it under the round before", async () => {
    const services = await openFitting(records, 2);

    await pressControl("radio", "Solved");
    await enterText("Change you made", "Bust dart");
    await pressButton("Save");

    expect((await readStoredProjects(services))[0]).toMatchObject({
      issues: [
        { status: "fixed", followUpResults: [{ fittingId: "fitting-2", result: "resolved" }] },
      ],
      alterations: [{ description: "Bust dart", issueId: "issue-1", fittingId: "fitting-1" }],
    });
  });

  it("solves an issue with a change that is already recorded", async () => {
    const services = await openFitting({ ...records, alterations: [buildAlteration()] }, 2);

    await pressControl("radio", "Solved");
    await pressButton("Full bust adjustment");

    expect((await readStoredProjects(services))[0]).toMatchObject({
      issues: [{ status: "fixed" }],
      alterations: [{ issueId: "issue-1" }],
    });
  });

  it("deletes the fitting after a confirmation and returns to the project", async () => {
    const services = await openFitting(records, 2);

    await pressButton("More actions");
    await pressButton("Delete fitting");
    await pressButton("Delete");

    expect(await screen.findByRole("button", { name: "New fitting" })).toBeOnTheScreen();
    expect((await readStoredProjects(services))[0].fittings).toMatchObject([{ round: 1 }]);
  });
});
