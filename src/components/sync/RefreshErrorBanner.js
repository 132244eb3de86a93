import { useAccount, useIsOnline } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { getErrorMessage } from '../error-messages';
import { Banner } from '../ui/Banner';
import { CloudOffIcon } from '../ui/icons';

export function RefreshErrorBanner() {
  const refreshError = useScreenStore(
    useAccount().planStore,
    state => state.refreshError,
  );
  const isOnline = useIsOnline();
  // Being offline and an ended session each have their own notice.
  if (!refreshError || !isOnline || refreshError.code === 'unauthenticated')
    return null;
  return (
    <Banner
      icon={CloudOffIcon}
      title="Your plan may be out of date"
      message={getErrorMessage(refreshError)}
    />
  );
}
