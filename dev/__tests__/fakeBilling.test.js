import AsyncStorage from '@react-native-async-storage/async-storage';

import { describeBillingContract } from '../../test/billingContract';
import { createMemorySecureStorage } from '../../test/fakeServices';
import { createFakeBilling, OUTCOME_KEY } from '../fakeBilling';

describeBillingContract('fakeBilling', async () => {
  const storeAccount = createMemorySecureStorage();

  async function install() {
    await AsyncStorage.clear();
    return createFakeBilling(storeAccount);
  }

  return {
    billing: await install(),
    reinstall: install,
    setPurchaseOutcome: (code) => AsyncStorage.setItem(OUTCOME_KEY, code),
    disconnect: () => AsyncStorage.setItem(OUTCOME_KEY, 'unavailable'),
    expireSubscription: async (expiresAt) => jest.setSystemTime(Date.parse(expiresAt)),
  };
});
