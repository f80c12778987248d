/** The file is not an image that the phone can decode. */
export class UnreadableImageError extends Error {}

export interface ImageConverter {
  /**
   * Decodes any format that the phone can read and returns the URI of an upright JPEG or PNG in the
   * cache. Rejects with an UnreadableImageError if decoding fails.
   */
  normalizeImage: (uri: string, maxLongEdge: number) => Promise<string>;
}
