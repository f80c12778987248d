import { screen, within } from "@testing-library/react-native";

import {
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildProject,
  buildRecords,
} from "@test/builders";
import { dismissTopScreen, openFitting, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

it("removes the wearable badge from round 1 when round 2 is marked wearable", async () => {
  const project = buildProject({ wearableFittingId: "fitting-1" });
  await openFitting(buildRecords({ project, fittings: buildFittingChain(2) }), 2);

  await pressControl("switch", "Wearable");
  await dismissTopScreen();

  const queryBadge = (name: string) =>
    within(screen.getByRole("button", { name })).queryByText("Wearable");
  expect(queryBadge("Round 1")).toBeNull();
  expect(queryBadge("Round 2")).toBeOnTheScreen();
});

it("asks for the change when an issue is saved as fixed without one", async () => {
  const issue = buildIssue();
  const services = await openFitting(buildRecords({ fittings: [buildFitting()], issues: [issue] }));
  await pressButton(issue.title);
  await pressControl("radio", "Fixed");

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Say what you changed to mark this as fixed."
  );
  expect(await readStoredProjects(services)).toMatchObject([{ issues: [{ status: "open" }] }]);
});
