import { runWithSeededIds } from './seededIds.js';

import { setImmediate as waitForIdle } from 'node:timers/promises';

import { createProfile } from '../../src/services/profile/index.js';
import { selectSyncStatus, syncNow } from '../../src/services/sync/index.js';
import { createMemoryServer } from '../support/syncServer.js';
import { DOCUMENT_ACTIONS } from './documentActions.js';
import { createHistory } from './history.js';
import { listViolations } from './invariants.js';
import { createNetwork } from './network.js';
import { readOutcome } from './outcome.js';
import { createPhone } from './phone.js';
import { createRandom } from './random.js';
import {
  DAY_MS,
  WEIGHTED_STEPS,
  changeClient,
  createDocument,
} from './steps.js';

export const STEP_COUNT = 40;

const START_TIME = Date.UTC(2027, 2, 1, 12);
// Zero makes stamps collide, so that ties are exercised.
const STEP_DURATIONS_MS = [0, 1000, 60000];
const CLOCK_SKEWS_MS = { A: 0, B: DAY_MS, C: -DAY_MS };
// Push, then push any undeletion that a pull caused, then pull.
const FINAL_SYNC_ROUNDS = 3;

// How the app declines an action that the document, as it stands, does not allow.
const REFUSAL_CODES = ['already-converted', 'refund-exceeds-paid', 'read-only'];

const syncAllPhones = async ({ phones }) => {
  for (const phone of phones) {
    await phone.dispatch(syncNow());
  }
};

const createWorld = async (random, createServer, { trace, eventCounts }) => {
  const countEvent = name => {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  };
  const world = {
    random,
    trace,
    countEvent,
    time: START_TIME,
    history: createHistory(),
    network: createNetwork({ random, countEvent }),
    phones: [],
    getTime: () => world.time,
    // Faults make these fail by design; the invariants judge what they leave.
    runInBackground: promise => {
      Promise.allSettled([promise]);
    },
  };
  world.server = await createServer({ now: world.getTime });
  for (const [name, clockSkewMs] of Object.entries(CLOCK_SKEWS_MS)) {
    world.phones.push(await createPhone({ ...world, name, clockSkewMs }));
  }
  return world;
};

/** A few records on every phone, so that concurrent actions collide. */
const seedAccount = async world => {
  const [phone] = world.phones;
  await phone.dispatch(
    createProfile({ name: 'Brush & Co', trade: 'painting', currency: 'USD' }),
  );
  await changeClient(world, phone);
  await createDocument(world, phone, 'invoice');
  const estimate = await createDocument(world, phone, 'estimate');
  await DOCUMENT_ACTIONS.markSent(world, phone, estimate);
  await DOCUMENT_ACTIONS.markAccepted(world, phone, estimate);
  await syncAllPhones(world);
};

/** Lets every phone finish what needs no network, and relaunches those killed. */
const settlePhones = async world => {
  await waitForIdle();
  for (const phone of world.phones) {
    if (phone.isKilled()) {
      world.trace.push(`${phone.name} is killed and relaunched`);
      world.countEvent('kills');
      await phone.launchApp();
    }
    const { error } = selectSyncStatus(phone.getState());
    if (error && error.code !== 'timeout') {
      throw new Error(
        `Sync on phone ${phone.name} failed with code ${error.code}.`,
      );
    }
  }
};

const playStep = async world => {
  const step = world.random.pickItem(WEIGHTED_STEPS);
  const phone = world.random.pickItem(world.phones);
  // The lastWriteWins invariant needs each change of a client at its own instant.
  world.time +=
    step === changeClient ? 1000 : world.random.pickItem(STEP_DURATIONS_MS);
  world.trace.push(`${phone.name} ${step.name}`);
  try {
    await step(world, phone);
  } catch (error) {
    if (!phone.isKilled() && !REFUSAL_CODES.includes(error.code)) {
      throw error;
    }
  }
  await settlePhones(world);
};

const restoreNetwork = async world => {
  world.phones.forEach(phone => phone.killAfterWrites(Infinity));
  while (world.network.hasMessages()) {
    await world.network.deliverMessage();
    await settlePhones(world);
  }
  world.network.isReliable = true;
  for (let round = 0; round < FINAL_SYNC_ROUNDS; round += 1) {
    await syncAllPhones(world);
  }
};

/** Plays the schedule that `seed` determines: `{seed, violations, trace, eventCounts}`. */
export const playSchedule = (
  seed,
  { createServer = createMemoryServer } = {},
) =>
  runWithSeededIds(createRandom(`ids ${seed}`), async () => {
    const log = { trace: [], eventCounts: {} };
    try {
      const world = await createWorld(createRandom(seed), createServer, log);
      await seedAccount(world);
      world.network.isReliable = false;
      for (let index = 0; index < STEP_COUNT; index += 1) {
        await playStep(world);
      }
      await restoreNetwork(world);
      const outcome = await readOutcome(world);
      for (const kind of outcome.phones.flatMap(phone => phone.noticeKinds)) {
        world.countEvent(`notice: ${kind}`);
      }
      return { seed, ...log, violations: listViolations(outcome) };
    } catch (error) {
      return {
        seed,
        ...log,
        violations: [{ invariant: 'exception', message: error.stack }],
      };
    }
  });

export const addEventCounts = (totals, eventCounts) => {
  for (const [name, count] of Object.entries(eventCounts)) {
    totals[name] = (totals[name] ?? 0) + count;
  }
};

/** Plays `count` consecutive seeds, and resolves to `{failures, eventCounts}`. */
export const playSchedules = async ({ firstSeed, count, createServer }) => {
  const failures = [];
  const eventCounts = {};
  for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
    const result = await playSchedule(seed, { createServer });
    addEventCounts(eventCounts, result.eventCounts);
    if (result.violations.length > 0) {
      failures.push({ seed, violations: result.violations });
    }
  }
  return { failures, eventCounts };
};
