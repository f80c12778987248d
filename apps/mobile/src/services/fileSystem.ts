export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

export interface FileEntry {
  name: string;
  uri: string;
}

/** Files addressed by URI. Directory URIs end with a slash. */
export interface FileSystem {
  documentDirectoryUri: string;
  cacheDirectoryUri: string;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Reads at most byteCount bytes without loading the rest of the file. */
  readLeadingBytes: (uri: string, byteCount: number) => Promise<Uint8Array>;
  /** Android keeps a byte order mark, and iOS rejects a file that is not text. */
  readText: (uri: string) => Promise<string>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile: (uri: string, content: Uint8Array | string) => Promise<void>;
  /** Creates missing parent directories of destinationUri. */
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Like copyFile, but a rename: it takes no space and leaves no partial file. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize: (uri: string) => Promise<number | null>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => Promise<void>;
  /** Returns an empty list if the directory does not exist. */
  listDirectory: (uri: string) => Promise<DirectoryEntry[]>;
  /** Returns the files at every depth, or an empty list if the directory does not exist. */
  listFilesRecursively: (uri: string) => Promise<FileEntry[]>;
  /** Deletes the directory with its content. Does nothing if it does not exist. */
  deleteDirectory: (uri: string) => Promise<void>;
  /** Deletes the decoded images and temporary files that libraries keep in their own locations. */
  clearLibraryCaches: () => Promise<void>;
  getAvailableBytes: () => Promise<number>;
  /** Returns the file in the form that FormData accepts on this platform. */
  createFormPart: (uri: string) => Blob;
}
