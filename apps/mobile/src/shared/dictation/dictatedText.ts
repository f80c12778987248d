import type { RecognitionResult } from "@/services/speechRecognizer";

/** White space, Chinese characters and full-width punctuation, beside which no space is added. */
const SELF_SEPARATING_CHARACTER = /[\s\u3000-\u9fff\uff00-\uffef]/;

export interface DictatedText {
  text: string;
  /** The length of the typed and final text. What follows is interim, and the next result replaces it. */
  finalLength: number;
}

export function applyResult(
  previous: DictatedText,
  { transcript, isFinal }: RecognitionResult
): DictatedText {
  const text =
    transcript === ""
      ? previous.text
      : appendTranscript(previous.text.slice(0, previous.finalLength), transcript);
  return { text, finalLength: isFinal ? text.length : previous.finalLength };
}

function appendTranscript(text: string, transcript: string): string {
  const boundary = text.slice(-1) + transcript.slice(0, 1);
  const needsSpace = text !== "" && !SELF_SEPARATING_CHARACTER.test(boundary);
  return needsSpace ? `${text} ${transcript}` : text + transcript;
}
