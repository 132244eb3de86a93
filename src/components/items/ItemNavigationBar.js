import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../layout/BottomBar';
import { Button } from '../ui/Button';
import { commonStyles } from '../ui/common-styles';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
  ScanLineIcon,
  SearchIcon,
} from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, radii, sizes, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const MAIN_BUTTONS = {
  list: { label: 'Next unanswered' },
  end: { label: 'Back to list' },
  search: { label: 'Find next', icon: SearchIcon },
  scan: { label: 'Scan next', icon: ScanLineIcon },
};

function StepButton({ icon: Icon, label, disabled, ...props }) {
  return (
    <Touchable
      disabled={disabled}
      style={[styles.step, disabled && styles.disabledStep]}
      {...props}
    >
      <Icon size={22} color={colors.primary} />
      <Text variant="badge" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}

/** `mainAction` is a key of MAIN_BUTTONS. */
export const ItemNavigationBar = memo(function ItemNavigationBar({
  mainAction,
  hasPrevious,
  hasNext,
  onStep,
  onMainPress,
}) {
  return (
    <BottomBar>
      <View style={commonStyles.wrappingRow}>
        <StepButton
          testID="previous"
          icon={ChevronLeftIcon}
          label="Previous"
          disabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <StepButton
          testID="next"
          icon={ChevronRightIcon}
          label="Next"
          disabled={!hasNext}
          onPress={() => onStep(1)}
        />
        <Button
          testID="item-main-action"
          {...MAIN_BUTTONS[mainAction]}
          style={styles.main}
          onPress={onMainPress}
        />
      </View>
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  step: {
    minWidth: 60,
    minHeight: sizes.choiceChip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  disabledStep: { opacity: 0.4 },
  main: {
    flex: 1,
    minWidth: 130,
    minHeight: sizes.choiceChip,
    paddingHorizontal: spacing.small,
  },
});
