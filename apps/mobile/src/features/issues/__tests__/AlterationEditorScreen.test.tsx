import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

import { alteration, openEditor, saveRecords } from "./editorSteps";

describe("alteration editor", () => {
  it("adds a change that answers no issue, with a fraction key", async () => {
    const services = await openEditor("Add change", { alterations: [] });

    await enterText("Change you made", "Hem");
    await pressControl("radio", "Lower");
    await pressControl("radio", "in");
    await enterText("Amount", "1");
    await pressControl("radio", "⅝");

    expect((await saveRecords(services)).alterations).toMatchObject([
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

    expect((await saveRecords(services)).alterations[1]).toMatchObject({
      description: alteration.description,
      area: "bust",
      amountBasis: "perSide",
    });
  });

  it("undoes an earlier change in the round that is open", async () => {
    const services = await openEditor("Sewn with 1 earlier change");
    await pressButton(alteration.description);

    await pressControl("switch", "Undone");

    expect((await saveRecords(services)).alterations).toEqual([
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
