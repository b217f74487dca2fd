import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectLocalValue, selectProfile } from './accountSlice.js';

const initialState = {
  phase: 'starting',
  user: null,
  isSignInLost: false,
  isPasswordOffered: false,
  errorMessage: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_, { payload: { user, isPasswordOffered } }) => ({
      ...initialState,
      phase: 'open',
      user,
      isPasswordOffered,
    }),
    sessionFailed: (_, { payload: { user, errorMessage } }) => ({
      ...initialState,
      phase: 'failed',
      user,
      errorMessage,
    }),
    sessionClosed: () => ({ ...initialState, phase: 'signedOut' }),
    userRefreshed: (state, { payload: user }) => {
      state.user = user;
      state.isSignInLost = false;
    },
    signInLost: state => {
      state.isSignInLost = true;
    },
    passwordOfferEnded: state => {
      state.isPasswordOffered = false;
    },
  },
});

export const {
  sessionOpened,
  sessionFailed,
  sessionClosed,
  userRefreshed,
  signInLost,
  passwordOfferEnded,
} = sessionSlice.actions;

const selectStatus = state => {
  const { phase, isPasswordOffered } = state.session;
  if (phase !== 'open') {
    return phase;
  }
  if (isPasswordOffered) {
    return 'newPassword';
  }
  if (selectProfile(state)) {
    return 'ready';
  }
  // Only a sync reply or a newly created account shows that no profile exists.
  return selectLocalValue(state, 'hasCheckedProfile')
    ? 'onboarding'
    : 'restoring';
};

export const selectSession = createSelector(
  [state => state.session, selectStatus],
  ({ user, isSignInLost, errorMessage }, status) => ({
    status,
    user,
    isSignInLost,
    errorMessage,
  }),
);
