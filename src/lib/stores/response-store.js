import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors';
import { replaceEntry } from '../replace-entry';

const POLL_INTERVAL_MS = 3000;

/**
 * Accept and Decline, which are never queued. `responses[auditId]` is
 * 'accepted' or 'declined' while one is being sent, and 'unconfirmed' from a
 * timeout until the audit has been read again.
 */
export function createResponseStore({ server, planStore, connectionStore }) {
  const { applyServerAudit, refreshAudit, refreshPlan } = planStore.getState();
  const pollTimers = new Map();
  let isStopped = false;

  return createStore((set, get) => {
    function setResponse(auditId, response) {
      set({ responses: replaceEntry(get().responses, auditId, response) });
    }

    function schedulePoll(auditId) {
      if (isStopped) return;
      pollTimers.set(
        auditId,
        setTimeout(() => pollOutcome(auditId), POLL_INTERVAL_MS),
      );
    }

    async function pollOutcome(auditId) {
      if (!connectionStore.getState().isOnline) return schedulePoll(auditId);
      try {
        await refreshAudit(auditId);
        setResponse(auditId, null);
      } catch {
        schedulePoll(auditId);
      }
    }

    async function sendResponse(auditId, fields) {
      if (get().responses[auditId]) return;
      setResponse(auditId, fields.status);
      try {
        const audit = await server.updateAuditAtomically(
          auditId,
          ({ status }) => (status === 'assigned' ? fields : null),
        );
        await applyServerAudit(auditId, audit);
        if (audit.status !== fields.status) {
          throw new AppError(
            'audit_changed',
            `Audit ${auditId} is ${audit.status}, expected assigned`,
          );
        }
        setResponse(auditId, null);
      } catch (error) {
        const isOutcomeUnknown = error.code === 'unreachable';
        setResponse(auditId, isOutcomeUnknown ? 'unconfirmed' : null);
        if (isOutcomeUnknown) pollOutcome(auditId);
        else refreshPlan();
        throw error;
      }
    }

    return {
      responses: {},
      acceptAudit: auditId => sendResponse(auditId, { status: 'accepted' }),
      declineAudit: (auditId, declineReason) =>
        sendResponse(auditId, { status: 'declined', declineReason }),

      stopPolling() {
        isStopped = true;
        pollTimers.forEach(timer => clearTimeout(timer));
      },
    };
  });
}
