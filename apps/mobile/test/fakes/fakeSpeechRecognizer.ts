import {
  serializeSessions,
  type RecognitionFailure,
  type RecognitionLocale,
  type ResultListener,
  type SpeechRecognizer,
} from "@/services/speechRecognizer";

interface FakeSession {
  locale: RecognitionLocale;
  emitResult: ResultListener;
  end: (failure: RecognitionFailure | null) => void;
}

/** An on-device recognizer that grants permission. A test emits results through `activeSession`. */
export function createFakeSpeechRecognizer() {
  const recognizer: SpeechRecognizer & { activeSession: FakeSession | null } = {
    activeSession: null,
    getStatus: async () => "undetermined",
    requestPermission: async () => true,
    resolveLocale: async (language) => ({ languageTag: language, isOnDevice: true }),
    startSession: serializeSessions(async (locale, emitResult, stopSignal) => {
      const failure = await new Promise<RecognitionFailure | null>((end) => {
        recognizer.activeSession = { locale, emitResult, end };
        stopSignal.addEventListener("abort", () => end(null));
      });
      recognizer.activeSession = null;
      return failure;
    }),
  };
  return recognizer;
}
