import fc from "fast-check";
import { PixelRatio } from "react-native";

import { buildPhoto } from "@test/builders";

import { EMPTY_ENTRY, type CardDocument, type CardEntry } from "../cardDocument";
import { CONTENT_WIDTH, EXTENDED_PAGE_HEIGHT, PAGE_WIDTH, toPoints } from "../layout/cardMetrics";
import { paginateCard, type CardPage } from "../layout/paginateCard";
import { arrangePhotoRows } from "../layout/photoRows";

const PROPERTY_OPTIONS = { seed: 7, numRuns: 30 };

function paginateSections(sections: CardDocument["sections"]): CardPage[] {
  const header = { overline: "For my teacher", title: "Linen shift dress", details: ["Round 1"] };
  return paginateCard({ language: "en", header, photos: [], sections });
}

function paginateNote(body: string): CardPage[] {
  return paginateSections([{ title: "Notes", entries: [{ ...EMPTY_ENTRY, body }] }]);
}

function listEntries(pages: CardPage[]): CardEntry[] {
  return pages
    .flatMap((page) => page.blocks)
    .flatMap((block) => (block.type === "entry" ? [block.entry] : []));
}

function joinEntries(entries: CardEntry[]): string {
  return entries.map((entry) => entry.title + entry.body).join("");
}

const entryArbitrary = fc
  .record({
    title: fc.string({ minLength: 1, maxLength: 80, size: "max" }),
    body: fc.oneof(
      fc.lorem({ maxCount: 400 }),
      fc.string({ unit: "binary", maxLength: 600, size: "max" }),
      fc.string({
        unit: fc.constantFrom("\n", " ", "\t", "省", "。", "a"),
        maxLength: 200,
        size: "max",
      })
    ),
    isIndented: fc.boolean(),
  })
  .map((fields) => ({ ...EMPTY_ENTRY, ...fields }));
const sectionsArbitrary = fc.array(
  fc.record({
    title: fc.lorem(),
    entries: fc.array(entryArbitrary, { minLength: 1, maxLength: 5 }),
  }),
  { maxLength: 4 }
);

it("keeps every character, in order", () => {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      const expectedText = joinEntries(sections.flatMap((section) => section.entries));

      expect(joinEntries(listEntries(paginateSections(sections)))).toBe(expectedText);
    }),
    PROPERTY_OPTIONS
  );
});

it("fills no page beyond EXTENDED_PAGE_HEIGHT", () => {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      const heights = paginateSections(sections).map((page) => page.estimatedHeight);

      expect(Math.max(...heights)).toBeLessThanOrEqual(EXTENDED_PAGE_HEIGHT);
    }),
    PROPERTY_OPTIONS
  );
});

it("ends no page with a heading", () => {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      const lastBlockTypes = paginateSections(sections).map((page) => page.blocks.at(-1)?.type);

      expect(lastBlockTypes).not.toContain("heading");
    }),
    PROPERTY_OPTIONS
  );
});

it("repeats the heading of a section that continues on the next page", () => {
  const [, secondPage] = paginateNote("Baste the side seam. ".repeat(200));

  expect(secondPage.blocks[0]).toEqual({ type: "heading", title: "Notes", isContinued: true });
});

it.each([
  [42, 1],
  [60, 2],
])(
  "puts a note of %d lines on %d page(s), avoiding a nearly empty one",
  (lineCount, expectedPageCount) => {
    expect(paginateNote("Baste\n".repeat(lineCount))).toHaveLength(expectedPageCount);
  }
);

it("splits no short section between pages", () => {
  const entries = ["Dart", "Hem", "Seam"].map((title) => ({ ...EMPTY_ENTRY, title }));
  fc.assert(
    fc.property(fc.integer({ min: 30, max: 45 }), (lineCount) => {
      const notes = {
        title: "Notes",
        entries: [{ ...EMPTY_ENTRY, body: "Baste\n".repeat(lineCount) }],
      };

      const pages = paginateSections([notes, { title: "Changes", entries }]);

      expect(listEntries(pages.slice(-1)).slice(-3)).toEqual(entries);
    }),
    PROPERTY_OPTIONS
  );
});

it.each(["armhole ", "👩🏽‍🏫", "省，"])("does not break a page inside %j", (textUnit) => {
  const bodies = listEntries(paginateNote(textUnit.repeat(1500))).map((entry) => entry.body);

  expect(bodies.length).toBeGreaterThan(1);
  expect(bodies.filter((body) => !body.startsWith(textUnit))).toEqual([]);
});

it("pairs portrait photos and gives a landscape photo the full width", () => {
  const photos = [
    buildPhoto({ id: "front" }),
    buildPhoto({ id: "landscape", width: 1200, height: 600 }),
    buildPhoto({ id: "back" }),
  ];

  expect(arrangePhotoRows(photos)).toMatchObject([
    { photos: [{ id: "front" }, { id: "back" }] },
    { photos: [{ id: "landscape" }], height: CONTENT_WIDTH / 2 },
  ]);
});

it.each([1.5, 2, 2.625, 3, 3.5])("lays a page out 1080 px wide at pixel ratio %d", (pixelRatio) => {
  jest.spyOn(PixelRatio, "get").mockReturnValueOnce(pixelRatio);

  expect(toPoints(PAGE_WIDTH) * pixelRatio).toBeCloseTo(1080);
});
