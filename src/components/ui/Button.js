import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radii, sizes, spacing, tones } from './theme';
import { Touchable } from './Touchable';

const CONTENT_TONES = {
  primary: 'inverse',
  secondary: 'primary',
  ghost: 'primary',
  danger: 'error',
  disabled: 'neutral',
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  disabled = false,
  loading = false,
  style,
  ...props
}) {
  const appearance = disabled ? 'disabled' : variant;
  const tone = CONTENT_TONES[appearance];
  const color = tones[tone]?.color ?? colors.onPrimary;
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[appearance], style]}
      {...props}
    >
      {loading && <ActivityIndicator color={color} aria-hidden />}
      {!loading && Icon && <Icon size={20} color={color} />}
      <Text variant="cardTitle" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.rowCell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderColor: colors.primary },
  ghost: {},
  danger: { backgroundColor: colors.card, borderColor: tones.error.color },
  disabled: { backgroundColor: colors.border },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  rowCell: { flexGrow: 1, maxWidth: '100%' },
});
