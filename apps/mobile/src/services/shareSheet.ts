export interface ShareSheet {
  /**
   * Shares files from the cache directory, the only one that Android can share from. Only iOS reports
   * "cancelled". On Android the receiving app may read the files after the promise has resolved.
   */
  shareFiles: (
    uris: readonly string[],
    mimeType: string
  ) => Promise<"shared" | "cancelled" | "unknown">;
}
