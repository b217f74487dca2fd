import { useSyncExternalStore } from 'react';
import { isPro as isProAt } from '@chalkbill/core';
import { useSelector } from 'react-redux';

import {
  selectCachedEntitlement,
  selectClockOffsetMs,
  selectFreeAllowance,
} from '../../services/billing/index.js';

const EXPIRY_CHECK_INTERVAL_MS = 15000;

const subscribeToClock = listener => {
  const intervalId = setInterval(listener, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
};

/** Re-renders when Pro expires. Both remaining counts are Infinity under Pro. */
export const useAllowance = () => {
  const entitlement = useSelector(selectCachedEntitlement);
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const freeAllowance = useSelector(selectFreeAllowance);
  const isPro = useSyncExternalStore(subscribeToClock, () =>
    isProAt(entitlement, Date.now() + clockOffsetMs),
  );

  return {
    entitlement,
    isPro,
    remainingGenerations: isPro ? Infinity : freeAllowance.aiGenerations,
    remainingExports: isPro ? Infinity : freeAllowance.exports,
  };
};
