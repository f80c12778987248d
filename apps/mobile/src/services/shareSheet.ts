export interface ShareSheet {
  /** Shares files from the cache directory, the only one that Android can share from. */
  shareFiles: (uris: readonly string[], mimeType: string) => Promise<"shared" | "cancelled">;
}
