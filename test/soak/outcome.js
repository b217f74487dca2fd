import { COLLECTIONS } from '@chalkbill/core';

import {
  selectSyncNotices,
  selectSyncStatus,
} from '../../src/services/sync/index.js';
import { runTransaction, selectLocalValue } from '../../src/store/index.js';
import { listServerRecords } from '../support/syncServer.js';

// The order in which activity is stored has no meaning.
const sortActivity = record =>
  record?.activity
    ? {
        ...record,
        activity: [...record.activity].sort((left, right) =>
          left.id < right.id ? -1 : 1,
        ),
      }
    : record;

const readAllRecords = async listRecords => {
  const records = {};
  for (const collection of COLLECTIONS) {
    records[collection] = Object.fromEntries(
      (await listRecords(collection)).map(record => [
        record?.id,
        sortActivity(record),
      ]),
    );
  }
  return records;
};

const readPhoneOutcome = async (phone, serverRecords) => {
  const { pendingCount, error } = selectSyncStatus(phone.getState());
  // What follows must come from storage, not from the memory of the last process.
  await phone.launchApp();
  const state = phone.getState();
  const listNotices = kind =>
    selectSyncNotices(state).filter(notice => notice.kind === kind);
  const records = await phone.dispatch(
    runTransaction(transaction =>
      readAllRecords(collection =>
        Promise.all(
          Object.keys(serverRecords[collection]).map(id =>
            transaction.getRecord(collection, id),
          ),
        ),
      ),
    ),
  );
  return {
    name: phone.name,
    pendingCount,
    error,
    records,
    summaries: await phone.listSummaries('documents'),
    noticeKinds: selectSyncNotices(state).map(notice => notice.kind),
    lostRecords: listNotices('lostEdit').map(
      ({ id }) => selectLocalValue(state, id).record,
    ),
    flaggedIds: listNotices('duplicateNumber').map(notice => notice.recordId),
  };
};

export const readOutcome = async ({ history, server, phones }) => {
  const records = await readAllRecords(collection =>
    listServerRecords(server, collection),
  );
  return {
    history,
    records,
    phones: await Promise.all(
      phones.map(phone => readPhoneOutcome(phone, records)),
    ),
  };
};
