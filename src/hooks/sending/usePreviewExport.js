import { listSendProblems } from '@chalkbill/core';

import { useSnackbar } from '../../context/index.js';
import { recordShare } from '../../services/sending/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useDocumentExport } from './useDocumentExport.js';
import { useExclusiveTask } from '../common/useExclusiveTask.js';

const ACTIONS = { recordShare };

/** An export may be for the owner's own use, so it only offers to mark a Draft as sent. */
export const usePreviewExport = ({ document, state }, templateId) => {
  const actions = useAccountActions(ACTIONS);
  const { exportDocument } = useDocumentExport();
  const { showSnackbar, showError } = useSnackbar();
  const { isRunning, runTask } = useExclusiveTask();
  const target = { documentId: document.id, purpose: 'document' };

  const markSent = async printedVersion => {
    await actions.recordShare(target, printedVersion);
    showSnackbar({ message: `${document.number} marked as sent` });
  };

  const exportFiles = async ({ fileType, format }) => {
    const { result, printedVersion } = await exportDocument({
      ...target,
      templateId,
      fileType,
      format,
    });
    if (result === 'cancelled') {
      return;
    }
    const canMarkSent =
      state.status === 'Draft' && listSendProblems(document).length === 0;
    showSnackbar({
      message: `${document.number} exported`,
      action: canMarkSent
        ? {
            label: 'Mark as sent',
            onPress: () => markSent(printedVersion).catch(showError),
          }
        : undefined,
    });
  };

  return {
    isExporting: isRunning,
    exportFiles: options =>
      runTask(() => exportFiles(options)).catch(showError),
  };
};
