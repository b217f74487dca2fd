import { useBillingLifecycle } from '../hooks/useBillingLifecycle.js';
import { useSyncLifecycle } from '../hooks/useSyncLifecycle.js';

/** Runs the background work of the open account, whichever screen is shown. */
const AccountLifecycle = () => {
  useSyncLifecycle();
  useBillingLifecycle();

  return null;
};

export default AccountLifecycle;
