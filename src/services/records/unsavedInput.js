import { runForAccount, selectLocalValue } from '../../store/index.js';
import { reportBackgroundError } from './problems.js';
import { setLocalValue } from './records.js';

const getLocalName = key => `unsavedInput/${key}`;

export const selectUnsavedInput = (state, key) =>
  selectLocalValue(state, getLocalName(key));

/** A null `input` removes what was stored. */
export const storeUnsavedInput = (uid, key, input) => async dispatch => {
  try {
    await dispatch(runForAccount(uid, setLocalValue(getLocalName(key), input)));
  } catch (error) {
    dispatch(reportBackgroundError(error));
  }
};
