/* eslint-env jest */
import { selectSyncNotices, syncNow } from '../../src/services/sync/index.js';
import { runTransaction } from '../../src/store/index.js';
import { createMemoryServer } from '../support/syncServer.js';
import { createTestStore, saveTestDocument } from '../support/testStore.js';

/** A real store whose `api.sync` is a Jest mock that calls `server`. */
export const createPhone = async (
  server,
  { profile = null, ...options } = {},
) => {
  const api = { sync: jest.fn(server.handleSync) };
  const { store, services } = await createTestStore({
    ...options,
    profile,
    uid: server.uid,
    services: { api, auth: { signOut: async () => {} } },
  });
  return { ...store, ...services };
};

export const syncInOrder = async (...phones) => {
  for (const phone of phones) {
    await phone.dispatch(syncNow());
  }
};

export const readRecord = (phone, collection, id) =>
  phone.dispatch(
    runTransaction(transaction => transaction.getRecord(collection, id)),
  );

export const listNotices = phone => selectSyncNotices(phone.getState());

/** Two synced phones of one account, whose next invoice is INV-0007. */
export const createTwoPhones = async optionsB => {
  const server = await createMemoryServer();
  const phoneA = await createPhone(server, { profile: { nextInvoiceNo: 7 } });
  const phoneB = await createPhone(server, optionsB);
  await syncInOrder(phoneA, phoneB);
  return { server, phoneA, phoneB };
};

/** Like createTwoPhones, with the `id` of a Draft that both hold. */
export const createSharedDocument = async (fields, optionsB) => {
  const { server, phoneA, phoneB } = await createTwoPhones(optionsB);
  const { id } = await saveTestDocument(phoneA, fields);
  await syncInOrder(phoneA, phoneB);
  return { server, phoneA, phoneB, id };
};

/** Gives every reading of the clock its own instant, so that "later" is never a tie. */
export const installAdvancingClock = () => {
  let time = Date.UTC(2027, 2, 1, 12);
  jest.spyOn(Date, 'now').mockImplementation(() => {
    time += 1000;
    return time;
  });
};
