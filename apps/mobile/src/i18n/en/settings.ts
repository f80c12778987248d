export const settings = {
  title: "Settings",
  version: "Version {{version}}",
  quota: {
    section: "AI reviews",
    remaining: "{{remaining}} of {{limit}} left today",
    reset: "Resets at {{time}} · Includes AI compare",
    loading: "Checking today’s reviews…",
    unknownTitle: "Count unavailable",
    unknownMessage: "No connection to the review service.",
  },
  preferences: {
    section: "Preferences",
    language: "Language",
    languages: { system: "System", en: "English", zh: "中文" },
    unit: "Preferred unit",
    unitHint: "For new amounts and measurements. Saved ones stay as you entered them.",
    units: { cm: "Centimetres", in: "Inches" },
    onlineDictation: "Online dictation",
    onlineDictationHint:
      "If this phone cannot transcribe by itself, let it send your voice to its speech service.",
  },
  journal: {
    section: "Your journal",
    lastBackup: "Last backup: {{date}}",
    neverBackedUp: "Not backed up yet",
    restoreHint: "Adds only what is missing",
    exportJson: "Export JSON",
    exportHint: "Every record, no photos",
  },
  quarantine: {
    title: "Unreadable journal",
    hint: "Set aside when you restored a backup",
    delete: "Delete unreadable journal",
    confirmTitle: "Delete the unreadable journal?",
    confirmMessage:
      "Its records and photos can no longer be repaired. Your current projects are not affected.",
  },
  notice: {
    title: "AI data notice",
    hint: "What is sent and kept",
    headline: "Nothing goes to the AI until you tap Send",
    summary: "There is no account. Your journal is stored on this phone, not on our server.",
    sent: {
      title: "What is sent",
      selection:
        "Only the details and photos you tick for a review or a comparison, with your language and unit.",
      photos:
        "Photos are sent at 1,568 pixels or less, with your face boxes applied and no location or camera data. Kept originals are never sent.",
      excluded: "The wearer’s name and fabrics marked private are never included.",
    },
    recipient: {
      title: "Who receives it",
      provider: "Our server passes your selection to {{providerName}}, an outside AI service.",
      unknownProvider:
        "Our server passes your selection to an outside AI service. Its name appears here when you are online.",
      terms: "That service’s own terms decide how long it keeps your selection and how it uses it.",
    },
    server: {
      title: "What our server keeps",
      counter: "A count of your reviews under a random ID, for two days, to apply the daily limit.",
      content:
        "It stores no photos, notes or results. Its logs hold none of them, nor your ID or network address.",
    },
    phoneBackup: {
      title: "Your phone’s own backup",
      ios: "On iPhone, iCloud and computer backups include your journal and all its photos, kept originals too.",
      android:
        "On Android, Basteline is left out of the cloud backup. Use “Back up with photos” to keep a copy.",
    },
  },
} as const;
