/** A cache directory for the images that the map draws. */
export interface ImageFileStore {
  /** Returns a URI that an image view can load. */
  writeImage: (fileName: string, bytes: Uint8Array) => string;
}
