const DECIMAL_COUNT = 3;

/** Round to about 100 m, the precision that may leave the device. */
export function roundPosition({ latitude, longitude }) {
  return {
    latitude: Number(latitude.toFixed(DECIMAL_COUNT)),
    longitude: Number(longitude.toFixed(DECIMAL_COUNT)),
  };
}

/** Return the position in an image picker's EXIF record, or null if it has none. */
export function readExifPosition(exif) {
  // Android reports 0, 0 for a photo whose location was removed.
  if (!exif?.GPSLatitude || !exif.GPSLongitude) return null;
  // iOS reports magnitudes with a hemisphere reference; Android reports signed values.
  return roundPosition({
    latitude: exif.GPSLatitudeRef === 'S' ? -Math.abs(exif.GPSLatitude) : exif.GPSLatitude,
    longitude: exif.GPSLongitudeRef === 'W' ? -Math.abs(exif.GPSLongitude) : exif.GPSLongitude,
  });
}
