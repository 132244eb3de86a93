import { buildAuditView } from '../audit/audit-view';
import { createServerApi } from '../firebase/server-api';
import { createAccountStorage } from '../storage/account-storage';
import { createAttachmentFiles } from '../storage/attachment-files';
import { createUploader } from '../sync/uploader';
import { createConnectionStore } from './connection-store';
import { createDownloadStore } from './download-store';
import { createHandoverStore } from './handover-store';
import { createLocalAuditStore } from './local-audit-store';
import { createPlanStore } from './plan-store';
import { createResponseStore } from './response-store';
import { createWorkStore } from './work-store';

/**
 * Builds the stores of one signed-in auditor from the phone's own data, and
 * starts the background work. It never waits for the network.
 */
export async function openAccount(services, authApi, profile) {
  const storage = createAccountStorage(services, profile.uid);
  const stored = await storage.loadAccount();
  const workStores = new Map();

  const account = {
    profile,
    services,
    authApi,
    storage,
    mediaStore: services.mediaStore,
    attachmentFiles: createAttachmentFiles(services, storage.paths),
    server: createServerApi(services.firebase, profile.uid, () =>
      account.connectionStore.setState({ needsSignIn: true }),
    ),
    /** The item whose camera was open when the app was last killed, if any. */
    interruptedCapture: stored.localAudits[stored.pendingCapture?.auditId]
      ? stored.pendingCapture
      : null,

    /** Returns undefined for an audit that is neither planned nor on the phone. */
    getAuditView(auditId) {
      const serverAudit = account.planStore.getState().audits[auditId];
      const localAudit =
        account.localAuditStore.getState().localAudits[auditId];
      return buildAuditView(serverAudit, localAudit);
    },

    /** A new download gets a new store. Null if the audit is not on the phone. */
    getWorkStore(auditId) {
      const snapshotId =
        account.localAuditStore.getState().localAudits[auditId]?.snapshotId;
      if (!snapshotId) return null;
      if (!workStores.has(snapshotId)) {
        workStores.set(
          snapshotId,
          createWorkStore(account, auditId, snapshotId),
        );
      }
      return workStores.get(snapshotId);
    },

    async discardSnapshot(snapshotId) {
      workStores.delete(snapshotId);
      await storage.removeSnapshot(snapshotId);
    },

    close() {
      unsubscribeFromNetwork();
      account.uploader.stop();
      account.responseStore.getState().stopPolling();
      account.downloadStore.getState().cancelAllDownloads();
      storage.close();
    },
  };

  account.connectionStore = createConnectionStore(account);
  account.localAuditStore = createLocalAuditStore(account, stored.localAudits);
  account.planStore = createPlanStore(account, stored);
  account.responseStore = createResponseStore(account);
  account.downloadStore = createDownloadStore(account);
  account.handoverStore = createHandoverStore(account, stored.handover);
  account.uploader = createUploader(account);

  account.localAuditStore.getState().finishInterruptedWork();
  // The first notification arrives at once, and starts the launch sync.
  const unsubscribeFromNetwork = services.network.subscribe(
    account.connectionStore.getState().handleNetworkChange,
  );
  return account;
}
