import { useCallback, useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import {
  selectUnsavedInput,
  storeUnsavedInput,
} from '../../services/records/index.js';
import { selectAccountUid } from '../../store/index.js';

const WRITE_INTERVAL_MS = 400;

/** Keeps a form's unsaved JSON input on the phone, so it survives the app being killed. */
export const useUnsavedInput = key => {
  const store = useStore();
  const pendingWriteRef = useRef(null);

  // Read without subscribing, so that storing the input re-renders nothing.
  const { uid, initialInput } = useMemo(() => {
    const state = store.getState();
    return {
      uid: selectAccountUid(state),
      initialInput: selectUnsavedInput(state, key),
    };
  }, [key, store]);

  const flushInput = useCallback(async () => {
    const pendingWrite = pendingWriteRef.current;
    if (pendingWrite) {
      pendingWriteRef.current = null;
      clearTimeout(pendingWrite.timer);
      await store.dispatch(storeUnsavedInput(uid, key, pendingWrite.input));
    }
  }, [key, store, uid]);

  const saveInput = useCallback(
    input => {
      const timer =
        pendingWriteRef.current?.timer ??
        setTimeout(flushInput, WRITE_INTERVAL_MS);
      pendingWriteRef.current = { input, timer };
    },
    [flushInput],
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
