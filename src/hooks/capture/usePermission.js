import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices, useSnackbar } from '../../context/index.js';

/** Tracks the 'microphone' or 'camera' permission, checking again on each foreground. */
export const usePermission = name => {
  const { permissions } = useServices();
  const { showError } = useSnackbar();
  const { data: status = 'undetermined', refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.checkPermission(name),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refetch();
      }
    });
    return () => subscription.remove();
  }, [refetch]);

  return {
    isDenied: status === 'denied',
    isUsable: status === 'granted' || status === 'undetermined',
    refreshStatus: async () => (await refetch()).data,
    openSettings: () => permissions.openSettings().catch(showError),
  };
};
