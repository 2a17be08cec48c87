import { useWindowDimensions } from 'react-native';
import { View } from 'tamagui';

import { TileStack } from '../../components/TileStack';
import { computeStackHeight } from '../../models/labelGeometry';
import { spaceScale } from '../../theme/metrics';

const MAX_BOX_HEIGHT = 110;
const PADDING = 14;
const OUTLINE_GAP = 4;

/** The part of the photo around `box`, so that the user can check the reading against the menu. */
export function PhotoCrop({ tiles, box }) {
  const frameWidth = useWindowDimensions().width - 2 * spaceScale.md;
  const aspectRatio = computeStackHeight(tiles, 1);
  const photoWidth = Math.min(
    (frameWidth - 2 * PADDING) / box.w,
    MAX_BOX_HEIGHT / (box.h * aspectRatio),
  );
  const photoHeight = photoWidth * aspectRatio;
  const sideMargin = (frameWidth - box.w * photoWidth) / 2 - OUTLINE_GAP;
  return (
    <View
      height={box.h * photoHeight + 2 * PADDING}
      position="relative"
      overflow="hidden"
      borderRadius="$banner"
      backgroundColor="$nightPanel"
    >
      <View
        position="absolute"
        left={frameWidth / 2 - (box.x + box.w / 2) * photoWidth}
        top={PADDING - box.y * photoHeight}
      >
        <TileStack tiles={tiles} width={photoWidth} />
      </View>
      <View
        position="absolute"
        top={PADDING - OUTLINE_GAP}
        bottom={PADDING - OUTLINE_GAP}
        left={sideMargin}
        right={sideMargin}
        borderWidth={2}
        borderRadius="$input"
        borderColor="$accent"
      />
    </View>
  );
}
