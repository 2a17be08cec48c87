/**
 * @typedef {{isPro: boolean, expiresAt: string | null}} Entitlement
 *
 * @typedef {object} Billing A store adapter. Every method rejects with a BillingError.
 * @property {() => Promise<{title: string, priceText: string, period: 'week' | 'month' | 'year'}>} getOffer
 * @property {() => Promise<Entitlement>} buy
 * @property {() => Promise<Entitlement>} restore Resolves with isPro false if nothing was bought.
 * @property {() => Promise<Entitlement>} getEntitlement
 */

export class BillingError extends Error {
  /** @param {'cancelled' | 'failed' | 'pending' | 'unavailable'} code */
  constructor(code) {
    super(`Billing operation ended with code=${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

const rejectAsUnavailable = () => Promise.reject(new BillingError('unavailable'));

/**
 * The Billing of a build without a store adapter; see docs/release.md.
 * @type {Billing}
 */
export const unavailableBilling = {
  getOffer: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
