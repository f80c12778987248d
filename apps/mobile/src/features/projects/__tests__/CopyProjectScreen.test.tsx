import { screen } from "@testing-library/react-native";

import type { ProjectRecords } from "@/domain/journal";
import {
  buildAlteration,
  buildFitting,
  buildFittingChain,
  buildProject,
  buildRecords,
} from "@test/builders";
import { enterText, openProject, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

async function openCopyPreview(records: ProjectRecords) {
  const services = await openProject(records);
  await pressButton("More actions");
  await pressButton("Copy to new project");
  return services;
}

describe("preview", () => {
  it("strikes through photos, measurements and notes", async () => {
    await openCopyPreview(buildRecords());

    for (const excludedText of ["Photos", "Measurements", "Notes and final fit notes"]) {
      expect(screen.getByText(excludedText)).toHaveStyle({ textDecorationLine: "line-through" });
    }
  });

  it("follows a change of the wearable round", async () => {
    await openCopyPreview(
      buildRecords({
        fittings: buildFittingChain(2),
        alterations: [buildAlteration({ fittingId: "fitting-2" })],
      })
    );

    await pressButton("Choose a round");
    await pressButton("Choose");
    await pressControl("radio", /^Round 1/);
    await pressButton("Save");

    expect(screen.getByText("1 change from a later or separate round")).toBeOnTheScreen();
    expect(screen.queryByText("Full bust adjustment")).toBeNull();
  });

  it("names the latest round when none is wearable", async () => {
    await openCopyPreview(buildRecords({ fittings: buildFittingChain(3) }));

    expect(screen.getByText(/^No round is marked wearable.*round 3/)).toBeOnTheScreen();
  });
});

describe("editor", () => {
  const source = buildRecords({
    project: buildProject({ cuttingNotes: "Cut on a single layer" }),
    fittings: [buildFitting({ patternChanges: "Traced view B" })],
    alterations: [buildAlteration()],
  });

  it("stores nothing when the editor is closed", async () => {
    const services = await openCopyPreview(source);
    await pressButton("Continue");

    await pressButton("Close");

    expect(await readStoredProjects(services)).toEqual([source]);
  });

  it("opens the saved copy with the source's changes and cutting notes", async () => {
    await openCopyPreview(source);
    await pressButton("Continue");

    await enterText("Name", "Second dress");
    await pressButton("Save");

    for (const expectedText of [
      "Second dress",
      "Full bust adjustment",
      "Traced view B",
      "Cut on a single layer",
    ]) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it("reports joined pattern notes above the length limit instead of truncating them", async () => {
    const project = buildProject({ basePatternChanges: "x".repeat(20_000) });
    await openCopyPreview({ ...source, project });
    await pressButton("Continue");

    await enterText("Name", "Second dress");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Use at most 20,000 characters. This has 20,014."
    );
  });
});
