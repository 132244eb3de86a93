import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';
import { BYTES_PER_MEGABYTE } from '../../../src/lib/audit/limits';
import { getDevSettings } from '../dev-settings';
import { createBlobUri, getBlob, releaseBlobUri } from './blob-uris';

const FREE_MEGABYTES = { plenty: 8192, low: 150, full: 0 };
const fileStore = createStore('stockwalk-files', 'files');

function assertFreeSpace() {
  if (getDevSettings().freeSpace === 'full')
    throw new Error('No space left on device');
}

async function readContent(path) {
  const content = await get(path, fileStore);
  if (content === undefined) throw new Error(`No file at path ${path}`);
  return content;
}

async function writeContent(path, content) {
  assertFreeSpace();
  await set(path, content, fileStore);
}

function encodeToBase64(bytes) {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

async function listDirectory(directory) {
  return (await keys(fileStore)).filter(path =>
    path.startsWith(`${directory}/`),
  );
}

export const keyValueStorage = {
  ...AsyncStorage,
  async setItem(key, value) {
    assertFreeSpace();
    await AsyncStorage.setItem(key, value);
  },
};

/** Files are strings or Uint8Arrays in IndexedDB, so they survive a reload. */
export const files = {
  readText: readContent,
  readBytes: readContent,
  readBase64: async path => encodeToBase64(await readContent(path)),
  getUri: async path =>
    createBlobUri(new File([await readContent(path)], path.split('/').at(-1))),
  getSize: async path => (await get(path, fileStore))?.length ?? null,
  getFreeBytes: async () =>
    FREE_MEGABYTES[getDevSettings().freeSpace] * BYTES_PER_MEGABYTE,

  async getDirectorySize(directory) {
    const contents = await getMany(await listDirectory(directory), fileStore);
    return contents.reduce(
      (byteCount, content) => byteCount + content.length,
      0,
    );
  },

  write: writeContent,

  async moveIn(uri, path) {
    await writeContent(path, new Uint8Array(await getBlob(uri).arrayBuffer()));
    releaseBlobUri(uri);
  },

  remove: path => del(path, fileStore),
  removeDirectory: async directory =>
    delMany(await listDirectory(directory), fileStore),
};
