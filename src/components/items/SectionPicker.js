import { useState } from 'react';
import { useWorkStore } from '../../contexts/work-context';
import { isItemRow } from '../../lib/audit/item-filter';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListTreeIcon } from '../ui/icons';
import { PickerDialog } from '../ui/PickerDialog';
import { formatSectionCount } from './SectionHeader';

function listSectionOptions({ checklist, progress }, rows) {
  return rows.flatMap((row, rowIndex) => {
    if (isItemRow(row)) return [];
    const section = checklist.sections[row.sectionIndex];
    const count = formatSectionCount(
      section,
      progress.sectionAnsweredCounts[row.sectionIndex],
    );
    return { key: rowIndex, label: section.name, count };
  });
}

export function SectionPicker({
  rows,
  hasCollapsedSections,
  onJumpToRow,
  onToggleAll,
}) {
  const workStore = useWorkStore();
  const [isOpen, setIsOpen] = useState(false);

  function toggleAll() {
    setIsOpen(false);
    onToggleAll();
  }

  return (
    <>
      <IconButton
        icon={ListTreeIcon}
        label="Jump to a section"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          title="Jump to a section"
          options={listSectionOptions(workStore.getState(), rows)}
          action={
            <Button
              variant="secondary"
              label={hasCollapsedSections ? 'Expand all' : 'Collapse all'}
              onPress={toggleAll}
            />
          }
          onSelect={option => onJumpToRow(option.key)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
