import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { planTiles } from '../models/imageTiles';

const JPEG_QUALITY = 0.7;

async function renderAndRelease(context, consumeImage) {
  const image = await context.renderAsync();
  try {
    return await consumeImage(image);
  } finally {
    image.release();
    context.release();
  }
}

function encodeTile(source, crop, width) {
  return renderAndRelease(
    ImageManipulator.manipulate(source).crop(crop).resize({ width }),
    (tile) => tile.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
  );
}

/**
 * Re-encode the image at `uri` as upright JPEG tiles without EXIF data.
 * Rejects if the image cannot be decoded.
 * @returns {Promise<{uri: string, width: number, height: number}[]>}
 */
export function encodeUploadTiles(uri) {
  return renderAndRelease(ImageManipulator.manipulate(uri), async (source) => {
    const { crops, outputWidth } = planTiles(source);
    const tiles = [];
    for (const crop of crops) {
      tiles.push(await encodeTile(source, crop, outputWidth));
    }
    return tiles;
  });
}
