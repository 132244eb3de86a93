import pLimit from 'p-limit';
import { transferFile } from './file-upload';
import { createJobRunner } from './job-runner';
import {
  hasPendingRecords,
  isSigningSent,
  listPendingFiles,
  RECORDS_JOB_ID,
} from './pending-uploads';
import { uploadRecords } from './record-upload';

const MAX_CONCURRENT_FILES = 3;
// Edits within this delay share a batch, so typing sends no request per key.
const EDIT_BATCH_DELAY_MS = 1500;

/** True once only files are left, and there is no MediaStore to send them to. */
export function areOnlyLocalFilesLeft(view, mediaStore) {
  return (
    !mediaStore &&
    isSigningSent(view) &&
    Boolean(view.localAudit.report?.isRecordSent)
  );
}

/** Decides what to upload and when. */
export function createUploader(context) {
  const { connectionStore, localAuditStore, mediaStore } = context;
  const runner = createJobRunner(startUploads);
  const limitFiles = pLimit(MAX_CONCURRENT_FILES);
  const batchTimers = new Map();

  function canUpload(auditId) {
    const view = context.getAuditView(auditId);
    const { isOnline, needsSignIn } = connectionStore.getState();
    return (
      isOnline &&
      !needsSignIn &&
      Boolean(view?.isUnsynced) &&
      !view.conflict &&
      !areOnlyLocalFilesLeft(view, mediaStore)
    );
  }

  function startFileJob(auditId, file) {
    // Conditions can change while the file waits for a slot.
    const transferIfAllowed = () =>
      canUpload(auditId) && transferFile(context, auditId, file);
    runner.runJob(auditId, file.id, () => limitFiles(transferIfAllowed));
  }

  async function startUploads(auditId) {
    if (!canUpload(auditId)) return;
    const workStore = context.getWorkStore(auditId);
    await workStore.getState().load();
    const { loadStatus, answerPages } = workStore.getState();
    if (loadStatus !== 'ready' || !canUpload(auditId)) return;

    const view = context.getAuditView(auditId);
    if (!batchTimers.has(auditId) && hasPendingRecords(view, answerPages)) {
      runner.runJob(auditId, RECORDS_JOB_ID, () =>
        uploadRecords(context, auditId),
      );
    }
    if (!mediaStore) return;
    for (const file of listPendingFiles(view.localAudit, answerPages)) {
      if (file.isReady) startFileJob(auditId, file);
    }
  }

  function uploadNow(auditId) {
    clearTimeout(batchTimers.get(auditId));
    batchTimers.delete(auditId);
    startUploads(auditId);
  }

  function uploadAll() {
    Object.keys(localAuditStore.getState().localAudits).forEach(uploadNow);
  }

  return {
    jobStore: runner.jobStore,
    uploadNow,
    uploadAll,

    scheduleUpload(auditId) {
      if (batchTimers.has(auditId)) return;
      batchTimers.set(
        auditId,
        setTimeout(() => uploadNow(auditId), EDIT_BATCH_DELAY_MS),
      );
    },

    retryAll() {
      runner.endAllBackoffs();
      uploadAll();
    },

    stop() {
      runner.stop();
      batchTimers.forEach(timer => clearTimeout(timer));
    },
  };
}
