import { getSystemLanguage } from "../createI18n";
import { en } from "../en";
import { zh } from "../zh";

function listPlaceholders(section, prefix = "") {
  return Object.entries(section).flatMap(([key, value]) => {
    if (typeof value !== "string") return listPlaceholders(value, `${prefix}${key}.`);
    return key.endsWith("_one") ? [] : [[prefix + key, new Set(value.match(/{{\w+/g))]];
  });
}

it("has the same keys and placeholders in English and Chinese", () => {
  expect(Object.fromEntries(listPlaceholders(zh))).toEqual(
    Object.fromEntries(listPlaceholders(en))
  );
});

it.each([
  [["zh", "en"], "zh"],
  [["fr", "zh"], "zh"],
  [["fr"], "en"],
])("chooses from the system languages %j the language %s", (languageCodes, expectedLanguage) => {
  expect(
    getSystemLanguage(languageCodes.map((languageCode) => ({ languageCode, regionCode: null })))
  ).toBe(expectedLanguage);
});
