import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listAttachments } from '../../lib/audit/answer-pages';
import { formatCount } from '../../lib/audit/format';
import { getChoice, getItemState } from '../../lib/audit/item-state';
import { commonStyles } from '../ui/common-styles';
import { CameraIcon, MessageSquareIcon, PaperclipIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, spacing, tones } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { ITEM_STATES } from './item-states';

const EvidenceMark = memo(function EvidenceMark({ icon: Icon, label, count }) {
  return (
    <View role="img" aria-label={label} style={styles.mark}>
      <Icon size={16} color={colors.secondaryText} />
      {count && <Text variant="caption">{count}</Text>}
    </View>
  );
});

export const ItemRow = memo(function ItemRow({
  item,
  itemIndex,
  answer,
  showsSection,
  onOpen,
}) {
  const state = ITEM_STATES[getItemState(item, answer)];
  const details = [item.ref, showsSection && item.section]
    .filter(Boolean)
    .join(' · ');
  const status = [
    state.label,
    getChoice(item, answer)?.label,
    !item.mandatory && 'Optional',
  ]
    .filter(Boolean)
    .join(' · ');
  const photoCount = listAttachments(answer, 'photo').length;
  const fileCount = listAttachments(answer, 'file').length;
  return (
    <Touchable
      testID={`item-row-${item.id}`}
      style={styles.row}
      onPress={() => onOpen(itemIndex)}
    >
      <state.icon size={24} color={tones[state.tone].color} />
      <View style={commonStyles.fill}>
        <Text variant="cardTitle" numberOfLines={3}>
          {item.title}
        </Text>
        {details !== '' && <Text variant="caption">{details}</Text>}
        <Text variant="badge" tone={state.tone} numberOfLines={3}>
          {status}
        </Text>
      </View>
      {answer.comment.trim() !== '' && (
        <EvidenceMark icon={MessageSquareIcon} label="Has a comment" />
      )}
      {photoCount > 0 && (
        <EvidenceMark
          icon={CameraIcon}
          label={formatCount(photoCount, 'photo')}
          count={photoCount}
        />
      )}
      {fileCount > 0 && (
        <EvidenceMark
          icon={PaperclipIcon}
          label={formatCount(fileCount, 'file')}
          count={fileCount}
        />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
