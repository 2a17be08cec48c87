import {
  computeLabelBounds,
  computeStackHeight,
  findNearestLabel,
  placeNumberMarkers,
} from '../labelGeometry';

const TOP_LABEL = { n: 1, box: { x: 0.25, y: 0.125, w: 0.25, h: 0.125 } };
const BOTTOM_LABEL = { n: 2, box: { x: 0.125, y: 0.5, w: 0.75, h: 0.25 } };
const LABELS = [TOP_LABEL, BOTTOM_LABEL];
const SIZE = { width: 400, height: 800 };

test('the bounds enclose every label', () => {
  expect(computeLabelBounds(LABELS)).toEqual({ x: 0.125, y: 0.125, w: 0.75, h: 0.625 });
});

test('the bounds of no labels are the whole image', () => {
  expect(computeLabelBounds([])).toEqual({ x: 0, y: 0, w: 1, h: 1 });
});

test('a tap between two labels selects the nearer one', () => {
  expect(findNearestLabel(LABELS, { x: 0.3, y: 0.4 }, SIZE, 200)).toBe(BOTTOM_LABEL);
});

test('a tap beyond maxDistance selects nothing', () => {
  expect(findNearestLabel(LABELS, { x: 0.3, y: 0.4 }, SIZE, 22)).toBeUndefined();
});

test('stacked tiles keep their aspect ratios', () => {
  const tiles = [
    { width: 1000, height: 2000 },
    { width: 1000, height: 500 },
  ];

  expect(computeStackHeight(tiles, 400)).toBe(1000);
});

describe('number markers', () => {
  test('the marker of a row is to its left', () => {
    const [marker] = placeNumberMarkers([{ x: 100, y: 50, width: 200, height: 40 }]);

    expect(marker).toEqual({ x: 89, y: 70, radius: 11 });
  });

  test('the marker of a column is above it', () => {
    const [marker] = placeNumberMarkers([{ x: 100, y: 50, width: 40, height: 200 }]);

    expect(marker).toEqual({ x: 120, y: 39, radius: 11 });
  });

  test('the markers of overlapping rows do not overlap', () => {
    const rects = [50, 60].map((y) => ({ x: 100, y, width: 200, height: 40 }));

    expect(placeNumberMarkers(rects).map(({ radius }) => radius)).toEqual([5, 5]);
  });
});
