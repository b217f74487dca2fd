import { useSyncLifecycle } from '../hooks/useSyncLifecycle.js';

/** Runs the background work of the open account, whichever screen is shown. */
const AccountLifecycle = () => {
  useSyncLifecycle();

  return null;
};

export default AccountLifecycle;
