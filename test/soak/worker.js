import { parentPort, workerData } from 'node:worker_threads';

import { playSchedules } from './schedule.js';

const BATCH_SIZE = 100;

const { firstSeed, count } = workerData;
for (let offset = 0; offset < count; offset += BATCH_SIZE) {
  const batch = {
    firstSeed: firstSeed + offset,
    count: Math.min(BATCH_SIZE, count - offset),
  };
  parentPort.postMessage({
    count: batch.count,
    ...(await playSchedules(batch)),
  });
}
