import { getAnswer } from './answer-pages';
import { searchItems } from './item-search';
import { getChoice, getItemState } from './item-state';

/**
 * A filter is `{ kind }`, where kind is 'all', 'blocking' or an item state, or
 * `{ kind: 'label', label }` for the items with one classification.
 */
export const ALL_ITEMS_FILTER = { kind: 'all' };

function matchesFilter(filter, item, answer) {
  if (filter.kind === 'all') return true;
  if (filter.kind === 'label')
    return getChoice(item, answer)?.label === filter.label;
  const itemState = getItemState(item, answer);
  if (filter.kind === 'blocking') {
    return (
      itemState === 'needs_evidence' ||
      (itemState === 'unanswered' && item.mandatory)
    );
  }
  return itemState === filter.kind;
}

export function filterItems({ checklist, answerPages }, filter) {
  const itemIndexes = [];
  checklist.items.forEach((item, itemIndex) => {
    if (matchesFilter(filter, item, getAnswer(answerPages, itemIndex))) {
      itemIndexes.push(itemIndex);
    }
  });
  return itemIndexes;
}

/** Returns list rows: `{ sectionIndex }` for a header, or an item's index. */
export function buildSectionRows(checklist, itemIndexes, collapsedSections) {
  const rows = [];
  let currentSectionIndex = null;
  for (const itemIndex of itemIndexes) {
    const { sectionIndex } = checklist.items[itemIndex];
    if (sectionIndex !== currentSectionIndex) {
      rows.push({ sectionIndex });
      currentSectionIndex = sectionIndex;
    }
    if (!collapsedSections[sectionIndex]) rows.push(itemIndex);
  }
  return rows;
}

export function isItemRow(row) {
  return typeof row === 'number';
}

/** Returns the items that Previous and Next step through, including `itemIndex`. */
export function listItemSequence(
  work,
  { itemIndex, query, filter = ALL_ITEMS_FILTER },
) {
  const itemIndexes = query
    ? searchItems(work.checklist, query).itemIndexes
    : filterItems(work, filter);
  // A single search result is a shortcut into the whole list, as a scan is.
  const isShortcut =
    !itemIndexes.includes(itemIndex) || (query && itemIndexes.length === 1);
  return isShortcut ? filterItems(work, ALL_ITEMS_FILTER) : itemIndexes;
}

/** Searches `itemIndexes` after `position`, wrapping around. Null if none. */
export function findNextUnansweredPosition(answerPages, itemIndexes, position) {
  for (let offset = 1; offset < itemIndexes.length; offset += 1) {
    const candidate = (position + offset) % itemIndexes.length;
    if (getAnswer(answerPages, itemIndexes[candidate]).choiceIndex === null) {
      return candidate;
    }
  }
  return null;
}
