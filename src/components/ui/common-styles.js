import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from './theme';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
  stack: { gap: spacing.small },
  centeredText: { textAlign: 'center' },
  contentColumn: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  pressed: { opacity: 0.7 },
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.06)',
  },
});
