import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../config/errorMessages.js';
import { BillingService } from '../../services/billing/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useExclusiveRunner } from '../common/useExclusiveRunner.js';

const NOTICES_BY_OUTCOME = {
  pending: {
    tone: 'info',
    message:
      'The store is waiting for approval or payment. Pro switches on by itself once that goes through.',
  },
  notFound: {
    tone: 'info',
    message:
      'No subscription found. Check that this phone uses the store account that you paid with.',
  },
  restored: { tone: 'success', message: 'Your subscription is restored.' },
};

/** Buys or restores Pro. `notice` describes the last outcome as Banner props. */
export const useStoreRequest = () => {
  const { purchase, restore } = useAccountActions(BillingService);
  const purchasing = useMutation({ mutationFn: planId => purchase(planId) });
  const restoring = useMutation({ mutationFn: () => restore() });
  const { data: outcome, error } =
    purchasing.submittedAt > restoring.submittedAt ? purchasing : restoring;
  const runTask = useExclusiveRunner();

  // `isPending` disables a button one render late, so a double tap would buy twice.
  const runRequest = (mutation, planId) =>
    runTask(() => Promise.allSettled([mutation.mutateAsync(planId)]));

  return {
    purchase: planId => runRequest(purchasing, planId),
    restore: () => runRequest(restoring),
    isPurchasing: purchasing.isPending,
    isRestoring: restoring.isPending,
    notice: error
      ? { tone: 'danger', message: getErrorMessage(error) }
      : NOTICES_BY_OUTCOME[outcome] ?? null,
  };
};
