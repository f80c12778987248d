export type PhotoSource = "camera" | "library";

/** A cancelled picker gives an empty list of URIs. */
export type PickImagesResult = { status: "granted"; uris: string[] } | { status: "denied" };

export interface ImagePicker {
  /** Asks for the source's permission and opens it. The files are copies in the cache directory. */
  pickImages: (source: PhotoSource) => Promise<PickImagesResult>;
  /** Returns the images of a picker that outlived the app's process, as happens on Android. */
  getPendingImageUris: () => Promise<string[]>;
}
