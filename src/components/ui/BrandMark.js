import Svg, { Path } from 'react-native-svg';
import { colors } from './theme';

// A crate with a tick, as on the app icon.
const MARK_PATH =
  'M86 46V29L50 9 14 29v42l36 20M15 30l35 19 35-19M50 49v42M64 74l9 9 17-19';

export function BrandMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d={MARK_PATH}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
