// The PDF specification allows other bytes before the header.
const HEADER_BYTE_COUNT = 1024;

const FILE_TYPES = [
  { mime: 'image/jpeg', header: /^\xff\xd8\xff/ },
  { mime: 'image/png', header: /^\x89PNG/ },
  { mime: 'image/gif', header: /^GIF8[79]a/ },
  { mime: 'image/webp', header: /^RIFF[^]{4}WEBP/ },
  { mime: 'image/heic', header: /^[^]{4}ftyp(hei|hev|mif1|msf1)/ },
  { mime: 'image/avif', header: /^[^]{4}ftypavi[fs]/ },
  { mime: 'image/tiff', header: /^(II\*\0|MM\0\*)/ },
  { mime: 'image/bmp', header: /^BM[^]{4}\0{4}/ },
  { mime: 'application/pdf', header: /%PDF-/ },
];

/**
 * Returns the MIME type of a PDF or an image, otherwise null. It reads the
 * content, because document providers report a wrong type or none.
 */
export function detectMimeType(bytes) {
  const headerText = String.fromCharCode(
    ...bytes.subarray(0, HEADER_BYTE_COUNT),
  );
  return FILE_TYPES.find(({ header }) => header.test(headerText))?.mime ?? null;
}
