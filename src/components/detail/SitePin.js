import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatCoordinates } from '../../lib/audit/format';
import { MapPinIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { colors, radii, sizes, spacing } from '../ui/theme';

const WIDTH = sizes.maxContentWidth;
const HEIGHT = 128;
const CELL_SIZE = 40;
const CELLS_PER_DEGREE = 1000;

/** Lines of latitude and longitude, placed so that the site is at the centre. */
function buildGridPath(lat, lng) {
  const getCellOffset = degrees =>
    ((degrees * CELLS_PER_DEGREE) % 1) * CELL_SIZE;
  let path = '';
  for (
    let x = (WIDTH / 2 - getCellOffset(lng)) % CELL_SIZE;
    x < WIDTH;
    x += CELL_SIZE
  ) {
    path += `M${x.toFixed(1)} 0V${HEIGHT}`;
  }
  for (
    let y = (HEIGHT / 2 + getCellOffset(lat)) % CELL_SIZE;
    y < HEIGHT;
    y += CELL_SIZE
  ) {
    path += `M0 ${y.toFixed(1)}H${WIDTH}`;
  }
  return path;
}

export function SitePin({ lat, lng }) {
  const coordinates = formatCoordinates(lat, lng);
  return (
    <View
      accessible
      role="img"
      aria-label={`Site at ${coordinates}`}
      style={styles.map}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={buildGridPath(lat, lng)}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
      <View>
        <MapPinIcon size={40} color={colors.primary} fill={colors.card} />
      </View>
      <Text variant="badge" style={styles.coordinates}>
        {coordinates}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    minHeight: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  coordinates: {
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
