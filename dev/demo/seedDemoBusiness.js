import { getAccountToken } from '@chalkbill/core';
import { createLocalReceipt, LOCAL_STORE } from '../billing/receipts.js';
import { createEmulatorClient } from '../emulatorClient.js';
import { DEMO_ACCOUNT } from './account.js';
import { DEMO_BUSINESS } from './business.js';
import { pushRecords } from './pushRecords.js';
import { buildRecords } from './records.js';

/** Creates the demo account, on Pro, and its books, unless the account already exists. */
export const seedDemoBusiness = async urls => {
  const client = createEmulatorClient(urls);
  let user;
  try {
    user = await client.signUpUser(DEMO_ACCOUNT);
  } catch (error) {
    if (error.code === 'EMAIL_EXISTS') {
      return;
    }
    throw error;
  }

  try {
    const records = buildRecords(DEMO_BUSINESS, {
      userId: user.uid,
      now: Date.now(),
    });
    await pushRecords(client, user, records);
    const receipt = createLocalReceipt({
      plan: 'yearly',
      accountToken: getAccountToken(user.uid),
      dayCount: 365,
    });
    await client.callFunction(
      'verifyPurchase',
      { store: LOCAL_STORE, receipt },
      user,
    );
  } catch (error) {
    // Otherwise the next start would find the account and leave it empty.
    await client.deleteUser(user);
    throw error;
  }
};
