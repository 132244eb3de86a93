import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { SearchIcon, XIcon } from './icons';
import { InputFrame } from './InputFrame';
import { radii } from './theme';

export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  return (
    <InputFrame
      icon={SearchIcon}
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      style={[styles.pill, style]}
      accessory={
        value !== '' && (
          <IconButton
            icon={XIcon}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ pill: { borderRadius: radii.pill } });
