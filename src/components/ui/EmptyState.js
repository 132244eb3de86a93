import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { commonStyles } from './common-styles';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { spacing } from './theme';

/** `children` is the one action that leads on. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.disc}>
        <IconDisc icon={icon} tone={tone} size={56} />
      </View>
      <Text variant="heading" style={commonStyles.centeredText}>
        {title}
      </Text>
      <Text tone="neutral" style={commonStyles.centeredText}>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: spacing.large, paddingVertical: 24 },
  disc: { alignSelf: 'center' },
});
