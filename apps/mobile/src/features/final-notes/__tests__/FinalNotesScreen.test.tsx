import { screen } from "@testing-library/react-native";

import type { Project } from "@/domain/schemas/project";
import { buildAlteration, buildFittingChain, buildProject, buildRecords } from "@test/builders";
import { enterText, openProject, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const SIDE_SEAM = {
  description: "Side seam",
  area: "hip",
  amountUnit: "in",
  bodySide: "left",
} as const;

function buildTrousers(projectFields: Partial<Project> = {}) {
  return buildRecords({
    project: buildProject({
      name: "Wide trousers",
      sizeCut: "14",
      basePatternChanges: "Graded to 16 at the hip",
      wearableFittingId: "fitting-3",
      ...projectFields,
    }),
    fittings: buildFittingChain(3),
    alterations: [
      { ...SIDE_SEAM, fittingId: null, direction: "backward", amount: 1 },
      { ...SIDE_SEAM, direction: "forward", amount: 0.375 },
      {
        description: "Back waist",
        area: "waist",
        direction: "raise",
        amount: 4,
        isApproximate: true,
        revertedAtFittingId: "fitting-3",
      },
      { description: "Leg length", area: "hem", direction: "add", amount: 2 },
      {
        description: "Leg length",
        area: "hem",
        direction: "remove",
        amount: 2,
        fittingId: "fitting-2",
      },
      { description: "Scooped the curve", area: "crotch", revertedAtFittingId: "fitting-2" },
      { description: "Deeper pockets", area: "", fittingId: "fitting-3" },
    ].map((fields, index) => buildAlteration({ id: `alteration-${index}`, ...fields })),
  });
}

async function openFinalNotes(records = buildTrousers()) {
  const services = await openProject(records);
  await pressButton("Final notes");
  return services;
}

it("saves both notes and the wearable round together", async () => {
  const services = await openFinalNotes();
  await enterText("Fit notes", "Comfortable");
  await enterText("Cutting notes", "Single layer");
  await pressButton("Change");
  await pressControl("radio", /^Round 2/);

  await pressButton("Save");

  const [{ project }] = await readStoredProjects(services);
  expect(project).toMatchObject({
    finalFitNotes: "Comfortable",
    cuttingNotes: "Single layer",
    wearableFittingId: "fitting-2",
  });
});

it("shows a sum with its side and its parts", async () => {
  await openFinalNotes();

  expect(screen.getByText("Back ⅝″")).toBeOnTheScreen();
  expect(screen.getByText("Left only")).toBeOnTheScreen();
  expect(screen.getByText("Before round 1 · Back 1″ After round 1 · Forward ⅜″")).toBeOnTheScreen();
});

it("recalculates the changes as soon as another round is chosen", async () => {
  await openFinalNotes();

  await pressButton("Change");
  await pressControl("radio", /^Round 1/);

  expect(screen.getByText("Back 1″")).toBeOnTheScreen();
});

it("copies the sums and every uncounted change as text", async () => {
  const { clipboard } = await openFinalNotes();

  await pressButton("Copy");

  expect(clipboard.text).toBe(`Wide trousers
Size 14
Make these on a fresh copy to repeat round 3.

Waist
- Back waist · Raise about 4 cm
  (After round 1)

Hip
- Side seam · Back ⅝″ · Left only
  (Before round 1 · Back 1″)
  (After round 1 · Forward ⅜″)

Hem
- Leg length · Cancels out
  (After round 1 · Add 2 cm)
  (After round 2 · Remove 2 cm)

Also noted
- Graded to 16 at the hip

Undone since
Counted above: round 3 was sewn with these.
- Back waist · Raise about 4 cm
  (Waist · After round 1)
  (Undone in round 3)

Not tried on yet
Not counted: round 3 was sewn without these.
- Deeper pockets
  (After round 3)

Undone
Not counted. Leave these out.
- Scooped the curve
  (Crotch · After round 1)
  (Undone in round 2)`);
});

it("reports a failed copy", async () => {
  const { clipboard } = await openFinalNotes();
  jest.spyOn(clipboard, "copyText").mockRejectedValue(new Error("clipboard is unavailable"));

  await pressButton("Copy");

  expect(screen.getByRole("alert")).toHaveTextContent(/Could not copy/);
});

it("warns on screen when no round is wearable", async () => {
  await openFinalNotes(buildTrousers({ wearableFittingId: null }));

  expect(screen.getByText(/No round is marked wearable/)).toBeOnTheScreen();
});

it("warns in the copied text when no round is wearable", async () => {
  const { clipboard } = await openFinalNotes(buildTrousers({ wearableFittingId: null }));

  await pressButton("Copy");

  expect(clipboard.text).toMatch(/No round is marked wearable.*\n.*repeat round 3/);
});

it("shows the changes of a project without rounds as not tried on", async () => {
  await openFinalNotes(buildRecords({ alterations: [buildAlteration({ fittingId: null })] }));

  expect(screen.getByText(/not tried on in this project yet/)).toBeOnTheScreen();
  expect(screen.getByText("Full bust adjustment")).toBeOnTheScreen();
});

it("offers nothing to copy when there are no changes", async () => {
  await openFinalNotes(buildRecords({ fittings: buildFittingChain(1) }));

  expect(screen.getByText(/Round 1 was sewn with no recorded changes/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Copy" })).toBeNull();
});
