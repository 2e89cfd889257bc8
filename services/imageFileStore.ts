/** A cache directory for the images that the map draws. The system can empty it at any time. */
export interface ImageFileStore {
  /** Writes a PNG file and returns its URI. No URI is used twice, because image loaders cache by URI. */
  writeImage: (png: ArrayBuffer) => string;
  hasImage: (uri: string) => boolean;
  /** Does nothing when the file is missing. */
  deleteImage: (uri: string) => void;
  deleteAllImages: () => void;
}
