import { fireEvent, screen } from "@testing-library/react-native";

import type { ProjectRecords } from "@/domain/journal";
import {
  buildAlteration,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildRecords,
  buildReview,
} from "@test/builders";
import type { FakeServices } from "@test/createFakeServices";
import { enterText, flushTasks, openFitting, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const issue = buildIssue();
const alteration = buildAlteration({ issueId: issue.id, amountBasis: "perSide" });
const solvedIssue = buildIssue({
  status: "fixed",
  followUpResults: [{ fittingId: "fitting-2", result: "resolved" }],
});

/** Opens round 2 of a project whose round 1 has one issue with one change, and presses a button. */
async function openEditor(buttonName: string, fields: Partial<ProjectRecords> = {}) {
  const records = buildRecords({
    fittings: buildFittingChain(2),
    issues: [issue],
    alterations: [alteration],
    ...fields,
  });
  const services = await openFitting(records, 2);
  await pressButton(buttonName);
  return services;
}

async function saveAndRead(services: FakeServices): Promise<ProjectRecords> {
  await pressButton("Save");
  return (await readStoredProjects(services))[0];
}

describe("issue editor", () => {
  it("files a reversal and a new change under the round that is open", async () => {
    const services = await openEditor(issue.title);

    await pressControl("switch", "Undone");
    await enterText("Change you made", "Bust dart");

    expect((await saveAndRead(services)).alterations).toMatchObject([
      { fittingId: "fitting-1", revertedAtFittingId: "fitting-2" },
      { fittingId: "fitting-2", issueId: issue.id, description: "Bust dart", area: "bust" },
    ]);
  });

  it("leaves a saved change as it was when another block is added", async () => {
    const services = await openEditor(issue.title);

    await pressButton("Add another change");

    expect((await saveAndRead(services)).alterations).toEqual([alteration]);
  });

  it("edits a saved change", async () => {
    const services = await openEditor(issue.title, { issues: [solvedIssue] });

    await pressButton("Edit change 1");
    await enterText("Amount", "1,5");

    expect((await saveAndRead(services)).alterations).toEqual([{ ...alteration, amount: 1.5 }]);
  });

  it("returns a fixed issue to confirmed when its only change is deleted", async () => {
    const services = await openEditor(issue.title, { issues: [solvedIssue] });

    await pressButton("Delete change 1");

    expect(await saveAndRead(services)).toMatchObject({
      issues: [{ status: "confirmed" }],
      alterations: [],
    });
  });

  it("stops asking for the change once the status is no longer fixed", async () => {
    await openEditor(issue.title, { alterations: [] });
    await pressControl("radio", "Fixed");
    await pressButton("Save");

    await pressControl("radio", "Confirmed");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("links a marker of the round", async () => {
    const markers = [{ id: "marker-1", n: 1, x: 0.5, y: 0.5, label: "Folds" }];
    const services = await openEditor(issue.title, {
      photos: [buildPhoto({ fittingId: "fitting-2", markers })],
    });

    await pressButton("Photo marker: No marker");
    await pressControl("radio", "Folds · Photo 1");

    expect((await saveAndRead(services)).issues[0].markerId).toBe("marker-1");
  });

  it("accepts an edited suggestion once on a double tap on Save", async () => {
    const suggestion = {
      title: "Hem dips",
      area: "hem",
      description: "",
      confidence: "low",
      decision: "open",
    } as const;
    const reviews = [buildReview({ fittingId: "fitting-2", suggestedIssues: [suggestion] })];
    const services = await openEditor("Fit review", { reviews, issues: [], alterations: [] });
    await pressButton("Edit: Hem dips");
    await enterText("Title", "Back hem dips");
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushTasks();

    expect((await readStoredProjects(services))[0]).toMatchObject({
      issues: [{ title: "Back hem dips", area: "hem" }],
      reviews: [{ suggestedIssues: [{ decision: "accepted" }] }],
    });
  });

  it("keeps the input when the save fails", async () => {
    const services = await openEditor("Add issue");
    await enterText("Title", "Hem dips");
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));

    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Hem dips");
  });

  it("deletes the issue and keeps its change", async () => {
    const services = await openEditor(issue.title);

    await pressButton("Delete issue");
    await pressButton("Delete");

    expect(await readStoredProjects(services)).toMatchObject([
      { issues: [], alterations: [{ issueId: null }] },
    ]);
  });

  it("closes without a discard prompt after deleting an edited issue", async () => {
    await openEditor(issue.title);
    await enterText("Title", "Edited");

    await pressButton("Delete issue");
    await pressButton("Delete");

    expect(await screen.findByRole("button", { name: "Add issue" })).toBeOnTheScreen();
  });
});

describe("issue editor with the fit guide", () => {
  async function chooseGuideEntry(): Promise<void> {
    await pressButton("Open the fit guide");
    await enterText("Search a symptom or a name", "front armhole gapes");
    await pressButton("Front armhole gapes");
    await pressButton("Add to this fitting");
  }

  it("prefills the issue and records no change", async () => {
    const services = await openEditor("Add issue", { issues: [], alterations: [] });

    await chooseGuideEntry();

    expect(await saveAndRead(services)).toMatchObject({
      issues: [{ title: "Front armhole gapes", area: "armhole", guideEntryId: "armholeGape" }],
      alterations: [],
    });
  });

  it.each([
    ["Keep mine", "Gap at the arm"],
    ["Use the guide’s text", "Front armhole gapes"],
  ])("answers %s with the title %s", async (answer, expectedTitle) => {
    await openEditor("Add issue");
    await enterText("Title", "Gap at the arm");
    await chooseGuideEntry();

    await pressButton(answer);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue(expectedTitle);
  });

  it("links back to the guide entry", async () => {
    await openEditor(issue.title, { issues: [buildIssue({ guideEntryId: "armholeGape" })] });

    await pressButton("Read in the fit guide");

    expect(screen.getByText("Pin a dart from the gap toward the bust point.")).toBeOnTheScreen();
  });
});

describe("alteration editor", () => {
  it("adds a change that answers no issue, with a fraction key", async () => {
    const services = await openEditor("Add change", { alterations: [] });

    await enterText("Change you made", "Hem");
    await pressControl("radio", "Lower");
    await pressControl("radio", "in");
    await enterText("Amount", "1");
    await pressControl("radio", "⅝");

    expect((await saveAndRead(services)).alterations).toMatchObject([
      {
        fittingId: "fitting-2",
        issueId: null,
        direction: "lower",
        amount: 1.625,
        amountUnit: "in",
      },
    ]);
  });

  it("requires a description", async () => {
    await openEditor("Add change");

    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent("Say what you changed.");
  });

  it("refuses a negative amount as soon as the direction contradicts it", async () => {
    await openEditor("Add change");
    await enterText("Amount", "-2");

    await pressControl("radio", "Raise");

    expect(await screen.findByRole("alert")).toHaveTextContent("Enter a length above zero.");
  });

  it("takes the description and the placement from a suggestion", async () => {
    const services = await openEditor("Add change");
    fireEvent(screen.getByLabelText("Change you made"), "focus");

    await pressButton(alteration.description);

    expect((await saveAndRead(services)).alterations[1]).toMatchObject({
      description: alteration.description,
      area: "bust",
      amountBasis: "perSide",
    });
  });

  it("undoes an earlier change in the round that is open", async () => {
    const services = await openEditor("Sewn with 1 earlier change");
    await pressButton(alteration.description);

    await pressControl("switch", "Undone");

    expect((await saveAndRead(services)).alterations).toEqual([
      { ...alteration, revertedAtFittingId: "fitting-2" },
    ]);
  });

  it("deletes a change", async () => {
    const services = await openEditor("Sewn with 1 earlier change");
    await pressButton(alteration.description);

    await pressButton("Delete change");
    await pressButton("Delete");

    expect(await readStoredProjects(services)).toMatchObject([{ alterations: [] }]);
  });
});
