import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, tones, typography } from './theme';

/** A bordered text input with an optional leading icon and trailing button. */
export function InputFrame({
  icon: Icon,
  accessory,
  isInvalid,
  onFocusChange,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      {Icon && (
        <View style={styles.icon}>
          <Icon
            size={20}
            color={isFocused ? colors.primary : colors.inputBorder}
          />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.inputBorder}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: { borderColor: tones.error.color },
  icon: { paddingStart: spacing.medium },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
    color: colors.text,
    // The frame shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 80,
    maxHeight: 140,
    paddingVertical: spacing.medium,
    textAlignVertical: 'top',
  },
});
