import { useSelector } from 'react-redux';

import {
  selectHasAiConsent,
  setAiConsent,
  setAppearance,
} from '../../services/profile/index.js';
import { selectAppearance } from '../../store/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useActions } from '../common/useActions.js';

const DEVICE_ACTIONS = { setAppearance };
const ACCOUNT_ACTIONS = { setAiConsent };

export const usePreferences = () => ({
  appearance: useSelector(selectAppearance),
  hasAiConsent: useSelector(selectHasAiConsent),
  ...useActions(DEVICE_ACTIONS),
  ...useAccountActions(ACCOUNT_ACTIONS),
});
