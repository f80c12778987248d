import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";

import type { Language } from "@/domain/fields";

import { createI18n } from "./createI18n";
import { createFormatters, type Formatters } from "./formatters";

const FormattersContext = createContext<Formatters | null>(null);

/** Sets the language of useTranslation and useFormatters for its subtree. */
export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(() => createFormatters(i18n.t, language), [i18n, language]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error("useFormatters requires a LanguageProvider");
  return formatters;
}
