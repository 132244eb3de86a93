import { Directory, File, Paths } from 'expo-file-system';

const getFile = path => new File(Paths.document, path);
const getDirectory = path => new Directory(Paths.document, path);

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** A `path` is relative to the documents directory; a `uri` is absolute. */
export const files = {
  readText: async path => getFile(path).text(),
  readBytes: async path => getFile(path).bytes(),
  readBase64: async path => getFile(path).base64(),
  getUri: async path => getFile(path).uri,
  /** Resolves with null if the size cannot be read. */
  getSize: async path => getFile(path).size,
  /** Resolves with null if the platform does not report it. */
  getFreeBytes: async () => Paths.availableDiskSpace ?? null,

  async getDirectorySize(path) {
    const directory = getDirectory(path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  /** Writes text or bytes through a temporary file, as `write` is not atomic. */
  async write(path, content) {
    const temporaryFile = prepareFile(`${path}.tmp`);
    temporaryFile.write(content);
    await temporaryFile.move(getFile(path), { overwrite: true });
  },

  moveIn: async (uri, path) =>
    new File(uri).move(prepareFile(path), { overwrite: true }),
  remove: async path => deleteIfExists(getFile(path)),
  removeDirectory: async path => deleteIfExists(getDirectory(path)),
};
