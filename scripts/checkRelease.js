// Export the release entry for both platforms, and check its contents, size and permissions.
const assert = require('node:assert/strict');
const { execFileSync, spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const EXPO_CLI = require.resolve('expo/bin/cli');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../.cache/release');
const API_URL = 'https://api.mingbai.invalid';
const MAX_BYTECODE_BYTES = 6_500_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPORT_ARGUMENTS = [EXPO_CLI, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));
const createEnvironment = (apiUrl) => ({
  ...process.env,
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: apiUrl,
});

function checkPermissions() {
  const output = execFileSync(process.execPath, [
    EXPO_CLI,
    'config',
    '--type',
    'introspect',
    '--json',
  ]);
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(iosUsageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);
}

function checkMissingApiUrlIsRefused() {
  const { status, stderr } = spawnSync(process.execPath, EXPORT_ARGUMENTS, {
    env: createEnvironment(''),
    encoding: 'utf8',
  });
  assert.notEqual(status, 0, 'The export succeeded without EXPO_PUBLIC_API_URL');
  assert.match(stderr, /EXPO_PUBLIC_API_URL must be/);
}

function checkBundle(platform) {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const bytecode = fs.readFileSync(bundlePath);
  const ownSources = readJson(`${bundlePath}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );

  assert.equal(
    bytecode.toString('hex', 0, 8),
    HERMES_MAGIC_NUMBER,
    `${platform} is not Hermes bytecode`,
  );
  assert.ok(bytecode.includes(API_URL), `${platform} lacks EXPO_PUBLIC_API_URL`);
  assert.ok(ownSources.includes('/App.js'), `The source map of ${platform} lacks /App.js`);
  assert.deepEqual(
    ownSources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  assert.ok(
    bytecode.length <= MAX_BYTECODE_BYTES,
    `${platform} has ${bytecode.length} bytes, over MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

checkPermissions();
checkMissingApiUrlIsRefused();
execFileSync(process.execPath, EXPORT_ARGUMENTS, {
  env: createEnvironment(API_URL),
  stdio: 'inherit',
});
['android', 'ios'].forEach(checkBundle);
