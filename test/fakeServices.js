import { createFakeBilling } from '../dev/fakeBilling';

export const API_URL = 'https://api.mingbai.test';

export function createMemorySecureStorage() {
  const values = new Map();
  return {
    values,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
}

/** An upload part's content is its uri, so that a test can tell which file was sent. */
export function createMemoryFiles() {
  const files = {
    imageNames: new Set(),
    deletedTemporaryUris: [],
    isFull: false,
    getImageUri: (fileName) => `file:///documents/scans/${fileName}`,
    async storeImage(temporaryUri, fileName) {
      if (files.isFull) throw new Error('ENOSPC');
      files.imageNames.add(fileName);
    },
    listImageNames: async () => [...files.imageNames],
    deleteImage: async (fileName) => void files.imageNames.delete(fileName),
    deleteTemporaryFile: async (uri) => void files.deletedTemporaryUris.push(uri),
    createUploadPart: async (uri) => uri,
  };
  return files;
}

function createFakeConnectivity() {
  const listeners = new Set();
  let isOffline = false;
  return {
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(isOffline);
      return () => listeners.delete(onChange);
    },
    setOffline(value) {
      isOffline = value;
      listeners.forEach((listener) => listener(isOffline));
    },
  };
}

/** Return in-memory counterparts of createDeviceServices. */
export function createFakeServices() {
  return {
    apiUrl: API_URL,
    billing: createFakeBilling(createMemorySecureStorage()),
    connectivity: createFakeConnectivity(),
    display: { startPresentation: jest.fn(), endPresentation: jest.fn() },
    files: createMemoryFiles(),
    linking: { openSettings: jest.fn(), openURL: jest.fn(async () => {}) },
    location: { requestPermission: async () => true, getPosition: async () => null },
    secureStorage: createMemorySecureStorage(),
    speech: { speakText: jest.fn(async () => 'ended'), stopSpeaking: jest.fn() },
  };
}
