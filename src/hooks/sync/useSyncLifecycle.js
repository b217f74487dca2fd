import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { startSyncScheduler } from '../../services/sync/index.js';

/** Keeps the open account in sync. Mount it once, above Onboarding and the tabs. */
export const useSyncLifecycle = () => {
  const store = useStore();

  useEffect(() => {
    const scheduler = startSyncScheduler(store);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        scheduler.requestSync();
      }
    });
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [store]);
};
