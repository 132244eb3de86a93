import { detectMimeType } from '../../src/lib/audit/file-type';

test.each([
  ['\xff\xd8\xff\xe1', 'image/jpeg'],
  ['\x89PNG\r\n', 'image/png'],
  ['RIFF\n\0\0\0WEBP', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\xef\xbb\xbf%PDF-1.4', 'application/pdf'],
  ['\0\0\0\x18ftypmp42', null],
  ['PK\x03\x04', null],
])('the header %j is %s', (header, expectedMime) => {
  expect(detectMimeType(Buffer.from(header, 'latin1'))).toBe(expectedMime);
});
