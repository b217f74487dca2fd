import { countJsonBytes } from '@chalkbill/core';

import { runAccountTransaction } from '../lib/accounts.js';
import { createRefs } from './refs.js';
import { toValidRecord } from './storedRecords.js';
import { parseSyncState } from './syncState.js';
import { createWriteBuffer } from './writeBuffer.js';

const countLiveRecord = record => (record && !record.deleted ? 1 : 0);

const createRecordTransaction = ({ uid, refs, buffer, state }) => {
  const getRecord = async (collection, id) => {
    const data = await buffer.get(refs.getRecordRef(collection, id));
    return toValidRecord(data, { uid, collection, id });
  };

  /** Resolves to the sequence number of the change. */
  const putRecord = async (collection, record) => {
    const { id } = record;
    const recordRef = refs.getRecordRef(collection, id);
    const previous = await buffer.get(recordRef);
    const sequence = state.sequence + 1;

    if (previous && !(await getRecord(collection, id))) {
      buffer.set(refs.getQuarantineRef(collection, id, sequence), previous);
    }
    buffer.set(recordRef, record);
    buffer.set(refs.getChangeRef(collection, id), {
      collection,
      id,
      sequence,
      byteCount: countJsonBytes(record),
    });

    state.sequence = sequence;
    state.recordCount += previous ? 0 : 1;
    if (collection === 'documents') {
      state.documentCount +=
        countLiveRecord(record) - countLiveRecord(previous);
    }
    buffer.set(refs.state, state);
    return sequence;
  };

  /** Reads what `changes` will need in one round trip. */
  const prefetchChanges = changes =>
    buffer.prefetch(
      changes.flatMap(({ collection, record }) => [
        refs.getRecordRef(collection, record.id),
        ...(collection === 'documents'
          ? [refs.getNumberRef(record.type, record.number)]
          : []),
      ]),
    );

  return {
    getRecord,
    putRecord,
    prefetchChanges,
    getDocumentCount: () => state.documentCount,
    getNumberOwnerId: async (type, number) =>
      (await buffer.get(refs.getNumberRef(type, number)))?.documentId ?? null,
    setNumberOwner: ({ id, type }, number) =>
      buffer.set(refs.getNumberRef(type, number), {
        type,
        number,
        documentId: id,
      }),
  };
};

/**
 * The only way in which the server writes records. Each transaction locks the
 * account's state, so changes commit in sequence order and a cursor skips none.
 */
export const runRecordTransaction = (services, uid, update) =>
  runAccountTransaction(services, uid, async firestoreTransaction => {
    const refs = createRefs(services.firestore, uid);
    const buffer = createWriteBuffer(firestoreTransaction);
    const state = parseSyncState(await buffer.get(refs.state));
    const result = await update(
      createRecordTransaction({ uid, refs, buffer, state }),
    );
    buffer.flush();
    return result;
  });
