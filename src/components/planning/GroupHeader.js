import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../lib/audit/format';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

const GROUP_TITLES = {
  active: 'Under way',
  attention: 'Needs your attention',
  overdue: 'Overdue',
  invalid: 'For your planner to correct',
};
const DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function GroupHeader({ group, today }) {
  const title =
    GROUP_TITLES[group.kind] ??
    DAY_NAMES[differenceInCalendarDays(group.day, today)] ??
    formatDay(group.day);
  return (
    <Text
      variant="cardTitle"
      tone={group.kind === 'overdue' ? 'error' : 'neutral'}
      role="heading"
      aria-level={2}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.large, paddingVertical: spacing.small },
});
