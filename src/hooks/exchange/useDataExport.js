import { useState } from 'react';

import { useDialog, useServices, useSnackbar } from '../../context/index.js';
import {
  writeFullCopy,
  writeSpreadsheets,
} from '../../services/exchange/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';

const ACTIONS = { writeFullCopy, writeSpreadsheets };

// Each increment re-renders the screen.
const PROGRESS_INCREMENT_COUNT = 10;

const INCOMPLETE_EXPORT_DIALOG = {
  title: 'This export is incomplete',
  message:
    'Something saved on this phone is damaged and was left out. Syncing will bring back its last backup.',
  confirmLabel: 'Export anyway',
  tone: 'warning',
};

export const useDataExport = () => {
  const { share } = useServices();
  const { confirm } = useDialog();
  const { showError, showSnackbar } = useSnackbar();
  const actions = useAccountActions(ACTIONS);
  const [progress, setProgress] = useState(0);

  const onProgress = (doneSteps, stepCount) =>
    setProgress(
      Math.round((PROGRESS_INCREMENT_COUNT * doneSteps) / stepCount) /
        PROGRESS_INCREMENT_COUNT,
    );

  const sharing = useExclusiveMutation({
    onMutate: () => setProgress(0),
    mutationFn: async writeFiles => {
      const { files, unreadableCount } = await writeFiles();
      if (unreadableCount > 0 && !(await confirm(INCOMPLETE_EXPORT_DIALOG))) {
        return;
      }
      if ((await share.shareFiles({ files })) === 'shared') {
        showSnackbar({ message: 'Exported' });
      }
    },
    onError: error => showError(error),
  });

  return {
    isExporting: sharing.isPending,
    progress,
    exportSpreadsheets: (names, period) =>
      sharing.mutate(() =>
        actions.writeSpreadsheets({ names, period, onProgress }),
      ),
    exportFullCopy: () =>
      sharing.mutate(() => actions.writeFullCopy({ onProgress })),
  };
};
