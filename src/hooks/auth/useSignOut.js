import { useDialog, useSnackbar } from '../../context/index.js';
import { useSessionActions } from './useSessionActions.js';
import { useUnsyncedCount } from '../sync/useUnsyncedCount.js';

const describeSignOut = unsyncedCount => {
  if (unsyncedCount === 0) {
    return 'Your documents, clients and prices are in your account. Sign in again to pick up where you left off.';
  }
  const subject =
    unsyncedCount === 1
      ? '1 change hasn’t synced yet. It stays'
      : `${unsyncedCount} changes haven’t synced yet. They stay`;
  return `${subject} on this phone only, until you sign in here again.`;
};

export const useSignOut = () => {
  const { confirm } = useDialog();
  const { showError } = useSnackbar();
  const { signOut } = useSessionActions();
  const unsyncedCount = useUnsyncedCount();

  const requestSignOut = async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: describeSignOut(unsyncedCount),
      confirmLabel: 'Sign out',
      tone: unsyncedCount > 0 ? 'warning' : 'primary',
      icon: 'log-out-outline',
    });
    if (isConfirmed) {
      await signOut().catch(showError);
    }
  };

  return { requestSignOut };
};
