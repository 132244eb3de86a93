import { detectMimeType } from '../audit/file-type';
import {
  MAX_FILE_BYTES,
  MAX_FILE_NAME_LENGTH,
  MAX_PHOTO_EDGE_PX,
  THUMBNAIL_EDGE_PX,
} from '../audit/limits';
import { truncateText } from '../audit/text';
import { AppError } from '../errors';

const PHOTO_ENCODING = { maxEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.8 };
const THUMBNAIL_ENCODING = { maxEdgePx: THUMBNAIL_EDGE_PX, quality: 0.6 };

/** Moves evidence out of the evictable cache and describes it as an attachment. */
export function createAttachmentFiles({ files, images, crypto }, paths) {
  async function storeJpeg(sourcePath, encoding, localPath) {
    const sourceUri = await files.getUri(sourcePath);
    await files.moveIn(await images.encodeJpeg(sourceUri, encoding), localPath);
  }

  async function storeThumbnail(snapshotId, { id, localPath }) {
    const thumbnailPath = paths.getAttachmentPath(
      snapshotId,
      id,
      'thumbnail.jpg',
    );
    await storeJpeg(localPath, THUMBNAIL_ENCODING, thumbnailPath);
    return thumbnailPath;
  }

  async function describeContent(bytes) {
    return {
      sizeBytes: bytes.length,
      sha256: await crypto.hashBytes(bytes),
      capturedAt: Date.now(),
      remoteKey: null,
    };
  }

  /** Checks the size first, so an oversized file is never read into memory. */
  async function inspectFile(localPath) {
    const sizeBytes = await files.getSize(localPath);
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new AppError(
        'file_too_large',
        `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`,
      );
    }
    if (!sizeBytes)
      throw new AppError('file_unreadable', `sizeBytes is ${sizeBytes}`);
    const bytes = await files.readBytes(localPath);
    const mime = detectMimeType(bytes);
    if (!mime)
      throw new AppError(
        'file_type',
        'The content is neither a PDF nor an image',
      );
    return { mime, ...(await describeContent(bytes)) };
  }

  return {
    async storePhoto(snapshotId, photoUri) {
      const id = crypto.createUuid();
      const localPath = paths.getAttachmentPath(snapshotId, id, 'jpg');
      // Re-encoded in place, so the full-size original does not stay in the cache.
      await files.moveIn(photoUri, localPath);
      await storeJpeg(localPath, PHOTO_ENCODING, localPath);
      return {
        id,
        kind: 'photo',
        name: `photo-${id.slice(0, 8)}.jpg`,
        mime: 'image/jpeg',
        localPath,
        thumbnailPath: await storeThumbnail(snapshotId, { id, localPath }),
        ...(await describeContent(await files.readBytes(localPath))),
      };
    },

    /** The file's own name is kept as text only, never as part of a path. */
    async storePickedFile(snapshotId, { uri, name }) {
      const id = crypto.createUuid();
      const localPath = paths.getAttachmentPath(snapshotId, id, 'bin');
      await files.moveIn(uri, localPath);
      try {
        return {
          id,
          kind: 'file',
          name: truncateText(
            name?.trim() || 'Unnamed file',
            MAX_FILE_NAME_LENGTH,
          ),
          localPath,
          thumbnailPath: null,
          ...(await inspectFile(localPath)),
        };
      } catch (error) {
        await files.remove(localPath);
        throw error;
      }
    },

    /** Resolves with null if `bytes` do not match the record's hash. */
    async storeRestoredFile(snapshotId, record, bytes) {
      if ((await crypto.hashBytes(bytes)) !== record.sha256) return null;
      const { answerId, auditId, runId, ...attachment } = record;
      const isPhoto = record.kind === 'photo';
      const localPath = paths.getAttachmentPath(
        snapshotId,
        record.id,
        isPhoto ? 'jpg' : 'bin',
      );
      await files.write(localPath, bytes);
      const thumbnailPath = isPhoto
        ? await storeThumbnail(snapshotId, { id: record.id, localPath })
        : null;
      return { ...attachment, localPath, thumbnailPath };
    },

    async removeFiles({ localPath, thumbnailPath }) {
      await files.remove(localPath);
      if (thumbnailPath) await files.remove(thumbnailPath);
    },
  };
}
