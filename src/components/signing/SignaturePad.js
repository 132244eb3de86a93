import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import {
  buildStrokePath,
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_VIEW_BOX,
  SIGNATURE_WIDTH,
} from '../../lib/audit/signature';
import { colors, radii } from '../ui/theme';

const BASELINE_PATH = `M40 ${SIGNATURE_HEIGHT - 50}H${SIGNATURE_WIDTH - 40}`;
const INK_PROPS = {
  fill: 'none',
  stroke: colors.text,
  strokeWidth: SIGNATURE_STROKE_WIDTH,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

function createStrokeGesture({ padWidth, onChange, onEnd }) {
  const scale = SIGNATURE_WIDTH / padWidth;
  let points = [];

  function addPoint({ x, y }) {
    points.push({ x: x * scale, y: y * scale });
    onChange(buildStrokePath(points));
  }

  function finishStroke() {
    if (points.length > 0) onEnd(buildStrokePath(points));
    points = [];
    onChange('');
  }

  // With no minimum distance, the pad claims the touch before the page scrolls.
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);
}

export function SignaturePad({ testID, label, pathData, onStroke }) {
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  const [activePath, setActivePath] = useState('');
  const gesture = useMemo(
    () =>
      createStrokeGesture({
        padWidth,
        onChange: setActivePath,
        onEnd: onStroke,
      }),
    [padWidth, onStroke],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.pad}
        onLayout={event => setPadWidth(event.nativeEvent.layout.width)}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={SIGNATURE_VIEW_BOX}
          style={styles.canvas}
        >
          <Path
            d={BASELINE_PATH}
            stroke={colors.inputBorder}
            strokeDasharray="4 8"
          />
          {pathData !== '' && <Path d={pathData} {...INK_PROPS} />}
          {activePath !== '' && <Path d={activePath} {...INK_PROPS} />}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  canvas: { pointerEvents: 'none' },
});
