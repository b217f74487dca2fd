import { createSelector, createSlice } from '@reduxjs/toolkit';

import {
  selectLocalValue,
  selectProfile,
  selectStorageProblems,
} from './accountSlice.js';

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

/** Only the server's word, or a newly created account, shows that there is no profile. */
const selectIsOnboardingNeeded = state =>
  selectLocalValue(state, 'hasCheckedProfile') &&
  !selectStorageProblems(state).some(
    ({ collection }) => collection === 'profile',
  );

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
  return selectIsOnboardingNeeded(state) ? 'onboarding' : 'restoring';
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
