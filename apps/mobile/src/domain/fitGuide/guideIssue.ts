import { languageSchema, type Language } from "../fields";
import { findGuideEntry } from "./guideEntries";
import type { Issue } from "../schemas/issue";

type IssueText = Pick<Issue, "title" | "area" | "description">;

const TEST_LABELS: Record<Language, string> = { en: "Test to try: ", zh: "验证方法：" };

/** Returns the text that prefills an issue. It names the test to try, not a change. */
export function getGuideIssueText(
  entryId: string | null,
  language: Language
): IssueText | undefined {
  const entry = findGuideEntry(entryId);
  if (!entry) return undefined;
  const { title, symptom, test } = entry.text[language];
  return { title, area: entry.area, description: `${symptom}\n${TEST_LABELS[language]}${test}` };
}

/** Translates the title and the description of an issue from the guide, unless the user edited them. */
export function localizeGuideIssue(issue: Issue, language: Language): Issue {
  const translation = getGuideIssueText(issue.guideEntryId, language);
  if (!translation) return issue;
  const guideTexts = languageSchema.options.map((sourceLanguage) =>
    getGuideIssueText(issue.guideEntryId, sourceLanguage)
  );
  const localizeField = (field: "title" | "description"): string =>
    guideTexts.some((text) => text?.[field] === issue[field]) ? translation[field] : issue[field];
  return { ...issue, title: localizeField("title"), description: localizeField("description") };
}
