/** Return `value` without trailing slashes. Throws unless it is an HTTPS address. */
export function parseReleaseApiUrl(value) {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  if (!/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, got "${apiUrl}"`);
  }
  return apiUrl;
}
