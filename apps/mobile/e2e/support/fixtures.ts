import { test as baseTest, expect } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Language } from "@/domain/fields";
import { createI18n } from "@/i18n/createI18n";

import { AppDriver } from "./AppDriver";
import { captureState } from "./captureState";

interface Fixtures {
  app: AppDriver;
  language: Language;
  /** Translates into the language of the Playwright project. */
  t: TFunction;
  captureState: (name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  async app({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    const app = new AppDriver(page);
    await app.setProviderMode("normal");
    await provide(app);
    expect(pageErrors).toEqual([]);
  },
  language: ({ locale }, provide) => provide(locale === "zh-CN" ? "zh" : "en"),
  t: ({ language }, provide) => provide(createI18n(language).t),
  captureState: ({ page, language }, provide) =>
    provide((name) => captureState(page, language, name)),
});

export { expect };
