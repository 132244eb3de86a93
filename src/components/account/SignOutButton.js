import { useAccount } from '../../contexts/account-context';
import { useConfirm } from '../../contexts/confirm-context';
import { useSession } from '../../contexts/session-context';
import { formatCount } from '../../lib/audit/format';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { ErrorBanner } from '../layout/ErrorBanner';
import { Button } from '../ui/Button';
import { LogOutIcon } from '../ui/icons';

const NEEDS_CONNECTION = 'You need a connection to sign in again.';

function buildWarning({ unsyncedCount, hasUnsavedChanges, isOnline }) {
  if (hasUnsavedChanges) {
    return {
      title: 'Some changes are not saved',
      message:
        'They will be lost if you sign out now. Free some space and tap Retry first.',
    };
  }
  if (unsyncedCount > 0) {
    return {
      title: 'You have unsynced work',
      message: `${formatCount(unsyncedCount, 'audit is', 'audits are')} not synced yet. The work stays on this phone, and uploads only when you are signed in on it. ${NEEDS_CONNECTION}`,
    };
  }
  return isOnline
    ? null
    : { title: 'You are offline', message: NEEDS_CONNECTION };
}

export function SignOutButton({ unsyncedCount }) {
  const { storage, connectionStore } = useAccount();
  const signOut = useSession(state => state.signOut);
  const confirm = useConfirm();
  const { runAction, error } = useAsyncAction();

  async function confirmAndSignOut() {
    const warning = buildWarning({
      unsyncedCount,
      hasUnsavedChanges: storage.saveStatusStore.getState().status === 'failed',
      isOnline: connectionStore.getState().isOnline,
    });
    if (
      warning &&
      !(await confirm({ ...warning, confirmLabel: 'Sign out anyway' }))
    )
      return;
    await signOut();
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="danger"
        icon={LogOutIcon}
        label="Sign out"
        onPress={() => runAction(confirmAndSignOut)}
      />
    </>
  );
}
