import type { Language } from "@/domain/fields";

/** "undetermined" means that only requestPermission can tell whether the microphone may be used. */
export type RecognizerStatus = "ready" | "undetermined" | "denied" | "missing";

export type RecognitionFailure = "noSpeech" | "network" | "unavailable" | "unknown";

export interface RecognitionLocale {
  languageTag: string;
  /** True only if the platform guarantees that audio in this locale stays on the phone. */
  isOnDevice: boolean;
}

export interface RecognitionResult {
  /** The whole current segment, replacing its earlier results. Empty if there is nothing new. */
  transcript: string;
  /** A final result closes the segment; the next result starts another. */
  isFinal: boolean;
}

export type ResultListener = (result: RecognitionResult) => void;

export interface RecognitionSession {
  /** Closes the microphone. Results for the audio so far can still arrive until `outcome` resolves. */
  stop: () => void;
  /** Resolves when the session has ended, to null unless it failed. */
  outcome: Promise<RecognitionFailure | null>;
}

export interface SpeechRecognizer {
  getStatus: () => Promise<RecognizerStatus>;
  /** Asks for the microphone and speech permissions, and resolves to whether both are granted. */
  requestPermission: () => Promise<boolean>;
  resolveLocale: (language: Language) => Promise<RecognitionLocale>;
  /** Stops any other session first. A locale that is not on-device requires the user's consent. */
  startSession: (locale: RecognitionLocale, onResult: ResultListener) => RecognitionSession;
}

export type RunSession = (
  locale: RecognitionLocale,
  onResult: ResultListener,
  stopSignal: AbortSignal
) => RecognitionSession["outcome"];

/** Starts each session after the previous one has ended, because recognizer events carry no session ID. */
export function serializeSessions(runSession: RunSession): SpeechRecognizer["startSession"] {
  let latestSession: RecognitionSession | undefined;
  return (locale, onResult) => {
    const controller = new AbortController();
    latestSession?.stop();
    latestSession = {
      stop: () => controller.abort(),
      outcome: Promise.resolve(latestSession?.outcome).then(() =>
        controller.signal.aborted ? null : runSession(locale, onResult, controller.signal)
      ),
    };
    return latestSession;
  };
}
