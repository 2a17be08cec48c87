import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Rect, Svg, Text } from 'react-native-svg';

import { placeNumberMarkers } from '../../models/labelGeometry';
import { palettes } from '../../theme/palettes';
import { systemFontFamily } from '../../theme/textStyles';

// A photo looks the same in both color schemes, so its labels do too.
const PHOTO_COLORS = palettes.light;

const SIDE_MARGIN = 2;

function scaleBox({ x, y, w, h }, width, height) {
  return {
    x: x * width - SIDE_MARGIN,
    y: y * height,
    width: w * width + 2 * SIDE_MARGIN,
    height: h * height,
  };
}

/** The numbered boxes. `tonesByNumber` gives a label another tone than 'primary'. */
export const LabelOverlay = memo(function LabelOverlay({ labels, tonesByNumber, width, height }) {
  const rects = labels.map(({ box }) => scaleBox(box, width, height));
  const markers = placeNumberMarkers(rects);
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      {labels.map(({ n }, index) => {
        const { x, y, radius } = markers[index];
        const tone = tonesByNumber?.get(n) ?? 'primary';
        const fontSize = radius * (n < 100 ? 1.15 : 0.85);
        return (
          <G key={n}>
            <Rect
              {...rects[index]}
              rx={radius / 3}
              fill="none"
              stroke={tone === 'primary' ? PHOTO_COLORS.accent : PHOTO_COLORS[tone]}
              strokeWidth={radius / 6}
            />
            <Circle cx={x} cy={y} r={radius} fill={PHOTO_COLORS[tone]} />
            <Text
              x={x}
              y={y + fontSize * 0.36}
              textAnchor="middle"
              fontFamily={systemFontFamily}
              fontSize={fontSize}
              fontWeight="700"
              fill={PHOTO_COLORS.onSolid}
            >
              {String(n)}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
});

/** A highlight on the selected label, which pulses once when the selection changes. */
export function SelectionHighlight({ label, width, height }) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withSequence(withTiming(0.65), withTiming(0.28)));
  }, [label.n, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const { x, y, ...size } = scaleBox(label.box, width, height);
  const style = {
    position: 'absolute',
    left: x,
    top: y,
    ...size,
    borderRadius: 3,
    backgroundColor: PHOTO_COLORS.accent,
  };
  return <Animated.View style={[style, pulseStyle]} />;
}
