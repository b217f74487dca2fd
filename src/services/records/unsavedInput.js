import { runForAccount, selectLocalValue } from '../../store/index.js';
import { reportBackgroundError } from './problems.js';
import { setLocalValue } from './records.js';

export const getUnsavedInputName = key => `unsavedInput/${key}`;

export const getEditorInputKey = documentId => `editor/${documentId}`;

export const selectUnsavedInput = (state, key) =>
  selectLocalValue(state, getUnsavedInputName(key));

/** A null `input` removes what was stored. */
export const storeUnsavedInput = (uid, key, input) => async dispatch => {
  try {
    await dispatch(
      runForAccount(uid, setLocalValue(getUnsavedInputName(key), input)),
    );
  } catch (error) {
    dispatch(reportBackgroundError(error));
  }
};
