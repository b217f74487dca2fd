import {
  confirmEmail,
  deleteAccount,
  openSavedSession,
  requestCode,
  setPassword,
  signInWithCode,
  signInWithPassword,
  signOut,
  skipNewPassword,
} from '../../services/session/index.js';
import { useActions } from '../common/useActions.js';

const ACTIONS = {
  confirmEmail,
  deleteAccount,
  requestCode,
  retryOpen: openSavedSession,
  setPassword,
  signInWithCode,
  signInWithPassword,
  signOut,
  skipNewPassword,
};

export const useSessionActions = () => useActions(ACTIONS);
