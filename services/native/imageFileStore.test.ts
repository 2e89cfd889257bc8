import {createNativeImageFileStore} from 'services/native/imageFileStore';

const mockEntries = new Map();

// Throws where the library's iOS and Android code does.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
    }

    get exists() {
      return mockEntries.has(this.uri);
    }

    create({idempotent} = {}) {
      if (this.exists && !idempotent) {
        throw new Error(`${this.uri} exists`);
      }
      mockEntries.set(this.uri, 'directory');
    }

    writeSync(content) {
      if (!mockEntries.has(this.uri.replace(/\/[^/]+$/, ''))) {
        throw new Error(`The directory of ${this.uri} does not exist`);
      }
      mockEntries.set(this.uri, content);
    }

    delete() {
      if (!this.exists) {
        throw new Error(`${this.uri} does not exist`);
      }
      [...mockEntries.keys()].filter(uri => uri.startsWith(this.uri)).forEach(uri => mockEntries.delete(uri));
    }
  }
  return {Directory: Entry, File: Entry, Paths: {cache: 'file:///cache'}};
});

const PNG = new ArrayBuffer(8);
const store = createNativeImageFileStore();

beforeEach(() => mockEntries.clear());

test('an image is written to a PNG file in the cache directory', () => {
  const uri = store.writeImage(PNG);

  expect(uri).toMatch(/^file:\/\/\/cache\/radar\/[a-z0-9]+\.png$/);
  expect(mockEntries.get(uri)).toBe(PNG);
});

test('deleting one image keeps an identical one', () => {
  const uris = [store.writeImage(PNG), store.writeImage(PNG)];

  store.deleteImage(uris[0]);

  expect(uris.map(uri => store.hasImage(uri))).toEqual([false, true]);
});

test('deleting all images removes those of an earlier process and nothing else', () => {
  createNativeImageFileStore().writeImage(PNG);
  mockEntries.set('file:///cache/font.ttf', 'font');

  store.deleteAllImages();

  expect([...mockEntries.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('every operation works after the system has emptied the cache', () => {
  const uri = store.writeImage(PNG);
  mockEntries.clear();

  store.deleteImage(uri);
  store.deleteAllImages();

  expect(store.hasImage(store.writeImage(PNG))).toBe(true);
});
