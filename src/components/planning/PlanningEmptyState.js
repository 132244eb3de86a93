import { useAccount, useIsOnline } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CalendarDaysIcon, SearchIcon, WifiOffIcon } from '../ui/icons';
import { Skeleton } from '../ui/Skeleton';

const FILTER_TEXTS = {
  assigned: {
    title: 'Nothing to respond to',
    message: 'New assignments wait here for your answer.',
  },
  accepted: {
    title: 'No accepted audits',
    message: 'Accept an assignment, then download it.',
  },
  in_progress: {
    title: 'No audits in progress',
    message: 'An audit moves here when you start it.',
  },
  done: {
    title: 'No finished audits',
    message: 'Signed, declined and cancelled audits end up here.',
  },
};

export function PlanningEmptyState({ filter, hasQuery, onShowAll }) {
  const { planStore, connectionStore } = useAccount();
  const { refreshedAt, refreshError } = useScreenStore(planStore);
  const isOnline = useIsOnline();
  const showAllButton = (
    <Button variant="secondary" label="Show all audits" onPress={onShowAll} />
  );
  const checkButton = (
    <Button
      variant="secondary"
      label="Check again"
      onPress={() => connectionStore.getState().syncNow()}
    />
  );

  if (hasQuery) {
    return (
      <EmptyState
        icon={SearchIcon}
        title="No audit matches"
        message="Try part of the client's name or of the address."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState icon={CalendarDaysIcon} {...FILTER_TEXTS[filter]}>
        {showAllButton}
      </EmptyState>
    );
  }
  if (refreshedAt) {
    return (
      <EmptyState
        icon={CalendarDaysIcon}
        title="No audits planned."
        message="Audits show here when your planner assigns them."
      >
        {checkButton}
      </EmptyState>
    );
  }
  if (isOnline && !refreshError)
    return <Skeleton label="Loading your audits" />;
  return (
    <EmptyState
      icon={WifiOffIcon}
      tone="warning"
      title="Your plan is not on this phone yet"
      message="Connect once to load it."
    >
      {checkButton}
    </EmptyState>
  );
}
