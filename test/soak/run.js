// Usage: npm run soak [-- --schedules 10000 --first-seed 1 --workers 2]
//        npm run soak -- --replay <seed>
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';

import { STEP_COUNT, addEventCounts, playSchedule } from './schedule.js';

const MAX_PRINTED_FAILURES = 10;
const PROGRESS_INTERVAL = 1000;

const { values: options } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    'first-seed': { type: 'string', default: '1' },
    workers: { type: 'string', default: '2' },
    replay: { type: 'string' },
  },
});

const readIntegerOption = name => {
  if (!/^[1-9]\d*$/.test(options[name])) {
    console.error(
      `--${name} is "${options[name]}"; expected a positive integer.`,
    );
    process.exit(2);
  }
  return Number(options[name]);
};

const printFailure = ({ seed, violations }) => {
  for (const { invariant, message } of violations) {
    console.error(`seed ${seed}: ${invariant}: ${message}`);
    process.exitCode = 1;
  }
};

const replaySchedule = async seed => {
  const result = await playSchedule(seed);
  console.log(result.trace.join('\n'));
  printFailure(result);
};

const runSoak = async ({ scheduleCount, firstSeed, workerCount }) => {
  const startedAt = performance.now();
  const eventCounts = {};
  let playedCount = 0;
  let failureCount = 0;

  const handleBatch = batch => {
    if (failureCount < MAX_PRINTED_FAILURES) {
      batch.failures.slice(0, MAX_PRINTED_FAILURES).forEach(printFailure);
    }
    failureCount += batch.failures.length;
    addEventCounts(eventCounts, batch.eventCounts);
    playedCount += batch.count;
    if (playedCount % PROGRESS_INTERVAL < batch.count) {
      console.log(`${playedCount} played, ${failureCount} failed`);
    }
  };

  const getOffset = index => Math.floor((scheduleCount * index) / workerCount);
  await Promise.all(
    Array.from({ length: workerCount }, (_, index) => {
      const workerData = {
        firstSeed: firstSeed + getOffset(index),
        count: getOffset(index + 1) - getOffset(index),
      };
      const worker = new Worker(new URL('worker.js', import.meta.url), {
        workerData,
        // As in a release, Redux runs without its development checks.
        env: { ...process.env, NODE_ENV: 'production' },
        // A schedule's garbage then dies young, which is cheap to collect.
        resourceLimits: { maxYoungGenerationSizeMb: 192 },
      });
      return once(worker.on('message', handleBatch), 'exit');
    }),
  );

  console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  console.log(
    `${playedCount} schedules of ${STEP_COUNT} steps in ${seconds} s: ${failureCount} failed.`,
  );
  // A worker whose schedule deadlocks exits without an error event.
  if (playedCount !== scheduleCount) {
    console.error(`playedCount is ${playedCount}; expected ${scheduleCount}.`);
    process.exitCode = 1;
  }
};

if (options.replay) {
  await replaySchedule(readIntegerOption('replay'));
} else {
  await runSoak({
    scheduleCount: readIntegerOption('schedules'),
    firstSeed: readIntegerOption('first-seed'),
    workerCount: readIntegerOption('workers'),
  });
}
