import { getOutcome, startFunctionsHost } from './support/functionsHost.js';

import { getAccountToken } from '@chalkbill/core';

import { createLocalReceipt, LOCAL_STORE } from '../../dev/billing/receipts.js';
import { createUser } from '../support/users.js';
import { createAppleSigner } from './support/appleSigner.js';
import { readEntitlement } from './support/owners.js';

// The release entry passes no options. It gets the app that points at the emulators.
jest.mock('firebase-admin/app', () => {
  const actual = jest.requireActual('firebase-admin/app');
  return {
    ...actual,
    initializeApp: options =>
      options ? actual.initializeApp(options) : actual.getApp(),
  };
});

let host;

beforeAll(async () => {
  process.env.APPLE_APP_ID = '1234567890';
  process.env.APPLE_ROOT_CERTIFICATES =
    createAppleSigner().rootCertificate.toString('base64');
  host = await startFunctionsHost({
    loadFunctions: () => import('../../functions/index.js'),
  });
});

afterAll(() => host.close());

// 'playStore' would call Google from here, so playStore.test.js covers it.
test.each([LOCAL_STORE, 'appStore'])(
  "the release refuses the stand-in's receipt for store %s",
  async store => {
    const user = await createUser();
    const receipt = createLocalReceipt({
      plan: 'yearly',
      accountToken: getAccountToken(user.uid),
      dayCount: 365,
    });

    const outcome = await getOutcome(
      host.callFunction('verifyPurchase', { store, receipt }, user),
    );

    expect(outcome).toBe('purchase-invalid');
    expect((await readEntitlement(host, user)).pro).toBe(false);
  },
);
