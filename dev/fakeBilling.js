import AsyncStorage from '@react-native-async-storage/async-storage';

import { BillingError } from '../app/services/BillingService';

// The store account outlives a reinstall; the receipt is app data and does not.
const PURCHASE_KEY = 'fakeBilling.expiresAt';
const RECEIPT_KEY = 'fakeBilling.receipt';
// Store a BillingError code under this AsyncStorage key to make purchases end with it.
export const OUTCOME_KEY = 'fakeBilling.outcome';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function toEntitlement(expiresAt) {
  const isPro = expiresAt !== null && Date.parse(expiresAt) > Date.now();
  return { isPro, expiresAt: isPro ? expiresAt : null };
}

async function throwIfUnavailable() {
  if ((await AsyncStorage.getItem(OUTCOME_KEY)) === 'unavailable')
    throw new BillingError('unavailable');
}

/**
 * @param storeAccount An object with SecureStore's methods that stands for the store's servers.
 * @returns {import('../app/services/BillingService').Billing}
 */
export function createFakeBilling(storeAccount) {
  async function restore() {
    await throwIfUnavailable();
    const expiresAt = await storeAccount.getItemAsync(PURCHASE_KEY);
    if (expiresAt !== null) await AsyncStorage.setItem(RECEIPT_KEY, expiresAt);
    return toEntitlement(expiresAt);
  }

  return {
    restore,

    async getOffer() {
      await throwIfUnavailable();
      return { title: 'Mingbai Pro', priceText: '$4.99', period: 'week' };
    },

    async buy() {
      const outcome = await AsyncStorage.getItem(OUTCOME_KEY);
      if (outcome !== null) throw new BillingError(outcome);
      await storeAccount.setItemAsync(PURCHASE_KEY, new Date(Date.now() + WEEK_MS).toISOString());
      return restore();
    },

    async getEntitlement() {
      await throwIfUnavailable();
      return toEntitlement(await AsyncStorage.getItem(RECEIPT_KEY));
    },
  };
}
