export interface ImageConverter {
  /** Decodes any format that the phone can read and returns the URI of an upright JPEG in the cache. */
  convertToJpeg: (uri: string, maxLongEdge: number) => Promise<string>;
}
