import { useMemo } from 'react';

import { sortNewestFirst } from '../models/scan';
import { useScanStore } from '../stores/scanStore';

/** Return the drafts, recent scans and saved scans, newest first. */
export function useScanList() {
  const { scansById, hiddenIds } = useScanStore();
  return useMemo(
    () => sortNewestFirst(Object.values(scansById).filter(({ id }) => !hiddenIds.includes(id))),
    [scansById, hiddenIds],
  );
}
