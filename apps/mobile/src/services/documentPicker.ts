export interface DocumentPicker {
  /** Returns the URI of a copy of the chosen file in the cache directory, or null if cancelled. */
  pickDocument: () => Promise<string | null>;
}
