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

function SaveIndicator({ hasEdits, isEditable }) {
  const saveLabel = useScreenStore(
    useAccount().storage.saveStatusStore,
    ({ status }) => (hasEdits ? SAVE_LABELS[status] : ''),
  );
  return (
    <Text testID="save-status" variant="caption" style={styles.saveStatus}>
      {isEditable ? saveLabel : 'Read-only'}
    </Text>
  );
}

export function ItemStatusBar({
  item,
  itemIndex,
  position,
  itemCount,
  isEditable,
}) {
  const itemState = useWork(state =>
    getItemState(item, getAnswer(state.answerPages, itemIndex)),
  );
  const hasEdits = useWork(
    state => getAnswer(state.answerPages, itemIndex).revision > 0,
  );
  return (
    <View style={[commonStyles.wrappingRow, styles.bar]}>
      <Text testID="item-position" variant="label">
        {`${formatNumber(position + 1)} of ${formatNumber(itemCount)}`}
      </Text>
      <Badge testID="item-state" {...ITEM_STATES[itemState]} />
      <SaveIndicator hasEdits={hasEdits} isEditable={isEditable} />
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
