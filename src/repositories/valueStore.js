import { splitIntoBatches } from './batches.js';
import { getQuarantineKey } from './keys.js';
import { createStorageError } from './storageErrors.js';

// Android 11 and older allow 999 SQL variables, and cannot read back 2 MB rows.
export const MAX_BATCH_KEYS = 500;
const MAX_VALUE_BYTES = 500000;

export const UNREADABLE = Symbol('unreadable');

const MAX_BYTES_PER_CODE_UNIT = 3;

const isOversized = text =>
  text.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
  new TextEncoder().encode(text).length > MAX_VALUE_BYTES;

const parseValue = (text, isValid) => {
  try {
    const value = JSON.parse(text ?? 'null');
    return value === null || isValid(value) ? value : UNREADABLE;
  } catch {
    return UNREADABLE;
  }
};

const rethrowAs = code => cause => {
  throw createStorageError(code, cause);
};

/** JSON values on top of AsyncStorage, within the platforms' limits. */
export const createValueStore = storage => {
  const getMany = keys =>
    storage.getMany(keys).catch(rethrowAs('storage-read'));
  const setMany = entries =>
    storage.setMany(entries).catch(rethrowAs('storage-write'));

  const quarantineText = async (key, text, copyIndex = 0) => {
    const copyKey = getQuarantineKey(`${key}/${copyIndex}`);
    const existingText = (await getMany([copyKey]))[copyKey] ?? null;
    if (existingText === null) {
      await setMany({ [copyKey]: text });
    } else if (existingText !== text) {
      await quarantineText(key, text, copyIndex + 1);
    }
  };

  /**
   * Resolves to one result for each key: the value, null if the key is absent,
   * or UNREADABLE once a copy of the raw text is in quarantine.
   */
  const readValues = async (keys, isValid) => {
    const values = [];
    for (const batch of splitIntoBatches(keys, MAX_BATCH_KEYS)) {
      const texts = await getMany(batch);
      for (const key of batch) {
        const value = parseValue(texts[key], isValid);
        if (value === UNREADABLE) {
          await quarantineText(key, texts[key]);
        }
        values.push(value);
      }
    }
    return values;
  };

  const removeKeys = async keys => {
    for (const batch of splitIntoBatches(keys, MAX_BATCH_KEYS)) {
      await storage.removeMany(batch).catch(rethrowAs('storage-write'));
    }
  };

  /** Writes [key, value] pairs in one atomic batch. A null value removes its key. */
  const writeValues = async entries => {
    if (entries.length > MAX_BATCH_KEYS) {
      throw new RangeError(
        `entries.length is ${entries.length}; the maximum is ${MAX_BATCH_KEYS}`,
      );
    }
    const texts = entries.map(([key, value]) => [key, JSON.stringify(value)]);
    if (texts.some(([, text]) => isOversized(text))) {
      throw createStorageError('value-too-large');
    }
    await setMany(Object.fromEntries(texts));

    // AsyncStorage cannot set and remove atomically. A stored "null" reads as
    // absent, so this only reclaims the keys, and its failure loses nothing.
    const nullKeys = entries
      .filter(([, value]) => value === null)
      .map(([key]) => key);
    await Promise.allSettled([removeKeys(nullKeys)]);
  };

  return {
    readValues,
    readValue: async (key, isValid) => (await readValues([key], isValid))[0],
    writeValues,
    removeKeys,
    listKeys: () => storage.getAllKeys().catch(rethrowAs('storage-read')),
  };
};
