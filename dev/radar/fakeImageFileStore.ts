import type {ImageFileStore} from 'services/imageFileStore';

export interface FakeImageFileStore extends ImageFileStore {
  /** The size of each file in bytes, by URI. */
  fileSizes: Map<string, number>;
}

/** Each file is a data URI. */
export function createFakeImageFileStore(): FakeImageFileStore {
  const fileSizes = new Map<string, number>();
  let writeCount = 0;
  return {
    fileSizes,
    writeImage: png => {
      writeCount += 1;
      const base64 = btoa(Array.from(new Uint8Array(png), byte => String.fromCharCode(byte)).join(''));
      const uri = `data:image/png;name=${writeCount};base64,${base64}`;
      fileSizes.set(uri, png.byteLength);
      return uri;
    },
    hasImage: uri => fileSizes.has(uri),
    deleteImage: uri => fileSizes.delete(uri),
    deleteAllImages: () => fileSizes.clear(),
  };
}
