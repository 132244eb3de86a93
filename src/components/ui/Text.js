import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, tones, typography } from './theme';

/** `tone` is a key of `tones`, 'default' or 'inverse'. */
export function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'neutral' : 'default',
  style,
  ...props
}) {
  return (
    <NativeText
      style={[variantStyles[variant], toneStyles[tone], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const toneStyles = StyleSheet.create({
  default: { color: colors.text },
  inverse: { color: colors.onPrimary },
  ...Object.fromEntries(
    Object.entries(tones).map(([tone, { color }]) => [tone, { color }]),
  ),
});
