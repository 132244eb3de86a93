import {
  collection,
  doc,
  getCount,
  getDocs,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { encodeAuditUpdate } from './audit-api';
import { decodeTimes, encodeTimes } from './timestamps';

const BULK_TIMEOUT_MS = 60000;

/** A `run` is `{ auditId, runId }`. The rules accept only the claimed run. */
export function createRecordApi({ firestore, sendUserRequest }) {
  const getRecordRef = (run, collectionName, recordId) =>
    doc(firestore, 'audits', run.auditId, collectionName, recordId);

  return {
    /**
     * Commits `writes` and `auditFields` atomically. A write is
     * `{ collectionName, record }` or `{ collectionName, deletedId }`.
     */
    commitRecords(run, writes, auditFields) {
      const batch = writeBatch(firestore);
      for (const { collectionName, record, deletedId } of writes) {
        if (record) {
          batch.set(
            getRecordRef(run, collectionName, record.id),
            encodeTimes({ ...record, ...run }),
          );
        } else {
          batch.delete(getRecordRef(run, collectionName, deletedId));
        }
      }
      if (auditFields) {
        batch.update(
          doc(firestore, 'audits', run.auditId),
          encodeAuditUpdate(auditFields),
        );
      }
      return sendUserRequest(() => batch.commit(), BULK_TIMEOUT_MS);
    },

    setRemoteKey: (run, { collectionName, id }, remoteKey) =>
      sendUserRequest(() =>
        updateDoc(getRecordRef(run, collectionName, id), {
          remoteKey,
          runId: run.runId,
        }),
      ),

    async countAnswers({ auditId, runId }) {
      const answers = collection(firestore, 'audits', auditId, 'answers');
      const snapshot = await sendUserRequest(() =>
        getCount(query(answers, where('runId', '==', runId))),
      );
      return snapshot.data().count;
    },

    async fetchRecords(auditId, collectionName) {
      const { docs } = await sendUserRequest(
        () => getDocs(collection(firestore, 'audits', auditId, collectionName)),
        BULK_TIMEOUT_MS,
      );
      return docs.map(snapshot => ({
        ...decodeTimes(snapshot.data()),
        id: snapshot.id,
      }));
    },
  };
}
