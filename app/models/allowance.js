/** @typedef {'text' | 'voice' | 'scan'} UsageKind */

export const FREE_LIMITS = { text: 20, voice: 50, scan: 1 };

export const UNUSED_ALLOWANCE = { dayKey: '', textUsed: 0, voiceUsed: 0, freeScanUsed: false };

const CHINA_OFFSET_MS = 8 * 60 * 60 * 1000;

/** Return the date in UTC+8, as YYYY-MM-DD, at `timestamp` in milliseconds. */
export function getChinaDayKey(timestamp) {
  return new Date(timestamp + CHINA_OFFSET_MS).toISOString().slice(0, 10);
}

export function resetDailyUsage(allowance, timestamp) {
  const dayKey = getChinaDayKey(timestamp);
  return allowance.dayKey === dayKey
    ? allowance
    : { ...allowance, dayKey, textUsed: 0, voiceUsed: 0 };
}

/** @param {UsageKind} kind */
export function getRemainingCount(allowance, kind) {
  const usedCounts = {
    text: allowance.textUsed,
    voice: allowance.voiceUsed,
    scan: Number(allowance.freeScanUsed),
  };
  return Math.max(FREE_LIMITS[kind] - usedCounts[kind], 0);
}

/** @param {UsageKind} kind */
export function addUsage(allowance, kind) {
  const changes = {
    text: { textUsed: allowance.textUsed + 1 },
    voice: { voiceUsed: allowance.voiceUsed + 1 },
    scan: { freeScanUsed: true },
  };
  return { ...allowance, ...changes[kind] };
}
