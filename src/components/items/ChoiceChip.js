import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../ui/common-styles';
import { Text } from '../ui/Text';
import { colors, radii, sizes, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

function describeRequirements({ requiresPhoto, requiresComment }) {
  if (requiresPhoto && requiresComment) return 'Photo and comment required';
  if (requiresPhoto) return 'Photo required';
  return requiresComment ? 'Comment required' : null;
}

// Units share their choices, so Next re-renders none of this.
const ChipContent = memo(function ChipContent({ choice, isSelected }) {
  const requirements = describeRequirements(choice);
  return (
    <>
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={commonStyles.fill}>
        <Text variant="choice" tone={isSelected ? 'inverse' : 'default'}>
          {choice.label}
        </Text>
        {requirements && (
          <Text variant="caption" tone={isSelected ? 'inverse' : 'neutral'}>
            {requirements}
          </Text>
        )}
      </View>
    </>
  );
});

export const ChoiceChip = memo(function ChoiceChip({
  itemId,
  choice,
  choiceIndex,
  isSelected,
  disabled,
  onSelect,
}) {
  return (
    <Touchable
      testID={`choice-${itemId}-${choiceIndex}`}
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      style={[
        styles.chip,
        disabled && styles.disabledChip,
        isSelected && styles.selectedChip,
      ]}
      onPress={() => !isSelected && onSelect(choiceIndex)}
    >
      <ChipContent choice={choice} isSelected={isSelected} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.choiceChip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  disabledChip: { borderColor: colors.border, backgroundColor: colors.page },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  radio: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  // Only colours change, so a selection needs no new layout.
  selectedRadio: {
    borderColor: colors.onPrimary,
    backgroundColor: colors.onPrimary,
    boxShadow: `inset 0 0 0 3px ${colors.primary}`,
  },
});
