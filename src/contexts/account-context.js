import { createContext, useContext, useMemo } from 'react';
import { buildAuditView, listAuditViews } from '../lib/audit/audit-view';
import { useScreenStore } from './use-screen-store';

export const AccountContext = createContext(null);

export function useAccount() {
  return useContext(AccountContext);
}

export function useIsOnline() {
  return useScreenStore(useAccount().connectionStore, state => state.isOnline);
}

export function useIsCustomerMode() {
  return useScreenStore(
    useAccount().handoverStore,
    state => state.handover !== null,
  );
}

export function useAuditViews() {
  const { planStore, localAuditStore } = useAccount();
  const serverAudits = useScreenStore(planStore, state => state.audits);
  const localAudits = useScreenStore(
    localAuditStore,
    state => state.localAudits,
  );
  return useMemo(
    () => listAuditViews(serverAudits, localAudits),
    [serverAudits, localAudits],
  );
}

/** Returns undefined once the audit is neither planned nor on the phone. */
export function useAuditView(auditId) {
  const { planStore, localAuditStore } = useAccount();
  const serverAudit = useScreenStore(planStore, state => state.audits[auditId]);
  const localAudit = useScreenStore(
    localAuditStore,
    state => state.localAudits[auditId],
  );
  return useMemo(
    () => buildAuditView(serverAudit, localAudit),
    [serverAudit, localAudit],
  );
}
