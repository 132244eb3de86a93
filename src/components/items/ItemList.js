import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useWork } from '../../contexts/work-context';
import { getAnswer } from '../../lib/audit/answer-pages';
import { isItemRow } from '../../lib/audit/item-filter';
import { FILTERED_LIST_PROPS } from '../ui/list-props';
import { ItemRow } from './ItemRow';
import { SectionHeader } from './SectionHeader';

const SCROLL_BUFFER_PX = 250;
const FIRST_RESULT_COUNT = 30;
const getRowType = row => (isItemRow(row) ? 'item' : 'section');

/** `rows` come from `buildSectionRows`, or are the item indexes of a search. */
export function ItemList({
  rows,
  isSearchResult,
  collapsedSections,
  onToggleSection,
  onOpenItem,
  ...listProps
}) {
  const checklist = useWork(state => state.checklist);
  const answerPages = useWork(state => state.answerPages);
  const { sectionAnsweredCounts } = useWork(state => state.progress);

  // Off-screen rows wait for the first scroll: a search never needs them.
  const [scrolledRows, setScrolledRows] = useState(null);
  const hasScrolled = scrolledRows === rows;
  const listedRows = useMemo(
    () =>
      isSearchResult && !hasScrolled ? rows.slice(0, FIRST_RESULT_COUNT) : rows,
    [hasScrolled, isSearchResult, rows],
  );

  const renderRow = useCallback(
    ({ item: row }) =>
      isItemRow(row) ? (
        <ItemRow
          item={checklist.items[row]}
          itemIndex={row}
          answer={getAnswer(answerPages, row)}
          showsSection={isSearchResult}
          onOpen={onOpenItem}
        />
      ) : (
        <SectionHeader
          section={checklist.sections[row.sectionIndex]}
          sectionIndex={row.sectionIndex}
          answeredCount={sectionAnsweredCounts[row.sectionIndex]}
          isCollapsed={Boolean(collapsedSections[row.sectionIndex])}
          onToggle={onToggleSection}
        />
      ),
    [
      answerPages,
      checklist,
      collapsedSections,
      isSearchResult,
      onOpenItem,
      onToggleSection,
      sectionAnsweredCounts,
    ],
  );

  return (
    <FlashList
      testID="item-list"
      data={listedRows}
      renderItem={renderRow}
      getItemType={getRowType}
      drawDistance={hasScrolled ? SCROLL_BUFFER_PX : 0}
      onScroll={() => setScrolledRows(rows)}
      {...FILTERED_LIST_PROPS}
      {...listProps}
    />
  );
}
