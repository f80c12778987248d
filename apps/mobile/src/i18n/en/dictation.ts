export const dictation = {
  start: "Dictate: {{fieldLabel}}",
  stop: "Stop dictating",
  listening: "Listening…",
  hint: {
    denied: "To dictate, allow the microphone and speech recognition.",
    missing: "Speech recognition is not available on this phone. Your keyboard may offer its own.",
  },
  failure: {
    noSpeech: "Nothing was heard. Tap the microphone and try again.",
    network: "The speech service could not be reached. Check your connection and try again.",
    unavailable: "This phone cannot take dictation in English. Check its voice input settings.",
    unknown: "Dictation stopped. Tap the microphone to continue.",
  },
  online: {
    title: "Allow online dictation?",
    message:
      "To turn speech into text, this phone may send what you say to its online speech service, such as Apple’s or Google’s. Basteline keeps only the text.",
    confirm: "Allow",
    cancel: "Not now",
  },
} as const;
