import {
  createId,
  EMPTY_USAGE,
  FREE_ENTITLEMENT,
  getRemainingAllowance,
  isPro,
} from '@chalkbill/core';
import { createSelector } from '@reduxjs/toolkit';

import { runTransaction, selectLocalValue } from '../../store/index.js';
import { LOCAL_NAMES } from '../sync/index.js';

/** The entitlement as the server last reported it, which may have expired since. */
export const selectCachedEntitlement = state =>
  selectLocalValue(state, LOCAL_NAMES.entitlement) ?? FREE_ENTITLEMENT;

export const selectClockOffsetMs = state =>
  selectLocalValue(state, LOCAL_NAMES.clockOffsetMs) ?? 0;

/** What is left of the free tier, counting exports that have not synced yet. */
export const selectFreeAllowance = createSelector(
  [
    state => selectLocalValue(state, LOCAL_NAMES.usage) ?? EMPTY_USAGE,
    state =>
      selectLocalValue(state, LOCAL_NAMES.pendingExportEvents)?.length ?? 0,
  ],
  (usage, pendingExportCount) =>
    getRemainingAllowance({
      entitlement: FREE_ENTITLEMENT,
      usage: { ...usage, exports: usage.exports + pendingExportCount },
    }),
);

/** The cached entitlement, with `pro` evaluated now. Needs no connection. */
export const getEntitlement =
  () =>
  (dispatch, getState, { getTime }) => {
    const entitlement = selectCachedEntitlement(getState());
    const now = getTime() + selectClockOffsetMs(getState());
    return { ...entitlement, pro: isPro(entitlement, now) };
  };

/** `feature` is 'generation', 'export' or 'template' (a premium one). */
export const hasAccess = feature => (dispatch, getState) => {
  const remaining = selectFreeAllowance(getState());
  const isFreeByFeature = {
    generation: remaining.aiGenerations > 0,
    export: remaining.exports > 0,
    template: false,
  };
  return dispatch(getEntitlement()).pro || isFreeByFeature[feature];
};

/** Queues one export event for the next sync, unless the account has Pro. */
export const recordExport = () => async dispatch => {
  if (dispatch(getEntitlement()).pro) {
    return;
  }
  await dispatch(
    runTransaction(transaction =>
      transaction.setLocal(LOCAL_NAMES.pendingExportEvents, [
        ...(transaction.getLocal(LOCAL_NAMES.pendingExportEvents) ?? []),
        { id: createId(), createdAt: transaction.getClock().now },
      ]),
    ),
  );
};
