import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  reload,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';

import { createApiError } from './errors.js';

const CODES_BY_SDK_CODE = {
  // Creation is tried only after a refused sign-in, so the password was wrong.
  'auth/email-already-in-use': 'wrong-password',
  'auth/invalid-custom-token': 'invalid-code',
  'auth/invalid-email': 'invalid-email',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/requires-recent-login': 'recent-sign-in-required',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weak-password',
  'auth/wrong-password': 'wrong-password',
};

// With email enumeration protection, a project answers `invalid-credential` to
// both an unknown address and a wrong password.
const POSSIBLY_NEW_ACCOUNT_CODES = [
  'auth/invalid-credential',
  'auth/user-not-found',
];

const throwApiError = error => {
  throw createApiError(CODES_BY_SDK_CODE[error.code] ?? 'internal', error);
};

const toUser = ({ uid, email, emailVerified }) => ({
  uid,
  email,
  emailVerified,
});

export const createAuthApi = firebaseAuth => {
  const getCurrentUser = async () => {
    await firebaseAuth.authStateReady();
    if (!firebaseAuth.currentUser) {
      throw createApiError('unauthenticated');
    }
    return firebaseAuth.currentUser;
  };

  const createAccount = async (email, password) => {
    const { user } = await createUserWithEmailAndPassword(
      firebaseAuth,
      email,
      password,
    ).catch(throwApiError);
    return { user: toUser(user), isNewAccount: true };
  };

  return {
    /** Calls `listener` with the user or null, at first and on each change. */
    subscribe(listener) {
      let previousJson;
      // Unlike onAuthStateChanged, this also fires when `emailVerified` changes.
      return onIdTokenChanged(firebaseAuth, firebaseUser => {
        const user = firebaseUser && toUser(firebaseUser);
        const json = JSON.stringify(user);
        if (json !== previousJson) {
          previousJson = json;
          listener(user);
        }
      });
    },

    async signInOrCreateAccount(email, password) {
      try {
        const { user } = await signInWithEmailAndPassword(
          firebaseAuth,
          email,
          password,
        );
        return { user: toUser(user), isNewAccount: false };
      } catch (error) {
        return POSSIBLY_NEW_ACCOUNT_CODES.includes(error.code)
          ? createAccount(email, password)
          : throwApiError(error);
      }
    },

    async signInWithToken(customToken) {
      const { user } = await signInWithCustomToken(
        firebaseAuth,
        customToken,
      ).catch(throwApiError);
      return toUser(user);
    },

    async setPassword(password) {
      const user = await getCurrentUser();
      await updatePassword(user, password).catch(throwApiError);
      // A password change revokes earlier sign-ins, including this session's.
      await signInWithEmailAndPassword(
        firebaseAuth,
        user.email,
        password,
      ).catch(throwApiError);
    },

    async refreshUser() {
      const user = await getCurrentUser();
      await reload(user).catch(throwApiError);
      return toUser(user);
    },

    signOut: () => signOut(firebaseAuth).catch(throwApiError),
  };
};
