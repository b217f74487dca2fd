import { getUserRef } from '../lib/accounts.js';
import { hashKey } from '../lib/hash.js';

/** Where sync stores an account's data. The rules expose only the records. */
export const createRefs = (firestore, uid) => {
  const userRef = getUserRef(firestore, uid);
  const changes = userRef.collection('changes');
  return {
    state: userRef.collection('sync').doc('state'),
    changes,
    getChangeRef: (collection, id) => changes.doc(`${collection}:${id}`),
    getRecordRef: (collection, id) => userRef.collection(collection).doc(id),
    // Hashed, because a number's prefix may contain a slash.
    getNumberRef: (type, number) =>
      userRef.collection('numbers').doc(hashKey(type, number)),
    getQuarantineRef: (collection, id, sequence) =>
      userRef.collection('quarantine').doc(`${collection}:${id}:${sequence}`),
  };
};
