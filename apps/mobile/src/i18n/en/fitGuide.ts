export const fitGuide = {
  title: "Fit guide",
  search: "Search the guide",
  allAreas: "All",
  noResult: {
    title: "No matching problems",
    message: "Describe what you see, such as “gapes” or “folds”, or try a term like FBA.",
    showAll: "Show all problems",
  },
  entry: {
    symptom: "What you see",
    cause: "Likely cause",
    test: "Test it on the muslin",
    change: "If the test helps",
    startingAmount: "Start with",
    amountCaveat: "If the muslin shows a different amount, use that.",
    confusedWith: "Often confused with",
    addToThisFitting: "Add to this fitting",
    addToFitting: "Add to a fitting",
    chooseFitting: "Add to which fitting?",
  },
  legend: { problem: "The problem", target: "Where it belongs" },
} as const;
