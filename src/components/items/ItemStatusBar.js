import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../contexts/account-context';
import { useScreenStore } from '../../contexts/use-screen-store';
import { useWork } from '../../contexts/work-context';
import { getAnswer } from '../../lib/audit/answer-pages';
import { formatNumber } from '../../lib/audit/format';
import { getItemState } from '../../lib/audit/item-state';
import { Badge } from '../ui/Badge';
import { commonStyles } from '../ui/common-styles';
import { Text } from '../ui/Text';
import { colors, spacing } from '../ui/theme';
import { ITEM_STATES } from './item-states';

// A failure has its own banner, with the Retry button.
const SAVE_LABELS = { saved: 'Saved', saving: 'Saving…', failed: '' };

function SaveIndicator({ itemIndex, isEditable }) {
  const hasEdits = useDeferredValue(
    useWork(state => getAnswer(state.answerPages, itemIndex).revision > 0),
  );
  const label = useScreenStore(
    useAccount().storage.saveStatusStore,
    state => hasEdits && SAVE_LABELS[state.status],
  );
  return (
    <Text testID="save-status" variant="caption" style={styles.saveStatus}>
      {isEditable ? label : 'Read-only'}
    </Text>
  );
}

function StateBadge({ item, itemIndex }) {
  const itemState = useDeferredValue(
    useWork(state =>
      getItemState(item, getAnswer(state.answerPages, itemIndex)),
    ),
  );
  return <Badge testID="item-state" {...ITEM_STATES[itemState]} />;
}

/** Its parts are deferred, so a tapped choice is painted before they are. */
export function ItemStatusBar({
  item,
  itemIndex,
  position,
  itemCount,
  isEditable,
}) {
  return (
    <View style={[commonStyles.wrappingRow, styles.bar]}>
      <Text testID="item-position" variant="label">
        {`${formatNumber(position + 1)} of ${formatNumber(itemCount)}`}
      </Text>
      <StateBadge item={item} itemIndex={itemIndex} />
      <SaveIndicator itemIndex={itemIndex} isEditable={isEditable} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.large,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  saveStatus: { marginStart: 'auto' },
});
