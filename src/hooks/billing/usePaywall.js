import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useSnackbar } from '../../context/index.js';
import { BillingService } from '../../services/billing/index.js';
import { syncNow } from '../../services/sync/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useAllowance } from './useAllowance.js';
import { useIsOnline } from '../common/useIsOnline.js';
import { useStoreRequest } from './useStoreRequest.js';

const ACTIONS = { getPlans: BillingService.getPlans, syncNow };

const useCloseOnUpgrade = ({ isPro, isBusy }) => {
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const wasFreeRef = useRef(false);

  useEffect(() => {
    if (!isPro) {
      wasFreeRef.current = true;
    } else if (wasFreeRef.current && !isBusy) {
      wasFreeRef.current = false;
      showSnackbar({ message: 'Pro is on. Thank you!' });
      navigation.goBack();
    }
  }, [isBusy, isPro, navigation, showSnackbar]);
};

export const usePaywall = () => {
  const actions = useAccountActions(ACTIONS);
  const allowance = useAllowance();
  const isOnline = useIsOnline();
  const { hideSnackbar } = useSnackbar();
  const request = useStoreRequest();
  const [selectedPlanId, selectPlan] = useState(null);
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => actions.getPlans(),
    enabled: isOnline,
    // A cached plan could offer a trial that has been used since.
    gcTime: 0,
  });
  const plans = plansQuery.data ?? [];
  const isBusy = request.isPurchasing || request.isRestoring;

  // A server refusal can open the Paywall while the cached allowance is stale.
  useEffect(() => {
    actions.syncNow();
  }, [actions]);

  // Either would cover the price and the renewal terms.
  useEffect(() => {
    Keyboard.dismiss();
    hideSnackbar();
  }, [hideSnackbar]);

  useCloseOnUpgrade({ isPro: allowance.isPro, isBusy });

  return {
    ...request,
    allowance,
    isBusy,
    isOnline,
    plans,
    plansError: plansQuery.error,
    reloadPlans: () => plansQuery.refetch(),
    selectedPlan:
      plans.find(plan => plan.id === selectedPlanId) ?? plans[0] ?? null,
    selectPlan,
  };
};
