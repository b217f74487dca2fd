import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import {
  selectUnsavedInput,
  storeUnsavedInput,
} from '../../services/records/index.js';
import { selectAccountUid } from '../../store/index.js';

const WRITE_INTERVAL_MS = 400;

// The store has an input only once it is committed, and a form can reopen sooner.
const uncommittedWritesByStore = new WeakMap();

const getUncommittedWrites = store => {
  if (!uncommittedWritesByStore.has(store)) {
    uncommittedWritesByStore.set(store, new Map());
  }
  return uncommittedWritesByStore.get(store);
};

/** Keeps a form's unsaved JSON input on the phone, so it survives the app being killed. */
export const useUnsavedInput = key => {
  const store = useStore();
  const uncommittedWrites = getUncommittedWrites(store);
  const pendingWriteRef = useRef(null);

  // Read without subscribing, so that storing the input re-renders nothing.
  const [uid] = useState(() => selectAccountUid(store.getState()));
  const writeKey = `${uid}/${key}`;
  const initialInput = useMemo(() => {
    const uncommittedWrite = uncommittedWrites.get(writeKey);
    return uncommittedWrite
      ? uncommittedWrite.input
      : selectUnsavedInput(store.getState(), key);
  }, [key, store, uncommittedWrites, writeKey]);

  const flushInput = useCallback(async () => {
    const pendingWrite = pendingWriteRef.current;
    if (pendingWrite) {
      pendingWriteRef.current = null;
      clearTimeout(pendingWrite.timer);
      await store.dispatch(storeUnsavedInput(uid, key, pendingWrite.input));
      if (uncommittedWrites.get(writeKey) === pendingWrite) {
        uncommittedWrites.delete(writeKey);
      }
    }
  }, [key, store, uid, uncommittedWrites, writeKey]);

  const saveInput = useCallback(
    input => {
      const timer =
        pendingWriteRef.current?.timer ??
        setTimeout(flushInput, WRITE_INTERVAL_MS);
      pendingWriteRef.current = { input, timer };
      uncommittedWrites.set(writeKey, pendingWriteRef.current);
    },
    [flushInput, uncommittedWrites, writeKey],
  );

  const clearInput = useCallback(() => {
    saveInput(null);
    return flushInput();
  }, [flushInput, saveInput]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushInput);
    return () => {
      subscription.remove();
      flushInput();
    };
  }, [flushInput]);

  return { initialInput, saveInput, clearInput };
};
