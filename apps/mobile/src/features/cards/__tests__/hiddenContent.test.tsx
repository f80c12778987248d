import { render } from "@testing-library/react-native";
import fc from "fast-check";

import type { CardSettings } from "@/domain/cardSettings";
import { cardSchema } from "@/domain/schemas/card";
import { ServicesContext } from "@/services/DeviceServices";
import {
  buildAlteration,
  buildFabric,
  buildFitting,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";
import { createFakeServices } from "@test/createFakeServices";

import { createCardOutput } from "../cardOutput";
import { PageView } from "../components/page/PageView";

// Every text in the records is a token of the form TOKEN<name>, so any output shows what it reveals.
const TOKEN = /(?<=TOKEN)[a-z]+/gi;

const records = buildRecords({
  project: buildProject({
    name: "TOKENprojectName",
    wearerName: "TOKENwearerName",
    garmentType: "TOKENgarmentType",
    patternSource: "TOKENpatternSource",
    sizeCut: "TOKENsizeCut",
    notes: "TOKENprojectNotes",
    basePatternChanges: "TOKENbasePatternChanges",
    finalFitNotes: "TOKENfinalFitNotes",
    cuttingNotes: "TOKENcuttingNotes",
    measurements: [{ id: "waist", label: "TOKENmeasurement", value: 76, unit: "cm" }],
    fabrics: [
      buildFabric({ id: "public", name: "TOKENfabricName", fiber: "TOKENfiber" }),
      buildFabric({
        id: "private",
        name: "TOKENprivateName",
        fiber: "TOKENprivateFiber",
        isPrivate: true,
      }),
    ],
  }),
  fittings: [
    buildFitting({
      fabricId: "public",
      notes: "TOKENfittingNotes",
      patternChanges: "TOKENpatternChanges",
    }),
    buildFitting({ id: "fitting-2", round: 2, notes: "TOKENotherRoundNotes" }),
  ],
  photos: ["front", "back"].map((id) =>
    buildPhoto({
      id,
      fileUri: `TOKEN${id}File.jpg`,
      originalFileUri: `TOKEN${id}Original.jpg`,
      markers: [{ id, n: 1, x: 0.5, y: 0.5, label: `TOKEN${id}Label` }],
    })
  ),
  issues: (["open", "wontfix"] as const).map((status) =>
    buildIssue({
      id: status,
      status,
      title: `TOKEN${status}Title`,
      description: `TOKEN${status}Description`,
    })
  ),
  alterations: ["dart", "hem"].map((id) => buildAlteration({ id, description: `TOKEN${id}` })),
  reviews: [
    buildReview({
      evidence: ["TOKENevidence"],
      plans: ["TOKENplan"],
      fabricNotes: ["TOKENfabricNote", "TOKENprivateNote on TOKENprivateFiber"],
    }),
  ],
});

const settingsArbitrary: fc.Arbitrary<CardSettings> = fc.record({
  fittingId: fc.constant("fitting-1"),
  language: fc.constantFrom(...cardSchema.shape.language.options),
  audience: fc.constantFrom(...cardSchema.shape.audience.options),
  amountDisplay: fc.constantFrom(...cardSchema.shape.amountDisplay.options),
  issueIds: fc.subarray(["open", "wontfix"]),
  alterationIds: fc.subarray(["dart", "hem"]),
  photoIds: fc.subarray(["front", "back"]),
  hideFabric: fc.boolean(),
  hidePrivate: fc.boolean(),
  includePatternNotes: fc.boolean(),
});
const PROPERTY_OPTIONS = { seed: 7, numRuns: 100 };

function listAllowedTextTokens(settings: CardSettings): string[] {
  const issueTokens = settings.issueIds.flatMap((id) => [`${id}Title`, `${id}Description`]);
  const tokensByAudience = {
    teacher: ["projectName", "patternSource", "sizeCut", ...issueTokens],
    customer: [
      "projectName",
      "wearerName",
      ...issueTokens.filter((token) => token === "openTitle"),
    ],
    community: ["patternSource", "sizeCut"],
    personal: ["projectName", "wearerName", "patternSource", "sizeCut", ...issueTokens],
  };
  return [
    "garmentType",
    ...tokensByAudience[settings.audience],
    ...settings.alterationIds,
    ...(settings.hideFabric ? [] : ["fabricName", "fiber", "fabricNote"]),
    ...(settings.hidePrivate ? [] : ["projectNotes", "fittingNotes"]),
    ...(settings.includePatternNotes && settings.audience !== "customer"
      ? ["basePatternChanges", "patternChanges"]
      : []),
  ];
}

it("puts exactly the allowed content into the text", () => {
  fc.assert(
    fc.property(settingsArbitrary, (settings) => {
      const { text } = createCardOutput(records, settings);

      expect(new Set(text.match(TOKEN))).toEqual(new Set(listAllowedTextTokens(settings)));
    }),
    PROPERTY_OPTIONS
  );
});

it("puts exactly the allowed content and the selected photos on the rendered pages", () => {
  const services = createFakeServices();
  fc.assert(
    fc.property(settingsArbitrary, (settings) => {
      const photoTokens = settings.photoIds.flatMap((id) => [`${id}File`, `${id}Label`]);

      const { toJSON } = render(
        <ServicesContext value={services}>
          {createCardOutput(records, settings).pages.map((page) => (
            <PageView key={page.number} page={page} />
          ))}
        </ServicesContext>
      );

      expect(new Set(JSON.stringify(toJSON()).match(TOKEN))).toEqual(
        new Set([...listAllowedTextTokens(settings), ...photoTokens])
      );
    }),
    PROPERTY_OPTIONS
  );
});
