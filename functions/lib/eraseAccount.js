import { releasePurchases } from '../billing/purchaseRecords.js';
import { getMarkerRef, getUserRef } from './accounts.js';
import { DAY_MS } from './durations.js';
import { deleteUserIfExists } from './users.js';

// Outlasts every ID token (one hour) and every call that was in flight.
const MARKER_RETENTION_MS = DAY_MS;

/** Erases an account's records and its Auth user. Safe to repeat. */
export const eraseAccount = async ({ firestore, auth, now }, uid) => {
  const markerRef = getMarkerRef(firestore, uid);
  // First, because every write checks the marker.
  await markerRef.set({ status: 'deleting' });

  await firestore.recursiveDelete(getUserRef(firestore, uid));
  await releasePurchases({ firestore, now }, uid);

  // After the records, so that the owner's token can retry an interrupted run.
  await deleteUserIfExists(auth, uid);
  await markerRef.set({
    status: 'deleted',
    deleteAt: new Date(now() + MARKER_RETENTION_MS),
  });
};
