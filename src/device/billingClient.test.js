import { APP_ID, PRODUCT_IDS } from '@chalkbill/core';
import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import { createBillingClient } from './billingClient.js';

const ACCOUNT_TOKEN = '0b0c6a5e-3f0e-5d53-9a53-3e8f6d2a71c4';

const BASE_PLAN_OFFER = {
  type: 'introductory',
  paymentMode: 'pay-as-you-go',
  offerTokenAndroid: 'base-token',
  pricingPhasesAndroid: { pricingPhaseList: [{}] },
};

const TRIAL_OFFER = {
  type: Platform.select({ android: 'promotional', ios: 'introductory' }),
  paymentMode: 'free-trial',
  displayPrice: 'Free',
  period: { unit: 'day', value: 3 },
  periodCount: 1,
  offerTokenAndroid: 'trial-token',
  pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
};

const PURCHASE = {
  id: 'transaction-1',
  productId: PRODUCT_IDS.weekly,
  purchaseState: 'purchased',
  purchaseToken: 'receipt-1',
};

// iOS lists the trial for everyone; Play lists it only for those who qualify.
const mockProducts = ({ isEligible }) => {
  const subscriptionOffers = Platform.select({
    android: isEligible ? [BASE_PLAN_OFFER, TRIAL_OFFER] : [BASE_PLAN_OFFER],
    ios: [TRIAL_OFFER],
  });
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
  iap.fetchProducts.mockResolvedValue([
    {
      id: PRODUCT_IDS.weekly,
      price: 5.99,
      displayPrice: '5,99 €',
      subscriptionOffers,
    },
    {
      id: PRODUCT_IDS.yearly,
      price: 89,
      displayPrice: '89,00 €',
      subscriptionOffers,
    },
  ]);
};

const emitPurchase = purchase =>
  iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = code => iap.purchaseErrorListener.mock.lastCall[0]({ code });

let client;

const requestWeeklyPlan = emitOutcome => {
  iap.requestPurchase.mockImplementation(async () => emitOutcome());
  return client.requestPurchase('weekly', ACCOUNT_TOKEN);
};

beforeEach(() => {
  mockProducts({ isEligible: true });
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
  client = createBillingClient();
});

describe('getPlans', () => {
  test("returns the store's prices and trial, yearly first", async () => {
    const trial = { unit: 'day', count: 3 };

    expect(await client.getPlans()).toEqual([
      { id: 'yearly', price: 89, displayPrice: '89,00 €', trial },
      { id: 'weekly', price: 5.99, displayPrice: '5,99 €', trial },
    ]);
  });

  test('offers no trial to an ineligible user', async () => {
    mockProducts({ isEligible: false });

    expect(await client.getPlans()).toMatchObject([
      { trial: null },
      { trial: null },
    ]);
  });

  test('rejects when the store lacks a product', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    await expect(client.getPlans()).rejects.toMatchObject({
      code: 'store-unavailable',
    });
  });

  test('rejects when the connection fails', async () => {
    iap.initConnection.mockRejectedValueOnce({ code: 'init-connection' });

    await expect(client.getPlans()).rejects.toMatchObject({
      code: 'store-unavailable',
    });
  });
});

describe('requestPurchase', () => {
  test.each([
    [true, 'trial-token'],
    [false, 'base-token'],
  ])(
    'names the account and the offer when eligibility is %s',
    async (isEligible, offerToken) => {
      const sku = PRODUCT_IDS.weekly;
      mockProducts({ isEligible });

      await requestWeeklyPlan(() => emitPurchase(PURCHASE));

      expect(iap.requestPurchase).toHaveBeenCalledWith({
        type: 'subs',
        request: Platform.select({
          android: {
            google: {
              skus: [sku],
              subscriptionOffers: [{ sku, offerToken }],
              obfuscatedAccountId: ACCOUNT_TOKEN,
            },
          },
          ios: { apple: { sku, appAccountToken: ACCOUNT_TOKEN } },
        }),
      });
    },
  );

  test('returns the receipt without finishing the transaction', async () => {
    expect(await requestWeeklyPlan(() => emitPurchase(PURCHASE))).toMatchObject(
      {
        status: 'purchased',
        storePurchase: { receipt: 'receipt-1' },
      },
    );
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
  ])('maps the error %s to the status %s', async (code, status) => {
    expect(await requestWeeklyPlan(() => emitError(code))).toEqual({ status });
  });

  test('reports a pending purchaseState as pending', async () => {
    const { status } = await requestWeeklyPlan(() =>
      emitPurchase({ ...PURCHASE, purchaseState: 'pending' }),
    );

    expect(status).toBe('pending');
  });

  test.each([
    ['the error listener', () => emitError('network-error')],
    ['the promise', () => Promise.reject({ code: 'developer-error' })],
  ])('rejects on a failure from %s', async (_, emitOutcome) => {
    await expect(requestWeeklyPlan(emitOutcome)).rejects.toMatchObject({
      code: 'purchase-failed',
    });
  });

  test('does not sell a second plan to a subscriber', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await client.requestPurchase('yearly', ACCOUNT_TOKEN)).toEqual({
      status: 'alreadyOwned',
    });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });
});

test('connects once on iOS, and before each call on Android', async () => {
  await client.listPurchases();
  await client.listPurchases();

  expect(iap.initConnection).toHaveBeenCalledTimes(
    Platform.select({ android: 2, ios: 1 }),
  );
});

test('notifies subscribers when a pending purchase completes', async () => {
  const listener = jest.fn();
  client.subscribe(listener);
  await requestWeeklyPlan(() => emitError('deferred-payment'));

  emitPurchase(PURCHASE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  'lists a purchase once, with isFinished %s',
  async isFinished => {
    iap.getAvailablePurchases.mockResolvedValue([
      { ...PURCHASE, isAcknowledgedAndroid: isFinished },
    ]);
    iap.getPendingTransactionsIOS.mockResolvedValue(
      isFinished ? [] : [PURCHASE],
    );

    expect(await client.listPurchases()).toMatchObject([
      { receipt: 'receipt-1', isFinished },
    ]);
  },
);

test('finishes a purchase without consuming it', async () => {
  const { storePurchase } = await requestWeeklyPlan(() =>
    emitPurchase(PURCHASE),
  );

  await client.finishPurchase(storePurchase);

  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: PURCHASE,
    isConsumable: false,
  });
});

test('returns false when the sign-in for a restore is cancelled', async () => {
  iap.restorePurchases.mockRejectedValueOnce({ code: 'user-cancelled' });

  expect(await client.refreshPurchases()).toBe(false);
});

test("opens the store's page for the plan", async () => {
  await client.openManagementPage('yearly');

  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    packageNameAndroid: APP_ID,
    skuAndroid: PRODUCT_IDS.yearly,
  });
});
