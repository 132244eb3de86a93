import { View } from 'react-native';
import { Text } from './Text';

export function Fact({ label, style, children }) {
  return (
    <View style={style}>
      <Text variant="caption">{label}</Text>
      <Text selectable>{children}</Text>
    </View>
  );
}
