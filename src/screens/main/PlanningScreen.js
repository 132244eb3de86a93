import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionBanner } from '../../components/account/SessionBanner';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useToday } from '../../components/hooks/useToday';
import { AuditRow } from '../../components/planning/AuditRow';
import { GroupHeader } from '../../components/planning/GroupHeader';
import { PlanningEmptyState } from '../../components/planning/PlanningEmptyState';
import { ReadinessCard } from '../../components/planning/ReadinessCard';
import { CorruptionBanner } from '../../components/sync/CorruptionBanner';
import { RefreshErrorBanner } from '../../components/sync/RefreshErrorBanner';
import { FilterPills } from '../../components/ui/FilterPills';
import { FILTERED_LIST_PROPS } from '../../components/ui/list-props';
import { SearchField } from '../../components/ui/SearchField';
import { spacing } from '../../components/ui/theme';
import { useAccount, useAuditViews } from '../../contexts/account-context';
import { formatNumber } from '../../lib/audit/format';
import {
  buildPlanningRows,
  countByFilter,
  filterAudits,
  getReadiness,
  PLANNING_FILTERS,
  searchAudits,
} from '../../lib/audit/planning';

const FILTER_LABELS = {
  all: 'All',
  assigned: 'Assigned',
  accepted: 'Accepted',
  in_progress: 'In progress',
  done: 'Done',
};

const getRowKey = row => row.key;
const getRowType = row => (row.view ? 'audit' : 'group');

function listFilterOptions(views) {
  const counts = countByFilter(views);
  return PLANNING_FILTERS.map(key => ({
    key,
    label: FILTER_LABELS[key],
    count: formatNumber(counts[key]),
  }));
}

export function PlanningScreen() {
  const { connectionStore } = useAccount();
  const views = useAuditViews();
  const today = useToday();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const pullToRefresh = useAsyncAction();

  const matchingViews = useMemo(
    () => searchAudits(views, query),
    [views, query],
  );
  const rows = useMemo(
    () => buildPlanningRows(filterAudits(matchingViews, filter), today),
    [matchingViews, filter, today],
  );
  const readiness = useMemo(() => getReadiness(views), [views]);
  const renderRow = useCallback(
    ({ item: row }) =>
      row.view ? (
        <AuditRow view={row.view} today={today} />
      ) : (
        <GroupHeader group={row.group} today={today} />
      ),
    [today],
  );

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query, filter]);

  function showAllAudits() {
    setQuery('');
    setFilter('all');
  }

  return (
    <>
      <SearchField
        testID="audit-search"
        label="Search client or site"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FilterPills
        options={listFilterOptions(matchingViews)}
        selectedKey={filter}
        onSelect={option => setFilter(option.key)}
      />
      <FlashList
        ref={listRef}
        testID="audit-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        refreshing={pullToRefresh.isRunning}
        onRefresh={() =>
          pullToRefresh.runAction(connectionStore.getState().syncNow)
        }
        ListHeaderComponent={
          <View style={styles.notices}>
            <SessionBanner />
            <CorruptionBanner />
            <RefreshErrorBanner />
            {query === '' && ['all', 'accepted'].includes(filter) && (
              <ReadinessCard readiness={readiness} />
            )}
          </View>
        }
        ListEmptyComponent={
          <PlanningEmptyState
            filter={filter}
            hasQuery={query !== ''}
            onShowAll={showAllAudits}
          />
        }
        {...FILTERED_LIST_PROPS}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    marginTop: spacing.medium,
    marginBottom: spacing.tiny,
    marginHorizontal: spacing.large,
  },
  notices: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
    gap: spacing.medium,
  },
});
