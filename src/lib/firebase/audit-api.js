import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  runTransaction,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { AppError } from '../errors';
import { REQUEST_TIMEOUT_MS } from './request';
import { parseAudit } from './schemas';
import { encodeTimes } from './timestamps';

const PLAN_TIMEOUT_MS = 30000;

export function encodeAuditUpdate(fields) {
  return encodeTimes({ ...fields, updatedAt: Date.now() });
}

export function createAuditApi({ firestore, uid, sendUserRequest }) {
  const audits = collection(firestore, 'audits');

  return {
    async fetchAudits() {
      const { docs } = await sendUserRequest(
        () => getDocs(query(audits, where('auditorId', '==', uid))),
        PLAN_TIMEOUT_MS,
      );
      return docs.map(snapshot => parseAudit(snapshot.id, snapshot.data()));
    },

    /** Resolves with null if the audit was deleted or reassigned. */
    async fetchAudit(auditId) {
      try {
        const snapshot = await sendUserRequest(() =>
          getDoc(doc(audits, auditId)),
        );
        return parseAudit(auditId, snapshot.data());
      } catch (error) {
        // The rules answer alike for a missing audit and for someone else's.
        if (error.code === 'permission_denied') return null;
        throw error;
      }
    },

    /**
     * Writes `getFields(currentAudit)` unless it is null, in a transaction of
     * one attempt. Resolves with the audit as it then stands.
     */
    updateAuditAtomically(auditId, getFields) {
      const deadline = performance.now() + REQUEST_TIMEOUT_MS;
      const applyUpdate = async transaction => {
        const snapshot = await transaction.get(doc(audits, auditId));
        const audit = parseAudit(auditId, snapshot.data());
        const fields = getFields(audit);
        if (!fields) return audit;
        // The caller has reported a timeout by now, so nothing may be written.
        if (performance.now() >= deadline) {
          throw new AppError(
            'unreachable',
            `Read of audit ${auditId} passed the deadline`,
          );
        }
        transaction.update(snapshot.ref, encodeAuditUpdate(fields));
        return parseAudit(auditId, {
          ...snapshot.data(),
          ...encodeTimes(fields),
        });
      };
      return sendUserRequest(() =>
        runTransaction(firestore, applyUpdate, { maxAttempts: 1 }),
      );
    },

    updateAudit: (auditId, fields) =>
      sendUserRequest(() =>
        updateDoc(doc(audits, auditId), encodeAuditUpdate(fields)),
      ),
  };
}
