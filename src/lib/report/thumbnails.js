import { listAnswerEntries, listAttachments } from '../audit/answer-pages';

/** Bounds the inlined images, because the printer holds all the HTML in memory. */
export const MAX_THUMBNAIL_CHARACTERS = 10 * 1024 * 1024;

/**
 * Resolves with base64 thumbnails by attachment id. Every item's first photo
 * comes before any second one, so the size limit drops extra views first.
 */
export async function loadThumbnails(answerPages, readBase64) {
  const photos = listAnswerEntries(answerPages)
    .flatMap(({ answer }) =>
      listAttachments(answer, 'photo').map((photo, photoIndex) => ({
        photo,
        photoIndex,
      })),
    )
    .sort((left, right) => left.photoIndex - right.photoIndex);

  const thumbnails = new Map();
  let characterCount = 0;
  for (const { photo } of photos) {
    // An unreadable thumbnail must not block the report, which counts it as not shown.
    const base64 = await readBase64(photo.thumbnailPath).catch(() => null);
    if (base64 === null) continue;
    characterCount += base64.length;
    if (characterCount > MAX_THUMBNAIL_CHARACTERS) break;
    thumbnails.set(photo.id, base64);
  }
  return thumbnails;
}
