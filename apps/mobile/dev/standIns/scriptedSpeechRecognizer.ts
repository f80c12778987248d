import type { SpeechRecognizer } from "@/services/speechRecognizer";

import { getPreviewFlag } from "../previewSettings";

export function createScriptedSpeechRecognizer(): SpeechRecognizer {
  return { isAvailable: () => !getPreviewFlag("recognizerMissing") };
}
