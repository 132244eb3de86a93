import { createBlobUri, getBlob } from './blob-uris';

export const images = {
  async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
    const bitmap = await createImageBitmap(getBlob(sourceUri), {
      imageOrientation: 'from-image',
    });
    const scale = Math.min(
      1,
      maxEdgePx / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    return createBlobUri(
      await canvas.convertToBlob({ type: 'image/jpeg', quality }),
    );
  },
};
