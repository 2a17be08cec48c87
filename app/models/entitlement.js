const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export const FREE_ENTITLEMENT = { isPro: false, expiresAt: null, lastCheckedAt: null };

/** Return whether a cached entitlement grants Pro at `timestamp` in milliseconds. */
export function isProActive({ isPro, expiresAt, lastCheckedAt }, timestamp) {
  const isExpired = expiresAt !== null && Date.parse(expiresAt) <= timestamp;
  const isCacheFresh = timestamp - Date.parse(lastCheckedAt) < CACHE_LIFETIME_MS;
  return isPro && !isExpired && isCacheFresh;
}
