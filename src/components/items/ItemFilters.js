import { memo, useState } from 'react';
import { formatNumber } from '../../lib/audit/format';
import { countBlockingItems } from '../../lib/audit/progress';
import { truncateText } from '../../lib/audit/text';
import { FilterPills } from '../ui/FilterPills';
import { PickerDialog } from '../ui/PickerDialog';
import { ITEM_STATES } from './item-states';

const MAX_LABEL_PILL_COUNT = 6;
const MAX_PILL_LABEL_LENGTH = 28;
const MORE_OPTION = { key: 'more', label: 'More…' };

const getFilterKey = filter => `${filter.kind}/${filter.label}`;

function buildOption(filter, label, count) {
  return {
    key: getFilterKey(filter),
    filter,
    label,
    count: formatNumber(count),
  };
}

function buildLabelOption({ labelCounts }, label) {
  return buildOption(
    { kind: 'label', label },
    label,
    labelCounts.get(label) ?? 0,
  );
}

function shortenLabel(option) {
  return option.label.length > MAX_PILL_LABEL_LENGTH
    ? {
        ...option,
        label: `${truncateText(option.label, MAX_PILL_LABEL_LENGTH)}…`,
      }
    : option;
}

function listPillOptions(progress, itemCount, filter) {
  const labels = [...progress.labelCounts.keys()].slice(
    0,
    MAX_LABEL_PILL_COUNT,
  );
  if (filter.kind === 'label' && !labels.includes(filter.label))
    labels.push(filter.label);
  return [
    buildOption({ kind: 'all' }, 'All', itemCount),
    filter.kind === 'blocking' &&
      buildOption(filter, 'Left to do', countBlockingItems(progress)),
    ...['unanswered', 'needs_evidence'].map(kind =>
      buildOption(
        { kind },
        ITEM_STATES[kind].label,
        progress.stateCounts[kind],
      ),
    ),
    ...labels.map(label => shortenLabel(buildLabelOption(progress, label))),
    progress.labelCounts.size > MAX_LABEL_PILL_COUNT && MORE_OPTION,
  ].filter(Boolean);
}

export const ItemFilters = memo(function ItemFilters({
  progress,
  itemCount,
  filter,
  onChange,
}) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectOption = option =>
    option === MORE_OPTION ? setIsPickerOpen(true) : onChange(option.filter);
  return (
    <>
      <FilterPills
        options={listPillOptions(progress, itemCount, filter)}
        selectedKey={getFilterKey(filter)}
        onSelect={selectOption}
      />
      {isPickerOpen && (
        <PickerDialog
          title="Filter by classification"
          options={[...progress.labelCounts.keys()].map(label =>
            buildLabelOption(progress, label),
          )}
          onSelect={selectOption}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
