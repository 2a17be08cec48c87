import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

export const STORAGE_VERSION = 1;

// The latest unwritten JSON of each key, or null for an unwritten deletion.
const pendingValues = new Map();
let flushQueue = Promise.resolve();

export const storageStatus = createStore(() => ({ hasWriteError: false }));

async function writePendingValues() {
  let hasWriteError = false;
  const changes = [...pendingValues];
  // Deletions go first, because they free the space that a failed write needs.
  const deletions = changes.filter(([, value]) => value === null);
  const writes = changes.filter(([, value]) => value !== null);
  for (const [key, value] of [...deletions, ...writes]) {
    try {
      await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
      if (pendingValues.get(key) === value) pendingValues.delete(key);
    } catch {
      hasWriteError = true;
    }
  }
  storageStatus.setState({ hasWriteError });
}

/** Write every pending change. A failed write stays pending for the next flush. */
export function flushRecords() {
  flushQueue = flushQueue.then(writePendingValues);
  return flushQueue;
}

export function writeRecord(key, state) {
  pendingValues.set(key, JSON.stringify({ version: STORAGE_VERSION, state }));
  return flushRecords();
}

export function deleteRecord(key) {
  pendingValues.set(key, null);
  return flushRecords();
}

function parseRecord(json) {
  try {
    return JSON.parse(json)?.state ?? null;
  } catch {
    return null;
  }
}

/** Return the record at `key`, or null if it is absent or corrupt. */
export async function readRecord(key) {
  const json = pendingValues.has(key) ? pendingValues.get(key) : await AsyncStorage.getItem(key);
  return parseRecord(json);
}

/** Return the keys that start with `prefix`, as they will be once pending changes are written. */
export async function listRecordKeys(prefix) {
  const keys = new Set([...(await AsyncStorage.getAllKeys()), ...pendingValues.keys()]);
  return [...keys].filter((key) => key.startsWith(prefix) && pendingValues.get(key) !== null);
}

/** Delete every record whose key starts with `prefix`, corrupt ones included. */
export async function deleteRecords(prefix) {
  await Promise.all((await listRecordKeys(prefix)).map(deleteRecord));
}

/** Return the stored records whose key starts with `prefix`, by their `id`, without corrupt ones. */
export async function readRecordsById(prefix) {
  const keys = await listRecordKeys(prefix);
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  const records = entries.map(([, json]) => parseRecord(json)).filter((record) => record?.id);
  return Object.fromEntries(records.map((record) => [record.id, record]));
}
