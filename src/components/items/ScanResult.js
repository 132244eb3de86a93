import { useWorkStore } from '../../contexts/work-context';
import { getAnswer } from '../../lib/audit/answer-pages';
import { formatNumber } from '../../lib/audit/format';
import { getChoice } from '../../lib/audit/item-state';
import { truncateText } from '../../lib/audit/text';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CircleCheckIcon, ListChecksIcon } from '../ui/icons';

const MAX_MESSAGE_LENGTH = 120;

/** Explains why a scanned code did not open an item by itself. */
export function ScanResult({
  scan: { code, itemIndexes },
  onOpenItem,
  onSearch,
}) {
  const { checklist, answerPages } = useWorkStore().getState();
  const shownCode = truncateText(code, MAX_MESSAGE_LENGTH);
  if (itemIndexes.length === 0)
    return (
      <Banner
        title="This code is not in the audit"
        message={`“${shownCode}”`}
      />
    );
  if (itemIndexes.length > 1) {
    return (
      <Banner
        tone="info"
        icon={ListChecksIcon}
        title={`${formatNumber(itemIndexes.length)} items have this code`}
        message={shownCode}
      >
        <Button
          variant="secondary"
          label="Show them"
          onPress={() => onSearch(code)}
        />
      </Banner>
    );
  }
  const [itemIndex] = itemIndexes;
  const item = checklist.items[itemIndex];
  const choice = getChoice(item, getAnswer(answerPages, itemIndex));
  return (
    <Banner
      tone="info"
      icon={CircleCheckIcon}
      title={
        choice
          ? `Already answered: ${truncateText(choice.label, MAX_MESSAGE_LENGTH)}`
          : 'You just opened this item'
      }
      message={truncateText(item.title, MAX_MESSAGE_LENGTH)}
    >
      <Button
        variant="secondary"
        label="Open item"
        onPress={() => onOpenItem(itemIndex)}
      />
    </Banner>
  );
}
