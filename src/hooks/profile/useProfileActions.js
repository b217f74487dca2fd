import { createProfile, updateProfile } from '../../services/profile/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { createProfile, updateProfile };

export const useProfileActions = () => useAccountActions(ACTIONS);
