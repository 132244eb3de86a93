/** Prints the report's HTML with Chromium's own engine, and reads the PDF back. */
import { expect, test } from '@playwright/test';
import { buildReportHtml } from '../../src/lib/report/report-html';
import { buildReportInput } from '../support/report-input';
import {
  buildItems,
  NEEDS_COMMENT,
  NEEDS_PHOTO,
  PRESENT,
} from '../support/templates';
import { createPhotoFile } from './support/photos';

const ITEM_COUNT = 90;
const MARKUP_COMMENT = '<script>alert("x")</script> R&D &amp;';
const ARABIC_WORD = 'مفقود';
const LONG_COMMENT =
  Array.from({ length: 400 }, (_, index) => `w${100 + index}`).join(' ') + '.';

const removeSpaces = text => text.replace(/\s/g, '');
let pages;

async function readPdfPages(pdfBuffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(pdfBuffer) }).promise;
  const readPage = async (_, pageIndex) => {
    const page = await pdf.getPage(pageIndex + 1);
    const { items } = await page.getTextContent();
    return {
      text: removeSpaces(items.map(item => item.str).join('')).normalize(
        'NFKC',
      ),
      size: page.view.slice(2),
    };
  };
  return Promise.all(Array.from({ length: pdf.numPages }, readPage));
}

test.describe.configure({ mode: 'default' });

test.beforeAll(async ({ browser }) => {
  const page = await browser.newPage();
  const photo = await createPhotoFile(page, { width: 220, height: 165 });
  const attachments = [
    { id: 'photo', kind: 'photo' },
    { id: 'file', kind: 'file', name: 'reçu 10%.pdf', sizeBytes: 2048 },
  ];
  const answers = [
    { choiceIndex: NEEDS_PHOTO, comment: MARKUP_COMMENT, attachments },
    { choiceIndex: PRESENT, comment: ARABIC_WORD },
    { choiceIndex: NEEDS_COMMENT, comment: LONG_COMMENT },
  ];
  const thumbnails = new Map([['photo', photo.buffer.toString('base64')]]);
  await page.setContent(
    buildReportHtml(
      buildReportInput({ items: buildItems(ITEM_COUNT), answers, thumbnails }),
    ),
  );
  pages = await readPdfPages(
    await page.pdf({
      preferCSSPageSize: true,
      path: 'test-results/report.pdf',
    }),
  );
  await page.close();
});

test('the report has every required field', () => {
  const text = pages.map(page => page.text).join('');
  const expectedTexts = [
    'Client Harbour Foods',
    'Audit type On site',
    'Attached file: reçu 10%.pdf',
    'At start Location unavailable',
    'At signing 53.82700, -1.50000 (accuracy ±9 m)',
    'Signed 3.0 km from the site',
    'Auditor Robin Hale',
    'Customer Sam Carter',
    '0123456789abcdef'.repeat(4),
    `Pallet 0 SN-70000 Damaged ${MARKUP_COMMENT}`,
    ...buildItems(ITEM_COUNT).map(item => item.title + item.ref),
  ];
  for (const expectedText of expectedTexts)
    expect(text).toContain(removeSpaces(expectedText));
});

test('the first page is A4, with the dates and the summary', () => {
  const [{ text, size }] = pages;
  expect(size).toEqual([expect.closeTo(595, -0.5), expect.closeTo(842, -0.5)]);
  expect(text).toMatch(/Scheduledstart\d+Mar2027,\d\d:\d\dUTC[+-]\d\d:\d\d/);
  expect(text).toContain(
    removeSpaces(
      'Summary Items Damaged 1 Present 1 Not found 1 Not answered 87',
    ),
  );
});

test('Arabic text is printed', () => {
  const arabicLetters = pages.flatMap(
    page => page.text.match(/\p{Script=Arabic}/gu) ?? [],
  );
  // A PDF stores its glyphs from left to right.
  expect(arabicLetters.reverse().join('')).toBe(ARABIC_WORD);
});

test('a row with a 2,000-character comment is whole on one page', () => {
  expect(LONG_COMMENT).toHaveLength(2000);
  const row = removeSpaces(`Pallet 2 SN-70002 Not found ${LONG_COMMENT}`);
  expect(pages.filter(page => page.text.includes(row))).toHaveLength(1);
});

test('the table head repeats on every page of items', () => {
  const itemPages = pages.filter(page => page.text.includes('Pallet'));
  expect(itemPages.length).toBeGreaterThan(2);
  for (const page of itemPages)
    expect(page.text).toContain(removeSpaces('Item, comment and evidence'));
});
