import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputFrame } from './InputFrame';
import { FocusedFieldContext } from './ScrollBody';
import { Text } from './Text';

export function TextField({ label, hint, error, ...inputProps }) {
  const fieldRef = useRef(null);
  const setFocusedField = useContext(FocusedFieldContext);
  // An input that unmounts while focused reports no blur.
  useEffect(() => () => setFocusedField(null), [setFocusedField]);
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      <InputFrame
        aria-label={label}
        isInvalid={Boolean(error)}
        onFocusChange={hasFocus =>
          setFocusedField(hasFocus ? fieldRef.current : null)
        }
        {...inputProps}
      />
      {error ? (
        <Text variant="caption" tone="error" role="alert">
          {error}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
