import type { ProjectRecords } from "@/domain/journal";
import { patchProject } from "@/domain/projects";
import {
  buildAlteration,
  buildCard,
  buildFabric,
  buildFittingChain,
  buildProject,
  buildRecords,
} from "@test/builders";

import { test } from "./sectionFixture";
import { createSampleJournal } from "../../dev/samples/sampleJournal";

const LONG_NAME =
  "Double-breasted wool melton coat with a storm flap, welt pockets and a half belt";

function createJournal(): ProjectRecords[] {
  const [dress, ...otherProjects] = createSampleJournal();
  const lining = buildFabric({ id: "lining", name: "Silk lining", stretchPct: 5, isPrivate: true });
  const baseAlteration = buildAlteration({
    id: "hem",
    fittingId: null,
    description: "Skirt length",
    area: "hem",
    direction: "add",
    amount: 2,
    amountUnit: "in",
  });
  return [
    {
      ...patchProject(dress, {
        wearerName: "Client A",
        basePatternChanges: "Left off the pockets.",
        fabrics: [...dress.project.fabrics, lining],
      }),
      alterations: [baseAlteration, ...dress.alterations],
      cards: [buildCard(), buildCard({ id: "card-2", audience: "community", language: "zh" })],
    },
    ...otherProjects,
  ];
}

test("projects", async ({ app, t, captureState }) => {
  await app.launchApp();
  await captureState("projects-empty");
  await app.launchApp(createJournal());
  await captureState("projects-filled");
  await app.getControl("searchbox", t("projects.search")).fill("velvet");
  await captureState("projects-no-result");
});

test("project detail", async ({ app, t, captureState, captureSection }) => {
  await app.launchApp(createJournal());
  await app.pressText("Bias-cut skirt");
  await captureState("project-detail-no-fittings");
  await app.goBack();
  await app.pressText("Linen shift dress");
  await captureState("project-detail-wearable");
  await captureSection("project-detail-changes", t("finalNotes.cuttingNotes"));
  await captureSection("project-detail-cards", t("projects.cards.title"));
  await app.pressButton(t("common.moreActions"));
  await app.pressButton(t("projects.deletion.action"));
  await captureState("project-detail-delete-prompt");
});

test("project extremes", async ({ app, t, captureState, captureSection }) => {
  const project = buildProject({
    name: LONG_NAME,
    garmentType: "coat",
    sizeCut: "14, blended to 16 at the hip",
    notes: "Press every seam open. ".repeat(870).slice(0, 20_000),
  });
  await app.launchApp([buildRecords({ project, fittings: buildFittingChain(30) })]);
  await captureState("projects-long-name");
  await app.pressText(LONG_NAME);
  await captureState("project-detail-30-rounds");
  await captureSection("project-detail-long-notes", t("vocabulary.beforeFirstRound"));
});

test("new project editor", async ({ app, t, captureState, captureSection }) => {
  await app.launchApp(createJournal());
  await app.pressButton(t("projects.newProject"));
  await captureState("project-editor-new");
  await app.pressButton("Client A");
  await captureSection("project-editor-known-wearer", t("projects.wearer.title"));

  await app.pressButton(t("projects.fabrics.add"));
  await app.pressButton(t("projects.fabrics.details"));
  await app.enterText(t("projects.fabrics.stretch"), "20-30%");
  // A blur inserts the error and moves the controls below it, so it must precede the next click.
  await app.getControl("textbox", t("projects.fabrics.stretch")).blur();
  const waistLabel = t("vocabulary.measurementLabel.waistGirth");
  await app.pressButton(t("projects.measurements.add", { label: waistLabel }));
  await app.enterText(waistLabel, "78-80");
  await app.pressButton(t("common.save"));
  await captureState("project-editor-name-error");
  await captureSection("project-editor-field-errors", t("projects.fabrics.stretch"));
  await app.pressButton(t("common.close"));
  await captureState("project-editor-discard-prompt");
});

test("existing project editor", async ({ app, t, captureState, captureSection }) => {
  await app.launchApp(createJournal());
  await app.pressText("Linen shift dress");
  await app.pressButton(t("common.moreActions"));
  await app.pressButton(t("projects.editProject"));
  await captureState("project-editor-editing");
  await app.pressText(t("vocabulary.measurementLabel.bustGirth"));
  await captureSection("project-editor-measurements", t("projects.wearer.title"));
  await app.setFlag("storageFull");
  await app.pressButton(t("common.save"));
  await captureState("project-editor-save-failed");
});

test("copy", async ({ app, t, captureState, captureSection }) => {
  async function openCopyPreview(projectName: string): Promise<void> {
    await app.launchApp(createJournal());
    await app.pressText(projectName);
    await app.pressButton(t("common.moreActions"));
    await app.pressButton(t("projectCopy.title"));
  }

  await openCopyPreview("Wool wrap coat");
  await captureState("copy-no-wearable-round-or-changes");
  await openCopyPreview("Linen shift dress");
  await captureState("copy-filled");
  await captureSection("copy-exclusions", t("projectCopy.excluded"));
  await app.pressButton(t("projectCopy.confirm"));
  await captureState("project-editor-from-copy");
});
