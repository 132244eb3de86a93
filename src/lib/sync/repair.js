import { EMPTY_ANSWER, getAnswer, getPageIndex } from '../audit/answer-pages';
import { fetchRunRecords, restoreAnswers } from './restore';

/** Makes an answer given after the corruption replace the uploaded one. */
function supersedeUploadedAnswer(localAnswer, uploadedAnswer) {
  const revision = Math.max(localAnswer.revision, uploadedAnswer.revision) + 1;
  const knownIds = [
    ...localAnswer.attachments,
    ...localAnswer.removedAttachments,
  ].map(({ id }) => id);
  const obsoleteAttachments = [
    ...uploadedAnswer.attachments,
    ...uploadedAnswer.removedAttachments,
  ]
    .filter(({ id }) => !knownIds.includes(id))
    .map(({ id }) => ({ id, revision }));
  return {
    ...localAnswer,
    revision,
    removedAttachments: [
      ...localAnswer.removedAttachments,
      ...obsoleteAttachments,
    ],
  };
}

/** Refills answer pages that could not be read with the server's copies. */
export async function repairCorruptPages(context, run, localAudit) {
  const { snapshotId, corruptPageIndexes } = localAudit;
  const workStore = context.getWorkStore(run.auditId);
  const { checklist } = workStore.getState();
  const affectedItemIds = new Set(
    checklist.items
      .filter((item, itemIndex) =>
        corruptPageIndexes.includes(getPageIndex(itemIndex)),
      )
      .map(item => item.id),
  );

  const { answers, attachments } = await fetchRunRecords(context.server, run);
  const uploadedEntries = await restoreAnswers(context, {
    snapshotId,
    checklist,
    attachments,
    answers: answers.filter(record => affectedItemIds.has(record.itemId)),
  });

  const { answerPages, replaceRepairedAnswers } = workStore.getState();
  replaceRepairedAnswers(
    uploadedEntries.map(({ itemIndex, answer }) => {
      const localAnswer = getAnswer(answerPages, itemIndex);
      return localAnswer === EMPTY_ANSWER
        ? { itemIndex, answer }
        : { itemIndex, answer: supersedeUploadedAnswer(localAnswer, answer) };
    }),
  );
}
