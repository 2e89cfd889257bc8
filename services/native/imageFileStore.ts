import {Directory, File, Paths} from 'expo-file-system';

import type {ImageFileStore} from 'services/imageFileStore';
import {createId} from 'utils/id';

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function createNativeImageFileStore(): ImageFileStore {
  const directory = new Directory(Paths.cache, 'radar');
  return {
    writeImage: png => {
      directory.create({idempotent: true, intermediates: true});
      // The name is random because the iOS overlay writes each URI to the system log.
      const file = new File(directory, `${createId()}.png`);
      file.writeSync(png);
      return file.uri;
    },
    hasImage: uri => new File(uri).exists,
    deleteImage: uri => deleteIfPresent(new File(uri)),
    deleteAllImages: () => deleteIfPresent(directory),
  };
}
