import {
  hasPendingRecords,
  listPendingFiles,
  listUnsentAnswers,
  RECORDS_JOB_ID,
} from './pending-uploads';
import { areOnlyLocalFilesLeft } from './uploader';

const FILE_STATES_BY_JOB_STATE = { running: 'uploading', failed: 'failed' };

/** Returns 'pending', 'uploading', 'done' or 'failed'. */
export function getFileUploadState(file, jobs) {
  if (file.remoteKey !== null) return 'done';
  return FILE_STATES_BY_JOB_STATE[jobs?.[file.id]?.state] ?? 'pending';
}

function summarizeFailures(failedJobs) {
  const attemptTimes = failedJobs
    .map(job => job.nextAttemptAt)
    .filter(time => time !== null);
  return {
    error: failedJobs[0].error,
    nextAttemptAt: attemptTimes.length > 0 ? Math.min(...attemptTimes) : null,
  };
}

/**
 * Describes a started audit's upload. `state` is 'synced', 'stopped',
 * 'files_on_phone', 'up_to_date', 'offline', 'needs_sign_in', 'failed',
 * 'uploading' or 'pending'. `answerPages` is null until the audit is loaded.
 */
export function summarizeUpload({
  view,
  answerPages,
  jobs = {},
  connection,
  mediaStore,
}) {
  if (view.localAudit.syncedAt) return { state: 'synced' };
  if (view.conflict) return { state: 'stopped' };
  if (areOnlyLocalFilesLeft(view, mediaStore))
    return { state: 'files_on_phone' };
  if (!answerPages)
    return {
      state: connection.isOnline ? 'pending' : 'offline',
      needsAnswers: true,
    };

  const files = listPendingFiles(view.localAudit, answerPages);
  const uploadableFiles = mediaStore ? files : [];
  const jobIds = [
    ...(hasPendingRecords(view, answerPages) ? [RECORDS_JOB_ID] : []),
    ...uploadableFiles.map(file => file.id),
  ];
  if (jobIds.length === 0 && !view.localAudit.signedAt) {
    return {
      state: files.some(file => !file.isRemoval)
        ? 'files_on_phone'
        : 'up_to_date',
    };
  }

  const counts = {
    answerCount: listUnsentAnswers(answerPages).length,
    fileCount: uploadableFiles.length,
  };
  if (!connection.isOnline) return { state: 'offline', ...counts };
  if (connection.needsSignIn) return { state: 'needs_sign_in', ...counts };
  const listJobs = state =>
    jobIds.map(jobId => jobs[jobId]).filter(job => job?.state === state);
  const failedJobs = listJobs('failed');
  if (failedJobs.length > 0)
    return { state: 'failed', ...counts, ...summarizeFailures(failedJobs) };
  return {
    state: listJobs('running').length > 0 ? 'uploading' : 'pending',
    ...counts,
  };
}
