// Stand-ins for the phone APIs that the browser preview lacks.

const IMAGE_CACHE_NAME = 'scans';
const SECURE_PREFIX = 'secure:';

// Object URLs by file name. The app lists its images at start-up, which fills this map.
const imageUrls = new Map();

const openImageCache = () => caches.open(IMAGE_CACHE_NAME);
const readBlob = async (uri) => (await fetch(uri)).blob();

const files = {
  getImageUri: (fileName) => imageUrls.get(fileName),

  async storeImage(temporaryUri, fileName) {
    const blob = await readBlob(temporaryUri);
    await (await openImageCache()).put(`/${fileName}`, new Response(blob));
    imageUrls.set(fileName, URL.createObjectURL(blob));
  },

  async listImageNames() {
    const cache = await openImageCache();
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request)).blob();
      imageUrls.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
    }
    return [...imageUrls.keys()];
  },

  async deleteImage(fileName) {
    imageUrls.delete(fileName);
    await (await openImageCache()).delete(`/${fileName}`);
  },

  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  createUploadPart: readBlob,
};

const connectivity = {
  subscribe(onChange) {
    const controller = new AbortController();
    window.addEventListener('online', () => onChange(false), { signal: controller.signal });
    window.addEventListener('offline', () => onChange(true), { signal: controller.signal });
    onChange(!navigator.onLine);
    return () => controller.abort();
  },
};

const secureStorage = {
  getItemAsync: async (key) => localStorage.getItem(SECURE_PREFIX + key),
  setItemAsync: async (key, value) => localStorage.setItem(SECURE_PREFIX + key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(SECURE_PREFIX + key),
};

/** Return a method that prints its call, where browser tests can read it. */
const createLoggedMethod =
  (name, result) =>
  async (...args) => {
    console.info(name, ...args);
    return result;
  };

export const browserServices = {
  files,
  connectivity,
  secureStorage,
  display: {
    startPresentation: createLoggedMethod('display.startPresentation'),
    endPresentation: createLoggedMethod('display.endPresentation'),
  },
  linking: {
    openSettings: createLoggedMethod('linking.openSettings'),
    openURL: createLoggedMethod('linking.openURL'),
  },
  speech: {
    speakText: createLoggedMethod('speech.speakText', 'ended'),
    stopSpeaking: createLoggedMethod('speech.stopSpeaking'),
  },
};
