import { createSlice } from '@reduxjs/toolkit';

import { accountClosed } from './accountSlice.js';

const initialState = { isSyncing: false, error: null, failureCount: 0 };

/** The progress of sync runs. What must survive a restart is in local values. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: state => {
      state.isSyncing = true;
    },
    syncSucceeded: () => initialState,
    syncFailed: (state, { payload: error }) => ({
      isSyncing: false,
      error,
      failureCount: state.failureCount + 1,
    }),
  },
  extraReducers: builder => builder.addCase(accountClosed, () => initialState),
});

export const { syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;

export const selectIsSyncing = state => state.sync.isSyncing;
export const selectSyncError = state => state.sync.error;
export const selectSyncFailureCount = state => state.sync.failureCount;
