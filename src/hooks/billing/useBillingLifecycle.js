import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/index.js';
import { BillingService } from '../../services/billing/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useAllowance } from './useAllowance.js';
import { useIsOnline } from '../common/useIsOnline.js';

// iOS replays all of its unfinished transactions in one burst.
const DEBOUNCE_MS = 500;

/**
 * Retries purchases at launch, on foreground, on reconnect, when Pro starts or
 * expires, and when the store reports a purchase.
 */
export const useBillingLifecycle = () => {
  const { billingClient } = useServices();
  const { retryPurchases } = useAccountActions(BillingService);
  const { isPro } = useAllowance();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const runRetry = async () => {
      try {
        await retryPurchases();
      } catch {
        // The next trigger retries, and Restore purchases shows the error.
      }
    };
    let timeoutId;
    const scheduleRetry = () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(runRetry, DEBOUNCE_MS);
    };

    scheduleRetry();
    const unsubscribe = billingClient.subscribe(scheduleRetry);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        scheduleRetry();
      }
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
      subscription.remove();
    };
  }, [billingClient, isOnline, isPro, retryPurchases]);
};
