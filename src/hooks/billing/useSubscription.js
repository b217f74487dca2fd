import { useSnackbar } from '../../context/index.js';
import { BillingService } from '../../services/billing/index.js';
import { describeSubscription } from '../../services/billing/wording.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useAllowance } from './useAllowance.js';
import { useFormatters } from '../common/useFormatters.js';

export const useSubscription = () => {
  const { manageSubscription } = useAccountActions(BillingService);
  const allowance = useAllowance();
  const { formatDate } = useFormatters();
  const { showError } = useSnackbar();

  return {
    ...allowance,
    ...describeSubscription(allowance, formatDate),
    hasSubscribed: allowance.entitlement.plan !== 'none',
    manageSubscription: () => manageSubscription().catch(showError),
  };
};
