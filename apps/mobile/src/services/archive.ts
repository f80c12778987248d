export interface ZipEntry {
  path: string;
  /** The uncompressed size in bytes. */
  size: number;
  isEncrypted: boolean;
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** ZIP files, streamed between files without passing through JavaScript memory. */
export interface Archive {
  /** Stores the directory's content uncompressed. zipUri must not exist, and its directory must. */
  createZip: (directoryUri: string, zipUri: string, signal: AbortSignal) => Promise<void>;
  listZipEntries: (zipUri: string) => Promise<ZipEntry[]>;
  extractZip: (zipUri: string, directoryUri: string, onProgress: ProgressListener) => Promise<void>;
}
