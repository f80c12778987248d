export const validation = {
  required: "Fill this in to save.",
  invalid: "Check this value.",
  tooLong: "Use at most {{maximum, number}} characters. This has {{length, number}}.",
  length: {
    invalid: "Enter a length such as 1.5 cm or 1 1/4″.",
    ambiguousRange: "That is a range. Enter a single length.",
    ambiguousFraction:
      "That fraction can be read two ways. Put a space after the whole number, as in 2 1/2.",
    ambiguousSeparator: "The comma could mark decimals or thousands. Write 1.25 or 1250.",
    ambiguousUnit: "寸 can mean a Chinese cun or an inch. Use cm or in.",
    notPositive: "Enter a length above zero.",
  },
} as const;
