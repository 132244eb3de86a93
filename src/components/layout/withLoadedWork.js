import { useEffect } from 'react';
import { useAccount, useAuditView } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { WorkContext } from '../../contexts/work-context';
import { RemoveAuditButton } from '../sync/RemoveAuditButton';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { FullScreenMessage } from './FullScreenMessage';

function WorkLoader({ view, workStore, children }) {
  const loadStatus = useScreenStore(workStore, state => state.loadStatus);
  useEffect(() => {
    workStore.getState().load();
  }, [workStore]);

  if (loadStatus === 'loading') return <Skeleton label="Opening the audit" />;
  if (loadStatus === 'ready')
    return <WorkContext value={workStore}>{children}</WorkContext>;
  return (
    <FullScreenMessage
      title="This audit could not be opened"
      message="If trying again does not help, remove this copy and continue from what was uploaded."
    >
      <Button label="Try again" onPress={() => workStore.getState().load()} />
      <RemoveAuditButton view={view} />
    </FullScreenMessage>
  );
}

/** Renders `Screen`, with the audit's `view`, once its items and answers are read. */
export function withLoadedWork(Screen) {
  return function ScreenWithWork(props) {
    const { auditId } = props.route.params;
    const view = useAuditView(auditId);
    const workStore = useAccount().getWorkStore(auditId);
    if (!workStore) {
      return (
        <FullScreenMessage
          tone="neutral"
          title="Not on this phone"
          message="This audit has been removed from the phone."
        />
      );
    }
    return (
      <WorkLoader view={view} workStore={workStore}>
        <Screen view={view} {...props} />
      </WorkLoader>
    );
  };
}
