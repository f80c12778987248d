import { fireEvent, screen } from "@testing-library/react-native";

import type { ProjectRecords } from "@/domain/journal";
import type { Review } from "@/domain/schemas/review";
import {
  buildAlteration,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildRecords,
  buildReview,
} from "@test/builders";
import { createFakeServices } from "@test/createFakeServices";
import { fireGesture } from "@test/photoEditorDriver";
import { openProject, pressButton, pressControl } from "@test/renderApp";

const PATTERN_CHANGES = ["", "Traced a new front", "Traced a new facing"];

async function openCompare(fields: Partial<ProjectRecords> = {}, services = createFakeServices()) {
  const records = buildRecords({
    fittings: buildFittingChain(3).map((fitting, index) => ({
      ...fitting,
      patternChanges: PATTERN_CHANGES[index],
    })),
    ...fields,
  });
  await openProject(records, services);
  await pressButton("Compare");
}

function buildComparison(fields: Partial<Review>) {
  return buildReview({
    kind: "compare",
    fittingId: "fitting-3",
    compareFittingId: "fitting-2",
    ...fields,
  });
}

function listPickerLabels() {
  return screen.getAllByLabelText(/^Round on the/).map((picker) => picker.props.accessibilityLabel);
}

it("offers a new fitting when the project has fewer than two", async () => {
  await openCompare({ fittings: buildFittingChain(1) });

  expect(screen.getByText("It takes two rounds to compare")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New fitting" })).toBeOnTheScreen();
});

it("opens on the latest round and the one it follows", async () => {
  await openCompare();

  expect(listPickerLabels()).toEqual(["Round on the left: Round 2", "Round on the right: Round 3"]);
});

it("swaps sides instead of comparing a round with itself", async () => {
  await openCompare();

  await pressButton(/^Round on the left/);
  await pressControl("radio", "Round 3");

  expect(listPickerLabels()).toEqual(["Round on the left: Round 3", "Round on the right: Round 2"]);
});

it("sums the alterations between the chosen rounds", async () => {
  await openCompare({
    alterations: [1, 2].map((round) =>
      buildAlteration({
        id: `alteration-${round}`,
        fittingId: `fitting-${round}`,
        direction: "add",
        amount: round,
      })
    ),
  });

  await pressButton(/^Round on the left/);
  await pressControl("radio", "Round 1");

  expect(screen.getByText("Add 3 cm")).toBeOnTheScreen();
});

it("shows an issue's outcome and its result at the later round", async () => {
  await openCompare({
    issues: [buildIssue({ followUpResults: [{ fittingId: "fitting-3", result: "improved" }] })],
  });

  expect(screen.getByText("Still open")).toBeOnTheScreen();
  expect(screen.getByText("Found in round 1 · better in round 3")).toBeOnTheScreen();
});

describe("the pattern notes diff", () => {
  it("marks changed words by decoration, from earlier to later even after a swap", async () => {
    await openCompare();

    await pressButton("Swap sides");

    expect(screen.getByText("front")).toHaveStyle({ textDecorationLine: "line-through" });
    expect(screen.getByText("facing")).toHaveStyle({ textDecorationLine: "underline" });
  });

  it("names changed words for screen readers", async () => {
    await openCompare();

    expect(screen.getByLabelText("Traced a new (removed: front)")).toBeOnTheScreen();
    expect(screen.getByLabelText("Traced a new (added: facing)")).toBeOnTheScreen();
  });
});

describe("photos", () => {
  const photos = [2, 3].map((round) =>
    buildPhoto({ id: `photo-${round}`, fittingId: `fitting-${round}`, viewAngle: "front" })
  );

  async function openSlider() {
    await openCompare({ photos });
    await pressControl("radio", "Slider");
    return screen.getByRole("adjustable", { name: "Divider between round 2 and round 3" });
  }

  it("names the round that has no photos and offers no slider", async () => {
    await openCompare({ photos: [photos[0]] });

    expect(screen.getByText("No photos in round 3")).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Slider" })).toBeNull();
  });

  it("shows a view that only one round has", async () => {
    await openCompare({
      photos: [...photos, buildPhoto({ fittingId: "fitting-3", viewAngle: "back" })],
    });

    await pressControl("radio", "Back");

    expect(screen.getByText("No matching photo in round 2")).toBeOnTheScreen();
  });

  it.each([
    ["increment", 60],
    ["decrement", 40],
  ])("moves the slider on the screen reader action %s", async (actionName, expectedPercent) => {
    const slider = await openSlider();

    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });

    expect(slider).toHaveAccessibilityValue({ now: expectedPercent });
  });

  it.each([
    [100, 25],
    [900, 100],
  ])("moves a 400-point slider dragged to x = %i to %i percent", async (x, expectedPercent) => {
    const slider = await openSlider();
    fireEvent(slider, "layout", { nativeEvent: { layout: { width: 400 } } });

    await fireGesture("photo-slider", [{ x: 200 }, { x }]);

    expect(slider).toHaveAccessibilityValue({ now: expectedPercent });
  });
});

describe("AI compare", () => {
  it("shows the remaining quota", async () => {
    const services = createFakeServices();
    services.apiTransport.quota.used = 3;

    await openCompare({}, services);

    expect(await screen.findByRole("button", { name: "AI compare · 7 left today" })).toBeEnabled();
  });

  it("stays enabled when the server is unreachable", async () => {
    const services = createFakeServices();
    jest.spyOn(services.apiTransport, "fetch").mockRejectedValue(new TypeError("network is down"));

    await openCompare({}, services);

    expect(services.apiTransport.fetch).toHaveBeenCalled();
    expect(screen.getByRole("button", { name: "AI compare" })).toBeEnabled();
  });

  it.each<[Partial<Review>, string]>([
    [{ summary: "The bust lies smoother." }, "The bust lies smoother."],
    [{ status: "failed", error: "unreadableReply" }, "Review could not be read"],
  ])("shows the stored comparison %j", async (fields, expectedText) => {
    await openCompare({ reviews: [buildComparison(fields)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the full result", async () => {
    await openCompare({ reviews: [buildComparison({ evidence: ["The folds are gone."] })] });

    await pressButton("Read the full comparison");

    expect(await screen.findByText("The folds are gone.")).toBeOnTheScreen();
  });
});
