import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import type { SpeechRecognizer } from "../speechRecognizer";

export function createNativeSpeechRecognizer(): SpeechRecognizer {
  return { isAvailable: () => ExpoSpeechRecognitionModule.isRecognitionAvailable() };
}
