import { StyleSheet, View } from 'react-native';
import { commonStyles } from './common-styles';
import { TriangleAlertIcon } from './icons';
import { Text } from './Text';
import { radii, spacing, tones } from './theme';
import { TonedView } from './TonedView';

/** `children` are the actions, shown under the message. */
export function Banner({
  tone = 'warning',
  icon: Icon = TriangleAlertIcon,
  title,
  message,
  style,
  children,
}) {
  return (
    <TonedView tone={tone} role="alert" style={[styles.banner, style]}>
      <View style={commonStyles.row}>
        <Icon size={20} color={tones[tone].color} />
        <View style={commonStyles.fill}>
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {message && (
            <Text variant="caption" tone={tone}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </TonedView>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.medium,
    gap: spacing.small,
    borderRadius: radii.card,
  },
});
