/** Object URLs stand in for file URIs. */
const blobsByUri = new Map();

export function createBlobUri(blob) {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri) {
  return blobsByUri.get(uri);
}

export function releaseBlobUri(uri) {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}
