import { randomUUID } from 'node:crypto';

import { SYNC_FORMAT_VERSION } from '@chalkbill/core';
import express from 'express';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
} from 'firebase/auth';

import { FIREBASE_OPTIONS } from '../../dev/addresses.js';
import { createAuthApi, createFirebaseServices } from '../../src/api/index.js';
import { signInUser, urls } from '../support/stack.js';
import { createEmailAddress, createUser } from '../support/users.js';
import { waitForEmail } from '../support/inbox.js';
import { waitUntil } from '../support/waitUntil.js';
import { startHttpServer } from './support/httpServer.js';
import { waitForNextSecond } from './support/waitForNextSecond.js';

const PASSWORD = 'correct-password';

const connectToAuthServer = (firebaseAuth, origin) =>
  connectAuthEmulator(firebaseAuth, origin, { disableWarnings: true });

afterEach(() => Promise.all(getApps().map(deleteApp)));

describe('against the emulators', () => {
  let auth;
  let api;

  beforeEach(() => {
    const services = createFirebaseServices({
      firebaseConfig: FIREBASE_OPTIONS,
      functionsOrigin: urls.functionsBase,
      persistence: inMemoryPersistence,
    });
    connectToAuthServer(services.firebaseAuth, urls.auth);
    ({ auth, api } = services);
  });

  afterEach(() => auth.signOut());

  const requestCode = async email => {
    await api.requestCode({ email });
    return (await waitForEmail(email)).text.match(/\d{6}/)[0];
  };

  test('an unknown address creates an account', async () => {
    const email = createEmailAddress();

    expect(await auth.signInOrCreateAccount(email, PASSWORD)).toEqual({
      user: { uid: expect.any(String), email, emailVerified: false },
      isNewAccount: true,
    });
  });

  test('a known address signs in', async () => {
    const { uid, email, password } = await createUser();

    expect(await auth.signInOrCreateAccount(email, password)).toMatchObject({
      user: { uid },
      isNewAccount: false,
    });
  });

  test('a wrong password is reported', async () => {
    const { email } = await createUser();

    await expect(
      auth.signInOrCreateAccount(email, 'wrong-password'),
    ).rejects.toMatchObject({ code: 'wrong-password' });
  });

  test('a forgotten password is replaced after a code sign-in', async () => {
    const { uid, email } = await createUser();
    const code = await requestCode(email);

    await auth.signInWithToken((await api.verifyCode({ email, code })).token);
    await auth.setPassword(PASSWORD);

    expect(await signInUser({ email, password: PASSWORD })).toMatchObject({
      uid,
    });
  });

  test('the functions still accept the session after setPassword', async () => {
    const email = createEmailAddress();
    const code = await requestCode(email);
    await auth.signInWithToken((await api.verifyCode({ email, code })).token);
    await waitForNextSecond();

    await auth.setPassword(PASSWORD);

    expect(
      await api.sync({ formatVersion: SYNC_FORMAT_VERSION, cursor: 0 }),
    ).toMatchObject({ refusals: [] });
  });

  test('subscribers learn that the address was confirmed', async () => {
    const { email, password } = await createUser();
    await auth.signInOrCreateAccount(email, password);
    const verifiedStates = [];
    const unsubscribe = auth.subscribe(user =>
      verifiedStates.push(user.emailVerified),
    );

    await api.confirmEmail({ code: await requestCode(email) });
    await auth.refreshUser();
    await waitUntil(() => verifiedStates.length > 1);
    unsubscribe();

    expect(verifiedStates).toEqual([false, true]);
  });

  test('deleteAccount can be repeated', async () => {
    const { email, password } = await createUser();
    await auth.signInOrCreateAccount(email, password);
    await api.deleteAccount();

    expect(await api.deleteAccount()).toEqual({});
  });

  test('setPassword needs a signed-in user', async () => {
    await expect(auth.setPassword(PASSWORD)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

// The emulator does not give these replies, so a local server does.
describe("against a production project's errors", () => {
  let server;

  const createAuthWithSignInError = async message => {
    const app = express();
    app.post(/signInWithPassword/, (request, response) =>
      response.status(400).json({ error: { code: 400, message } }),
    );
    app.use((request, response) =>
      response.redirect(307, urls.auth + request.originalUrl),
    );
    server = await startHttpServer(app);

    const firebaseAuth = initializeAuth(
      initializeApp(FIREBASE_OPTIONS, randomUUID()),
    );
    connectToAuthServer(firebaseAuth, server.origin);
    return createAuthApi(firebaseAuth);
  };

  afterEach(() => {
    jest.useRealTimers();
    return server.close();
  });

  test('INVALID_LOGIN_CREDENTIALS for an unknown address creates an account', async () => {
    const auth = await createAuthWithSignInError('INVALID_LOGIN_CREDENTIALS');

    expect(
      await auth.signInOrCreateAccount(createEmailAddress(), PASSWORD),
    ).toMatchObject({ isNewAccount: true });
  });

  test.each([
    ['INVALID_LOGIN_CREDENTIALS', 'wrong-password'],
    ['TOO_MANY_ATTEMPTS_TRY_LATER', 'rate-limited'],
    ['USER_DISABLED', 'account-disabled'],
    ['OPERATION_NOT_ALLOWED', 'internal'],
  ])('%s for a known address gives %s', async (message, code) => {
    const { email } = await createUser();
    const auth = await createAuthWithSignInError(message);

    await expect(
      auth.signInOrCreateAccount(email, PASSWORD),
    ).rejects.toMatchObject({ code });
  });

  test('an unreachable server gives offline', async () => {
    const auth = await createAuthWithSignInError('INVALID_LOGIN_CREDENTIALS');
    await server.close();
    // After a failed fetch, the SDK leaves its 30-second timer running.
    jest.useFakeTimers({ advanceTimers: true });

    await expect(
      auth.signInOrCreateAccount(createEmailAddress(), PASSWORD),
    ).rejects.toMatchObject({ code: 'offline' });
  });
});
