import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Rect, Svg, Text } from 'react-native-svg';
import { useTheme } from 'tamagui';

import { systemFontFamily } from '../../theme/textStyles';

const MIN_BADGE_RADIUS = 4.5;
const MAX_BADGE_RADIUS = 11;

const SIDE_MARGIN = 2;

function scaleBox({ x, y, w, h }, width, height) {
  return {
    x: x * width - SIDE_MARGIN,
    y: y * height,
    width: w * width + 2 * SIDE_MARGIN,
    height: h * height,
  };
}

/** The numbered boxes. Labels whose number is in the set `flaggedNumbers` are red. */
export const LabelOverlay = memo(function LabelOverlay({ labels, flaggedNumbers, width, height }) {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      {labels.map(({ n, box }) => {
        const rect = scaleBox(box, width, height);
        const isFlagged = flaggedNumbers?.has(n);
        const fill = isFlagged ? theme.flaggedLabelFill.val : theme.labelFill.val;
        const lineSize = Math.min(rect.width, rect.height);
        const radius = Math.min(Math.max(lineSize * 0.46, MIN_BADGE_RADIUS), MAX_BADGE_RADIUS);
        const centerX = Math.max(rect.x - radius, radius);
        const centerY = rect.y + lineSize / 2;
        const fontSize = radius * (n < 100 ? 1.15 : 0.85);
        return (
          <G key={n}>
            <Rect
              {...rect}
              rx={radius / 3}
              fill="none"
              stroke={isFlagged ? fill : theme.accent.val}
              strokeWidth={radius / 6}
            />
            <Circle cx={centerX} cy={centerY} r={radius} fill={fill} />
            <Text
              x={centerX}
              y={centerY + fontSize * 0.36}
              textAnchor="middle"
              fontFamily={systemFontFamily}
              fontSize={fontSize}
              fontWeight="700"
              fill={theme.onNight.val}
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
  const theme = useTheme();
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
    backgroundColor: theme.accent.val,
  };
  return <Animated.View style={[style, pulseStyle]} />;
}
