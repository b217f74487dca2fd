import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { createAuthApi } from './authApi.js';
import { createFunctionsApi } from './functionsApi.js';

/**
 * `functionsOrigin` must be a full URL. Given a region, the SDK relies on
 * `new URL(region)` throwing, which React Native's URL class does not do.
 */
export const createFirebaseServices = ({
  firebaseConfig,
  functionsOrigin,
  persistence,
}) => {
  const app = initializeApp(firebaseConfig);
  const firebaseAuth = initializeAuth(app, { persistence });
  return {
    auth: createAuthApi(firebaseAuth),
    api: createFunctionsApi(getFunctions(app, functionsOrigin)),
    firebaseAuth,
  };
};
