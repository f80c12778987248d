import { createSearchMatcher, normalizeSearchText } from "../searchText";

it.each([
  ["case", "LINEN", "Linen dress"],
  ["an accent in the text", "crepe", "Crêpe blouse"],
  ["an accent in the query", "crêpe", "Crepe blouse"],
  ["a stroked letter", "rod", "Rød kjole"],
  ["a sharp s", "grosse", "Größe 40"],
  ["full-width characters", "Ｍ７９６９", "M7969"],
  ["a curly apostrophe", "mccall’s", "McCall's 7969"],
  ["a dash", "14-16", "Size 14–16"],
  ["word order and extra spaces", " dress  linen ", "Linen shift dress"],
  ["an ideographic space", "亚麻\u3000裙", "亚麻直身连衣裙"],
])("ignores %s", (_difference, query, text) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(true);
});

it("matches any text with a blank query", () => {
  expect(createSearchMatcher("  ")("linen dress")).toBe(true);
});

it("requires every word of the query", () => {
  expect(createSearchMatcher("linen coat")("linen dress")).toBe(false);
});

it("reads regular expression syntax as plain text", () => {
  expect(createSearchMatcher("(.*")("linen dress")).toBe(false);
});
