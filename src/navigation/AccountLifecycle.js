import { useBillingLifecycle } from '../hooks/billing/useBillingLifecycle.js';
import { useRemoteDeletionNotice } from '../hooks/auth/useRemoteDeletionNotice.js';
import { useSyncLifecycle } from '../hooks/sync/useSyncLifecycle.js';

/** Runs the background work of the open account, whichever screen is shown. */
const AccountLifecycle = () => {
  useSyncLifecycle();
  useBillingLifecycle();
  useRemoteDeletionNotice();

  return null;
};

export default AccountLifecycle;
