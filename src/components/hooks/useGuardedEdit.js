import { useCallback } from 'react';
import { useAccount } from '../../contexts/account-context';
import { useConfirm } from '../../contexts/confirm-context';
import { useWorkStore } from '../../contexts/work-context';
import { hasAnyStrokes } from '../../lib/audit/signature';

const SIGNATURE_WARNING = {
  title: 'Clear the signatures?',
  message:
    'A signature covers the answers as they are now. After this change, both of you must sign again.',
  confirmLabel: 'Change and clear',
};

/** Returns `runEdit(edit)`, which calls `edit(workState)` after any due warning. */
export function useGuardedEdit(auditId) {
  const account = useAccount();
  const workStore = useWorkStore();
  const confirm = useConfirm();
  return useCallback(
    async edit => {
      const { signatures } = account.getAuditView(auditId).localAudit;
      if (hasAnyStrokes(signatures) && !(await confirm(SIGNATURE_WARNING)))
        return;
      await edit(workStore.getState());
    },
    [account, auditId, confirm, workStore],
  );
}
