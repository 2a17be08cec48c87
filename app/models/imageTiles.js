export const MAX_IMAGE_EDGE = 2048;
export const MAX_TILE_COUNT = 8;

const MAX_UNTILED_ASPECT_RATIO = 3;
// Eight tiles of this width stay inside the server's limit of 50 megapixels.
const MAX_TILE_WIDTH = 1440;

/**
 * Return the crops of an image, top to bottom, and the width that each is scaled to.
 * A long screenshot is cut into tiles, because scaling it whole would erase its small text.
 */
export function planTiles({ width, height }) {
  const isLong = height / width > MAX_UNTILED_ASPECT_RATIO;
  const preferredScale = Math.min(MAX_TILE_WIDTH / width, 1);
  const tileCount = isLong
    ? Math.min(Math.ceil((height * preferredScale) / MAX_IMAGE_EDGE), MAX_TILE_COUNT)
    : 1;
  const tileHeight = Math.ceil(height / tileCount);
  const scale = Math.min(MAX_IMAGE_EDGE / Math.max(width, tileHeight), isLong ? preferredScale : 1);
  const crops = Array.from({ length: tileCount }, (_, index) => ({
    originX: 0,
    originY: index * tileHeight,
    width,
    height: Math.min(tileHeight, height - index * tileHeight),
  }));
  return { crops, outputWidth: Math.max(Math.floor(width * scale), 1) };
}
