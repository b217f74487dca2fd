import { createId } from '@chalkbill/core';
import { z } from 'zod';

import { DEVICE_KEY } from './keys.js';
import { createMutex } from './mutex.js';
import { createStorageError } from './storageErrors.js';
import { UNREADABLE, createValueStore } from './valueStore.js';

const DEVICE_FORMAT_VERSION = 1;

const deviceStateSchema = z.object({
  formatVersion: z.literal(DEVICE_FORMAT_VERSION),
  deviceId: z.string(),
  appearance: z.enum(['system', 'light', 'dark']),
  user: z.object({ uid: z.string() }).nullable(),
  signedOutUid: z.string().nullable(),
  // The accounts that have a copy on this phone, signed in or not.
  storedUids: z.array(z.string()),
  erasingUids: z.array(z.string()),
});

const isNewerFormat = value => value.formatVersion > DEVICE_FORMAT_VERSION;

const createInitialState = () => ({
  formatVersion: DEVICE_FORMAT_VERSION,
  deviceId: createId(),
  appearance: 'system',
  user: null,
  signedOutUid: null,
  storedUids: [],
  erasingUids: [],
});

/** The one value that belongs to the phone rather than to an account. */
export const createDeviceRepository = storage => {
  const values = createValueStore(storage);
  const runExclusive = createMutex();
  let cachedState = null;

  const writeState = async state => {
    await values.writeValues([[DEVICE_KEY, state]]);
    cachedState = state;
    return state;
  };

  const readState = async () => {
    const stored = await values.readValue(
      DEVICE_KEY,
      value =>
        isNewerFormat(value) || deviceStateSchema.safeParse(value).success,
    );
    // It holds no records, and the auth service reports the user again.
    if (stored === null || stored === UNREADABLE) {
      return writeState(createInitialState());
    }
    if (isNewerFormat(stored)) {
      throw createStorageError('update-required');
    }
    cachedState = stored;
    return stored;
  };

  const loadState = async () => cachedState ?? readState();

  return {
    loadState: () => runExclusive(loadState),
    updateState: getChanges =>
      runExclusive(async () => {
        const state = await loadState();
        const nextState = { ...state, ...getChanges(state) };
        // An ordinary launch writes nothing, so it works on a full disk.
        return JSON.stringify(nextState) === JSON.stringify(state)
          ? state
          : writeState(nextState);
      }),
  };
};
