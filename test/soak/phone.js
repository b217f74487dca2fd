import {
  getOpenAccount,
  runTransaction,
  selectSession,
} from '../../src/store/index.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { createTestStore } from '../support/testStore.js';

/** The real store and persistence, over storage that outlives each process. */
export const createPhone = async ({
  name,
  clockSkewMs,
  server,
  network,
  getTime,
}) => {
  let storage = createMemoryStorage();
  let appProcess = null;
  let store = null;

  const phone = {
    name,
    clockSkewMs,
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    readRecord: (collection, id) =>
      store.dispatch(
        runTransaction(transaction => transaction.getRecord(collection, id)),
      ),
    listSummaries: collection =>
      store.dispatch(getOpenAccount()).loadSummaries(collection),
    isKilled: () => appProcess.isKilled,
    killAfterWrites: writeCount => {
      appProcess.remainingWriteCount = writeCount;
    },
    /** Starts a new process. The previous one can no longer write or send. */
    launchApp: async () => {
      if (appProcess) {
        appProcess.isKilled = true;
      }
      const current = { isKilled: false, remainingWriteCount: Infinity };
      const assertAlive = () => {
        if (current.isKilled) {
          throw new Error(`The app on phone ${name} was killed.`);
        }
      };
      appProcess = current;
      storage = createMemoryStorage(Object.fromEntries(storage.values));
      storage.beforeWrite = () => {
        current.isKilled ||= current.remainingWriteCount === 0;
        current.remainingWriteCount -= 1;
        assertAlive();
      };
      const api = {
        sync: async request => {
          assertAlive();
          return network.sendRequest(() => server.handleSync(request));
        },
      };
      ({ store } = await createTestStore({
        storage,
        uid: server.uid,
        profile: null,
        services: { api },
        getTime: () => getTime() + phone.clockSkewMs,
      }));
      const { status, errorMessage } = selectSession(store.getState());
      if (status === 'failed') {
        throw new Error(`Phone ${name} failed to launch: ${errorMessage}`);
      }
    },
  };

  await phone.launchApp();
  return phone;
};
