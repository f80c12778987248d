export interface PhotoLibrary {
  /** Asks for add-only permission and saves the image files. */
  saveImages: (uris: readonly string[]) => Promise<"saved" | "denied">;
}
