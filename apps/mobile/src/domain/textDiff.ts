import { diffArrays, type ChangeObject } from "diff";

/**
 * A token with the white space before it: a word, a length such as 1.5 or 5/8″, a punctuation mark
 * or one Chinese character. Chinese has no spaces, and Hermes has no Intl.Segmenter to find words.
 */
const TOKEN_PATTERN = /\s*(?:(?:[^\s.,;:!?()\u2e80-\u9fff\uff00-\uffef]|[.,](?=\d))+|\S)/g;

/** Diffing is quadratic in the edit length. Texts that differ by more tokens count as rewritten. */
const MAX_EDIT_LENGTH = 400;

export interface TextSegment {
  text: string;
  isChanged: boolean;
}

/** Each side's segments join to its own text, trimmed. */
export interface TextDiff {
  before: TextSegment[];
  after: TextSegment[];
}

type TokenChange = Omit<ChangeObject<unknown>, "value">;

/** Compares two texts word by word, ignoring differences in white space. */
export function diffText(beforeText: string, afterText: string): TextDiff {
  const beforeTokens = tokenizeText(beforeText);
  const afterTokens = tokenizeText(afterText);
  const changes: TokenChange[] = diffArrays(
    beforeTokens.map((token) => token.trim()),
    afterTokens.map((token) => token.trim()),
    { maxEditLength: MAX_EDIT_LENGTH }
  ) ?? [
    { count: beforeTokens.length, removed: true, added: false },
    { count: afterTokens.length, removed: false, added: true },
  ];
  return {
    before: listSegments(
      beforeTokens,
      changes.filter((change) => !change.added)
    ),
    after: listSegments(
      afterTokens,
      changes.filter((change) => !change.removed)
    ),
  };
}

function tokenizeText(text: string): string[] {
  return text.trim().match(TOKEN_PATTERN) ?? [];
}

function listSegments(tokens: readonly string[], changes: readonly TokenChange[]): TextSegment[] {
  const remainingTokens = [...tokens];
  return changes
    .filter(({ count }) => count > 0)
    .map(({ count, added, removed }) => ({
      text: remainingTokens.splice(0, count).join(""),
      isChanged: added || removed,
    }));
}
