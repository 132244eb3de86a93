/** Recomputes a report's hash from Firestore alone. It shares no code with the app. */
import { createHash } from 'node:crypto';
import stringifyCanonically from 'fast-json-stable-stringify';

const RECORD_FIELDS = {
  answers: 'choiceIndex choiceCode choiceLabel comment answeredAt answeredBy',
  attachments: 'answerId kind name sha256 capturedAt',
  geoStamps: 'event source lat lng accuracyM mocked takenAt',
  signatures: 'role printedName strokesSvg signedAt',
};

function selectFields(record, fields) {
  return Object.fromEntries(
    fields.map(field => [field, record[field]?.toMillis?.() ?? record[field]]),
  );
}

function sortById(records) {
  return records.sort((left, right) => (left.id < right.id ? -1 : 1));
}

function cleanItem(item) {
  const readText = field => String(item[field] ?? '').trim();
  return {
    id: item.id,
    section: readText('section') || 'General',
    title: readText('title'),
    ref: readText('ref') || null,
    instruction: readText('instruction'),
  };
}

/** `readCollection(path)` resolves with each document's data and its `id`. */
export async function recomputeReportHash(readCollection, report) {
  const { signedAudit } = report;
  const items = await readCollection(
    `templates/${signedAudit.templateId}/items`,
  );
  const content = {
    audit: selectFields(signedAudit, Object.keys(signedAudit)),
    items: sortById(
      items
        .filter(
          item => String(item.version) === String(signedAudit.templateVersion),
        )
        .map(cleanItem),
    ),
  };
  for (const [name, fields] of Object.entries(RECORD_FIELDS)) {
    const records = await readCollection(`audits/${signedAudit.id}/${name}`);
    content[name] = sortById(
      records
        .filter(record => record.runId === signedAudit.runId)
        .map(record => selectFields(record, ['id', ...fields.split(' ')])),
    );
  }
  return createHash('sha256')
    .update(stringifyCanonically(content))
    .digest('hex');
}
