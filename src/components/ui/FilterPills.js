import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

/** `options` hold `{ key, label, count }`. `onSelect` receives the option. */
export function FilterPills({ options, selectedKey, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map(option => {
        const isSelected = option.key === selectedKey;
        return (
          <Touchable
            key={option.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onSelect(option)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text variant="label" tone={isSelected ? 'inverse' : 'default'}>
                {option.count
                  ? `${option.label} (${option.count})`
                  : option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: spacing.large, gap: spacing.small },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  selectedPill: { backgroundColor: colors.primary },
});
