import { createFakeServices } from './fakeServices';
import { SIGN_IN_CODE } from './fakeServer';
import { createMemoryStorage } from './memoryStorage';

export const EMAIL = 'ana@example.com';

function loadModules(storage) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  return {
    ...require('../app/services/ApiService'),
    ...require('../app/services/RecordStorage'),
    ...require('../app/stores/accountStore'),
    ...require('../app/stores/allowanceStore'),
    ...require('../app/stores/cardStore'),
    ...require('../app/stores/conversationStore'),
    ...require('../app/stores/entitlementStore'),
    ...require('../app/stores/localData'),
    ...require('../app/stores/orderStore'),
    ...require('../app/stores/preferencesStore'),
    ...require('../app/stores/scanStore'),
    ...require('../app/stores/syncStore'),
  };
}

/**
 * Start the app without its screens: fresh instances of the real stores, on their own storage.
 * The result has every export of the stores. Call installFakeServer first.
 */
export async function createDevice(services = createFakeServices(), values = new Map()) {
  const storage = createMemoryStorage(values);
  const modules = loadModules(storage);
  const api = modules.createApiService(services);
  const device = {
    ...modules,
    ...services,
    api,
    storage,
    getPreferences: () => modules.usePreferencesStore.getState(),
    listScans: () => Object.values(modules.useScanStore.getState().scansById),
    listLiveCards: () => modules.listCards().filter((card) => !card.deletedAt),
    synchronize: () => modules.synchronizeAccount(api),

    async signIn(email = EMAIL, keepsLocalData = true) {
      const session = await api.verifySignInCode(email, SIGN_IN_CODE);
      await modules.startSession(api, session, keepsLocalData);
    },

    /** Kill the process, and return a new one that has only what was written so far. */
    restart: () => createDevice(services, new Map(values)),
  };
  await modules.loadLocalData(device);
  await modules.flushRecords();
  return device;
}
