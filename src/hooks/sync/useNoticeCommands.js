import { useDialog, useSnackbar } from '../../context/index.js';
import { useSyncNotices } from './useSyncNotices.js';

const SUCCESS_MESSAGES = {
  lostEdit: 'Your version is back',
  duplicateNumber: 'Renumbered. Now send it again.',
};

/** A notice's action and dismissal, with their confirmation and error messages. */
export const useNoticeCommands = () => {
  const { runNoticeAction, dismissNotice } = useSyncNotices();
  const { confirm } = useDialog();
  const { showSnackbar, showError } = useSnackbar();

  const resolveNotice = async ({ id, kind }) => {
    try {
      await runNoticeAction(id);
      if (kind in SUCCESS_MESSAGES) {
        showSnackbar({ message: SUCCESS_MESSAGES[kind] });
      }
    } catch (error) {
      showError(error);
    }
  };

  const discardNotice = async ({ id, kind }) => {
    // A lostEdit notice holds the only copy of that edit.
    const isConfirmed =
      kind !== 'lostEdit' ||
      (await confirm({
        title: 'Discard your version?',
        message: 'You won’t be able to restore it afterwards.',
        confirmLabel: 'Discard',
        tone: 'danger',
      }));
    if (isConfirmed) {
      await dismissNotice(id).catch(showError);
    }
  };

  return { resolveNotice, discardNotice };
};
