import { useEffect, useEffectEvent, useRef } from 'react';
import { getBlob } from './blob-uris';

const PAGE_GAP_PX = 8;
const RENDER_SCALE = 2;

async function renderPage(pdf, pageNumber, canvas) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
}

/** Draws the first page now, and each other page when it scrolls into view. */
async function showPdf(uri, container) {
  // Evaluated on first use, but bundled, because nothing can be fetched offline.
  require('pdfjs-dist/legacy/build/pdf.worker.mjs');
  const {
    getDocument,
    VerbosityLevel,
  } = require('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({
    data: await getBlob(uri).arrayBuffer(),
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const canvases = Array.from({ length: pdf.numPages }, () =>
    document.createElement('canvas'),
  );
  const [firstCanvas, ...otherCanvases] = canvases;
  await renderPage(pdf, 1, firstCanvas);
  for (const canvas of canvases) {
    canvas.style.cssText = `display:block;width:calc(100% - ${2 * PAGE_GAP_PX}px);margin:${PAGE_GAP_PX}px;background:white;aspect-ratio:${firstCanvas.width}/${firstCanvas.height}`;
  }
  container.replaceChildren(...canvases);

  const observer = new IntersectionObserver(entries => {
    for (const { target } of entries.filter(entry => entry.isIntersecting)) {
      observer.unobserve(target);
      renderPage(pdf, canvases.indexOf(target) + 1, target);
    }
  });
  otherCanvases.forEach(canvas => observer.observe(canvas));
}

export function PdfView({ uri, width, height, onLoad, onError }) {
  const containerRef = useRef(null);
  const loadPdf = useEffectEvent(pdfUri =>
    showPdf(pdfUri, containerRef.current).then(onLoad, onError),
  );
  useEffect(() => {
    loadPdf(uri);
  }, [uri]);
  return (
    <div
      ref={containerRef}
      role="document"
      aria-label="Report"
      tabIndex={0}
      style={{ width, height, flexShrink: 0, overflowY: 'auto' }}
    />
  );
}
