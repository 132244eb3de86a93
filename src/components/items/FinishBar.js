import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatNumber } from '../../lib/audit/format';
import { canFinish } from '../../lib/audit/progress';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { BottomBar } from '../layout/BottomBar';
import { Button, ButtonRow } from '../ui/Button';
import { commonStyles } from '../ui/common-styles';
import {
  CheckIcon,
  ChevronRightIcon,
  FileTextIcon,
  ScanLineIcon,
} from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, sizes, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

function describeRemaining({ mandatoryUnansweredCount, stateCounts }) {
  return [
    mandatoryUnansweredCount > 0 &&
      `${formatNumber(mandatoryUnansweredCount)} left to answer`,
    stateCounts.needs_evidence > 0 &&
      formatCount(
        stateCounts.needs_evidence,
        'needs evidence',
        'need evidence',
      ),
  ]
    .filter(Boolean)
    .join(', ');
}

export const FinishBar = memo(function FinishBar({
  view,
  progress,
  onShowRemaining,
}) {
  const navigation = useNavigation();
  const isKeyboardOpen = useIsKeyboardOpen();
  const openScreen = name =>
    navigation.navigate(name, { auditId: view.id }, { pop: true });

  // Above the keyboard, the search results need all the room.
  if (isKeyboardOpen) return null;
  if (!view.isEditable) {
    return (
      <BottomBar hint="These answers are read-only.">
        {view.localAudit.signedAt && (
          <Button
            icon={FileTextIcon}
            label="View report"
            onPress={() => openScreen('Report')}
          />
        )}
      </BottomBar>
    );
  }
  const isComplete = canFinish(progress);
  return (
    <BottomBar>
      {!isComplete && (
        <Touchable
          testID="remaining"
          style={styles.remaining}
          onPress={onShowRemaining}
        >
          <Text variant="label" tone="primary" style={commonStyles.shrink}>
            {describeRemaining(progress)}
          </Text>
          <ChevronRightIcon size={18} color={colors.primary} />
        </Touchable>
      )}
      <ButtonRow>
        <Button
          testID="scan"
          variant={isComplete ? 'secondary' : 'primary'}
          icon={ScanLineIcon}
          label="Scan"
          onPress={() => openScreen('Scanner')}
        />
        <Button
          testID="finish"
          icon={CheckIcon}
          label="Finish"
          disabled={!isComplete}
          onPress={() => openScreen('Review')}
        />
      </ButtonRow>
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  remaining: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
