/** Rebuilds the phone's answers from what a run has uploaded. */
import pLimit from 'p-limit';
import { EMPTY_ANSWER } from '../audit/answer-pages';
import { getOriginRunId } from '../audit/run-id';
import { buildMediaKey, runMediaTransfer } from './media-store';

const MAX_CONCURRENT_DOWNLOADS = 3;

/** Resolves with the records of `runId` and of the runs that it continues. */
export async function fetchRunRecords(server, { auditId, runId }) {
  const [answers, attachments, geoStamps] = await Promise.all(
    ['answers', 'attachments', 'geoStamps'].map(async collectionName => {
      const records = await server.fetchRecords(auditId, collectionName);
      return records.filter(
        record => getOriginRunId(record.runId) === getOriginRunId(runId),
      );
    }),
  );
  return {
    answers,
    attachments,
    startStamp: geoStamps.find(stamp => stamp.event === 'start') ?? null,
  };
}

/** The planner may have reordered or edited the choices since the upload. */
function findChoiceIndex({ choices }, record) {
  const isRecordedChoice = choice =>
    choice?.code === record.choiceCode && choice.label === record.choiceLabel;
  if (isRecordedChoice(choices[record.choiceIndex])) return record.choiceIndex;
  const choiceIndex = choices.findIndex(isRecordedChoice);
  return choiceIndex === -1 ? null : choiceIndex;
}

/** Resolves with null if the file never arrived, is gone, or has changed. */
async function restoreAttachment(
  { mediaStore, attachmentFiles },
  snapshotId,
  record,
) {
  if (!mediaStore || record.remoteKey === null) return null;
  const key = buildMediaKey(record.auditId, {
    collectionName: 'attachments',
    id: record.id,
  });
  const bytes = await runMediaTransfer(
    () => mediaStore.get(key),
    record.sizeBytes,
  );
  return bytes && attachmentFiles.storeRestoredFile(snapshotId, record, bytes);
}

/**
 * Resolves with `{ itemIndex, answer }` entries, all due for upload, so that the
 * server's records move to the current run and lost attachments are deleted.
 */
export function restoreAnswers(
  context,
  { snapshotId, checklist, answers, attachments },
) {
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const recordsByItemId = new Map(
    answers.map(record => [record.itemId, record]),
  );

  async function restoreEntry(item, itemIndex) {
    const record = recordsByItemId.get(item.id);
    const { comment, answeredAt, answeredBy, updatedAt, revision } = record;
    const choiceIndex = findChoiceIndex(item, record);
    const answer = {
      ...EMPTY_ANSWER,
      ...(choiceIndex !== null && { choiceIndex, answeredAt, answeredBy }),
      comment,
      updatedAt,
      revision,
      attachments: [],
      removedAttachments: [],
    };
    const attachmentRecords = attachments
      .filter(({ answerId }) => answerId === item.id)
      .sort((left, right) => left.capturedAt - right.capturedAt);
    for (const attachmentRecord of attachmentRecords) {
      const attachment = await limitDownloads(() =>
        restoreAttachment(context, snapshotId, attachmentRecord),
      );
      if (attachment) answer.attachments.push({ ...attachment, revision });
      else
        answer.removedAttachments.push({ id: attachmentRecord.id, revision });
    }
    return { itemIndex, answer };
  }

  return Promise.all(
    checklist.items.flatMap((item, itemIndex) =>
      recordsByItemId.has(item.id) ? [restoreEntry(item, itemIndex)] : [],
    ),
  ).finally(limitDownloads.clearQueue);
}
