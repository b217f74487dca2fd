import { releasePurchases } from '../billing/purchaseRecords.js';
import { getMarkerRef, getUserRef } from './accounts.js';
import { DAY_MS } from './durations.js';
import { deleteUserIfExists } from './users.js';

// For this long, checkAccount can tell the account's other phones to erase their copies.
export const MARKER_RETENTION_DAYS = 400;

// At the SDK's default of 500, the largest account would outlast the function's timeout.
const DELETES_PER_SECOND = 2500;

const deleteRecords = async (firestore, uid) => {
  const writer = firestore.bulkWriter({
    throttling: { initialOpsPerSecond: DELETES_PER_SECOND },
  });
  try {
    await firestore.recursiveDelete(getUserRef(firestore, uid), writer);
  } finally {
    await writer.close();
  }
};

/** Erases an account's records and its Auth user. Safe to repeat. */
export const eraseAccount = async ({ firestore, auth, now }, uid) => {
  const markerRef = getMarkerRef(firestore, uid);
  // First, because every write checks the marker.
  await markerRef.set({ status: 'deleting' });

  await deleteRecords(firestore, uid);
  await releasePurchases({ firestore, now }, uid);

  // After the records, so that the owner's token can retry an interrupted run.
  await deleteUserIfExists(auth, uid);
  await markerRef.set({
    status: 'deleted',
    deleteAt: new Date(now() + MARKER_RETENTION_DAYS * DAY_MS),
  });
};
