// The bundler configuration of the release entry. dev/ has its own.
const { getDefaultConfig } = require('expo/metro-config');

const { parseReleaseApiUrl } = require('./app/services/releaseConfig');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, /[/\\]server[/\\]\.venv[/\\]/].flat();
// These values are inlined into cached modules. Parsing also fails a build without a valid address.
config.cacheVersion = [
  parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  process.env.EXPO_PUBLIC_SENTRY_DSN,
].join();

module.exports = config;
