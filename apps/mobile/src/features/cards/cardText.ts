import type { Language } from "@/domain/fields";

import type { CardDocument, CardEntry } from "./cardDocument";

const PUNCTUATION: Record<Language, { colon: string; opening: string; closing: string }> = {
  en: { colon: ": ", opening: " (", closing: ")" },
  zh: { colon: "：", opening: "（", closing: "）" },
};

/** Returns plain text for a chat or a forum. It has no photos, so it has no marker numbers. */
export function formatCardText({ language, header, sections }: CardDocument): string {
  const paragraphs = [
    [header.title, ...header.details],
    ...sections.map(({ title, entries }) => [
      title,
      ...entries.map((entry) => formatEntry(entry, language)),
    ]),
  ];
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n");
}

function formatEntry({ title, amount, detail, body }: CardEntry, language: Language): string {
  if (title === "") return body;
  const { colon, opening, closing } = PUNCTUATION[language];
  return [
    `- ${title}`,
    amount && colon + amount,
    detail && opening + detail + closing,
    body && `\n${body.replace(/^(?=.)/gm, "  ")}`,
  ].join("");
}
