import { createStore } from 'zustand/vanilla';
import { MAX_PRINTED_NAME_LENGTH } from '../audit/limits';
import { SIGNER_ROLES } from '../audit/signature';
import { truncateText } from '../audit/text';
import { AppError } from '../errors';
import { buildUnavailableStamp, captureGeoStamp } from './geo-capture';
import { replaceEntry } from '../replace-entry';

function buildLocalAudit({ services, profile }, fields) {
  const buildSignature = role => ({
    id: services.crypto.createUuid(),
    printedName:
      role === 'auditor'
        ? truncateText(profile.displayName ?? '', MAX_PRINTED_NAME_LENGTH)
        : '',
    pathData: '',
    signedAt: null,
  });
  return {
    downloadedAt: Date.now(),
    runId: null,
    startedAt: null,
    signedAt: null,
    syncedAt: null,
    startStamp: null,
    isStartStampSent: false,
    signStamp: null,
    signatures: Object.fromEntries(
      SIGNER_ROLES.map(role => [role, buildSignature(role)]),
    ),
    report: null,
    corruptPageIndexes: [],
    ...fields,
  };
}

/** The audits on this phone: everything about them except items and answers. */
export function createLocalAuditStore(account, storedAudits) {
  const { services, storage } = account;

  return createStore((set, get) => {
    function setLocalAudit(auditId, localAudit) {
      set({
        localAudits: replaceEntry(get().localAudits, auditId, localAudit),
      });
    }

    async function recordStartStamp(auditId) {
      const startStamp = await captureGeoStamp(services, 'start');
      // The audit can be signed or removed before the fix settles.
      if (get().localAudits[auditId]?.startStamp !== null) return;
      get().updateLocalAudit(auditId, { startStamp });
      account.uploader.uploadNow(auditId);
    }

    return {
      localAudits: storedAudits,

      /** Shows the audit as downloaded only once it is stored. */
      async addLocalAudit(fields, answerPages) {
        const localAudit = buildLocalAudit(account, fields);
        await storage.commitLocalAudit(localAudit, answerPages);
        setLocalAudit(localAudit.audit.id, localAudit);
      },

      updateLocalAudit(auditId, fields) {
        // A late upload or print must not bring a removed audit back.
        if (!get().localAudits[auditId]) return;
        const localAudit = { ...get().localAudits[auditId], ...fields };
        storage.queueLocalAudit(localAudit);
        setLocalAudit(auditId, localAudit);
      },

      /** Does not wait for the location fix. */
      startAudit(auditId) {
        const { audit, status, isStarted, canStart } =
          account.getAuditView(auditId);
        if (isStarted) return;
        if (
          !canStart ||
          account.downloadStore.getState().isDownloading(auditId)
        ) {
          throw new AppError(
            'audit_changed',
            `Audit ${auditId} cannot start in status ${status}`,
          );
        }
        get().updateLocalAudit(auditId, {
          audit,
          runId: services.crypto.createUuid(),
          startedAt: Date.now(),
        });
        account.uploader.uploadNow(auditId);
        recordStartStamp(auditId);
      },

      /** Completes a start stamp or a report that a killed app left unfinished. */
      finishInterruptedWork() {
        for (const [auditId, localAudit] of Object.entries(get().localAudits)) {
          if (localAudit.startedAt && !localAudit.startStamp) {
            get().updateLocalAudit(auditId, {
              startStamp: buildUnavailableStamp(services, 'start'),
            });
          }
          if (localAudit.signedAt && !localAudit.report) {
            account.getWorkStore(auditId).getState().createReport();
          }
        }
      },

      async removeLocalAudit(auditId) {
        const { snapshotId } = get().localAudits[auditId];
        await storage.removeLocalAudit(auditId);
        setLocalAudit(auditId, null);
        await account.discardSnapshot(snapshotId);
      },

      measureStorage: () =>
        services.files.getDirectorySize(storage.paths.accountDirectory),

      async removeSyncedAudits() {
        const syncedAudits = Object.values(get().localAudits).filter(
          ({ syncedAt }) => syncedAt,
        );
        let freedBytes = 0;
        for (const { audit, snapshotId } of syncedAudits) {
          freedBytes += await services.files.getDirectorySize(
            storage.paths.getAuditDirectory(snapshotId),
          );
          await get().removeLocalAudit(audit.id);
        }
        return { auditCount: syncedAudits.length, freedBytes };
      },
    };
  });
}
