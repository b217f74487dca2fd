import { useCallback } from 'react';

import { useDialog, useSnackbar } from '../../context/index.js';
import { removeUnreadableRecord } from '../../services/sync/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { removeUnreadableRecord };

/** `removeDamagedRecord` asks first, and resolves to whether it removed the record. */
export const useDamagedRecord = () => {
  const actions = useAccountActions(ACTIONS);
  const { confirm } = useDialog();
  const { showSnackbar, showError } = useSnackbar();

  const removeDamagedRecord = useCallback(
    async (collection, id) => {
      const isConfirmed = await confirm({
        title: 'Remove the damaged copy?',
        message:
          'This phone can’t read it. It will leave your lists and totals. If it was backed up, the backup returns with the next sync.',
        confirmLabel: 'Remove',
        tone: 'danger',
      });
      if (!isConfirmed) {
        return false;
      }
      try {
        await actions.removeUnreadableRecord(collection, id);
      } catch (error) {
        showError(error);
        return false;
      }
      showSnackbar({ message: 'Damaged copy removed' });
      return true;
    },
    [actions, confirm, showError, showSnackbar],
  );

  return { removeDamagedRecord };
};
