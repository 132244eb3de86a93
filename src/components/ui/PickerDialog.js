import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from './Button';
import { commonStyles } from './common-styles';
import { DialogFrame } from './Dialog';
import { Text } from './Text';
import { colors, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

// Room for the title and the buttons, also in large text.
const FRAME_HEIGHT = 200;

/** Picks one of many `{ key, label, count }` options. `action` is an extra button. */
export function PickerDialog({ title, options, action, onSelect, onDismiss }) {
  function renderOption({ item: option }) {
    const selectOption = () => {
      onDismiss();
      onSelect(option);
    };
    return (
      <Touchable
        style={[commonStyles.row, styles.option]}
        onPress={selectOption}
      >
        <Text style={commonStyles.fill}>{option.label}</Text>
        <Text variant="caption">{option.count}</Text>
      </Touchable>
    );
  }

  return (
    <DialogFrame
      title={title}
      onDismiss={onDismiss}
      height={FRAME_HEIGHT + options.length * sizes.touchTarget}
    >
      <FlashList data={options} renderItem={renderOption} />
      <View style={styles.actions}>
        <ButtonRow>
          {action}
          <Button variant="ghost" label="Close" onPress={onDismiss} />
        </ButtonRow>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 20,
    paddingVertical: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  actions: { padding: spacing.medium },
});
