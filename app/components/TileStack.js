import { Image } from 'react-native';

import { computeStackHeight } from '../models/labelGeometry';

/** The tiles of one scan, top to bottom, at `width`. */
export function TileStack({ tiles, width }) {
  return tiles.map((tile, index) => (
    <Image
      key={index}
      aria-hidden
      source={tile.source}
      // Android would otherwise decode at the displayed size, which blurs when zoomed.
      resizeMethod="scale"
      style={{ width, height: computeStackHeight([tile], width) }}
    />
  ));
}
