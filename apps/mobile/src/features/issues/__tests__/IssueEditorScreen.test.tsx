import { screen } from "@testing-library/react-native";

import { buildIssue, buildPhoto, buildReview } from "@test/builders";
import { doubleTapButton, enterText, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

import { alteration, issue, openEditor, saveRecords } from "./editorSteps";

const solvedIssue = buildIssue({
  status: "fixed",
  followUpResults: [{ fittingId: "fitting-2", result: "resolved" }],
});

describe("issue editor", () => {
  it("stores a reversal and a new change under the round that is open", async () => {
    const services = await openEditor(issue.title);

    await pressControl("switch", "Undone");
    await enterText("Change you made", "Bust dart");

    expect((await saveRecords(services)).alterations).toMatchObject([
      { fittingId: "fitting-1", revertedAtFittingId: "fitting-2" },
      { fittingId: "fitting-2", issueId: issue.id, description: "Bust dart", area: "bust" },
    ]);
  });

  it("leaves a saved change as it was when another block is added", async () => {
    const services = await openEditor(issue.title);

    await pressButton("Add another change");

    expect((await saveRecords(services)).alterations).toEqual([alteration]);
  });

  it("edits a saved change", async () => {
    const services = await openEditor(issue.title, { issues: [solvedIssue] });

    await pressButton("Edit change 1");
    await enterText("Amount", "1,5");

    expect((await saveRecords(services)).alterations).toEqual([{ ...alteration, amount: 1.5 }]);
  });

  it("returns a fixed issue to confirmed when its only change is deleted", async () => {
    const services = await openEditor(issue.title, { issues: [solvedIssue] });

    await pressButton("Delete change 1");

    expect(await saveRecords(services)).toMatchObject({
      issues: [{ status: "confirmed" }],
      alterations: [],
    });
  });

  it("stops asking for the change once the status is no longer fixed", async () => {
    await openEditor(issue.title, { alterations: [] });
    await pressControl("radio", "Fixed");
    await pressButton("Save");
    await screen.findByRole("alert");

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

    expect((await saveRecords(services)).issues[0].markerId).toBe("marker-1");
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

    await doubleTapButton("Save");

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
    await enterText("Search the guide", "front armhole gapes");
    await pressButton("Front armhole gapes");
    await pressButton("Add to this fitting");
  }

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
});
