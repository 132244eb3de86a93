import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

// A longer title is a paragraph, and would push the choices off a small screen.
const MAX_LARGE_TITLE_LENGTH = 80;

export const ItemHeading = memo(function ItemHeading({ item }) {
  return (
    <View style={styles.heading}>
      <Text variant="label" tone="primary">
        {item.mandatory ? item.section : `${item.section} · Optional`}
      </Text>
      <Text
        testID="item-title"
        variant={
          item.title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'title'
        }
        role="heading"
        aria-level={2}
      >
        {item.title}
      </Text>
      {item.ref && (
        <Text variant="cardTitle" selectable style={styles.ref}>
          {item.ref}
        </Text>
      )}
      {item.instruction !== '' && (
        <Text tone="neutral">{item.instruction}</Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { gap: spacing.tiny },
  ref: { letterSpacing: 0.8, fontVariant: ['tabular-nums'] },
});
