import * as fc from 'fast-check';
import { buildReportFileName } from '../../src/lib/report/file-name';
import { buildReportHtml } from '../../src/lib/report/report-html';
import {
  loadThumbnails,
  MAX_THUMBNAIL_CHARACTERS,
} from '../../src/lib/report/thumbnails';
import { buildReportInput } from '../support/report-input';
import { buildItems } from '../support/templates';

test('text from people is escaped in every field', () => {
  const text = '"><script>';
  const input = buildReportInput({
    clientName: text,
    items: buildItems(2, index => ({
      section: text + index,
      title: text,
      ref: text,
      choices: [{ code: text, label: text }],
    })),
    answers: [
      {
        choiceIndex: 0,
        comment: text,
        attachments: [{ kind: 'file', name: text, sizeBytes: 1 }],
      },
    ],
  });
  Object.assign(input.audit, { id: text, siteAddress: text });
  input.localAudit.signatures.customer.printedName = text;
  const html = buildReportHtml(input);

  expect(html).toContain('&quot;&gt;&lt;script&gt;');
  expect(html).not.toContain('<script');
});

test('an unsigned audit prints as a draft, without signatures', () => {
  const input = buildReportInput({ items: buildItems(1), answers: [] });
  Object.assign(input.localAudit, { signedAt: null, signStamp: null });
  const html = buildReportHtml(input);

  expect(html).toContain('DRAFT');
  expect(html).not.toContain('Sam Carter');
});

test("at the size limit, each item's first photo stays and the rest are counted", async () => {
  const buildPhotos = ids => ({
    attachments: ids.map(id => ({ id, kind: 'photo' })),
  });
  const input = buildReportInput({
    items: buildItems(2),
    answers: [buildPhotos(['a1', 'a2', 'a3']), buildPhotos(['b1'])],
  });
  const thumbnails = await loadThumbnails(input.answerPages, async () =>
    'A'.repeat(MAX_THUMBNAIL_CHARACTERS / 2),
  );

  expect([...thumbnails.keys()]).toEqual(['a1', 'b1']);
  expect(
    buildReportHtml({ ...input, thumbnails }).includes(
      '2 photos kept with the audit',
    ),
  ).toBe(true);
});

test('any client name gives a file name that is safe in a path and a URI', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme', size: 'large' })),
      clientName => {
        const fileName = buildReportFileName({ clientName }, { signedAt: 1 });
        expect(fileName).toMatch(/^Stock-audit-[^\s/\\:*?"<>|%#.]+\.pdf$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    ),
    { seed: 1 },
  );
});
