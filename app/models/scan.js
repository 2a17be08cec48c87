/**
 * @typedef {import('../services/apiSchema').components['schemas']['ScanResponse']} ScanResult
 *
 * @typedef {object} Scan What lists need of a scan. Its ScanResult is stored separately.
 * @property {string} id
 * @property {string} mode
 * @property {ScanResult['kind'] | null} kind Null while the scan is a draft.
 * @property {string} title
 * @property {number} dishCount
 * @property {{fileName: string, width: number, height: number}[]} images Tiles, top to bottom.
 * @property {{latitude: number, longitude: number} | null} position
 * @property {string} createdAt
 * @property {boolean} saved
 */

export const SCAN_KINDS = ['menu', 'sign', 'app', 'landmark', 'payment'];
export const SCAN_MODES = ['auto', ...SCAN_KINDS];
export const MAX_RECENT_SCAN_COUNT = 20;

const MIN_CLEAR_CONFIDENCE = 0.6;

export function isDraft(scan) {
  return scan.kind === null;
}

export function isEmptyResult(result) {
  return result.confidence === 0;
}

export function isUnclearResult(result) {
  return result.confidence < MIN_CLEAR_CONFIDENCE;
}

export function sortNewestFirst(scans) {
  return [...scans].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Return the unsaved results beyond the latest MAX_RECENT_SCAN_COUNT. Drafts never expire. */
export function findExpiredScans(scans) {
  const recentScans = scans.filter((scan) => !scan.saved && !isDraft(scan));
  return sortNewestFirst(recentScans).slice(MAX_RECENT_SCAN_COUNT);
}
