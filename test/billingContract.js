import { BillingError } from '../app/services/BillingService';

const FREE = { isPro: false, expiresAt: null };

/**
 * Declare the tests that any Billing must pass. `createSandbox` resolves, for each test, with a
 * store account that has bought nothing.
 *
 * @param {() => Promise<{
 *   billing: import('../app/services/BillingService').Billing,
 *   reinstall: () => Promise<import('../app/services/BillingService').Billing>,
 *   setPurchaseOutcome: (code: 'cancelled' | 'failed' | 'pending') => Promise<void>,
 *   disconnect: () => Promise<void>,
 *   expireSubscription: (expiresAt: string) => Promise<void>,
 * }>} createSandbox
 */
export function describeBillingContract(name, createSandbox) {
  describe(`the Billing contract of ${name}`, () => {
    let sandbox;
    let billing;

    beforeEach(async () => {
      sandbox = await createSandbox();
      billing = sandbox.billing;
    });

    test('getOffer returns a title, a price and a period', async () => {
      expect(await billing.getOffer()).toEqual({
        title: expect.stringMatching(/\S/),
        priceText: expect.stringMatching(/\d/),
        period: expect.stringMatching(/^(week|month|year)$/),
      });
    });

    test.each(['getEntitlement', 'restore'])('%s is not Pro before a purchase', async (method) => {
      expect(await billing[method]()).toEqual(FREE);
    });

    test('buy returns Pro until a future time', async () => {
      const { isPro, expiresAt } = await billing.buy();

      expect(isPro).toBe(true);
      expect(Date.parse(expiresAt)).toBeGreaterThan(Date.now());
    });

    test('getEntitlement returns the purchase', async () => {
      const purchase = await billing.buy();

      expect(await billing.getEntitlement()).toEqual(purchase);
    });

    test('restore returns the purchase after a reinstall, and getEntitlement then agrees', async () => {
      const purchase = await billing.buy();

      const reinstalledBilling = await sandbox.reinstall();

      expect(await reinstalledBilling.restore()).toEqual(purchase);
      expect(await reinstalledBilling.getEntitlement()).toEqual(purchase);
    });

    test.each(['getEntitlement', 'restore'])('%s is not Pro after the expiry', async (method) => {
      await sandbox.expireSubscription((await billing.buy()).expiresAt);

      expect((await billing[method]()).isPro).toBe(false);
    });

    test.each(['cancelled', 'failed', 'pending'])(
      'a %s purchase rejects with that code and grants nothing',
      async (code) => {
        await sandbox.setPurchaseOutcome(code);

        const error = await billing.buy().catch((reason) => reason);

        expect(error).toBeInstanceOf(BillingError);
        expect(error.code).toBe(code);
        expect(await billing.getEntitlement()).toEqual(FREE);
      },
    );

    // An answer of "not Pro" would overwrite the cache that keeps Pro active offline.
    test.each(['getOffer', 'buy', 'restore', 'getEntitlement'])(
      '%s rejects as unavailable when the store cannot answer',
      async (method) => {
        await sandbox.disconnect();

        await expect(billing[method]()).rejects.toMatchObject({ code: 'unavailable' });
      },
    );
  });
}
