import { Pressable } from 'react-native';
import { commonStyles } from './common-styles';

/** A button that dims while it is pressed. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && commonStyles.pressed]}
      {...props}
    />
  );
}
