import { PROFILE_ID, createRollup } from '@chalkbill/core';
import { createSlice } from '@reduxjs/toolkit';

const EMPTY_INDEX = { count: 0, pages: [] };

const initialState = {
  uid: null,
  snapshot: {
    indexes: {
      clients: EMPTY_INDEX,
      documents: EMPTY_INDEX,
      prices: EMPTY_INDEX,
    },
    rollup: createRollup([]),
    queue: { count: 0, revision: 0 },
    local: {},
  },
  // Full records by id, once something has asked for them; null if none exists.
  records: { profile: {}, clients: {}, documents: {}, prices: {}, media: {} },
  problems: [],
};

/** A mirror of the open account's repository. It changes only after a commit. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountOpened: (state, { payload: { uid, snapshot, profile } }) => {
      state.uid = uid;
      state.snapshot = snapshot;
      state.records.profile[PROFILE_ID] = profile;
    },
    accountChanged: (state, { payload: { snapshot, records } }) => {
      state.snapshot = snapshot;
      for (const { collection, id, record, isLoaded, isWritten } of records) {
        const isHeld = id in state.records[collection];
        if (isHeld ? isWritten : isLoaded) {
          state.records[collection][id] = record?.deleted ? null : record;
        }
      }
    },
    accountClosed: () => initialState,
    problemReported: (state, { payload: problem }) => {
      if (!state.problems.some(({ key }) => key === problem.key)) {
        state.problems.push(problem);
      }
    },
    problemsDismissed: state => {
      state.problems = [];
    },
  },
});

export const {
  accountOpened,
  accountChanged,
  accountClosed,
  problemReported,
  problemsDismissed,
} = accountSlice.actions;

export const selectAccountUid = state => state.account.uid;

/** The record, null if it is absent or deleted, or undefined until it is loaded. */
export const selectRecord = (state, collection, id) =>
  id ? state.account.records[collection][id] : null;

export const selectProfile = state =>
  selectRecord(state, 'profile', PROFILE_ID) ?? null;

export const selectIndex = (state, collection) =>
  state.account.snapshot.indexes[collection];

export const selectRollup = state => state.account.snapshot.rollup;

export const selectLocalValues = state => state.account.snapshot.local;

export const selectLocalValue = (state, name) =>
  selectLocalValues(state)[name] ?? null;

export const selectQueuedCount = state => state.account.snapshot.queue.count;

export const selectQueueRevision = state =>
  state.account.snapshot.queue.revision;

export const selectStorageProblems = state => state.account.problems;
