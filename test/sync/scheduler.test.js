import { UserFacingError } from '@chalkbill/core';

import { saveClient } from '../../src/services/clients/index.js';
import {
  selectSyncStatus,
  startSyncScheduler,
  syncNow,
} from '../../src/services/sync/index.js';
import { connectivityChanged } from '../../src/store/index.js';
import { createMemoryServer } from '../support/syncServer.js';
import { createPhone } from './phones.js';

const HOUR_MS = 3600000;
const OFFLINE_ERROR = new UserFacingError('offline', 'Offline');

let server;
let phone;
let scheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  server = await createMemoryServer();
  phone = await createPhone(server, { profile: {} });
  scheduler = startSyncScheduler(phone);
  await jest.advanceTimersByTimeAsync(0);
  phone.api.sync.mockClear();
});

afterEach(() => {
  scheduler.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const getStatus = () => selectSyncStatus(phone.getState()).status;

const measureRetryDelays = async randomValue => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const times = [];
  phone.api.sync.mockImplementation(async () => {
    times.push(Date.now());
    throw OFFLINE_ERROR;
  });
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  return times.slice(1).map((time, index) => time - times[index]);
};

test('syncs at launch', () => {
  expect(getStatus()).toBe('upToDate');
});

test('makes no request while nothing changes', async () => {
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.api.sync).not.toHaveBeenCalled();
});

test('sends a burst of changes in one request', async () => {
  await phone.dispatch(saveClient({ name: 'Ann' }));
  await phone.dispatch(saveClient({ name: 'Ben' }));

  await jest.advanceTimersByTimeAsync(1000);

  expect(
    phone.api.sync.mock.calls.map(([request]) => request.changes.length),
  ).toEqual([2]);
});

test('keeps a change on the phone while offline', async () => {
  phone.dispatch(connectivityChanged(false));

  await phone.dispatch(saveClient({ name: 'Ann' }));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.api.sync).not.toHaveBeenCalled();
  expect(getStatus()).toBe('savedLocally');
});

test('syncs on reconnect', async () => {
  phone.dispatch(connectivityChanged(false));
  await phone.dispatch(saveClient({ name: 'Ann' }));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  phone.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('upToDate');
});

test('doubles the retry delay up to five minutes', async () => {
  const delays = await measureRetryDelays(1);

  expect(delays.slice(0, 3)).toEqual([2000, 4000, 8000]);
  expect(delays.at(-1)).toBe(300000);
});

test('jitter shortens a retry delay by up to half', async () => {
  expect((await measureRetryDelays(0)).slice(0, 3)).toEqual([1000, 2000, 4000]);
});

test('calls made during a run wait for it and share the next run', async () => {
  let releaseRequest;
  phone.api.sync.mockImplementationOnce(async request => {
    await new Promise(resolve => {
      releaseRequest = resolve;
    });
    return server.handleSync(request);
  });
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  const waitingCalls = [phone.dispatch(syncNow()), phone.dispatch(syncNow())];
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.api.sync).toHaveBeenCalledTimes(1);

  releaseRequest();
  await Promise.all(waitingCalls);
  expect(phone.api.sync).toHaveBeenCalledTimes(2);
});

test('stop cancels a scheduled sync', async () => {
  await phone.dispatch(saveClient({ name: 'Ann' }));

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.api.sync).not.toHaveBeenCalled();
});
