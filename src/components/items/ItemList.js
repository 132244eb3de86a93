import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useWork } from '../../contexts/work-context';
import { getAnswer } from '../../lib/audit/answer-pages';
import { isItemRow } from '../../lib/audit/item-filter';
import { FILTERED_LIST_PROPS } from '../ui/list-props';
import { ItemRow } from './ItemRow';
import { SectionHeader } from './SectionHeader';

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
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      {...FILTERED_LIST_PROPS}
      {...listProps}
    />
  );
}
