import { appearanceChanged, selectLocalValue } from '../../store/index.js';
import { setLocalValue } from '../records/index.js';

export const setAppearance =
  appearance =>
  async (dispatch, getState, { deviceRepository }) => {
    await deviceRepository.updateState(() => ({ appearance }));
    dispatch(appearanceChanged(appearance));
  };

export const setAiConsent = hasAiConsent =>
  setLocalValue('hasAiConsent', hasAiConsent);

export const selectHasAiConsent = state =>
  selectLocalValue(state, 'hasAiConsent') === true;
