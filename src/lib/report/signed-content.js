import stringifyCanonically from 'fast-json-stable-stringify';
import { listAnswerEntries } from '../audit/answer-pages';
import {
  buildAnswerRecord,
  buildAttachmentRecord,
  buildSignatureRecords,
  buildSignedAudit,
} from '../audit/records';

// A published format (docs/report-hash.md): a change invalidates old hashes.
const SIGNED_FIELDS = {
  items: ['id', 'section', 'title', 'ref', 'instruction'],
  answers: [
    'id',
    'choiceIndex',
    'choiceCode',
    'choiceLabel',
    'comment',
    'answeredAt',
    'answeredBy',
  ],
  attachments: ['id', 'answerId', 'kind', 'name', 'sha256', 'capturedAt'],
  geoStamps: [
    'id',
    'event',
    'source',
    'lat',
    'lng',
    'accuracyM',
    'mocked',
    'takenAt',
  ],
  signatures: ['id', 'role', 'printedName', 'strokesSvg', 'signedAt'],
};

function selectSignedFields(collectionName, records) {
  return records
    .map(record =>
      Object.fromEntries(
        SIGNED_FIELDS[collectionName].map(field => [field, record[field]]),
      ),
    )
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** Returns the canonical JSON that a report's `sha256` covers. */
export function buildSignedContent({ localAudit, checklist, answerPages }) {
  const answers = [];
  const attachments = [];
  for (const { itemIndex, answer } of listAnswerEntries(answerPages)) {
    const item = checklist.items[itemIndex];
    answers.push(buildAnswerRecord(localAudit.audit, item, answer));
    attachments.push(
      ...answer.attachments.map(attachment =>
        buildAttachmentRecord(item, attachment),
      ),
    );
  }
  return stringifyCanonically({
    audit: buildSignedAudit(localAudit),
    items: selectSignedFields('items', checklist.items),
    answers: selectSignedFields('answers', answers),
    attachments: selectSignedFields('attachments', attachments),
    geoStamps: selectSignedFields('geoStamps', [
      localAudit.startStamp,
      localAudit.signStamp,
    ]),
    signatures: selectSignedFields(
      'signatures',
      buildSignatureRecords(localAudit),
    ),
  });
}
