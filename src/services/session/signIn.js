import {
  passwordOfferEnded,
  selectSession,
  userRefreshed,
} from '../../store/index.js';
import { openAccount } from './accountLifecycle.js';

export const openSession =
  user =>
  (dispatch, getState, { runSessionChange }) =>
    runSessionChange(() => dispatch(openAccount(user)));

export const signInWithPassword =
  ({ email, password }) =>
  (dispatch, getState, { auth, runSessionChange }) =>
    runSessionChange(async () => {
      const { user, isNewAccount } = await auth.signInOrCreateAccount(
        email,
        password,
      );
      await dispatch(openAccount(user, { isNewAccount }));
    });

export const requestCode =
  email =>
  (dispatch, getState, { api }) =>
    api.requestCode({ email });

export const signInWithCode =
  ({ email, code, isPasswordReset = false }) =>
  (dispatch, getState, { api, auth, runSessionChange }) =>
    runSessionChange(async () => {
      const { token, isNewAccount, wasPasswordRemoved } = await api.verifyCode({
        email,
        code,
      });
      const user = await auth.signInWithToken(token);
      const isPasswordOffered = isPasswordReset || wasPasswordRemoved;
      await dispatch(openAccount(user, { isNewAccount, isPasswordOffered }));
    });

export const setPassword =
  password =>
  async (dispatch, getState, { auth }) => {
    await auth.setPassword(password);
    dispatch(passwordOfferEnded());
  };

export const skipNewPassword = () => passwordOfferEnded();

export const confirmEmail =
  code =>
  async (dispatch, getState, { api, auth }) => {
    await api.confirmEmail({ code });
    const user = await auth.refreshUser();
    if (selectSession(getState()).user?.uid === user.uid) {
      dispatch(userRefreshed(user));
    }
  };
