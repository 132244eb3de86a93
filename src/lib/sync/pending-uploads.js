/** The upload queue is derived from the stored revisions, never stored itself. */
import { listAnswerEntries } from '../audit/answer-pages';

export const RECORDS_JOB_ID = 'records';

export function listUnsentAnswers(answerPages) {
  return listAnswerEntries(answerPages).filter(
    ({ answer }) => answer.revision > answer.syncedRevision,
  );
}

/** An attachment's record travels with the answer revision that changed it. */
export function isRecordSent(answer, attachment) {
  return attachment.revision <= answer.syncedRevision;
}

/**
 * Lists the files to put into the MediaStore or remove from it. One is ready
 * once the server has acknowledged the change to its record.
 */
export function listPendingFiles({ report }, answerPages) {
  const pendingFiles = [];
  if (report && report.remoteKey === null) {
    pendingFiles.push({
      ...report,
      collectionName: 'reports',
      mime: 'application/pdf',
      isRemoval: false,
      isReady: report.isRecordSent,
    });
  }
  for (const { itemIndex, answer } of listAnswerEntries(answerPages)) {
    const addFile = (attachment, isRemoval) =>
      pendingFiles.push({
        ...attachment,
        collectionName: 'attachments',
        itemIndex,
        isRemoval,
        isReady: isRecordSent(answer, attachment),
      });
    for (const attachment of answer.attachments) {
      if (attachment.remoteKey === null) addFile(attachment, false);
    }
    for (const attachment of answer.removedAttachments)
      addFile(attachment, true);
  }
  return pendingFiles;
}

export function areAllFilesUploaded(localAudit, answerPages) {
  return (
    localAudit.report !== null &&
    listPendingFiles(localAudit, answerPages).length === 0
  );
}

export function isSigningSent({ serverAudit }) {
  return ['signed', 'synced'].includes(serverAudit.status);
}

export function hasPendingRecords(view, answerPages) {
  const { serverAudit, localAudit } = view;
  const isStatusSent = localAudit.signedAt
    ? isSigningSent(view)
    : !isUnclaimed(serverAudit);
  return (
    !isStatusSent ||
    localAudit.corruptPageIndexes.length > 0 ||
    (localAudit.startStamp !== null && !localAudit.isStartStampSent) ||
    (localAudit.report !== null && !localAudit.report.isRecordSent) ||
    listUnsentAnswers(answerPages).length > 0 ||
    // Only the final 'synced' status is left to write.
    areAllFilesUploaded(localAudit, answerPages)
  );
}

export function isUnclaimed({ status, runId }) {
  return (
    ['assigned', 'accepted'].includes(status) ||
    (status === 'in_progress' && runId === null)
  );
}
