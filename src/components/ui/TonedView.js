import { StyleSheet, View } from 'react-native';
import { tones } from './theme';

export function TonedView({ tone, style, ...props }) {
  return <View style={[backgroundStyles[tone], style]} {...props} />;
}

const backgroundStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([tone, { backgroundColor }]) => [
      tone,
      { backgroundColor },
    ]),
  ),
);
