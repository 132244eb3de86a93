import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { FinishBar } from '../../components/items/FinishBar';
import { ItemFilters } from '../../components/items/ItemFilters';
import { ItemList } from '../../components/items/ItemList';
import { ItemListHeader } from '../../components/items/ItemListHeader';
import { SectionPicker } from '../../components/items/SectionPicker';
import { useItemSearch } from '../../components/items/useItemSearch';
import { AuditProgress } from '../../components/planning/AuditProgress';
import { Button } from '../../components/ui/Button';
import { commonStyles } from '../../components/ui/common-styles';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListChecksIcon, SearchIcon } from '../../components/ui/icons';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../components/ui/theme';
import { useWork } from '../../contexts/work-context';
import { formatCount } from '../../lib/audit/format';
import {
  ALL_ITEMS_FILTER,
  buildSectionRows,
  filterItems,
} from '../../lib/audit/item-filter';

const NO_MATCH_STATE = {
  icon: SearchIcon,
  title: 'No item matches',
  message: 'Try the last four characters of its number.',
};
const EMPTY_FILTER_STATE = {
  icon: ListChecksIcon,
  title: 'No items here',
  message: 'Nothing is left under this filter.',
};

function describeSearchResult({ itemIndexes, bestItemIndex }) {
  const matchCount = formatCount(itemIndexes.length, 'match', 'matches');
  if (itemIndexes.length === 0) return matchCount;
  return `${matchCount}. ${bestItemIndex === null ? 'Pick one, or type more.' : 'Enter opens the first.'}`;
}

export function ItemListScreen({ navigation, route, view }) {
  const checklist = useWork(state => state.checklist);
  const answerPages = useWork(state => state.answerPages);
  const progress = useWork(state => state.progress);
  const listRef = useRef(null);
  const [filter, setFilter] = useState(ALL_ITEMS_FILTER);
  const [collapsedSections, setCollapsedSections] = useState({});
  const { inputRef, query, setQuery, searchResult } = useItemSearch({
    checklist,
    navigation,
    searchRequest: route.params.searchRequest,
  });
  const isSearching = searchResult !== null;
  const hasCollapsedSections = Object.values(collapsedSections).includes(true);

  const sectionRows = useMemo(
    () =>
      buildSectionRows(
        checklist,
        filterItems({ checklist, answerPages }, filter),
        collapsedSections,
      ),
    [checklist, answerPages, filter, collapsedSections],
  );

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query, filter]);

  const openItem = useLatestCallback(itemIndex => {
    Keyboard.dismiss();
    const source = isSearching
      ? { origin: 'search', query }
      : { origin: 'list', filter };
    navigation.navigate('Item', { auditId: view.id, itemIndex, ...source });
  });
  const applyFilter = useLatestCallback(nextFilter => {
    setQuery('');
    setFilter(nextFilter);
  });
  const showRemaining = useCallback(
    () => applyFilter({ kind: 'blocking' }),
    [applyFilter],
  );
  const toggleSection = useCallback(
    sectionIndex =>
      setCollapsedSections(current => ({
        ...current,
        [sectionIndex]: !current[sectionIndex],
      })),
    [],
  );

  function openBestMatch() {
    if (isSearching && searchResult.bestItemIndex !== null)
      openItem(searchResult.bestItemIndex);
  }

  return (
    <>
      <AuditProgress view={view} style={styles.progress} />
      <View style={styles.searchRow}>
        <SearchField
          ref={inputRef}
          testID="item-search"
          label="Search items"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={openBestMatch}
          style={commonStyles.fill}
        />
        {!isSearching && (
          <SectionPicker
            rows={sectionRows}
            hasCollapsedSections={hasCollapsedSections}
            onJumpToRow={index =>
              listRef.current.scrollToIndex({ index, animated: false })
            }
            onToggleAll={() =>
              setCollapsedSections({
                ...checklist.sections.map(() => !hasCollapsedSections),
              })
            }
          />
        )}
      </View>
      {isSearching && (
        <Text variant="caption" aria-live="polite" style={styles.searchStatus}>
          {describeSearchResult(searchResult)}
        </Text>
      )}
      {/* A search covers every item, so the filter is hidden but kept. */}
      <View style={isSearching && styles.hidden}>
        <ItemFilters
          progress={progress}
          itemCount={checklist.items.length}
          filter={filter}
          onChange={applyFilter}
        />
      </View>
      <ItemList
        ref={listRef}
        rows={isSearching ? searchResult.itemIndexes : sectionRows}
        isSearchResult={isSearching}
        collapsedSections={collapsedSections}
        onToggleSection={toggleSection}
        onOpenItem={openItem}
        ListHeaderComponent={
          isSearching ? null : (
            <ItemListHeader view={view} onOpenItem={openItem} />
          )
        }
        ListEmptyComponent={
          <EmptyState {...(isSearching ? NO_MATCH_STATE : EMPTY_FILTER_STATE)}>
            <Button
              variant="secondary"
              label="Show all items"
              onPress={() => applyFilter(ALL_ITEMS_FILTER)}
            />
          </EmptyState>
        }
      />
      <FinishBar
        view={view}
        progress={progress}
        onShowRemaining={showRemaining}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.large,
  },
  searchStatus: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  hidden: { display: 'none' },
});
