export const fittings = {
  patternChanges: "Pattern changes before this round",
  notes: "Notes",
  editor: {
    date: "Date",
    follows: "Follows",
    noPreviousRound: "No earlier round",
    patternChangesPlaceholder: "Anything you changed since the last try-on",
    notesPlaceholder: "How does it look, feel and move?",
    draftRestored: "Basteline closed before you saved. Your draft is back.",
    saved: "Fitting saved",
  },
  detail: {
    editFitting: "Edit fitting",
    requestReview: "Request review",
    followUp: "Follow-up",
    issues: "Issues",
  },
} as const;
