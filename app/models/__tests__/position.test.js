import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { readExifPosition, roundPosition } from '../position';

const createDegrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

test('any position is rounded to the nearest 3 decimals', () => {
  const positions = fc.record({ latitude: createDegrees(90), longitude: createDegrees(180) });
  assertProperty(
    fc.property(positions, (position) => {
      for (const [axis, degrees] of Object.entries(roundPosition(position))) {
        expect(String(degrees)).toMatch(/^-?\d+(\.\d{1,3})?$/);
        expect(Math.abs(degrees - position[axis])).toBeLessThan(0.000501);
      }
    }),
  );
});

test('rounding drops the altitude and the accuracy', () => {
  const coordinates = { latitude: 1, longitude: 2, altitude: 40, accuracy: 5 };

  expect(roundPosition(coordinates)).toEqual({ latitude: 1, longitude: 2 });
});

test.each([
  ['iOS', { GPSLatitude: 33.4489, GPSLongitude: 70.6693 }],
  ['Android', { GPSLatitude: -33.4489, GPSLongitude: -70.6693 }],
])('a southwestern position is read from the EXIF record of %s', (_, coordinates) => {
  const exif = { ...coordinates, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

  expect(readExifPosition(exif)).toEqual({ latitude: -33.449, longitude: -70.669 });
});

test.each([[undefined], [{}], [{ GPSLatitude: 0, GPSLongitude: 0 }]])(
  'the EXIF record %j has no position',
  (exif) => {
    expect(readExifPosition(exif)).toBeNull();
  },
);
