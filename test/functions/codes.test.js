import { getMarkerRef } from '../../functions/lib/accounts.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/lib/durations.js';
import { hashKey } from '../../functions/lib/hash.js';
import { RATE_LIMITS } from '../../functions/lib/rateLimits.js';
import { signInUser } from '../support/stack.js';
import { createEmailAddress, createUser } from '../support/users.js';
import {
  createCallerAddress,
  getOutcome,
  startFunctionsHost,
} from './support/functionsHost.js';
import {
  callSync,
  createOwner,
  readEmailedCode,
  readStoredDocument,
} from './support/owners.js';
import { waitForNextSecond } from './support/waitForNextSecond.js';

let host;
let email;

beforeAll(async () => {
  host = await startFunctionsHost();
});

beforeEach(() => {
  email = createEmailAddress();
});

afterAll(() => host.close());

const requestCode = async (address, caller) => {
  await host.callFunction('requestCode', { email: address }, null, caller);
  return readEmailedCode(host, address);
};

const verifyCode = (address, code) =>
  host.callFunction('verifyCode', { email: address, code });

const signInByCode = async address =>
  verifyCode(address, await requestCode(address));

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

const repeatCall = async (count, call) => {
  for (let index = 0; index < count; index += 1) {
    await call();
  }
};

describe('requestCode', () => {
  test('replies alike whether or not the account exists', async () => {
    const user = await createUser();

    expect(await host.callFunction('requestCode', { email })).toEqual(
      await host.callFunction('requestCode', { email: user.email }),
    );
  });

  test('stores neither the code nor the address', async () => {
    await requestCode(email);

    const snapshot = await host.services.firestore
      .doc(`codes/${hashKey('signIn', email)}`)
      .get();
    expect(snapshot.data()).toEqual({
      hash: expect.objectContaining({ length: 32 }),
      attemptCount: 0,
      expiresAt: expect.any(Number),
      deleteAt: expect.anything(),
    });
  });

  test('reports an address that the mail server refuses', async () => {
    host.mail.setFault(email, 'refuseRecipient');

    expect(await getOutcome(requestCode(email))).toBe('recipient-refused');
  });

  test('mails one address at most 5 times an hour', async () => {
    await repeatCall(7, () => getOutcome(requestCode(email)));

    expect(host.mail.listEmails(email)).toHaveLength(5);
  });

  test('mails one address at most 10 times a day', async () => {
    host.advanceClock(DAY_MS - (host.services.now() % DAY_MS));

    await repeatCall(12, async () => {
      await getOutcome(requestCode(email));
      host.advanceClock(HOUR_MS);
    });

    expect(host.mail.listEmails(email)).toHaveLength(10);
  });

  test('limits a caller, whatever it prepends to X-Forwarded-For', async () => {
    const caller = createCallerAddress();
    await repeatCall(RATE_LIMITS.requestCode.caller.perHour, () =>
      requestCode(createEmailAddress(), caller),
    );

    expect(
      await getOutcome(
        requestCode(email, `${createCallerAddress()}, ${caller}`),
      ),
    ).toBe('rate-limited');
  });
});

describe('verifyCode', () => {
  test('creates a verified account on first use', async () => {
    expect(await signInByCode(email)).toEqual({
      token: expect.any(String),
      isNewAccount: true,
      wasPasswordRemoved: false,
    });
    expect(await host.services.auth.getUserByEmail(email)).toMatchObject({
      emailVerified: true,
    });
  });

  test('accepts a code once, even from concurrent calls', async () => {
    const code = await requestCode(email);

    const outcomes = await Promise.all([
      getOutcome(verifyCode(email, code)),
      getOutcome(verifyCode(email, code)),
    ]);

    expect(outcomes.sort()).toEqual(['invalid-code', 'ok']);
  });

  test.each([
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, 'invalid-code'],
  ])('after %d ms gives %s', async (ageMs, expected) => {
    const code = await requestCode(email);

    host.advanceClock(ageMs);

    expect(await getOutcome(verifyCode(email, code))).toBe(expected);
  });

  test.each([
    [4, 'ok'],
    [5, 'invalid-code'],
  ])('after %d wrong attempts gives %s', async (attemptCount, expected) => {
    const code = await requestCode(email);

    await repeatCall(attemptCount, () =>
      getOutcome(verifyCode(email, getWrongCode(code))),
    );

    expect(await getOutcome(verifyCode(email, code))).toBe(expected);
  });

  test("refuses another address's code", async () => {
    const code = await requestCode(createEmailAddress());

    expect(await getOutcome(verifyCode(email, code))).toBe('invalid-code');
  });
});

describe('the first code sign-in to an unverified account', () => {
  let owner;
  let authTime;
  let result;

  beforeAll(async () => {
    const { auth } = host.services;
    owner = await createOwner(host);
    await auth.updateUser(owner.uid, {
      providerToLink: { providerId: 'google.com', uid: owner.uid },
    });
    authTime = (await auth.verifyIdToken(owner.idToken)).auth_time;
    await waitForNextSecond();
    result = await signInByCode(owner.email);
  });

  test('reports that the password was removed', () => {
    expect(result).toMatchObject({
      isNewAccount: false,
      wasPasswordRemoved: true,
    });
  });

  test('invalidates the password', async () => {
    expect(await getOutcome(signInUser(owner))).toBe('INVALID_PASSWORD');
  });

  test('unlinks other providers', async () => {
    const { providerData } = await host.services.auth.getUser(owner.uid);

    expect(providerData).toMatchObject([{ providerId: 'password' }]);
  });

  test('revokes earlier sessions for the functions', async () => {
    expect(await getOutcome(callSync(host, owner))).toBe('unauthenticated');
  });

  test('revokes earlier sessions for the rules', async () => {
    const marker = await getMarkerRef(host.services.firestore, owner.uid).get();

    expect(marker.get('minAuthTime')).toBeGreaterThan(authTime);
  });

  test('keeps the records', async () => {
    expect(await readStoredDocument(host, owner)).toMatchObject({
      lines: owner.document.lines,
    });
  });
});

describe('confirmEmail', () => {
  const confirmEmail = (user, code) =>
    host.callFunction('confirmEmail', { code }, user);

  test('keeps the password and session through a later code sign-in', async () => {
    const user = await createUser();
    await waitForNextSecond();
    await confirmEmail(user, await requestCode(user.email));

    await signInByCode(user.email);

    expect(await getOutcome(signInUser(user))).toBe('ok');
    expect(await getOutcome(callSync(host, user))).toBe('ok');
  });

  test("refuses another address's code", async () => {
    const user = await createUser();

    expect(await getOutcome(confirmEmail(user, await requestCode(email)))).toBe(
      'invalid-code',
    );
  });
});
