import { useBillingLifecycle } from '../hooks/useBillingLifecycle.js';
import { useRemoteDeletionNotice } from '../hooks/useRemoteDeletionNotice.js';
import { useSyncLifecycle } from '../hooks/useSyncLifecycle.js';

/** Runs the background work of the open account, whichever screen is shown. */
const AccountLifecycle = () => {
  useSyncLifecycle();
  useBillingLifecycle();
  useRemoteDeletionNotice();

  return null;
};

export default AccountLifecycle;
