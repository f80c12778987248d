import { screen } from "@testing-library/react-native";

import {
  buildAlteration,
  buildFittingChain,
  buildIssue,
  buildRecords,
  buildReview,
} from "@test/builders";
import { enterText, openFitting, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const NEXT_STEP = "Check that the waist seam is level.";
const reviews = [buildReview({ nextSteps: [NEXT_STEP] })];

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

it("asks for the change of a solved issue and stores it under the round before", async () => {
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

describe("a confirmed deletion", () => {
  async function deleteSecondRound() {
    const services = await openFitting(records, 2);
    await pressButton("More actions");
    await pressButton("Delete fitting");
    await pressButton("Delete");
    return services;
  }

  it("removes the fitting", async () => {
    const services = await deleteSecondRound();

    expect((await readStoredProjects(services))[0].fittings).toMatchObject([{ round: 1 }]);
  });

  it("returns to the project", async () => {
    await deleteSecondRound();

    expect(await screen.findByRole("button", { name: "New fitting" })).toBeOnTheScreen();
  });
});
