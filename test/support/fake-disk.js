import { randomUUID } from 'node:crypto';

// AsyncStorage's default limits on Android.
const MAX_DATABASE_BYTES = 6 * 1024 * 1024;
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

/** A phone's storage, which outlives the app processes that mount it. */
export function createFakeDisk() {
  const values = new Map();
  const fileContents = new Map();
  const listDirectory = directory =>
    [...fileContents.keys()].filter(path => path.startsWith(`${directory}/`));

  function readFile(path) {
    if (!fileContents.has(path)) throw new Error(`No file at path ${path}`);
    return fileContents.get(path);
  }

  function assertFreeSpace() {
    if (disk.isFull) throw new Error('No space left on device');
  }

  function storeValue(key, value) {
    assertFreeSpace();
    let byteCount = value.length - (values.get(key)?.length ?? 0);
    for (const storedValue of values.values()) byteCount += storedValue.length;
    if (byteCount > MAX_DATABASE_BYTES)
      throw new Error('database or disk is full');
    values.set(key, value);
    disk.writeLog.push({ key, byteCount: Buffer.byteLength(value) });
  }

  /** `runWrite(write)` decides whether and when each write happens. */
  function mount(runWrite) {
    const keyValueStorage = {
      getAllKeys: async () => [...values.keys()],
      async getItem(key) {
        if (values.get(key)?.length > MAX_READABLE_VALUE_BYTES)
          throw new Error('Row too big to fit into CursorWindow');
        return values.get(key) ?? null;
      },
      setItem: (key, value) => runWrite(() => storeValue(key, value)),
      removeItem: key => runWrite(() => values.delete(key)),
    };
    const files = {
      readText: async path => readFile(path).toString(),
      readBytes: async path => new Uint8Array(readFile(path)),
      readBase64: async path => readFile(path).toString('base64'),
      getUri: async path => path,
      getSize: async path => fileContents.get(path)?.length ?? null,
      getFreeBytes: async () => null,
      getDirectorySize: async directory =>
        listDirectory(directory).reduce(
          (total, path) => total + readFile(path).length,
          0,
        ),
      write: (path, content) =>
        runWrite(() => {
          assertFreeSpace();
          fileContents.set(path, Buffer.from(content));
        }),
      async moveIn(uri, path) {
        await files.write(path, readFile(uri));
        fileContents.delete(uri);
      },
      remove: path => runWrite(() => fileContents.delete(path)),
      removeDirectory: directory =>
        runWrite(() =>
          listDirectory(directory).forEach(path => fileContents.delete(path)),
        ),
    };
    return { keyValueStorage, files };
  }

  const disk = {
    values,
    fileContents,
    isFull: false,
    writeLog: [],
    mount,
    readFile,

    addCacheFile(content) {
      const uri = `cache/${randomUUID()}`;
      fileContents.set(uri, Buffer.from(content));
      return uri;
    },
  };
  return disk;
}
