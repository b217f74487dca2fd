import { pushRecords } from '../../dev/demo/pushRecords.js';
import { buildRecords } from '../../dev/demo/records.js';
import { getAdmin } from './admin.js';
import { client } from './stack.js';
import { createUser } from './users.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const DEFAULT_PROFILE = {
  name: 'Brightside Painting',
  trade: 'painting',
  currency: 'USD',
};

/** Stores complete records, given by collection, through `sync`. */
export const seedRecords = (user, recordsByCollection) =>
  pushRecords(client, user, recordsByCollection);

export const grantPro = (user, { expiresAt = Date.now() + YEAR_MS } = {}) =>
  getAdmin().firestore.doc(`users/${user.uid}/account/entitlement`).set({
    userId: user.uid,
    pro: true,
    plan: 'yearly',
    inTrial: false,
    expiresAt,
  });

/**
 * Creates an onboarded account, and returns its user with the stored `records`.
 * See buildRecords for the shape of `business`.
 */
export const createBusiness = async ({
  isPro = false,
  aiGenerations = 0,
  ...business
} = {}) => {
  const user = await createUser();
  const records = buildRecords(
    { ...business, profile: { ...DEFAULT_PROFILE, ...business.profile } },
    { userId: user.uid, now: Date.now() },
  );
  await seedRecords(user, records);
  if (isPro) {
    await grantPro(user);
  }
  if (aiGenerations > 0) {
    await getAdmin()
      .firestore.doc(`users/${user.uid}/account/usage`)
      .set({ aiGenerations, exports: 0 });
  }
  return { ...user, records };
};
