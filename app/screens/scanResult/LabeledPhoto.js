import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { View } from 'tamagui';

import { TileStack } from '../../components/TileStack';
import { useZoomGesture } from '../../hooks/useZoomGesture';
import {
  computeLabelBounds,
  computeStackHeight,
  findNearestLabel,
} from '../../models/labelGeometry';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { LabelOverlay, SelectionHighlight } from './LabelOverlay';

const SELECTED_SCALES = { lowestScale: 1, highestScale: 1.8 };
// The part of the photo's width that a label's number takes, to the left of its box.
const NUMBER_WIDTH = 0.05;

const includeNumber = (box) => ({ ...box, x: box.x - NUMBER_WIDTH, w: box.w + NUMBER_WIDTH });

/**
 * The zoomable photo with its numbered labels, in a viewport of `height`. It moves to
 * `selectedLabel`; without one it shows all labels, within `overviewScales`.
 */
export function LabeledPhoto({
  tiles,
  labels,
  tonesByNumber,
  selectedLabel,
  onSelect,
  height,
  overviewScales,
}) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const size = { width, height: computeStackHeight(tiles, width) };

  const { gesture, contentStyle, showBox } = useZoomGesture({
    width,
    viewportHeight: height,
    contentHeight: size.height,
    onTap(point, scale) {
      const label = findNearestLabel(labels, point, size, MIN_TOUCH_SIZE / 2 / scale);
      if (label) onSelect(label);
    },
  });

  const showSelection = useEffectEvent(() => {
    if (selectedLabel) showBox(includeNumber(selectedLabel.box), SELECTED_SCALES);
    else
      showBox(computeLabelBounds(labels), { lowestScale: 0, highestScale: 1, ...overviewScales });
  });
  useEffect(() => {
    showSelection();
  }, [selectedLabel]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('result.photo', { count: labels.length })}
        collapsable={false}
        height={height}
        overflow="hidden"
        backgroundColor="$nightPanel"
      >
        <Animated.View
          style={[{ position: 'absolute', top: (height - size.height) / 2, ...size }, contentStyle]}
        >
          <TileStack tiles={tiles} width={width} />
          {selectedLabel && <SelectionHighlight label={selectedLabel} {...size} />}
          <LabelOverlay labels={labels} tonesByNumber={tonesByNumber} {...size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
