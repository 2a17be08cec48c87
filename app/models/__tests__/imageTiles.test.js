import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { MAX_IMAGE_EDGE, MAX_TILE_COUNT, planTiles } from '../imageTiles';

const imageSizes = fc.record({
  width: fc.integer({ min: 16, max: 12_000 }),
  height: fc.integer({ min: 16, max: 60_000 }),
});

test.each([
  [{ width: 4000, height: 3000 }, 2048],
  [{ width: 3000, height: 4000 }, 1536],
  [{ width: 800, height: 600 }, 800],
  [{ width: 1000, height: 3000 }, 682],
])('%j is one tile of width %i', (size, outputWidth) => {
  expect(planTiles(size)).toEqual({ crops: [{ originX: 0, originY: 0, ...size }], outputWidth });
});

test('a long screenshot is cut into tiles at its full width', () => {
  const { crops, outputWidth } = planTiles({ width: 1080, height: 9600 });

  expect(crops).toHaveLength(5);
  expect(outputWidth).toBe(1080);
});

test('the crops of any image cover it without a gap or an overlap', () => {
  assertProperty(
    fc.property(imageSizes, (size) => {
      let coveredHeight = 0;
      for (const crop of planTiles(size).crops) {
        expect(crop).toMatchObject({ originY: coveredHeight, width: size.width });
        expect(crop.height).toBeGreaterThan(0);
        coveredHeight += crop.height;
      }
      expect(coveredHeight).toBe(size.height);
    }),
  );
});

test('the tiles of any image are within the upload limits and never enlarged', () => {
  assertProperty(
    fc.property(imageSizes, (size) => {
      const { crops, outputWidth } = planTiles(size);
      const outputHeight = Math.round((crops[0].height * outputWidth) / size.width);

      expect(crops.length).toBeLessThanOrEqual(MAX_TILE_COUNT);
      expect(outputWidth).toBeLessThanOrEqual(size.width);
      expect(Math.max(outputWidth, outputHeight)).toBeLessThanOrEqual(MAX_IMAGE_EDGE);
    }),
    { numRuns: 1000 },
  );
});
