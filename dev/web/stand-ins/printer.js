/** Prints in the page, so it works offline: each page is drawn into a PDF as an image. */
import { createBlobUri } from './blob-uris';
import { paginateTables } from './paginate';

const CSS_PIXELS_PER_POINT = 96 / 72;
const RASTER_SCALE = 1.5;
const JPEG_QUALITY = 0.8;

function loadHiddenFrame(html, widthPx) {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    sandbox: 'allow-same-origin',
    scrolling: 'no',
  });
  frame.style.cssText = `position:fixed;left:-10000px;width:${widthPx}px;border:0;visibility:hidden`;
  return new Promise(resolve => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

async function rasterizePage(
  sourceDocument,
  elements,
  { width, height, margin },
) {
  const body = sourceDocument.createElement('body');
  body.style.padding = `${margin}px`;
  body.append(
    sourceDocument.querySelector('style').cloneNode(true),
    ...elements,
  );
  // XML, unlike HTML, rejects control characters.
  const xhtml = new XMLSerializer()
    .serializeToString(body)
    .replace(/[^\t\n\r -\ufffd]/g, '');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="white"/><foreignObject width="100%" height="100%">${xhtml}</foreignObject></svg>`;
  const image = Object.assign(new Image(), {
    src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  });
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * RASTER_SCALE,
    height: height * RASTER_SCALE,
  });
  canvas
    .getContext('2d', { willReadFrequently: true })
    .drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const printer = {
  async printToFile(html, { width, height, margin }) {
    // Evaluated on first use. The main entry needs a tslib that Metro cannot load.
    const { PDFDocument } = require('pdf-lib/dist/pdf-lib.esm.js');
    const pagePx = {
      width: Math.round(width * CSS_PIXELS_PER_POINT),
      height: Math.round(height * CSS_PIXELS_PER_POINT),
      margin: Math.round(margin * CSS_PIXELS_PER_POINT),
    };
    const frame = await loadHiddenFrame(html, pagePx.width - 2 * pagePx.margin);
    try {
      const { contentDocument } = frame;
      const pdf = await PDFDocument.create();
      pdf.setTitle(contentDocument.title);
      for (const elements of paginateTables(
        contentDocument.body,
        pagePx.height - 2 * pagePx.margin,
      )) {
        const image = await pdf.embedJpg(
          await rasterizePage(contentDocument, elements, pagePx),
        );
        pdf.addPage([width, height]).drawImage(image, { width, height });
      }
      return createBlobUri(
        new Blob([await pdf.save()], { type: 'application/pdf' }),
      );
    } finally {
      frame.remove();
    }
  },
};
