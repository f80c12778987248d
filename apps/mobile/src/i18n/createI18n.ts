// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { languageSchema, type Language } from "@/domain/fields";
import { isListKey } from "@/domain/vocabulary";
import type { SystemLocale } from "@/services/systemSettings";

import { en } from "./en";
import { zh } from "./zh";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, zh: { translation: zh } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the first of the user's system languages that the app offers, or English. */
export function getSystemLanguage(locales: readonly SystemLocale[]): Language {
  const languageCodes = locales.map((locale) => locale.languageCode ?? "");
  return languageCodes.find((code) => isListKey(languageSchema.options, code)) ?? "en";
}
