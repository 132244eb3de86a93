import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { colors, radii, spacing } from './theme';

const CARD_KEYS = [1, 2, 3];

export function Skeleton({ label }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {CARD_KEYS.map(key => (
        <Card key={key}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.large, gap: spacing.medium },
  line: {
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  shortLine: { width: '55%' },
});
