export const photos = {
  title: "Photos",
  photoNumber: "Photo {{number}}",
  addPhoto: "Add photo",
  removePhoto: "Remove photo {{number}}",
  missingFile: "Photo missing",
  source: { camera: "Take a photo", library: "Choose from library" },
  denied: {
    camera: "Basteline is not allowed to use the camera. You can allow it in Settings.",
    library: "Basteline is not allowed to open your photos. You can allow it in Settings.",
  },
  unreadable_one: "{{count}} photo could not be read and was left out.",
  unreadable_other: "{{count}} photos could not be read and were left out.",
  pickerFailed: "The camera or photo library did not open. Try again.",
} as const;
