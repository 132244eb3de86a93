import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from '../ui/common-styles';
import { Text } from '../ui/Text';
import { colors, spacing } from '../ui/theme';

/** Holds a screen's main actions. `hint` says why one of them is disabled. */
export function BottomBar({ hint, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.small }]}
    >
      {hint && (
        <Text
          variant="label"
          tone="neutral"
          aria-live="polite"
          style={commonStyles.centeredText}
        >
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.small,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.large,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
