import { useEffect } from 'react';

import { useSnackbar } from '../../context/index.js';
import { useSyncStatus } from '../sync/useSyncStatus.js';

/** Explains the sign-out that follows when sync finds the account deleted. */
export const useRemoteDeletionNotice = () => {
  const { showSnackbar } = useSnackbar();
  const isAccountDeleted = useSyncStatus().error?.code === 'account-deleted';

  useEffect(() => {
    if (isAccountDeleted) {
      showSnackbar({
        message:
          'This account was deleted, so it has been erased from this phone too.',
        tone: 'danger',
      });
    }
  }, [isAccountDeleted, showSnackbar]);
};
