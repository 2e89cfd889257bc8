import type {ImageFileStore} from 'services/imageFileStore';

export type FakeImageFileStore = ImageFileStore;

export function createFakeImageFileStore(): FakeImageFileStore {
  return {writeImage: fileName => fileName};
}
