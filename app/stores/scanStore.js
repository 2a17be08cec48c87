import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { findExpiredScans } from '../models/scan';
import {
  deleteRecord,
  deleteRecords,
  listRecordKeys,
  readRecord,
  readRecordsById,
  writeRecord,
} from '../services/RecordStorage';
import { clearOrder } from './orderStore';

// A scan has its own key, and its result another, so that start-up reads no results.
const SCAN_PREFIX = 'scan:';
const RESULT_PREFIX = 'scanResult:';

/** `hiddenIds` are deleted scans whose Undo is still offered. */
export const useScanStore = create(() => ({ scansById: {}, hiddenIds: [] }));

const getScan = (scanId) => useScanStore.getState().scansById[scanId];
const listScans = () => Object.values(useScanStore.getState().scansById);

function storeScan(scan) {
  useScanStore.setState(({ scansById }) => ({ scansById: { ...scansById, [scan.id]: scan } }));
  return writeRecord(SCAN_PREFIX + scan.id, scan);
}

/** Delete the images and results that an interrupted save or deletion left without a scan. */
async function deleteOrphans(files) {
  const scanKeys = await listRecordKeys(SCAN_PREFIX);
  const scanIds = new Set(scanKeys.map((key) => key.slice(SCAN_PREFIX.length)));
  const imageNames = await files.listImageNames();
  const resultKeys = await listRecordKeys(RESULT_PREFIX);
  await Promise.allSettled([
    ...imageNames
      .filter((name) => !scanIds.has(name.split('_')[0]))
      .map((name) => files.deleteImage(name)),
    ...resultKeys.filter((key) => !scanIds.has(key.slice(RESULT_PREFIX.length))).map(deleteRecord),
  ]);
}

export async function loadScans(files) {
  useScanStore.setState({ scansById: await readRecordsById(SCAN_PREFIX), hiddenIds: [] });
  await deleteOrphans(files);
}

/** Move `tiles` into permanent storage and return the id of their new draft. */
export async function createDraft(files, { tiles, mode, position }) {
  const id = randomUUID();
  const images = tiles.map(({ width, height }, index) => ({
    fileName: `${id}_${index}.jpg`,
    width,
    height,
  }));
  await Promise.all(tiles.map((tile, index) => files.storeImage(tile.uri, images[index].fileName)));
  const createdAt = new Date().toISOString();
  await storeScan({
    id,
    mode,
    kind: null,
    title: '',
    dishCount: 0,
    images,
    position,
    createdAt,
    saved: false,
  });
  return id;
}

/** Store the server's `result` for a scan, replacing any earlier result and order. */
export async function completeScan(files, scanId, mode, result) {
  clearOrder(scanId);
  // Records are written in order. An await here would let a deletion remove the scan in between.
  writeRecord(RESULT_PREFIX + scanId, result);
  await storeScan({
    ...getScan(scanId),
    mode,
    kind: result.kind,
    title: result.title,
    dishCount: result.dishes.length,
    position: null,
    createdAt: new Date().toISOString(),
  });
  await Promise.all(findExpiredScans(listScans()).map((scan) => deleteScan(files, scan.id)));
}

/** Return the stored result of a scan, or null if its record is corrupt. */
export function readScanResult(scanId) {
  return readRecord(RESULT_PREFIX + scanId);
}

export function setScanSaved(scanId, saved) {
  return storeScan({ ...getScan(scanId), saved });
}

export function setScanHidden(scanId, isHidden) {
  useScanStore.setState(({ hiddenIds }) => ({
    hiddenIds: isHidden ? [...hiddenIds, scanId] : hiddenIds.filter((id) => id !== scanId),
  }));
}

export async function deleteScan(files, scanId) {
  const { [scanId]: scan, ...scansById } = useScanStore.getState().scansById;
  if (!scan) return;
  useScanStore.setState({ scansById });
  setScanHidden(scanId, false);
  clearOrder(scanId);
  await Promise.all([deleteRecord(SCAN_PREFIX + scanId), deleteRecord(RESULT_PREFIX + scanId)]);
  await Promise.all(scan.images.map((image) => files.deleteImage(image.fileName)));
}

/** Delete every scan, corrupt ones included. */
export async function deleteAllScans(files) {
  useScanStore.setState({ scansById: {}, hiddenIds: [] });
  await deleteRecords(SCAN_PREFIX);
  await deleteOrphans(files);
}
