import { EMPTY_USAGE, FREE_ENTITLEMENT, isPro } from '@chalkbill/core';

import { getUserRef, runAccountTransaction } from './accounts.js';
import { hashKey } from './hash.js';

export const getEntitlementRef = (firestore, uid) =>
  getUserRef(firestore, uid).collection('account').doc('entitlement');

export const getUsageRef = (firestore, uid) =>
  getUserRef(firestore, uid).collection('account').doc('usage');

/** Reads through `reader`, which is a Firestore instance or a transaction. */
export const readAllowanceState = async (reader, firestore, uid) => {
  const [entitlementSnapshot, usageSnapshot] = await reader.getAll(
    getEntitlementRef(firestore, uid),
    getUsageRef(firestore, uid),
  );
  const stored = { ...EMPTY_USAGE, ...usageSnapshot.data() };
  return {
    entitlement: { ...FREE_ENTITLEMENT, ...entitlementSnapshot.data() },
    usage: { aiGenerations: stored.aiGenerations, exports: stored.exports },
    reservations: stored.reservations ?? [],
  };
};

export const writeUsage = (
  transaction,
  firestore,
  uid,
  { usage, reservations },
) =>
  transaction.set(getUsageRef(firestore, uid), {
    userId: uid,
    ...usage,
    reservations,
  });

export const readAccount = async ({ firestore }, uid) => {
  const { entitlement, usage } = await readAllowanceState(
    firestore,
    firestore,
    uid,
  );
  return { entitlement, usage };
};

// An export made offline under Pro may be reported after Pro has lapsed.
const isProExport = (entitlement, event, now) =>
  isPro(entitlement, now) || event.createdAt < (entitlement.expiresAt ?? 0);

/** Counts each export event once by its id. The count can only rise. */
export const recordExportEvents = async (services, uid, events) => {
  if (events.length === 0) {
    return;
  }
  const { firestore, now } = services;
  const uniqueEvents = [
    ...new Map(events.map(event => [event.id, event])).values(),
  ];
  const getEventRef = ({ id }) =>
    getUserRef(firestore, uid).collection('exportEvents').doc(hashKey(id));

  await runAccountTransaction(services, uid, async transaction => {
    const { entitlement, usage, reservations } = await readAllowanceState(
      transaction,
      firestore,
      uid,
    );
    const snapshots = await transaction.getAll(
      ...uniqueEvents.map(getEventRef),
    );
    const newEvents = uniqueEvents.filter(
      (_, index) => !snapshots[index].exists,
    );
    for (const event of newEvents) {
      transaction.create(getEventRef(event), { createdAt: event.createdAt });
    }

    const chargeCount = newEvents.filter(
      event => !isProExport(entitlement, event, now()),
    ).length;
    if (chargeCount > 0) {
      writeUsage(transaction, firestore, uid, {
        usage: { ...usage, exports: usage.exports + chargeCount },
        reservations,
      });
    }
  });
};
