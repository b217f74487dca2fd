import { EMPTY_USAGE, FREE_ENTITLEMENT } from '@chalkbill/core';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderStoreHook } from '../../../test/support/renderStoreHook.js';
import { createTestStore } from '../../../test/support/testStore.js';
import { useSyncLifecycle } from './useSyncLifecycle.js';
import { useSyncStatus } from './useSyncStatus.js';

const EMPTY_REPLY = {
  changes: [],
  refusals: [],
  unreadable: [],
  cursor: 1,
  hasMore: false,
  recordCount: 1,
  account: { entitlement: FREE_ENTITLEMENT, usage: EMPTY_USAGE },
  serverTime: 0,
};

let api;
let result;

const runPendingWork = () => act(() => jest.advanceTimersByTimeAsync(0));

beforeEach(async () => {
  jest.useFakeTimers();
  api = { sync: jest.fn().mockResolvedValue(EMPTY_REPLY) };
  const { store } = await createTestStore({ services: { api } });
  ({ result } = renderStoreHook(store, () => {
    useSyncLifecycle();
    return useSyncStatus();
  }));
  await runPendingWork();
});

afterEach(() => jest.useRealTimers());

test('syncs on mount', () => {
  expect(result.current.label).toBe('Up to date');
});

test.each([
  ['active', 1],
  ['background', 0],
])('AppState %s causes %i requests', async (appState, expectedCount) => {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  api.sync.mockClear();

  handleChange(appState);
  await runPendingWork();

  expect(api.sync).toHaveBeenCalledTimes(expectedCount);
});
