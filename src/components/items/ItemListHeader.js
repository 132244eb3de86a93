import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCustomerMode } from '../../contexts/account-context';
import { useWork } from '../../contexts/work-context';
import { HandToCustomerButton } from '../account/HandToCustomerButton';
import { ConflictBanner } from '../sync/ConflictBanner';
import { CorruptionBanner } from '../sync/CorruptionBanner';
import { Banner } from '../ui/Banner';
import { commonStyles } from '../ui/common-styles';
import { ChevronRightIcon, HistoryIcon, UserRoundIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

function ResumeRow({ onOpen }) {
  const { items } = useWork(state => state.checklist);
  const itemIndex = useWork(state => state.lastEdit.itemIndex);
  // Decided once: a row that appeared later would shift the list under it.
  const [isResumable] = useState(itemIndex !== null);
  if (!isResumable) return null;
  return (
    <Touchable
      testID="resume"
      style={[commonStyles.surface, commonStyles.row, styles.resume]}
      onPress={() => onOpen(itemIndex)}
    >
      <HistoryIcon size={20} color={colors.primary} />
      <View style={commonStyles.fill}>
        <Text variant="caption">Continue where you left off</Text>
        <Text variant="cardTitle" numberOfLines={1}>
          {items[itemIndex].title}
        </Text>
      </View>
      <ChevronRightIcon size={20} color={colors.primary} />
    </Touchable>
  );
}

export function ItemListHeader({ view, onOpenItem }) {
  const isCustomerMode = useIsCustomerMode();
  return (
    <View style={styles.header}>
      <ConflictBanner view={view} />
      <CorruptionBanner />
      {isCustomerMode && view.isEditable && (
        <Banner
          tone="info"
          icon={UserRoundIcon}
          title="Self-audit"
          message="Answer each item, tap Finish and sign. Then hand the phone back."
        />
      )}
      <HandToCustomerButton view={view} />
      {view.isEditable && <ResumeRow onOpen={onOpenItem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.small,
    gap: spacing.small,
  },
  resume: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
});
