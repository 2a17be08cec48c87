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

const MIN_MARKER_RADIUS = 3;
const MAX_MARKER_RADIUS = 11;
const MARKER_RADIUS_PER_LINE_SIZE = 0.46;
const MIN_VERTICAL_ASPECT_RATIO = 2;

/**
 * Return the circle that holds the number of each of `rects`: left of a row, or above a column.
 * Circles shrink where lines are close, so that they do not cover each other.
 */
export function placeNumberMarkers(rects) {
  const anchors = rects.map(({ x, y, width, height }) =>
    height > MIN_VERTICAL_ASPECT_RATIO * width
      ? { x: x + width / 2, y, lineSize: width, isVertical: true }
      : { x, y: y + height / 2, lineSize: height, isVertical: false },
  );
  return anchors.map((anchor) => {
    const gaps = anchors
      .filter((other) => other !== anchor)
      .map((other) => Math.hypot(other.x - anchor.x, other.y - anchor.y) / 2);
    const radius = Math.max(
      Math.min(anchor.lineSize * MARKER_RADIUS_PER_LINE_SIZE, MAX_MARKER_RADIUS, ...gaps),
      MIN_MARKER_RADIUS,
    );
    return anchor.isVertical
      ? { x: anchor.x, y: Math.max(anchor.y - radius, radius), radius }
      : { x: Math.max(anchor.x - radius, radius), y: anchor.y, radius };
  });
}
