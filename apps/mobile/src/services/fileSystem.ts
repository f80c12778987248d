export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/** Files addressed by URI. Directory URIs end with a slash. */
export interface FileSystem {
  documentDirectoryUri: string;
  cacheDirectoryUri: string;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile: (uri: string, content: Uint8Array | string) => Promise<void>;
  /** Creates missing parent directories of destinationUri. */
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize: (uri: string) => Promise<number | null>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => Promise<void>;
  /** Returns an empty list if the directory does not exist. */
  listDirectory: (uri: string) => Promise<DirectoryEntry[]>;
  /** Deletes the directory with its content. Does nothing if it does not exist. */
  deleteDirectory: (uri: string) => Promise<void>;
  getAvailableBytes: () => Promise<number>;
  /** Returns the file in the form that FormData accepts on this platform. */
  createFormPart: (uri: string) => Blob;
}
