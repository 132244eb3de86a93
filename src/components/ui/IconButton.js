import { StyleSheet } from 'react-native';
import { colors, sizes } from './theme';
import { Touchable } from './Touchable';

export function IconButton({
  icon: Icon,
  label,
  color = colors.primary,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
