import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../lib/audit/format';
import { commonStyles } from '../ui/common-styles';
import { ChevronDownIcon, ChevronRightIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, sizes, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function formatSectionCount(section, answeredCount) {
  return `${formatNumber(answeredCount)}/${formatNumber(section.itemCount)}`;
}

export const SectionHeader = memo(function SectionHeader({
  section,
  sectionIndex,
  answeredCount,
  isCollapsed,
  onToggle,
}) {
  const Chevron = isCollapsed ? ChevronRightIcon : ChevronDownIcon;
  return (
    <Touchable
      testID={`section-${sectionIndex}`}
      aria-expanded={!isCollapsed}
      style={[commonStyles.row, styles.header]}
      onPress={() => onToggle(sectionIndex)}
    >
      <Chevron size={24} color={colors.primary} />
      <Text variant="cardTitle" tone="primary" style={commonStyles.fill}>
        {section.name}
      </Text>
      <Text variant="label" tone="neutral">
        {formatSectionCount(section, answeredCount)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    backgroundColor: colors.primaryTint,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
