import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { LOW_STORAGE_BYTES } from '../audit/limits';
import { runWithErrorCode } from '../errors';
import { assertNotCancelled, downloadAcceptedAudit } from '../sync/download';
import { takeOverAudit } from '../sync/takeover';
import { buildUnavailableStamp } from './geo-capture';
import { replaceEntry } from '../replace-entry';

const MAX_CONCURRENT_DOWNLOADS = 3;

/**
 * `downloads[auditId]` is `{ receivedCount, itemCount }` while a download runs
 * (the count is null until known), and `{ error }` after it has failed.
 */
export function createDownloadStore(account) {
  const { services, server, storage, planStore, localAuditStore } = account;
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const abortControllers = new Map();

  return createStore((set, get) => {
    function setDownload(auditId, download) {
      set({ downloads: replaceEntry(get().downloads, auditId, download) });
    }

    async function storeSnapshot(
      snapshotId,
      { packedChecklist, answerPages, ...fields },
    ) {
      // An older plan on disk would show this audit as withdrawn after a restart.
      await planStore.getState().savePlan();
      await storage.saveChecklist(snapshotId, packedChecklist);
      await localAuditStore
        .getState()
        .addLocalAudit({ ...fields, snapshotId }, answerPages);
    }

    /** Resolves with whether the audit is now on the phone. Never rejects. */
    async function runDownload(auditId, fetchSnapshot) {
      const { isStarted, localAudit: replacedAudit } =
        account.getAuditView(auditId);
      if (isStarted || get().isDownloading(auditId)) return false;
      const controller = new AbortController();
      const { signal } = controller;
      const snapshotId = services.crypto.createUuid();
      const onProgress = progress => setDownload(auditId, progress);
      abortControllers.set(auditId, controller);
      onProgress({ receivedCount: 0, itemCount: null });

      let error = null;
      try {
        const snapshot = await limitDownloads(() => {
          assertNotCancelled(signal);
          return fetchSnapshot({ auditId, snapshotId, signal, onProgress });
        });
        assertNotCancelled(signal);
        // Storing cannot be cancelled: Start must not race with the switch.
        abortControllers.delete(auditId);
        await runWithErrorCode('storage_failed', () =>
          storeSnapshot(snapshotId, snapshot),
        );
      } catch (downloadError) {
        error = downloadError;
      }

      const unusedSnapshotId = error ? snapshotId : replacedAudit?.snapshotId;
      // No audit refers to this snapshot, so a failed removal only wastes space.
      if (unusedSnapshotId)
        await account.discardSnapshot(unusedSnapshotId).catch(() => {});
      if (!signal.aborted) setDownload(auditId, error && { error });
      return error === null;
    }

    return {
      downloads: {},

      isDownloading(auditId) {
        const download = get().downloads[auditId];
        return download !== undefined && !download.error;
      },

      /** Resolves with the free bytes if they call for a warning, else null. */
      async checkLowStorage() {
        const freeBytes = await services.files.getFreeBytes();
        return freeBytes !== null && freeBytes < LOW_STORAGE_BYTES
          ? freeBytes
          : null;
      },

      async downloadAudit(auditId) {
        const isStored = await runDownload(auditId, request =>
          downloadAcceptedAudit(account, request),
        );
        // This only informs the planner early: Start sends the field again.
        if (isStored)
          await server
            .updateAudit(auditId, { downloadedAt: Date.now() })
            .catch(() => {});
      },

      async continueOnThisPhone(auditId) {
        await runDownload(auditId, async request => {
          const snapshot = await takeOverAudit(account, request);
          const startStamp =
            snapshot.startStamp ?? buildUnavailableStamp(services, 'start');
          return { ...snapshot, startStamp };
        });
        account.uploader.uploadNow(auditId);
      },

      cancelDownload(auditId) {
        if (!abortControllers.has(auditId)) return;
        abortControllers.get(auditId).abort();
        setDownload(auditId, null);
      },

      cancelAllDownloads() {
        Object.keys(get().downloads).forEach(get().cancelDownload);
      },
    };
  });
}
