import { randomUUID } from 'node:crypto';

import { APP_ID, getAccountToken, PRODUCT_IDS } from '@chalkbill/core';

import { getOutcome, startFunctionsHost } from './support/functionsHost.js';
import { createAppStoreVerifier } from '../../functions/clients/appStoreVerifier.js';
import { DAY_MS } from '../../functions/lib/durations.js';
import { createUser } from '../support/users.js';
import { createAppleSigner } from './support/appleSigner.js';
import { callSync, readEntitlement } from './support/owners.js';

const APP_APPLE_ID = 1234567890;
const { rootCertificate, signPayload } = createAppleSigner();

let host, user, originalTransactionId;

beforeAll(async () => {
  const appStore = createAppStoreVerifier(() => ({
    rootCertificates: [rootCertificate],
    appAppleId: APP_APPLE_ID,
    shouldCheckRevocation: false,
  }));
  host = await startFunctionsHost({ purchaseVerifiers: { appStore } });
});

afterAll(() => host.close());

beforeEach(async () => {
  user = await createUser();
  originalTransactionId = randomUUID();
});

const getTime = dayOffset => host.services.now() + dayOffset * DAY_MS;

/** A weekly period that starts `startDay` days from now. */
const createTransaction = ({ startDay = -1, ...fields } = {}) => ({
  originalTransactionId,
  bundleId: APP_ID,
  environment: 'Production',
  productId: PRODUCT_IDS.weekly,
  appAccountToken: getAccountToken(user.uid),
  purchaseDate: getTime(startDay),
  signedDate: getTime(startDay),
  expiresDate: getTime(startDay + 7),
  ...fields,
});

const verifyReceipt = (receipt, caller = user) =>
  getOutcome(
    host.callFunction('verifyPurchase', { store: 'appStore', receipt }, caller),
  );

const verifyTransaction = (fields, caller) =>
  verifyReceipt(signPayload(createTransaction(fields)), caller);

const postNotification = async signedPayload => {
  const response = await fetch(`${host.origin}/appStoreNotifications`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ signedPayload }),
  });
  return response.status;
};

const createNotification = (
  notificationType,
  { signedDay = 0, transaction, renewal, environment = 'Production' } = {},
) => {
  const common = { environment, signedDate: getTime(signedDay) };
  return {
    notificationType,
    notificationUUID: randomUUID(),
    signedDate: common.signedDate,
    data: {
      environment,
      bundleId: APP_ID,
      ...(environment === 'Production' && { appAppleId: APP_APPLE_ID }),
      signedTransactionInfo: signPayload(
        createTransaction({ ...common, ...transaction }),
      ),
      signedRenewalInfo: signPayload({
        ...common,
        autoRenewStatus: 1,
        ...renewal,
      }),
    },
  };
};

const sendNotification = async (...args) => {
  expect(await postNotification(signPayload(createNotification(...args)))).toBe(
    200,
  );
};

const sendRefund = () =>
  sendNotification('REFUND', { transaction: { revocationDate: getTime(0) } });

const hasPro = async (account = user) =>
  (await readEntitlement(host, account)).pro;

describe('verifyPurchase', () => {
  test.each(['Production', 'Sandbox'])(
    'grants Pro for a %s transaction',
    async environment => {
      expect(await verifyTransaction({ environment })).toBe('ok');
      expect(await readEntitlement(host, user)).toMatchObject({
        pro: true,
        plan: 'weekly',
        expiresAt: getTime(6),
        inTrial: false,
      });
    },
  );

  test('records a free trial', async () => {
    await verifyTransaction({ offerType: 1, offerDiscountType: 'FREE_TRIAL' });

    expect((await readEntitlement(host, user)).inTrial).toBe(true);
  });

  test.each([
    ['an expired transaction', { startDay: -8 }, 'purchase-ended'],
    ['a refunded transaction', { revocationDate: 1 }, 'purchase-ended'],
    [
      "another app's transaction",
      { bundleId: 'com.example.other' },
      'purchase-invalid',
    ],
    ['an unknown product', { productId: 'other' }, 'purchase-invalid'],
    ['the Xcode environment', { environment: 'Xcode' }, 'purchase-invalid'],
  ])('refuses %s', async (_, fields, expected) => {
    expect(await verifyTransaction(fields)).toBe(expected);
    expect(await hasPro()).toBe(false);
  });

  test('refuses an altered transaction', async () => {
    const [header, , signature] = signPayload(createTransaction()).split('.');
    const altered = createTransaction({ expiresDate: getTime(365) });
    const payload = Buffer.from(JSON.stringify(altered)).toString('base64url');

    expect(await verifyReceipt(`${header}.${payload}.${signature}`)).toBe(
      'purchase-invalid',
    );
  });

  test('refuses a transaction signed under another root', async () => {
    const receipt = createAppleSigner().signPayload(createTransaction());

    expect(await verifyReceipt(receipt)).toBe('purchase-invalid');
  });

  test('keeps Pro when another subscription of the account has expired', async () => {
    await verifyTransaction();

    await verifyTransaction({
      originalTransactionId: randomUUID(),
      startDay: -30,
    });

    expect(await hasPro()).toBe(true);
  });
});

describe('ownership', () => {
  let otherUser;

  beforeEach(async () => {
    otherUser = await createUser();
  });

  const deleteBuyer = () => host.callFunction('deleteAccount', {}, user);

  test('refuses another account, even before the buyer verifies', async () => {
    await callSync(host, user);

    expect(await verifyTransaction({}, otherUser)).toBe(
      'purchase-other-account',
    );
    expect(await hasPro(otherUser)).toBe(false);
  });

  test("passes to exactly one new account after the buyer's is deleted", async () => {
    await verifyTransaction();
    await deleteBuyer();

    const outcomes = await Promise.all(
      [otherUser, await createUser()].map(caller =>
        verifyTransaction({}, caller),
      ),
    );

    expect(outcomes.sort()).toEqual(['ok', 'purchase-other-account']);
  });

  test("a refund still holds after the buyer's account is deleted", async () => {
    await verifyTransaction();
    await sendRefund();
    await deleteBuyer();

    expect(await verifyTransaction({}, otherUser)).toBe('purchase-ended');
  });

  test('moves to the account that pays for a later period', async () => {
    await verifyTransaction();

    await verifyTransaction(
      {
        startDay: 0,
        appAccountToken: getAccountToken(otherUser.uid).toUpperCase(),
      },
      otherUser,
    );

    expect([await hasPro(), await hasPro(otherUser)]).toEqual([false, true]);
  });
});

describe('notifications, after a first period that ended yesterday', () => {
  const FIRST_PERIOD = { startDay: -8 };

  beforeEach(() => verifyTransaction(FIRST_PERIOD));

  const sendGracePeriod = () =>
    sendNotification('DID_FAIL_TO_RENEW', {
      signedDay: -1,
      transaction: FIRST_PERIOD,
      renewal: { gracePeriodExpiresDate: getTime(5) },
    });

  test.each(['Production', 'Sandbox'])(
    'a %s renewal extends Pro',
    async environment => {
      await sendNotification('DID_RENEW', { environment });

      expect(await readEntitlement(host, user)).toMatchObject({
        pro: true,
        expiresAt: getTime(6),
      });
    },
  );

  test('turning renewal off keeps Pro until it expires', async () => {
    await sendNotification('DID_CHANGE_RENEWAL_STATUS', {
      renewal: { autoRenewStatus: 0 },
    });

    expect(await readEntitlement(host, user)).toMatchObject({
      pro: true,
      willRenew: false,
    });
  });

  test('a grace period keeps Pro until its end', async () => {
    await sendGracePeriod();

    expect(await readEntitlement(host, user)).toMatchObject({
      pro: true,
      inGracePeriod: true,
      expiresAt: getTime(5),
    });
  });

  test('a restore does not end a grace period', async () => {
    await sendGracePeriod();

    expect(
      await verifyTransaction({ ...FIRST_PERIOD, signedDate: getTime(0) }),
    ).toBe('ok');
  });

  test('expiry ends Pro', async () => {
    await sendGracePeriod();

    await sendNotification('EXPIRED', {
      transaction: FIRST_PERIOD,
      renewal: { autoRenewStatus: 0 },
    });

    expect(await hasPro()).toBe(false);
  });

  test.each([
    [['renewal', 'refund']],
    [['refund', 'renewal']],
    [['renewal', 'refund', 'renewal', 'grace']],
  ])('a refund ends Pro when delivered as %j', async names => {
    const sendersByName = {
      grace: sendGracePeriod,
      renewal: () => sendNotification('DID_RENEW', { signedDay: -1 }),
      refund: sendRefund,
    };

    for (const name of names) {
      await sendersByName[name]();
    }

    expect(await readEntitlement(host, user)).toMatchObject({
      pro: false,
      expiresAt: getTime(0),
    });
  });

  test('a refund of an earlier period keeps the current one', async () => {
    await sendNotification('DID_RENEW', { signedDay: -1 });

    await sendNotification('REFUND', {
      transaction: { ...FIRST_PERIOD, revocationDate: getTime(0) },
    });

    expect(await hasPro()).toBe(true);
  });

  test('a reversed refund restores Pro', async () => {
    await sendRefund();

    await sendNotification('REFUND_REVERSED', { signedDay: 1 });

    expect(await hasPro()).toBe(true);
  });

  test('one signed under another root is refused', async () => {
    const signedPayload = createAppleSigner().signPayload(
      createNotification('DID_RENEW'),
    );

    expect(await postNotification(signedPayload)).toBe(400);
    expect(await hasPro()).toBe(false);
  });

  test('a TEST notification is acknowledged', async () => {
    const data = { environment: 'Sandbox', bundleId: APP_ID };

    expect(
      await postNotification(signPayload({ notificationType: 'TEST', data })),
    ).toBe(200);
  });
});
