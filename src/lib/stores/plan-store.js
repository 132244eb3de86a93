import { createStore } from 'zustand/vanilla';
import { getTemplateKey } from '../audit/audit-view';
import { trackPlanChanges } from '../audit/plan-changes';
import { runWithErrorCode } from '../errors';
import { replaceEntry } from '../replace-entry';

/** Without a cached plan, downloaded audits must not look withdrawn. */
function buildPlanFromLocalAudits(localAudits) {
  const entries = Object.values(localAudits).map(({ audit }) => [
    audit.id,
    audit,
  ]);
  return {
    audits: Object.fromEntries(entries),
    itemCounts: {},
    refreshedAt: null,
  };
}

/** The server's audits as last seen, kept apart from the phone's own progress. */
export function createPlanStore({ server, storage }, { plan, localAudits }) {
  // Orders replies by a counter, so a slow refresh cannot undo a newer result.
  let lastSequence = 0;
  let lastRefreshSequence = 0;
  const auditSequences = new Map();

  return createStore((set, get) => {
    function savePlan() {
      const { audits, itemCounts, refreshedAt } = get();
      return runWithErrorCode('storage_failed', () =>
        storage.savePlan({ audits, itemCounts, refreshedAt }),
      );
    }

    function mergeFetchedAudits(fetchedAudits, sequence) {
      const cachedAudits = get().audits;
      const isCacheNewer = ({ id }) => auditSequences.get(id) > sequence;
      const audits = [
        ...fetchedAudits
          .filter(audit => !isCacheNewer(audit))
          .map(audit => trackPlanChanges(cachedAudits[audit.id], audit)),
        ...Object.values(cachedAudits).filter(isCacheNewer),
      ];
      return Object.fromEntries(audits.map(audit => [audit.id, audit]));
    }

    return {
      ...(plan ?? buildPlanFromLocalAudits(localAudits)),
      isRefreshing: false,
      refreshError: null,
      savePlan,

      /** Resolves with whether it succeeded. A failure keeps the cached plan. */
      async refreshPlan() {
        const sequence = ++lastSequence;
        lastRefreshSequence = sequence;
        set({ isRefreshing: true });
        let refreshError = null;
        try {
          const fetchedAudits = await server.fetchAudits();
          if (sequence === lastRefreshSequence) {
            set({
              audits: mergeFetchedAudits(fetchedAudits, sequence),
              refreshedAt: Date.now(),
            });
            await savePlan();
          }
        } catch (error) {
          refreshError = error;
        }
        if (sequence === lastRefreshSequence)
          set({ isRefreshing: false, refreshError });
        return refreshError === null;
      },

      /** A null `serverAudit` means that the audit was deleted or reassigned. */
      async applyServerAudit(auditId, serverAudit) {
        auditSequences.set(auditId, ++lastSequence);
        const { audits } = get();
        const audit =
          serverAudit && trackPlanChanges(audits[auditId], serverAudit);
        if (JSON.stringify(audit) === JSON.stringify(audits[auditId] ?? null))
          return;
        set({ audits: replaceEntry(audits, auditId, audit) });
        await savePlan();
      },

      async refreshAudit(auditId) {
        await get().applyServerAudit(auditId, await server.fetchAudit(auditId));
      },

      async refreshItemCount(audit) {
        const itemCount = await server.countTemplateItems(audit);
        const templateKey = getTemplateKey(audit);
        if (get().itemCounts[templateKey] === itemCount) return;
        set({ itemCounts: { ...get().itemCounts, [templateKey]: itemCount } });
        await savePlan();
      },

      async confirmPlanChanges(auditId) {
        const { baseline, ...audit } = get().audits[auditId];
        set({ audits: { ...get().audits, [auditId]: audit } });
        await savePlan();
      },
    };
  });
}
