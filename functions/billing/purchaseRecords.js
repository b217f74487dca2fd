import { createAccountDeletedError, getMarkerRef } from '../lib/accounts.js';
import { DAY_MS } from '../lib/durations.js';
import { hashKey } from '../lib/hash.js';
import { runTransaction } from '../lib/transactions.js';
import { getEntitlementRef } from '../lib/usage.js';
import {
  deriveEntitlement,
  isPeriodCurrent,
  mergeReport,
} from './subscriptionState.js';

// Outlasts a yearly receipt. One saved before a refund stays validly signed, so
// only the record keeps it from granting Pro to a new account.
const UNOWNED_RETENTION_MS = 400 * DAY_MS;

const getOwnerFields = (userId, now) => ({
  userId,
  deleteAt: userId ? null : new Date(now + UNOWNED_RETENTION_MS),
});

const queryPurchases = (firestore, uid) =>
  firestore.collection('purchases').where('userId', '==', uid);

const findActiveUid = async (transaction, firestore, uid) => {
  const marker = uid && (await transaction.get(getMarkerRef(firestore, uid)));
  return marker?.get('status') === 'active' ? uid : null;
};

// Deleting an account removes `accountToken` from its marker.
const findUidByAccountToken = async (transaction, firestore, accountToken) => {
  if (!accountToken) {
    return null;
  }
  const markers = await transaction.get(
    firestore
      .collection('accounts')
      .where('accountToken', '==', accountToken.toLowerCase()),
  );
  return markers.docs[0]?.id ?? null;
};

const readOtherSubscriptions = async (transaction, uid, purchaseRef) => {
  const { docs } = await transaction.get(
    queryPurchases(purchaseRef.firestore, uid),
  );
  return docs.filter(({ id }) => id !== purchaseRef.id).map(doc => doc.data());
};

/**
 * Merges a verifier's `report` into its purchase record, and rewrites the affected
 * entitlements. The owner is the account that paid for the latest period, else
 * the recorded owner, else `claimantUid`; deleted accounts do not count.
 * Resolves to `{ownerUid, subscription}`.
 */
export const recordPurchase = (
  { firestore, now },
  { store, report, claimantUid = null },
) =>
  runTransaction(firestore, async transaction => {
    if (
      claimantUid &&
      !(await findActiveUid(transaction, firestore, claimantUid))
    ) {
      throw createAccountDeletedError();
    }
    const purchaseRef = firestore
      .collection('purchases')
      .doc(hashKey(store, report.subscriptionId));
    const stored = (await transaction.get(purchaseRef)).data();
    const storedUid = await findActiveUid(
      transaction,
      firestore,
      stored?.userId,
    );
    const buyerUid = isPeriodCurrent(report.period, stored?.period)
      ? await findUidByAccountToken(transaction, firestore, report.accountToken)
      : null;
    const ownerUid = buyerUid ?? storedUid ?? claimantUid;
    const subscription = mergeReport(stored, report);

    const entitlementsByUid = new Map();
    for (const uid of new Set([ownerUid, storedUid].filter(Boolean))) {
      const others = await readOtherSubscriptions(
        transaction,
        uid,
        purchaseRef,
      );
      const owned = uid === ownerUid ? [...others, subscription] : others;
      entitlementsByUid.set(uid, deriveEntitlement(owned, now()));
    }

    transaction.set(purchaseRef, {
      store,
      ...subscription,
      ...getOwnerFields(ownerUid, now()),
    });
    for (const [uid, entitlement] of entitlementsByUid) {
      transaction.set(getEntitlementRef(firestore, uid), {
        userId: uid,
        ...entitlement,
      });
    }
    return { ownerUid, subscription };
  });

/** Unlinks a deleted account's purchases, so that another account can restore them. */
export const releasePurchases = ({ firestore, now }, uid) =>
  runTransaction(firestore, async transaction => {
    const { docs } = await transaction.get(queryPurchases(firestore, uid));
    for (const { ref } of docs) {
      transaction.update(ref, getOwnerFields(null, now()));
    }
  });
