import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { unpackChecklist } from '../audit/checklist';
import { buildAccountKeys, buildAccountPaths } from './layout';
import { parseStoredJson } from './stored-json';
import { createWriteQueue } from './write-queue';

const isLocalAudit = value =>
  value.audit.id && value.snapshotId && value.signatures;
const isAnswerPage = value =>
  value.constructor === Object &&
  Object.values(value).every(
    answer => answer.revision > 0 && Array.isArray(answer.attachments),
  );
const hasAuditId = value => typeof value.auditId === 'string';

/** One account's durable data: records in key-value storage, bulk in files. */
export function createAccountStorage({ keyValueStorage, files }, uid) {
  const keys = buildAccountKeys(uid);
  const paths = buildAccountPaths(uid);
  const queue = createWriteQueue(keyValueStorage);
  const serializePlanWrite = pLimit(1);
  const corruptionStore = createStore(() => ({ hasNotice: false }));

  function setCorruptionNotice(hasNotice) {
    corruptionStore.setState({ hasNotice });
    queue.enqueue(keys.corruptionNotice, hasNotice || null);
  }

  async function quarantineValue(key, storedText) {
    const quarantineKey = keys.getQuarantineKey(key);
    const quarantinedJson = await keyValueStorage.getItem(quarantineKey);
    const isAlreadyReported = parseStoredJson(
      quarantinedJson,
      copy => copy.storedText === storedText,
    );
    if (isAlreadyReported) return;
    queue.enqueue(quarantineKey, { storedText });
    setCorruptionNotice(true);
  }

  /** Resolves with null for a missing value, and for one that it quarantines. */
  async function readValue(key, hasValidShape) {
    // A value that the platform cannot read back counts as corrupt.
    const storedText = await keyValueStorage.getItem(key).catch(() => '');
    if (storedText === null) return null;
    const value = parseStoredJson(storedText, hasValidShape);
    if (value === null) await quarantineValue(key, storedText);
    return value;
  }

  async function readCollection(keyPrefix, hasValidShape) {
    const allKeys = await keyValueStorage.getAllKeys();
    const entries = await Promise.all(
      allKeys
        .filter(key => key.startsWith(keyPrefix))
        .map(async key => [
          key.slice(keyPrefix.length),
          await readValue(key, hasValidShape),
        ]),
    );
    return {
      values: Object.fromEntries(entries.filter(([, value]) => value !== null)),
      corruptIds: entries
        .filter(([, value]) => value === null)
        .map(([id]) => id),
    };
  }

  /** The plan is a cache, so one that cannot be read is simply fetched again. */
  async function loadPlan() {
    const planJson = await files.readText(paths.plan).catch(() => null);
    return parseStoredJson(planJson, plan => plan.audits);
  }

  return {
    paths,
    saveStatusStore: queue.statusStore,
    corruptionStore,
    flush: queue.flush,
    close: queue.close,
    dismissCorruptionNotice: () => setCorruptionNotice(false),

    async loadAccount() {
      const [plan, audits, handover, pendingCapture, hasNotice] =
        await Promise.all([
          loadPlan(),
          readCollection(keys.auditPrefix, isLocalAudit),
          readValue(keys.handover, hasAuditId),
          readValue(keys.pendingCapture, hasAuditId),
          readValue(keys.corruptionNotice, Boolean),
        ]);
      if (hasNotice) corruptionStore.setState({ hasNotice });
      return { plan, localAudits: audits.values, handover, pendingCapture };
    },

    async loadWork(snapshotId) {
      const [checklistJson, pages] = await Promise.all([
        files.readText(paths.getChecklistPath(snapshotId)),
        readCollection(keys.getAnswerPrefix(snapshotId), isAnswerPage),
      ]);
      return {
        checklist: unpackChecklist(JSON.parse(checklistJson)),
        answerPages: pages.values,
        corruptPageIndexes: pages.corruptIds.map(Number),
      };
    },

    savePlan: plan =>
      serializePlanWrite(() => files.write(paths.plan, JSON.stringify(plan))),

    saveChecklist: (snapshotId, packedChecklist) =>
      files.write(
        paths.getChecklistPath(snapshotId),
        JSON.stringify(packedChecklist),
      ),

    /** Stores the audit last: a snapshot without it is invisible. */
    async commitLocalAudit(localAudit, answerPages) {
      for (const [pageIndex, page] of Object.entries(answerPages)) {
        await queue.writeOnce(
          keys.getAnswerPrefix(localAudit.snapshotId) + pageIndex,
          page,
        );
      }
      await queue.writeOnce(keys.auditPrefix + localAudit.audit.id, localAudit);
    },

    /** Skips the queue, which a full disk blocks until space is freed. */
    async removeLocalAudit(auditId) {
      queue.enqueue(keys.auditPrefix + auditId, null);
      await keyValueStorage.removeItem(keys.auditPrefix + auditId);
    },

    async removeSnapshot(snapshotId) {
      await files.removeDirectory(paths.getAuditDirectory(snapshotId));
      const allKeys = await keyValueStorage.getAllKeys();
      const pageKeys = allKeys.filter(key =>
        key.startsWith(keys.getAnswerPrefix(snapshotId)),
      );
      await Promise.all(pageKeys.map(key => keyValueStorage.removeItem(key)));
    },

    queueLocalAudit: localAudit =>
      queue.enqueue(keys.auditPrefix + localAudit.audit.id, localAudit),
    queueAnswerPage: (snapshotId, pageIndex, page) =>
      queue.enqueue(keys.getAnswerPrefix(snapshotId) + pageIndex, page),
    commitHandover: handover => queue.writeOnce(keys.handover, handover),
    queueHandover: handover => queue.enqueue(keys.handover, handover),
    queuePendingCapture: target => queue.enqueue(keys.pendingCapture, target),
  };
}
