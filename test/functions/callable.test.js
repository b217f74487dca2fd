import { HOUR_MS } from '../../functions/lib/durations.js';
import { RATE_LIMITS } from '../../functions/lib/rateLimits.js';
import { createUser } from '../support/users.js';
import { getOutcome, startFunctionsHost } from './support/functionsHost.js';
import { callSync } from './support/owners.js';

const PUBLIC_CALLABLES = ['checkAccount', 'requestCode', 'verifyCode'];
const AUDIO = { mimeType: 'audio/mp4', base64: 'AAAA' };

let host;

beforeAll(async () => {
  host = await startFunctionsHost();
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => host.close());

const listCallableNames = () =>
  Object.keys(host.functions).filter(
    name => host.functions[name].__endpoint.callableTrigger,
  );

const getPrivateCallableOutcomes = async user => {
  const outcomes = listCallableNames()
    .filter(name => !PUBLIC_CALLABLES.includes(name))
    .map(name => getOutcome(host.callFunction(name, {}, user)));
  return [...new Set(await Promise.all(outcomes))];
};

describe('every callable that is not public', () => {
  test('refuses a request with no token', async () => {
    expect(await getPrivateCallableOutcomes(null)).toEqual(['unauthenticated']);
  });

  test("refuses a deleted user's token", async () => {
    const user = await createUser();
    await host.services.auth.deleteUser(user.uid);

    expect(await getPrivateCallableOutcomes(user)).toEqual(['account-deleted']);
  });

  test("refuses a disabled user's token", async () => {
    const user = await createUser();
    await host.services.auth.updateUser(user.uid, { disabled: true });

    expect(await getPrivateCallableOutcomes(user)).toEqual(['unauthenticated']);
  });
});

describe('request bounds', () => {
  const createNestedJson = depth => `${'['.repeat(depth)}${']'.repeat(depth)}`;

  test.each([
    ['oversized', JSON.stringify('A'.repeat(20000000))],
    ['deeply nested', createNestedJson(17)],
    ['stack-overflowing', createNestedJson(100000)],
  ])('%s data is refused before the token is checked', async (_, json) => {
    for (const name of listCallableNames()) {
      const outcome = await getOutcome(host.postBody(name, `{"data":${json}}`));

      expect({ name, outcome }).toEqual({ name, outcome: 'invalid-argument' });
    }
  });

  test('a uid in the request is refused', async () => {
    const [caller, otherUser] = await Promise.all([createUser(), createUser()]);

    await expect(
      host.callFunction('deleteAccount', { uid: otherUser.uid }, caller),
    ).rejects.toMatchObject({ status: 'INVALID_ARGUMENT' });
  });
});

describe('abuse caps', () => {
  const callTranscribe = user =>
    getOutcome(host.callFunction('transcribe', { audio: AUDIO }, user));

  test('every callable has one', () => {
    expect(Object.keys(RATE_LIMITS)).toEqual(
      expect.arrayContaining(listCallableNames()),
    );
  });

  describe('when an account has reached its hourly cap', () => {
    let user;

    beforeAll(async () => {
      user = await createUser();
      const { perHour } = RATE_LIMITS.transcribe.account;
      for (let callCount = 0; callCount < perHour; callCount += 1) {
        await host.callFunction('transcribe', { audio: AUDIO }, user);
      }
    });

    test('its next call is refused', async () => {
      expect(await callTranscribe(user)).toBe('rate-limited');
    });

    test('other accounts are unaffected', async () => {
      expect(await callTranscribe(await createUser())).toBe('ok');
    });

    test('it is admitted again in the next hour', async () => {
      host.advanceClock(HOUR_MS);

      expect(await callTranscribe(user)).toBe('ok');
    });
  });
});

describe('an unexpected error', () => {
  const callFailingSync = async () => {
    const user = await createUser();
    jest
      .spyOn(host.services.firestore, 'getAll')
      .mockRejectedValue(new RangeError('Dana Whitfield\n  at 4 Mill Lane'));
    return callSync(host, user).catch(error => error);
  };

  test('reaches the caller without its message', async () => {
    expect(await callFailingSync()).toMatchObject({
      status: 'INTERNAL',
      message: 'INTERNAL',
    });
  });

  test('is logged without its message', async () => {
    await callFailingSync();

    expect(host.getLogText()).toContain('RangeError');
    expect(host.getLogText()).not.toMatch(/Dana|Mill Lane/);
  });
});
