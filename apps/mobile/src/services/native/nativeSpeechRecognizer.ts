import {
  ExpoSpeechRecognitionModule as SpeechModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from "expo-speech-recognition";
import { Platform } from "react-native";

import {
  serializeSessions,
  type RecognitionFailure,
  type RecognitionLocale,
  type RecognizerStatus,
  type ResultListener,
  type SpeechRecognizer,
} from "../speechRecognizer";
import { resolveNativeSpeechLocale } from "./nativeSpeechLocale";

const ANDROID_13_API_LEVEL = 33;
const END_EVENT_TIMEOUT_MS = 2000;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  "no-speech": "noSpeech",
  "speech-timeout": "noSpeech",
  network: "network",
  "language-not-supported": "unavailable",
  "service-not-allowed": "unavailable",
  "not-allowed": "unavailable",
};

export function createNativeSpeechRecognizer(): SpeechRecognizer {
  return {
    getStatus,
    requestPermission: async () => (await SpeechModule.requestPermissionsAsync()).granted,
    resolveLocale: resolveNativeSpeechLocale,
    startSession: serializeSessions(runSession),
  };
}

async function getStatus(): Promise<RecognizerStatus> {
  if (!SpeechModule.isRecognitionAvailable()) return "missing";
  const { granted, canAskAgain } = await SpeechModule.getPermissionsAsync();
  if (granted) return "ready";
  // Android also reports an expired "Only this time" grant as denied, but can ask again.
  return canAskAgain ? "undetermined" : "denied";
}

function runSession(
  locale: RecognitionLocale,
  onResult: ResultListener,
  stopSignal: AbortSignal
): Promise<RecognitionFailure | null> {
  return new Promise((resolve) => {
    let failure: RecognitionFailure | null = null;
    let abortTimer: ReturnType<typeof setTimeout> | undefined;

    // Only abort() always emits "end": stop() waits for the recognizer, and one iOS error omits it.
    function scheduleAbort(): void {
      abortTimer ??= setTimeout(() => SpeechModule.abort(), END_EVENT_TIMEOUT_MS);
    }
    function stopListening(): void {
      scheduleAbort();
      SpeechModule.stop();
    }

    const subscriptions = [
      SpeechModule.addListener("result", ({ results, isFinal }) =>
        onResult({ transcript: results[0]?.transcript.trim() ?? "", isFinal })
      ),
      SpeechModule.addListener("nomatch", () => onResult({ transcript: "", isFinal: true })),
      SpeechModule.addListener("error", ({ error }) => {
        // Both platforms report a stop during silence as an error.
        if (!stopSignal.aborted) failure ??= FAILURES[error] ?? "unknown";
        scheduleAbort();
      }),
      SpeechModule.addListener("end", () => {
        clearTimeout(abortTimer);
        stopSignal.removeEventListener("abort", stopListening);
        for (const subscription of subscriptions) subscription.remove();
        resolve(failure);
      }),
    ];
    stopSignal.addEventListener("abort", stopListening);
    SpeechModule.start(createOptions(locale));
  });
}

function createOptions({
  languageTag,
  isOnDevice,
}: RecognitionLocale): ExpoSpeechRecognitionOptions {
  return {
    lang: languageTag,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: "dictation",
    continuous: Platform.OS !== "android" || Platform.Version >= ANDROID_13_API_LEVEL,
    // iOS applies the flag wherever the locale supports it, so audio stays local even after consent.
    requiresOnDeviceRecognition: isOnDevice || Platform.OS === "ios",
  };
}
