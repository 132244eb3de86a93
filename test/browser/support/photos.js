// How far the stored pixels are turned, so that the EXIF tag makes them upright.
const QUARTER_TURNS_BY_ORIENTATION = { 1: 0, 6: -1, 8: 1 };

function buildExifSegment(orientation) {
  return Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );
}

/** A JPEG that, when upright, is blue above and brown below. */
export async function createPhotoFile(
  page,
  { width = 640, height = 480, orientation = 1 } = {},
) {
  const dataUrl = await page.evaluate(
    ([uprightWidth, uprightHeight, quarterTurns]) => {
      const canvas = document.createElement('canvas');
      [canvas.width, canvas.height] =
        quarterTurns === 0
          ? [uprightWidth, uprightHeight]
          : [uprightHeight, uprightWidth];
      const context = canvas.getContext('2d');
      context.translate(canvas.width / 2, canvas.height / 2);
      context.rotate((quarterTurns * Math.PI) / 2);
      context.fillStyle = 'dodgerblue';
      context.fillRect(
        -uprightWidth / 2,
        -uprightHeight / 2,
        uprightWidth,
        uprightHeight / 2,
      );
      context.fillStyle = 'saddlebrown';
      context.fillRect(-uprightWidth / 2, 0, uprightWidth, uprightHeight / 2);
      return canvas.toDataURL('image/jpeg');
    },
    [width, height, QUARTER_TURNS_BY_ORIENTATION[orientation]],
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    buildExifSegment(orientation),
    jpeg.subarray(2),
  ]);
  return { name: 'capture.jpg', mimeType: 'image/jpeg', buffer };
}

/** Measures an image that was made from `createPhotoFile`. */
export function inspectPhoto(imageLocator) {
  return imageLocator.evaluate(async image => {
    await image.decode();
    const context = new OffscreenCanvas(10, 10).getContext('2d');
    context.drawImage(image, 0, 0, 10, 10);
    const isBlue = (x, y) => context.getImageData(x, y, 1, 1).data[2] > 150;
    return {
      width: image.naturalWidth,
      height: image.naturalHeight,
      isUpright: isBlue(1, 1) && isBlue(8, 1) && !isBlue(1, 8) && !isBlue(8, 8),
    };
  });
}
