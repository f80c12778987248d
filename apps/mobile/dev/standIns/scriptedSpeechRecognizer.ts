import {
  serializeSessions,
  type RecognitionLocale,
  type ResultListener,
  type SpeechRecognizer,
} from "@/services/speechRecognizer";

import { getPreviewFlag } from "../previewSettings";

const WORD_INTERVAL_MS = 220;

/** Sentences, with a bar where an interim result ends. */
const ENGLISH_SCRIPT = ["Sits| well| when| standing.", "I| can| reach| forward| without| pulling"];
const CHINESE_SCRIPT = ["站着|的时候|很|服帖。", "手臂|前伸|也|不再|拉扯"];

export function createScriptedSpeechRecognizer(): SpeechRecognizer {
  return {
    async getStatus() {
      if (getPreviewFlag("recognizerMissing")) return "missing";
      return getPreviewFlag("microphoneDenied") ? "denied" : "ready";
    },
    requestPermission: async () => !getPreviewFlag("microphoneDenied"),
    resolveLocale: async (language) => ({
      languageTag: language,
      isOnDevice: !getPreviewFlag("recognizerOnline"),
    }),
    startSession: serializeSessions(async (locale, onResult, stopSignal) => {
      if (!locale.isOnDevice && getPreviewFlag("offline")) return "network";
      const timer = playScript(locale, onResult);
      await new Promise((resolve) => stopSignal.addEventListener("abort", resolve));
      clearInterval(timer);
      return null;
    }),
  };
}

/** Emits one word at a time. A sentence without a full stop stays interim. */
function playScript(
  { languageTag }: RecognitionLocale,
  onResult: ResultListener
): ReturnType<typeof setInterval> {
  const script = languageTag === "zh" ? CHINESE_SCRIPT : ENGLISH_SCRIPT;
  const transcripts = script.flatMap((sentence) =>
    sentence.split("|").map((_, index, words) => words.slice(0, index + 1).join(""))
  );
  return setInterval(() => {
    const transcript = transcripts.shift();
    if (transcript) onResult({ transcript, isFinal: /[.。]$/.test(transcript) });
  }, WORD_INTERVAL_MS);
}
