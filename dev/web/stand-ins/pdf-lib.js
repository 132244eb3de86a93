// The self-contained build: the main entry needs a tslib that Metro cannot load.
export { encodeToBase64, PDFDocument } from 'pdf-lib/dist/pdf-lib.esm.js';
