import { getAccountToken, UserFacingError } from '@chalkbill/core';

import { createTestStore } from '../../../test/support/testStore.js';
import { runTransaction } from '../../store/index.js';
import { LOCAL_NAMES } from '../sync/index.js';
import {
  BillingService,
  hasAccess,
  recordExport,
  selectFreeAllowance,
} from './index.js';

const { getEntitlement, purchase, restore, retryPurchases } = BillingService;

const START_TIME = Date.UTC(2027, 2, 1);
const EXPIRES_AT = Date.UTC(2027, 2, 8);
const ENTITLEMENT = {
  pro: true,
  plan: 'weekly',
  expiresAt: EXPIRES_AT,
  inTrial: false,
};
const STORE_PURCHASE = {
  receipt: 'receipt',
  isPending: false,
  isFinished: false,
};

let api, billingClient, store, time;

const isPro = () => store.dispatch(getEntitlement()).pro;
const setLocal = (name, value) =>
  store.dispatch(
    runTransaction(transaction => transaction.setLocal(name, value)),
  );
const rejectVerification = code =>
  api.verifyPurchase.mockRejectedValueOnce(new UserFacingError(code, code));

beforeEach(async () => {
  time = START_TIME;
  api = {
    verifyPurchase: jest.fn().mockResolvedValue({ entitlement: ENTITLEMENT }),
    sync: jest
      .fn()
      .mockRejectedValue(new UserFacingError('offline', 'Offline')),
  };
  billingClient = {
    store: 'appStore',
    requestPurchase: jest.fn().mockResolvedValue({
      status: 'purchased',
      storePurchase: STORE_PURCHASE,
    }),
    listPurchases: jest.fn().mockResolvedValue([STORE_PURCHASE]),
    refreshPurchases: jest.fn().mockResolvedValue(true),
    finishPurchase: jest.fn().mockResolvedValue(),
  };
  ({ store } = await createTestStore({
    services: { api, billingClient },
    getTime: () => time,
  }));
});

describe('purchase', () => {
  test("binds the purchase to the account's token", async () => {
    await store.dispatch(purchase('weekly'));

    expect(billingClient.requestPurchase).toHaveBeenCalledWith(
      'weekly',
      getAccountToken('owner'),
    );
  });

  test('finishes a purchase that the server accepts', async () => {
    await store.dispatch(purchase('weekly'));

    expect(billingClient.finishPurchase).toHaveBeenCalledWith(STORE_PURCHASE);
  });

  test.each([
    ['offline', 'purchase-unconfirmed'],
    ['purchase-invalid', 'purchase-invalid'],
    ['purchase-other-account', 'purchase-other-account'],
  ])(
    'neither grants nor finishes when verification fails with %s',
    async (serverCode, code) => {
      rejectVerification(serverCode);

      await expect(store.dispatch(purchase('weekly'))).rejects.toMatchObject({
        code,
      });
      expect(isPro()).toBe(false);
      expect(billingClient.finishPurchase).not.toHaveBeenCalled();
    },
  );

  test('grants Pro even when finishing fails', async () => {
    billingClient.finishPurchase.mockRejectedValue(new Error('disconnected'));

    await store.dispatch(purchase('weekly'));

    expect(isPro()).toBe(true);
  });

  test('restores a subscription that is already owned', async () => {
    billingClient.requestPurchase.mockResolvedValue({ status: 'alreadyOwned' });

    await store.dispatch(purchase('weekly'));

    expect(isPro()).toBe(true);
  });
});

describe('restore', () => {
  test.each([
    ['notFound', []],
    ['pending', [{ ...STORE_PURCHASE, isPending: true }]],
  ])('resolves to %s', async (expected, storePurchases) => {
    billingClient.listPurchases.mockResolvedValue(storePurchases);

    expect(await store.dispatch(restore())).toBe(expected);
  });

  test('succeeds when any one purchase is accepted', async () => {
    billingClient.listPurchases.mockResolvedValue([
      STORE_PURCHASE,
      STORE_PURCHASE,
    ]);
    rejectVerification('purchase-ended');

    expect(await store.dispatch(restore())).toBe('restored');
  });
});

describe('retryPurchases', () => {
  test('redeems an unfinished purchase', async () => {
    await store.dispatch(retryPurchases());

    expect(isPro()).toBe(true);
  });

  test.each(['isPending', 'isFinished'])(
    'skips a purchase with %s',
    async flag => {
      billingClient.listPurchases.mockResolvedValue([
        { ...STORE_PURCHASE, [flag]: true },
      ]);

      await store.dispatch(retryPurchases());

      expect(api.verifyPurchase).not.toHaveBeenCalled();
    },
  );

  test('verifies a finished purchase once Pro has lapsed', async () => {
    billingClient.listPurchases.mockResolvedValue([
      { ...STORE_PURCHASE, isFinished: true },
    ]);
    await setLocal(LOCAL_NAMES.entitlement, ENTITLEMENT);
    time = EXPIRES_AT;

    await store.dispatch(retryPurchases());

    expect(api.verifyPurchase).toHaveBeenCalledTimes(1);
  });

  test('finishes a purchase that the server recorded as ended', async () => {
    rejectVerification('purchase-ended');

    await expect(store.dispatch(retryPurchases())).rejects.toThrow(
      'purchase-ended',
    );
    expect(billingClient.finishPurchase).toHaveBeenCalledTimes(1);
  });
});

describe('offline access', () => {
  test.each([
    [EXPIRES_AT - 1, true],
    [EXPIRES_AT, false],
  ])('to a premium template at time %d is %s', async (now, expected) => {
    await setLocal(LOCAL_NAMES.entitlement, ENTITLEMENT);
    time = now;

    expect(store.dispatch(hasAccess('template'))).toBe(expected);
  });

  test("expires by the server's clock when the phone's is slow", async () => {
    await setLocal(LOCAL_NAMES.entitlement, ENTITLEMENT);
    await setLocal(LOCAL_NAMES.clockOffsetMs, EXPIRES_AT - START_TIME);

    expect(isPro()).toBe(false);
  });

  test('counts an export that has not synced', async () => {
    await setLocal(LOCAL_NAMES.usage, { aiGenerations: 0, exports: 2 });

    await store.dispatch(recordExport());

    expect(store.dispatch(hasAccess('export'))).toBe(false);
  });

  test('does not count an export made under Pro', async () => {
    await setLocal(LOCAL_NAMES.entitlement, ENTITLEMENT);

    await store.dispatch(recordExport());

    expect(selectFreeAllowance(store.getState()).exports).toBe(3);
  });
});
