import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from './common-styles';
import { Text } from './Text';
import { spacing, tones } from './theme';
import { TonedView } from './TonedView';

export const Badge = memo(function Badge({
  icon: Icon,
  label,
  tone = 'neutral',
  testID,
}) {
  return (
    <TonedView tone={tone} style={styles.badge} testID={testID}>
      <Icon size={14} color={tones[tone].color} />
      <Text variant="badge" tone={tone} style={commonStyles.shrink}>
        {label}
      </Text>
    </TonedView>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: 16,
  },
});
