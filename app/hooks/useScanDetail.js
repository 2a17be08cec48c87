import { useEffect, useMemo, useState } from 'react';

import { SAMPLE_MENU } from '../data/sampleMenu';
import { addFlagsToDishes } from '../models/dishFlags';
import { usePreferencesStore } from '../stores/preferencesStore';
import { readScanResult, useScanStore } from '../stores/scanStore';
import { useServices } from './useServices';

/**
 * Return a stored scan or the sample menu, with dish flags from the current preferences.
 * `result` is undefined while loading, and null if its record is unreadable.
 */
export function useScanDetail(scanId) {
  const { files } = useServices();
  const isSample = scanId === SAMPLE_MENU.id;
  const scan = useScanStore((state) => state.scansById[scanId]);
  const preferences = usePreferencesStore();
  const [storedResult, setStoredResult] = useState(isSample ? SAMPLE_MENU.result : undefined);

  useEffect(() => {
    if (!isSample) readScanResult(scanId).then(setStoredResult, () => setStoredResult(null));
  }, [isSample, scanId]);

  const result = useMemo(
    () =>
      storedResult && {
        ...storedResult,
        dishes: addFlagsToDishes(storedResult.dishes, preferences),
      },
    [storedResult, preferences],
  );
  const images = scan?.images;
  const tiles = useMemo(
    () => (isSample ? SAMPLE_MENU.tiles : resolveTiles(files, images ?? [])),
    [files, images, isSample],
  );

  return { scan, result, tiles, isSample };
}

/** Return stored images as tiles with an Image `source`. */
export function resolveTiles(files, images) {
  return images.map(({ fileName, width, height }) => ({
    source: { uri: files.getImageUri(fileName) },
    width,
    height,
  }));
}
