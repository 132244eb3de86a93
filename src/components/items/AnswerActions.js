import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { commonStyles } from '../ui/common-styles';
import { EraserIcon, UndoIcon } from '../ui/icons';
import { sizes } from '../ui/theme';

const MemoizedButton = memo(Button);

/** The buttons stay mounted and keep their space, so a choice moves nothing. */
export const AnswerActions = memo(function AnswerActions({
  canClear,
  canUndo,
  onClear,
  onUndo,
}) {
  return (
    <View style={[commonStyles.wrappingRow, styles.row]}>
      <View style={!canClear && styles.hidden}>
        <MemoizedButton
          variant="ghost"
          icon={EraserIcon}
          label="Clear answer"
          onPress={onClear}
        />
      </View>
      <View style={canUndo ? styles.trailing : styles.hidden}>
        <MemoizedButton
          variant="ghost"
          icon={UndoIcon}
          label="Undo"
          onPress={onUndo}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, marginVertical: -8 },
  trailing: { marginStart: 'auto' },
  hidden: { display: 'none' },
});
