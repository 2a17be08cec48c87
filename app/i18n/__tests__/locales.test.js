import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import britishOverrides from '../en-GB.json';
import americanStrings from '../en-US.json';
import { localization } from '../index';

const APP_DIRECTORY = path.join(__dirname, '..', '..');

function listKeyPaths(strings) {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [key] : listKeyPaths(value).map((suffix) => `${key}.${suffix}`),
  );
}

function listLiteralKeys() {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.includes('__tests__'))
    .map((fileName) => readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\bt\('([\w.]+)'/g)].map(([, key]) => key));
}

test('every en-GB key exists in en-US', () => {
  const americanKeys = listKeyPaths(americanStrings);

  expect(listKeyPaths(britishOverrides).filter((key) => !americanKeys.includes(key))).toEqual([]);
});

test('en-GB falls back to en-US', () => {
  expect(localization.t('common.save', { lng: 'en-GB' })).toBe(americanStrings.common.save);
});

test('every literal key in the source has a string', () => {
  const keys = listLiteralKeys();

  expect(keys).toContain('common.save');
  expect(keys.filter((key) => !localization.exists(key, { count: 2 }))).toEqual([]);
});
