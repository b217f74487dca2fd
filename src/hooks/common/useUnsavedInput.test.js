import { AppState } from 'react-native';

import { renderStoreHook } from '../../../test/support/renderStoreHook.js';
import {
  createTestStore,
  createTestUser,
} from '../../../test/support/testStore.js';
import { storeUnsavedInput } from '../../services/records/index.js';
import { openSession } from '../../services/session/index.js';
import { selectStorageProblems } from '../../store/index.js';
import { useUnsavedInput } from './useUnsavedInput.js';

const INPUT = { text: 'repaint 2 bedrooms' };

let store;
let storage;
let hook;

const renderInput = appStore =>
  renderStoreHook(appStore, () => useUnsavedInput('job'));

const readAfterRelaunch = async elapsedMs => {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return renderInput((await createTestStore({ storage })).store).result.current
    .initialInput;
};

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, storage } = await createTestStore());
  hook = renderInput(store);
  hook.result.current.saveInput(INPUT);
});

afterEach(() => jest.useRealTimers());

test('input survives a relaunch', async () => {
  expect(await readAfterRelaunch(400)).toEqual(INPUT);
});

test('input is written at once on unmount', async () => {
  hook.unmount();
  expect(await readAfterRelaunch(0)).toEqual(INPUT);
});

test('input is written at once when the app leaves the foreground', async () => {
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('background');
  expect(await readAfterRelaunch(0)).toEqual(INPUT);
});

test('clearInput removes stored input and cancels a pending write', async () => {
  await jest.advanceTimersByTimeAsync(400);
  hook.result.current.saveInput({ text: 'more' });
  await hook.result.current.clearInput();
  expect(await readAfterRelaunch(400)).toBeNull();
});

test("the caller's object stays mutable", async () => {
  await jest.advanceTimersByTimeAsync(400);
  expect(Object.isFrozen(INPUT)).toBe(false);
});

test('a failed write is reported', async () => {
  storage.beforeWrite = jest.fn().mockRejectedValue(new Error('SQLITE_FULL'));
  await jest.advanceTimersByTimeAsync(400);
  expect(selectStorageProblems(store.getState())).toMatchObject([
    { message: expect.stringContaining('may be full') },
  ]);
});

describe('a form that opens before the write has finished', () => {
  const readInitialInput = () => renderInput(store).result.current.initialInput;

  test('starts from the latest input', () => {
    hook.unmount();
    expect(readInitialInput()).toEqual(INPUT);
  });

  test('starts from input that was saved after the unmount', () => {
    hook.unmount();
    hook.result.current.saveInput({ text: 'late' });
    expect(readInitialInput()).toEqual({ text: 'late' });
  });

  test('does not start from cleared input', async () => {
    await jest.advanceTimersByTimeAsync(400);
    hook.result.current.clearInput();
    expect(readInitialInput()).toBeNull();
  });
});

test('written input that a service then removes is not restored', async () => {
  await jest.advanceTimersByTimeAsync(400);
  await store.dispatch(storeUnsavedInput('owner', 'job', null));
  expect(renderInput(store).result.current.initialInput).toBeNull();
});

test('unwritten input is not shown to another account', async () => {
  await store.dispatch(openSession(createTestUser('other')));
  expect(renderInput(store).result.current.initialInput).toBeNull();
});
