import { getErrorMessage } from '../../config/errorMessages.js';
import { problemReported } from '../../store/index.js';

const PROBLEM_MESSAGES = {
  record:
    'Something saved on this phone was damaged and has been set aside. Syncing puts its last backup in its place.',
  index:
    'A list on this phone was damaged and has been rebuilt from your records. Nothing was lost.',
  local:
    "A setting or some unsaved typing on this phone was damaged and has been set aside. Your documents aren't affected.",
};

export const reportUnreadableValue = problem =>
  problemReported({ ...problem, message: PROBLEM_MESSAGES[problem.kind] });

/** Surfaces the failure of work that no screen is waiting for. */
export const reportBackgroundError = error => dispatch => {
  if (error.code !== 'account-closed') {
    const message = getErrorMessage(error);
    dispatch(problemReported({ key: message, kind: 'failure', message }));
  }
};
