import pTimeout from 'p-timeout';
import { runWithErrorCode } from '../errors';

/**
 * Where attachments and reports are uploaded. The app ships no implementation:
 * an entry point passes one as `services.mediaStore`, or null.
 *
 * @typedef {object} MediaStore
 * @property {(localPath: string, key: string, mime: string) => Promise<{ remoteKey: string }>} put
 *   Stores the file at `localPath`, relative to the documents directory, and
 *   resolves once it is durable. A repeat gives the same `remoteKey`.
 * @property {(key: string) => Promise<Uint8Array | null>} get
 *   Resolves with null only if the store has no such file.
 * @property {(key: string) => Promise<void>} remove
 *   Also succeeds if the store has no such file.
 */

/** The key equals the path of the file's Firestore record. */
export function buildMediaKey(auditId, { collectionName, id }) {
  return `audits/${auditId}/${collectionName}/${id}`;
}

const BASE_TIMEOUT_MS = 60000;
const SLOWEST_BYTES_PER_MS = 10;

/** Bounds a transfer, so that a stalled one does not hold its slot for ever. */
export function runMediaTransfer(operation, sizeBytes = 0) {
  const milliseconds = BASE_TIMEOUT_MS + sizeBytes / SLOWEST_BYTES_PER_MS;
  return runWithErrorCode('media_failed', () =>
    pTimeout(operation(), { milliseconds }),
  );
}
