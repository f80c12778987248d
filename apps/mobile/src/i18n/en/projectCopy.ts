export const projectCopy = {
  title: "Copy to new project",
  screenTitle: "Copy project",
  confirm: "Continue",
  basis: {
    wearable:
      "The copy takes the pattern as it stands after round {{round}}, your wearable version.",
    latest:
      "No round is marked wearable, so the copy takes the pattern as it stands after round {{round}}, the latest.",
    noFittings: "There are no fittings yet, so the copy takes the pattern as you started it.",
  },
  chooseRound: "Choose a round",
  changeRound: "Change the round",
  included: "To be copied",
  notSet: "Not set",
  noChanges: "No changes. The copy starts from the pattern as it came.",
  excluded: "Not copied",
  excludedLabel: "Not copied: {{item}}",
  exclusion: {
    photos: "Photos",
    measurements: "Measurements",
    notes: "Notes and final fit notes",
    wearer: "Wearer’s name",
    privateFabrics: "Private fabrics",
    fittings: "Fittings, issues, reviews and cards",
    cancelledChanges_other: "{{count}} changes that cancel each other out",
    otherChanges_one: "{{count}} change from a later or separate round",
    otherChanges_other: "{{count}} changes from later or separate rounds",
  },
  namePlaceholder: "Name the copy",
  editorNotice:
    "Starts from the pattern of “{{name}}”, with any changes and cutting notes. Nothing is stored until you save.",
} as const;
