import { UserFacingError } from '@chalkbill/core';

import { createMemoryStorage } from '../../../test/support/memoryStorage.js';
import {
  createStoreServices,
  createTestStore,
  createTestUser,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import {
  createAppStore,
  getOpenAccount,
  runForAccount,
  selectIndex,
  selectQueuedCount,
  selectSession,
  selectToday,
} from '../../store/index.js';
import { saveClient } from '../clients/index.js';
import { setLocalValue } from '../records/index.js';
import {
  deleteAccount,
  eraseAccount,
  signInWithCode,
  signInWithPassword,
  signOut,
  startSession,
} from './index.js';

const OWNER = createTestUser('owner');

const createPendingPromise = () => new Promise(() => {});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Launches the app. Auth answers only through `emitAuthUser`. */
const launchApp = async (storage, { auth, api, isOnline = true } = {}) => {
  let authListener;
  let connectivityListener;
  const services = createStoreServices({
    storage,
    api: { checkAccount: async () => ({ isDeleted: false }), ...api },
    auth: {
      subscribe: listener => {
        authListener = listener;
        return () => {};
      },
      signOut: createPendingPromise,
      refreshUser: createPendingPromise,
      ...auth,
    },
    connectivity: {
      subscribe: listener => {
        connectivityListener = listener;
        listener(isOnline);
        return () => {};
      },
    },
  });
  const store = createAppStore(services);
  store.dispatch(startSession());
  await flushPromises();
  return {
    store,
    services,
    getSession: () => selectSession(store.getState()),
    getDocumentCount: () => selectIndex(store.getState(), 'documents').count,
    emitAuthUser: user => authListener(user),
    reconnect: () => {
      connectivityListener(true);
      return flushPromises();
    },
  };
};

const createOwnerStorage = async () => {
  const { store, storage } = await createTestStore();
  await saveTestDocument(store);
  return storage;
};

const signInAs = async (storage, user, isNewAccount) => {
  const app = await launchApp(storage, {
    auth: { signInOrCreateAccount: async () => ({ user, isNewAccount }) },
  });
  await app.store.dispatch(
    signInWithPassword({ email: user.email, password: 'password' }),
  );
  return app;
};

const listOwnerKeys = storage =>
  [...storage.values.keys()].filter(key => key.includes('account/owner/'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('launch', () => {
  test('is signed out on a fresh install', async () => {
    expect((await launchApp(createMemoryStorage())).getSession().status).toBe(
      'signedOut',
    );
  });

  test('opens the saved account before auth answers', async () => {
    const app = await launchApp(await createOwnerStorage());
    expect(app.getSession()).toMatchObject({ status: 'ready', user: OWNER });
  });

  test('opens the saved account on a full disk', async () => {
    const storage = await createOwnerStorage();
    storage.beforeWrite = jest.fn().mockRejectedValue(new Error('SQLITE_FULL'));
    expect((await launchApp(storage)).getSession().status).toBe('ready');
  });

  test('keeps the account open when the sign-in is lost', async () => {
    const app = await launchApp(await createOwnerStorage());
    await app.emitAuthUser(null);
    expect(app.getSession()).toMatchObject({
      status: 'ready',
      isSignInLost: true,
    });
    expect(app.getDocumentCount()).toBe(1);
  });

  test('rolls the date over at midnight', async () => {
    jest.setSystemTime(new Date(2027, 5, 30, 23, 59, 58));
    const { store } = await launchApp(createMemoryStorage());
    await jest.advanceTimersByTimeAsync(5000);
    expect(selectToday(store.getState())).toBe('2027-07-01');
  });
});

describe('sign-in', () => {
  test('leads a new account to Onboarding', async () => {
    expect(
      (await signInAs(createMemoryStorage(), OWNER, true)).getSession().status,
    ).toBe('onboarding');
  });

  test('keeps a returning owner out of Onboarding until the server has answered', async () => {
    const app = await signInAs(createMemoryStorage(), OWNER, false);
    expect(app.getSession().status).toBe('restoring');
    await app.store.dispatch(setLocalValue('hasCheckedProfile', true));
    expect(app.getSession().status).toBe('onboarding');
  });

  test('offers a new password after a code removed the old one', async () => {
    const app = await launchApp(createMemoryStorage(), {
      api: {
        verifyCode: async () => ({
          token: 'token',
          isNewAccount: false,
          wasPasswordRemoved: true,
        }),
      },
      auth: { signInWithToken: async () => OWNER },
    });
    await app.store.dispatch(
      signInWithCode({ email: OWNER.email, code: '123456' }),
    );
    await app.emitAuthUser(OWNER);
    expect(app.getSession().status).toBe('newPassword');
  });
});

describe('sign-out', () => {
  test('keeps unsynced changes for the next sign-in', async () => {
    const storage = await createOwnerStorage();
    await (await launchApp(storage)).store.dispatch(signOut());
    expect(
      selectQueuedCount(
        (await signInAs(storage, OWNER, false)).store.getState(),
      ),
    ).toBe(2);
  });

  test('holds after a relaunch in which auth still reports the user', async () => {
    const storage = await createOwnerStorage();
    await (await launchApp(storage)).store.dispatch(signOut());
    const app = await launchApp(storage);
    await app.emitAuthUser(OWNER);
    expect(app.getSession().status).toBe('signedOut');
  });
});

describe('a second account on the phone', () => {
  const OTHER = createTestUser('other');

  test('has nothing of the first in Redux', async () => {
    const app = await launchApp(await createOwnerStorage());
    await app.emitAuthUser(OTHER);
    expect(JSON.stringify(app.store.getState())).not.toMatch(
      /owner|Ann Lee|Brush/,
    );
  });

  test("refuses a transaction on the first account's handle", async () => {
    const app = await launchApp(await createOwnerStorage());
    const account = app.store.dispatch(getOpenAccount());
    await app.emitAuthUser(OTHER);
    await expect(account.runTransaction(() => {})).rejects.toMatchObject({
      code: 'account-closed',
    });
  });

  test('refuses an action that is bound to the first account', async () => {
    const app = await launchApp(await createOwnerStorage());
    await app.emitAuthUser(OTHER);
    expect(() =>
      app.store.dispatch(runForAccount('owner', saveClient({ name: 'Ann' }))),
    ).toThrow('signed out');
  });
});

describe('account deletion', () => {
  test('erases the records, quarantined values and files, and signs out', async () => {
    const storage = await createOwnerStorage();
    storage.values.set('quarantine/account/owner/manifest/0', '{');
    const app = await launchApp(storage, {
      api: { deleteAccount: async () => ({}) },
    });
    await app.store.dispatch(deleteAccount());
    expect([...storage.values.keys()]).toEqual(['device']);
    expect(app.services.mediaStore.removedOwnerIds).toEqual(['owner']);
    expect(app.getSession().status).toBe('signedOut');
  });

  test('leaves an account whose uid has the same prefix', async () => {
    const app = await launchApp(await createOwnerStorage());
    const keysBefore = listOwnerKeys(app.services.storage);
    await app.store.dispatch(eraseAccount('own'));
    expect(listOwnerKeys(app.services.storage)).toEqual(keysBefore);
  });

  test('is refused offline', async () => {
    const app = await launchApp(await createOwnerStorage(), {
      isOnline: false,
    });
    await expect(app.store.dispatch(deleteAccount())).rejects.toMatchObject({
      code: 'offline',
    });
  });

  test('resumes an interrupted erasure at launch', async () => {
    const storage = await createOwnerStorage();
    const app = await launchApp(storage);
    jest
      .spyOn(storage, 'removeMany')
      .mockRejectedValueOnce(new Error('process killed'));
    await expect(
      app.store.dispatch(eraseAccount('owner')),
    ).rejects.toMatchObject({ code: 'storage-write' });
    await launchApp(storage);
    expect(listOwnerKeys(storage)).toEqual([]);
  });
});

describe('an account that was deleted elsewhere', () => {
  const api = {
    checkAccount: async ({ uid }) => ({ isDeleted: uid === OWNER.uid }),
  };

  test('is erased when its sign-in is lost', async () => {
    const storage = await createOwnerStorage();
    const app = await launchApp(storage, { api });
    await app.emitAuthUser(null);
    expect(listOwnerKeys(storage)).toEqual([]);
    expect(app.getSession().status).toBe('signedOut');
  });

  test('is erased at launch after a sign-out', async () => {
    const storage = await createOwnerStorage();
    await (await launchApp(storage)).store.dispatch(signOut());
    await launchApp(storage, { api });
    expect(listOwnerKeys(storage)).toEqual([]);
  });

  test('is erased on reconnecting', async () => {
    const storage = await createOwnerStorage();
    const app = await launchApp(storage, { api, isOnline: false });
    await app.emitAuthUser(null);
    expect(app.getDocumentCount()).toBe(1);
    await app.reconnect();
    expect(listOwnerKeys(storage)).toEqual([]);
  });

  test('is erased without closing the account that is signed in', async () => {
    const storage = await createOwnerStorage();
    const otherUser = createTestUser('other');
    await signInAs(storage, otherUser, true);
    const app = await launchApp(storage, { api });
    expect(listOwnerKeys(storage)).toEqual([]);
    expect(app.getSession().user).toEqual(otherUser);
  });

  test('is kept while the server cannot confirm the deletion', async () => {
    const checkAccount = jest
      .fn()
      .mockRejectedValue(new UserFacingError('timeout', 'Timed out'));
    const app = await launchApp(await createOwnerStorage(), {
      api: { checkAccount },
    });
    await app.emitAuthUser(null);
    expect(app.getDocumentCount()).toBe(1);
  });
});
