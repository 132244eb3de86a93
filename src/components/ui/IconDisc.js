import { StyleSheet } from 'react-native';
import { radii, tones } from './theme';
import { TonedView } from './TonedView';

export function IconDisc({ icon: Icon, tone = 'primary', size = 40 }) {
  return (
    <TonedView tone={tone} style={[styles.disc, { width: size, height: size }]}>
      <Icon size={size / 2} color={tones[tone].color} />
    </TonedView>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
