import { StyleSheet, View } from 'react-native';
import { commonStyles } from './common-styles';
import { Text } from './Text';
import { spacing } from './theme';

export function Card({ title, style, children, ...props }) {
  return (
    <View style={[commonStyles.surface, styles.card, style]} {...props}>
      {title && (
        <Text variant="cardTitle" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.large, gap: spacing.medium },
});
