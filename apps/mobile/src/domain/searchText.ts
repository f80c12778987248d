/** Letters that Unicode does not decompose, and punctuation that phone keyboards substitute. */
const CHARACTER_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_EQUIVALENTS).join("")}]`, "g");

/** Removes the differences that search ignores: case, accents and character width. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, (character) => CHARACTER_EQUIVALENTS[character] ?? character);
}

/** Returns a predicate that accepts normalized text containing every word of the query. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
