/** expo-file-system's native half, with the failures that its Swift and Kotlin raise. */
export const fileContents = new Map();
const directories = new Set(['/documents', '/cache']);

const getPath = uri =>
  decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

export function readFile(uri) {
  if (!fileContents.has(getPath(uri))) throw new Error(`No such file: ${uri}`);
  return fileContents.get(getPath(uri));
}

export function writeFile(uri, content) {
  if (!directories.has(getParentPath(getPath(uri))))
    throw new Error(`No parent directory: ${uri}`);
  fileContents.set(getPath(uri), Buffer.from(content));
  return uri;
}

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {
    if (!this.uri.startsWith('file://'))
      throw new Error(`URI is not absolute: ${this.uri}`);
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return fileContents.has(getPath(this.uri));
  }

  get size() {
    return this.exists ? readFile(this.uri).length : null;
  }

  text = async () => readFile(this.uri).toString();
  base64 = async () => readFile(this.uri).toString('base64');
  bytes = async () => new Uint8Array(readFile(this.uri));

  write(content) {
    writeFile(this.uri, content);
  }

  delete() {
    if (!fileContents.delete(getPath(this.uri)))
      throw new Error(`Unable to delete: ${this.uri}`);
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite)
      throw new Error('Destination already exists');
    writeFile(destination.uri, readFile(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
}

class FileSystemDirectory extends FileSystemPath {
  get exists() {
    return directories.has(getPath(this.uri));
  }

  get filePaths() {
    return [...fileContents.keys()].filter(path =>
      path.startsWith(`${getPath(this.uri)}/`),
    );
  }

  get size() {
    if (!this.exists) throw new Error(`No such directory: ${this.uri}`);
    return this.filePaths.reduce(
      (total, path) => total + fileContents.get(path).length,
      0,
    );
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!intermediates && !directories.has(getParentPath(getPath(this.uri))))
      throw new Error('No parent directory');
    for (let path = getPath(this.uri); path !== ''; path = getParentPath(path))
      directories.add(path);
  }

  delete() {
    if (!directories.delete(getPath(this.uri)))
      throw new Error(`Unable to delete: ${this.uri}`);
    this.filePaths.forEach(path => fileContents.delete(path));
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
  availableDiskSpace: null,
};
