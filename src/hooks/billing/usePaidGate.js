import { useContext, useMemo } from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';

import { ROUTES } from '../../config/routes.js';
import {
  BillingService,
  hasAccess,
  recordExport,
} from '../../services/billing/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = {
  getEntitlement: BillingService.getEntitlement,
  hasAccess,
  recordExport,
};

const waitForPaywallToClose = rootNavigation =>
  new Promise(resolve => {
    const unsubscribe = rootNavigation.addListener('state', () => {
      const { routes } = rootNavigation.getRootState();
      if (!routes.some(route => route.name === ROUTES.Paywall)) {
        unsubscribe();
        resolve();
      }
    });
  });

/**
 * `ensureAccess(feature)` and `openPaywall(reason)` resolve to whether the action
 * may continue. The calling screen stays mounted under the Paywall, with its input.
 */
export const usePaidGate = () => {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const actions = useAccountActions(ACTIONS);

  return useMemo(() => {
    const openPaywall = async reason => {
      rootNavigation.navigate(ROUTES.Paywall, { reason });
      await waitForPaywallToClose(rootNavigation);
      return actions.getEntitlement().pro;
    };

    return {
      openPaywall,
      ensureAccess: async feature =>
        actions.hasAccess(feature) || openPaywall(feature),
      recordExport: actions.recordExport,
    };
  }, [actions, rootNavigation]);
};
