import { UserFacingError } from '@chalkbill/core';
import { FieldValue } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';

import { DAY_MS, HOUR_MS } from './durations.js';
import { hashKey } from './hash.js';

const MODEL_LIMITS = {
  account: { perHour: 60, perDay: 300 },
  caller: { perHour: 600, perDay: 3000 },
};

const CODE_CHECK_LIMIT = { perHour: 200, perDay: 1000 };

/**
 * Abuse caps by function and scope, in UTC clock hours and days. The scopes are
 * `account` (uid), `address` (email) and `caller` (network address). Accounts
 * are free to create, so whatever costs money is also capped by caller.
 */
export const RATE_LIMITS = {
  generateDocument: MODEL_LIMITS,
  reviseDocument: MODEL_LIMITS,
  transcribe: MODEL_LIMITS,
  sendDocument: {
    account: { perHour: 100, perDay: 300 },
    caller: { perHour: 500, perDay: 1500 },
  },
  sync: { account: { perHour: 10000, perDay: 50000 } },
  verifyPurchase: { account: { perHour: 60, perDay: 300 } },
  storeNotification: { caller: { perHour: 10000, perDay: 100000 } },
  requestCode: {
    caller: { perHour: 60, perDay: 300 },
    address: { perHour: 5, perDay: 10 },
  },
  verifyCode: { caller: CODE_CHECK_LIMIT },
  confirmEmail: { caller: CODE_CHECK_LIMIT },
  pages: { caller: CODE_CHECK_LIMIT },
  checkAccount: { caller: { perHour: 600, perDay: 3000 } },
  deleteAccount: { account: { perHour: 20, perDay: 100 } },
};

/** The caller's IPv4 address or IPv6 /64 prefix, from an Express request. */
export const getCallerAddress = request => {
  // Google's front end appends the address that it saw. Earlier entries, which
  // `request.ip` would return, are whatever the caller sent.
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1);
  const text = forwardedAddress?.trim() ?? request.socket.remoteAddress ?? '';
  if (!ipaddr.isValid(text)) {
    return 'unknown';
  }
  const address = ipaddr.process(text);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
};

// An atomic increment and then a read takes no lock, unlike a transaction. In a
// burst it may refuse early, but it never admits more than the cap.
const countCall = async ({ firestore, now }, keyParts, { perHour, perDay }) => {
  const time = now();
  const day = Math.floor(time / DAY_MS);
  const hour = Math.floor((time % DAY_MS) / HOUR_MS);
  const counterRef = firestore
    .collection('rateLimits')
    .doc(hashKey(...keyParts, day));

  await counterRef.set(
    {
      countsByHour: { [hour]: FieldValue.increment(1) },
      deleteAt: new Date((day + 1) * DAY_MS),
    },
    { merge: true },
  );
  const countsByHour = (await counterRef.get()).get('countsByHour');

  // Calls refused by the hourly cap do not use up the daily cap.
  const dayCount = Object.values(countsByHour).reduce(
    (sum, count) => sum + Math.min(count, perHour),
    0,
  );
  if (dayCount > perDay) {
    throw new UserFacingError(
      'rate-limited',
      "That's too many tries for one day. Try again tomorrow.",
    );
  }
  if (countsByHour[hour] > perHour) {
    throw new UserFacingError(
      'rate-limited',
      "That's too many tries for now. Try again in an hour.",
    );
  }
};

/** Counts one call of `name`. `subjects` has a value for each of its scopes. */
export const enforceRateLimit = async (services, name, subjects) => {
  for (const [scope, limit] of Object.entries(RATE_LIMITS[name])) {
    if (!subjects[scope]) {
      throw new Error(`subjects.${scope} is required to rate-limit ${name}.`);
    }
    await countCall(services, [name, scope, subjects[scope]], limit);
  }
};
