import { useAccount, useIsOnline } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { formatRecentTime } from '../../lib/audit/format';

/** Renders bare text, for use inside a Text. */
export function LastSync() {
  const { isRefreshing, refreshedAt } = useScreenStore(useAccount().planStore);
  const isOnline = useIsOnline();
  const lastSync = refreshedAt
    ? `Last sync ${formatRecentTime(refreshedAt)}`
    : 'No sync yet';
  if (isRefreshing) return `Syncing… · ${lastSync}`;
  return isOnline ? lastSync : `Offline · ${lastSync}`;
}
