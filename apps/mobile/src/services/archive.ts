export interface Archive {
  extractZip: (zipUri: string, directoryUri: string) => Promise<void>;
}
