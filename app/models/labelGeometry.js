/** Return the box that encloses every label, or the whole image if there are none. */
export function computeLabelBounds(labels) {
  if (labels.length === 0) return { x: 0, y: 0, w: 1, h: 1 };
  const x = Math.min(...labels.map(({ box }) => box.x));
  const y = Math.min(...labels.map(({ box }) => box.y));
  const right = Math.max(...labels.map(({ box }) => box.x + box.w));
  const bottom = Math.max(...labels.map(({ box }) => box.y + box.h));
  return { x, y, w: right - x, h: bottom - y };
}

/**
 * Return the label nearest to `point`, or undefined if none is within `maxDistance`.
 * `point` is in fractions of an image displayed at `size`, the unit of `maxDistance`.
 */
export function findNearestLabel(labels, point, size, maxDistance) {
  const measureDistance = ({ box }) =>
    Math.hypot(
      Math.max(box.x - point.x, 0, point.x - box.x - box.w) * size.width,
      Math.max(box.y - point.y, 0, point.y - box.y - box.h) * size.height,
    );
  return labels
    .filter((label) => measureDistance(label) <= maxDistance)
    .sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

/** Return the height of stacked `tiles` that are displayed at `width`. */
export function computeStackHeight(tiles, width) {
  return tiles.reduce((sum, tile) => sum + (tile.height / tile.width) * width, 0);
}
