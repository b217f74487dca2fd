import { createId } from '@chalkbill/core';

export const LOCAL_STORE = 'local';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A receipt of the stand-in store: unsigned JSON, which only its verifier accepts. */
export const createLocalReceipt = ({
  plan,
  accountToken,
  dayCount,
  inTrial = false,
}) =>
  JSON.stringify({
    subscriptionId: createId(),
    accountToken,
    plan,
    inTrial,
    expiresAt: Date.now() + dayCount * DAY_MS,
  });
