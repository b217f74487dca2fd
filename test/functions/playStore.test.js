import { randomUUID } from 'node:crypto';

import { APP_ID, getAccountToken, PRODUCT_IDS } from '@chalkbill/core';

import { getOutcome, startFunctionsHost } from './support/functionsHost.js';
import { createLocalReceipt } from '../../dev/billing/receipts.js';
import { DAY_MS } from '../../functions/lib/durations.js';
import { createUser } from '../support/users.js';
import { readEntitlement } from './support/owners.js';
import { startPlayServer } from './support/playServer.js';

let host, play, user, purchaseToken;

beforeAll(async () => {
  play = await startPlayServer();
  host = await startFunctionsHost({
    purchaseVerifiers: { playStore: play.verifier },
  });
});

afterAll(() => Promise.all([host.close(), play.close()]));

beforeEach(async () => {
  user = await createUser();
  purchaseToken = randomUUID();
});

const getTime = dayOffset => host.services.now() + dayOffset * DAY_MS;

const serveSubscription = (
  state,
  { token = purchaseToken, expiryDay = 7, item, ...fields } = {},
) =>
  play.replies.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    externalAccountIdentifiers: {
      obfuscatedExternalAccountId: getAccountToken(user.uid),
    },
    lineItems: [
      {
        productId: PRODUCT_IDS.yearly,
        expiryTime: new Date(getTime(expiryDay)).toISOString(),
        autoRenewingPlan:
          state === 'CANCELED' ? {} : { autoRenewEnabled: true },
        ...item,
      },
    ],
    ...fields,
  });

const verifyToken = (receipt = purchaseToken, caller = user) =>
  getOutcome(
    host.callFunction(
      'verifyPurchase',
      { store: 'playStore', receipt },
      caller,
    ),
  );

const sendNotification = (kind = 'subscriptionNotification') =>
  host.functions.playNotifications.run({
    data: {
      message: { json: { packageName: APP_ID, [kind]: { purchaseToken } } },
    },
  });

describe('verifyPurchase', () => {
  test.each([
    [
      'ACTIVE',
      'ok',
      { pro: true, plan: 'yearly', willRenew: true, inGracePeriod: false },
    ],
    ['CANCELED', 'ok', { pro: true, willRenew: false }],
    ['IN_GRACE_PERIOD', 'ok', { pro: true, inGracePeriod: true }],
    ['PENDING', 'purchase-pending', { pro: false }],
    ['ON_HOLD', 'purchase-ended', { pro: false }],
    ['PAUSED', 'purchase-ended', { pro: false }],
    ['EXPIRED', 'purchase-ended', { pro: false }],
    ['PENDING_PURCHASE_CANCELED', 'purchase-ended', { pro: false }],
    ['UNSPECIFIED', 'purchase-ended', { pro: false }],
  ])('state %s gives %s and %j', async (state, outcome, entitlement) => {
    serveSubscription(state);

    expect(await verifyToken()).toBe(outcome);
    expect(await readEntitlement(host, user)).toMatchObject(entitlement);
  });

  test('refuses a cancelled subscription past its expiry', async () => {
    serveSubscription('CANCELED', { expiryDay: -1 });

    expect(await verifyToken()).toBe('purchase-ended');
  });

  test('records a free trial', async () => {
    serveSubscription('ACTIVE', { item: { offerPhase: { freeTrial: {} } } });

    await verifyToken();

    expect((await readEntitlement(host, user)).inTrial).toBe(true);
  });

  test('refuses an unknown product', async () => {
    serveSubscription('ACTIVE', { item: { productId: 'other' } });

    expect(await verifyToken()).toBe('purchase-invalid');
  });

  test("refuses another account's purchase", async () => {
    serveSubscription('ACTIVE');
    await verifyToken();

    expect(await verifyToken(purchaseToken, await createUser())).toBe(
      'purchase-other-account',
    );
  });

  test("refuses the stand-in store's receipt", async () => {
    const receipt = createLocalReceipt({
      plan: 'yearly',
      accountToken: getAccountToken(user.uid),
      dayCount: 365,
    });

    expect(await verifyToken(receipt)).toBe('purchase-invalid');
  });

  test.each([
    [404, 'purchase-invalid'],
    [410, 'purchase-ended'],
    [403, 'unavailable'],
    [503, 'unavailable'],
  ])('maps HTTP %d to %s', async (status, expected) => {
    play.replies.set(purchaseToken, status);

    expect(await verifyToken()).toBe(expected);
  });

  test('does not log the purchase token', async () => {
    play.replies.set(purchaseToken, 503);

    await verifyToken();

    expect(host.getLogText()).toContain('verifyPurchase failed');
    expect(host.getLogText()).not.toContain(purchaseToken);
  });

  test('retires the token that a new purchase replaces', async () => {
    const newToken = randomUUID();
    serveSubscription('ACTIVE');
    serveSubscription('ACTIVE', {
      token: newToken,
      linkedPurchaseToken: purchaseToken,
    });

    await verifyToken(newToken);

    expect(await verifyToken()).toBe('purchase-ended');
  });
});

describe('notifications', () => {
  const verifyInState = state => {
    serveSubscription(state);
    return verifyToken();
  };

  test('a repeated renewal extends Pro once', async () => {
    await verifyInState('ACTIVE');
    serveSubscription('ACTIVE', { expiryDay: 372 });

    await sendNotification();
    await sendNotification();

    expect(await readEntitlement(host, user)).toMatchObject({
      pro: true,
      expiresAt: getTime(372),
    });
  });

  test.each([
    ['subscriptionNotification', 'ON_HOLD'],
    ['subscriptionNotification', 'EXPIRED'],
    ['voidedPurchaseNotification', 'EXPIRED'],
  ])('a %s in state %s ends Pro', async (kind, state) => {
    await verifyInState('ACTIVE');
    serveSubscription(state);

    await sendNotification(kind);

    expect((await readEntitlement(host, user)).pro).toBe(false);
  });

  test('an earlier read does not overwrite a later one', async () => {
    await verifyInState('EXPIRED');
    serveSubscription('ACTIVE');
    host.advanceClock(-1);

    await sendNotification();

    expect((await readEntitlement(host, user)).pro).toBe(false);
  });

  test('a pending purchase completes without the app', async () => {
    await verifyInState('PENDING');
    serveSubscription('ACTIVE', {
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    });

    await sendNotification();

    expect((await readEntitlement(host, user)).pro).toBe(true);
    expect(play.acknowledgedTokens).toContain(purchaseToken);
  });

  test('an outage rejects, so that Pub/Sub redelivers', async () => {
    play.replies.set(purchaseToken, 503);

    await expect(sendNotification()).rejects.toThrow('redeliver');
  });

  test('an unknown token is not redelivered', async () => {
    await expect(sendNotification()).resolves.toBeUndefined();
  });
});
