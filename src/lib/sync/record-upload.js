import {
  buildAnswerRecord,
  buildAttachmentRecord,
  buildReportRecord,
  buildSignatureRecords,
} from '../audit/records';
import { AppError } from '../errors';
import { requeueLostRecords } from './lost-records';
import {
  areAllFilesUploaded,
  isRecordSent,
  isSigningSent,
  isUnclaimed,
  listUnsentAnswers,
} from './pending-uploads';
import { repairCorruptPages } from './repair';

const WRITES_PER_BATCH = 450;

function buildAnswerWrites(audit, item, answer) {
  const isUnsent = attachment => !isRecordSent(answer, attachment);
  return [
    {
      collectionName: 'answers',
      record: buildAnswerRecord(audit, item, answer),
    },
    ...answer.attachments.filter(isUnsent).map(attachment => ({
      collectionName: 'attachments',
      record: buildAttachmentRecord(item, attachment),
    })),
    ...answer.removedAttachments.filter(isUnsent).map(attachment => ({
      collectionName: 'attachments',
      deletedId: attachment.id,
    })),
  ];
}

/** Never splits an answer from its attachments: the rules check them as one. */
function buildAnswerBatches(audit, { checklist, answerPages }) {
  const batches = [];
  for (const entry of listUnsentAnswers(answerPages)) {
    if (
      batches.length === 0 ||
      batches.at(-1).writes.length >= WRITES_PER_BATCH
    ) {
      batches.push({ entries: [], writes: [] });
    }
    const batch = batches.at(-1);
    batch.entries.push(entry);
    batch.writes.push(
      ...buildAnswerWrites(
        audit,
        checklist.items[entry.itemIndex],
        entry.answer,
      ),
    );
  }
  return batches;
}

/**
 * Brings one audit's server records up to date. It starts from the server's
 * current status, so every step is safe to repeat after a lost reply.
 */
export async function uploadRecords(context, auditId) {
  const { server, storage, planStore, localAuditStore } = context;
  const { applyServerAudit, refreshAudit } = planStore.getState();
  const workStore = context.getWorkStore(auditId);
  const getView = () => context.getAuditView(auditId);
  const updateLocalAudit = fields =>
    localAuditStore.getState().updateLocalAudit(auditId, fields);
  const run = { auditId, runId: getView().localAudit.runId };

  async function commitRecords(writes, auditFields) {
    // The server must never hold a revision that a crash could erase here.
    await storage.flush();
    await server.commitRecords(run, writes, auditFields);
  }

  async function claimRun() {
    const { runId, startedAt, downloadedAt } = getView().localAudit;
    const getNextFields = serverAudit => {
      if (!isUnclaimed(serverAudit)) return null;
      // A planner can restore a started audit as 'assigned'.
      if (serverAudit.status === 'assigned') return { status: 'accepted' };
      return { status: 'in_progress', runId, startedAt, downloadedAt };
    };
    while (!getView().conflict && isUnclaimed(getView().serverAudit)) {
      await storage.flush();
      await applyServerAudit(
        auditId,
        await server.updateAuditAtomically(auditId, getNextFields),
      );
    }
  }

  async function sendAnswers() {
    for (const batch of buildAnswerBatches(
      getView().audit,
      workStore.getState(),
    )) {
      await commitRecords(batch.writes);
      workStore.getState().acknowledgeAnswers(batch.entries);
    }
  }

  async function sendStartStamp() {
    const { startStamp, isStartStampSent } = getView().localAudit;
    if (!startStamp || isStartStampSent) return;
    await commitRecords([{ collectionName: 'geoStamps', record: startStamp }]);
    updateLocalAudit({ isStartStampSent: true });
  }

  /** Storage damage after signing must not put signatures on other content. */
  async function assertSignedContentIntact() {
    const { report } = getView().localAudit;
    if (!report || report.isRecordSent) return;
    const sha256 = await workStore.getState().hashSignedContent();
    if (sha256 !== report.sha256) {
      throw new AppError(
        'signed_data_lost',
        `Content hash ${sha256} differs from the report's ${report.sha256}`,
      );
    }
  }

  async function sendSigning() {
    if (isSigningSent(getView())) return;
    const { localAudit } = getView();
    const writes = [
      { collectionName: 'geoStamps', record: localAudit.signStamp },
      ...buildSignatureRecords(localAudit).map(record => ({
        collectionName: 'signatures',
        record,
      })),
    ];
    await commitRecords(writes, {
      status: 'signed',
      signedAt: localAudit.signedAt,
    });
    await refreshAudit(auditId);
  }

  async function sendReportRecord() {
    const { localAudit } = getView();
    const { report } = localAudit;
    if (!report || report.isRecordSent) return;
    await commitRecords([
      { collectionName: 'reports', record: buildReportRecord(localAudit) },
    ]);
    updateLocalAudit({ report: { ...report, isRecordSent: true } });
  }

  async function sendSyncedStatus() {
    const { localAudit, serverAudit } = getView();
    if (!areAllFilesUploaded(localAudit, workStore.getState().answerPages))
      return;
    if (serverAudit.status !== 'synced') {
      await commitRecords([], { status: 'synced' });
      await refreshAudit(auditId);
    }
    updateLocalAudit({ syncedAt: Date.now() });
  }

  async function sendPendingRecords() {
    await claimRun();
    // Read before sending: if the audit is signed later, more answers may be due.
    const { localAudit, conflict } = getView();
    if (conflict) return;
    if (localAudit.corruptPageIndexes.length > 0) {
      await repairCorruptPages(context, run, localAudit);
    }
    if (localAudit.signedAt && !isSigningSent(getView())) {
      await requeueLostRecords(context, run);
    }
    await sendAnswers();
    await sendStartStamp();
    if (!localAudit.signedAt) return;
    await assertSignedContentIntact();
    await sendSigning();
    await sendReportRecord();
    await sendSyncedStatus();
  }

  await refreshAudit(auditId);
  try {
    await sendPendingRecords();
  } catch (error) {
    if (!['permission_denied', 'audit_changed'].includes(error.code))
      throw error;
    // The audit changed meanwhile: go on from its new state, or stop at a conflict.
    await refreshAudit(auditId);
    await sendPendingRecords();
  }
}
