import { randomUUID } from 'node:crypto';

import { ensureMarker } from '../../functions/lib/accounts.js';
import {
  LEASE_MS,
  runWithAllowance,
  UnknownOutcomeError,
} from '../../functions/lib/allowance.js';
import { HOUR_MS } from '../../functions/lib/durations.js';
import { signInUser } from '../support/stack.js';
import { createUser } from '../support/users.js';
import { waitUntil } from '../support/waitUntil.js';
import { getOutcome, startFunctionsHost } from './support/functionsHost.js';
import { callSync, grantPro, readUsage, setUsage } from './support/owners.js';

let host;
let user;

beforeAll(async () => {
  host = await startFunctionsHost();
});

beforeEach(async () => {
  user = await createUser();
  await ensureMarker(host.services, user.uid);
});

afterAll(() => host.close());

const runGeneration = (fields, work = async () => 'draft') =>
  runWithAllowance(
    host.services,
    {
      uid: user.uid,
      counter: 'aiGenerations',
      operation: 'generateDocument',
      requestId: randomUUID(),
      ...fields,
    },
    work,
  );

/** Resolves once the work holds its reservation. It runs until `finishWork`. */
const startGeneration = fields =>
  new Promise(resolve => {
    const result = runGeneration(
      fields,
      () => new Promise(finishWork => resolve({ result, finishWork })),
    );
  });

const readGenerationCount = async () =>
  (await readUsage(host, user)).aiGenerations;

describe('runWithAllowance', () => {
  test('grants three generations and refuses the fourth', async () => {
    const outcomes = [];
    for (let callCount = 0; callCount < 4; callCount += 1) {
      outcomes.push(await getOutcome(runGeneration()));
    }

    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'free-limit']);
  });

  test('grants exactly one of five concurrent calls when one is left', async () => {
    await setUsage(host, user, { aiGenerations: 2 });
    // Granted work stays uncommitted until every call is granted or refused.
    const decidedIds = new Set();
    const runCall = async requestId => {
      const outcome = await getOutcome(
        runGeneration({ requestId }, () => {
          decidedIds.add(requestId);
          return waitUntil(() => decidedIds.size === 5);
        }),
      );
      decidedIds.add(requestId);
      return outcome;
    };

    const outcomes = await Promise.all(['a', 'b', 'c', 'd', 'e'].map(runCall));

    expect(outcomes.sort()).toEqual([...Array(4).fill('free-limit'), 'ok']);
    expect(await readGenerationCount()).toBe(3);
  });

  test('leaves the last generation available after a failure', async () => {
    await setUsage(host, user, { aiGenerations: 2 });
    const failWork = () => Promise.reject(new Error('model failed'));
    await getOutcome(runGeneration({ requestId: 'request' }, failWork));

    expect(await runGeneration({ requestId: 'request' })).toBe('draft');
  });

  test('does not charge a result that is not chargeable', async () => {
    await runGeneration({ isChargeable: () => false });

    expect(await readGenerationCount()).toBe(0);
  });

  test('replays a retry free of charge, even at the limit', async () => {
    await setUsage(host, user, { aiGenerations: 2 });
    await runGeneration({ requestId: 'request' }, async () => 'first draft');

    expect(await runGeneration({ requestId: 'request' })).toBe('first draft');
    expect(await readGenerationCount()).toBe(3);
  });

  test('gives a concurrent retry the result of the running attempt', async () => {
    const { finishWork } = await startGeneration({ requestId: 'request' });

    const retry = runGeneration({ requestId: 'request' });
    finishWork('first draft');

    expect(await retry).toBe('first draft');
    expect(await readGenerationCount()).toBe(1);
  });

  test("does not replay another account's result", async () => {
    await runGeneration({ requestId: 'request' }, async () => 'private draft');
    const { uid } = await createUser();
    await ensureMarker(host.services, uid);

    expect(await runGeneration({ uid, requestId: 'request' })).toBe('draft');
  });

  test('frees the reservation of a crashed call when its lease expires', async () => {
    await setUsage(host, user, { aiGenerations: 2 });
    await startGeneration();
    expect(await getOutcome(runGeneration())).toBe('free-limit');

    host.advanceClock(LEASE_MS);

    expect(await getOutcome(runGeneration())).toBe('ok');
  });

  test('never reruns a crashed call that is not repeatable', async () => {
    const request = { requestId: 'request', isRepeatable: false };
    await startGeneration(request);

    host.advanceClock(LEASE_MS);

    await expect(runGeneration(request)).rejects.toThrow(UnknownOutcomeError);
  });

  test('neither limits nor counts use under Pro', async () => {
    await setUsage(host, user, { aiGenerations: 3 });
    await grantPro(host, user);

    expect(await runGeneration()).toBe('draft');
    expect(await readGenerationCount()).toBe(3);
  });

  test('does not count a call during which Pro expires', async () => {
    await grantPro(host, user, 1000);
    const { result, finishWork } = await startGeneration();

    host.advanceClock(1000);
    finishWork('draft');
    await result;

    expect(await readGenerationCount()).toBe(0);
  });

  test.each(['generateDocument', 'reviseDocument', 'sendDocument'])(
    'holds its lease for longer than %s can run',
    name => {
      const { timeoutSeconds } = host.functions[name].__endpoint;

      expect(timeoutSeconds * 1000).toBeLessThan(LEASE_MS);
    },
  );
});

describe('export events', () => {
  const createEvent = () => ({
    id: randomUUID(),
    createdAt: host.services.now(),
  });

  const reportEvents = async exportEvents =>
    (await callSync(host, user, { exportEvents })).account.usage.exports;

  test('count once each, however often they are reported', async () => {
    const [first, second] = [createEvent(), createEvent()];
    await reportEvents([first, first]);

    expect(await reportEvents([first, second])).toBe(2);
  });

  test('cannot carry a count', async () => {
    expect(
      await getOutcome(reportEvents([{ ...createEvent(), count: -3 }])),
    ).toBe('invalid-argument');
  });

  test('made under Pro do not count, even when reported after it lapses', async () => {
    await grantPro(host, user, HOUR_MS);
    const proEvent = createEvent();
    host.advanceClock(HOUR_MS);

    expect(await reportEvents([proEvent, createEvent()])).toBe(1);
  });
});

describe('a used-up free tier', () => {
  const usage = { aiGenerations: 3, exports: 3 };

  beforeEach(() => setUsage(host, user, usage));

  test('is reported to a reinstalled app', async () => {
    const { account } = await callSync(host, await signInUser(user));

    expect(account.usage).toEqual(usage);
  });

  test.each([
    { entitlement: { pro: true } },
    { usage: { aiGenerations: 0 } },
    {
      changes: [
        { collection: 'account', record: { id: 'entitlement', pro: true } },
      ],
    },
    {
      changes: [
        {
          collection: 'clients',
          record: { id: '../account/usage', exports: 0 },
        },
      ],
    },
  ])('is unchanged by a sync of %j', async fields => {
    await getOutcome(callSync(host, user, fields));

    expect((await callSync(host, user)).account).toMatchObject({
      entitlement: { pro: false },
      usage,
    });
  });
});
