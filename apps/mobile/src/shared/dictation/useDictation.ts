import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState, Keyboard } from "react-native";

import { useServices } from "@/services/DeviceServices";
import type {
  RecognitionFailure,
  RecognitionLocale,
  RecognitionResult,
  RecognitionSession,
  RecognizerStatus,
} from "@/services/speechRecognizer";

import { applyResult, type DictatedText } from "./dictatedText";
import { useRecognizerAccess } from "./useRecognizerAccess";

interface DictationOptions {
  text: string;
  /** Receives interim words too, so that a save or a stored draft at any moment includes them. */
  onChangeText: (text: string) => void;
  /** Turning false ends the session at once and leaves the text as it is. */
  isEnabled: boolean;
}

export interface Dictation {
  status: RecognizerStatus | "listening";
  failure: RecognitionFailure | null;
  /** The number of characters at the end of the text that the recognizer may still revise. */
  interimLength: number;
  startListening: () => Promise<void>;
  stopListening: () => void;
}

/** Appends speech to `text`. The caller must keep the text read-only while the status is "listening". */
export function useDictation({ text, onChangeText, isEnabled }: DictationOptions): Dictation {
  const { speechRecognizer } = useServices();
  const { status, requestAccess } = useRecognizerAccess();
  const [activeLocale, setActiveLocale] = useState<RecognitionLocale | null>(null);
  const [interimLength, setInterimLength] = useState(0);
  const [failure, setFailure] = useState<RecognitionFailure | null>(null);
  const sessionRef = useRef<RecognitionSession>(null);
  if (activeLocale && !isEnabled) setActiveLocale(null);

  const writeResult = useEffectEvent((previous: DictatedText | null, result: RecognitionResult) => {
    const next = applyResult(previous ?? { text, finalLength: text.length }, result);
    onChangeText(next.text);
    setInterimLength(next.text.length - next.finalLength);
    return next;
  });

  useEffect(() => {
    if (!activeLocale) return;
    let isCurrent = true;
    let hasWords = false;
    let dictatedText: DictatedText | null = null;
    const session = speechRecognizer.startSession(activeLocale, (result) => {
      hasWords ||= result.transcript !== "";
      if (isCurrent) dictatedText = writeResult(dictatedText, result);
    });
    sessionRef.current = session;
    void session.outcome.then((outcome) => {
      if (!isCurrent) return;
      // Silence after speech is how a session normally ends by itself.
      setFailure(outcome === "noSpeech" && hasWords ? null : outcome);
      setActiveLocale(null);
    });
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") session.stop();
    });
    return () => {
      isCurrent = false;
      subscription.remove();
      session.stop();
    };
  }, [activeLocale, speechRecognizer]);

  async function startListening(): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    setInterimLength(0);
    try {
      setActiveLocale(await requestAccess());
    } catch {
      setFailure("unknown");
    }
  }

  return {
    status: activeLocale ? "listening" : status,
    failure,
    interimLength,
    startListening,
    stopListening: () => sessionRef.current?.stop(),
  };
}
