import { useState } from 'react';

import { getErrorMessage } from '../../config/errorMessages.js';
import { useServices, useSnackbar } from '../../context/index.js';
import { previewImport, saveImport } from '../../services/exchange/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useProfile } from '../profile/useProfile.js';

const ACTIONS = { previewImport, saveImport };

const getStep = (preview, saveStatus) => {
  if (!preview) {
    return 'choose';
  }
  return { pending: 'saving', success: 'done' }[saveStatus] ?? 'preview';
};

/** Runs one import into `collection`. `step` is 'choose', 'preview', 'saving' or 'done'. */
export const useImport = collection => {
  const { filePicker } = useServices();
  const { showSnackbar } = useSnackbar();
  const actions = useAccountActions(ACTIONS);
  const profile = useProfile();
  const [currency, setCurrency] = useState(profile?.currency);
  const [shouldUpdatePrices, setShouldUpdatePrices] = useState(false);
  const [progress, setProgress] = useState(0);

  const reading = useExclusiveMutation({
    gcTime: 0,
    mutationFn: async () => {
      const file = await filePicker.pickFile();
      return file && actions.previewImport({ collection, file, currency });
    },
  });
  const preview = reading.data ?? null;

  const saving = useExclusiveMutation({
    gcTime: 0,
    // Imports run in series, so that a second one sees the first one's records.
    scope: { id: 'import' },
    onMutate: () => setProgress(0),
    mutationFn: () =>
      actions.saveImport(preview, {
        shouldUpdatePrices,
        onProgress: (doneCount, totalCount) =>
          setProgress(doneCount / totalCount),
      }),
    // A snackbar, because the import continues after the screen closes.
    onError: error =>
      showSnackbar({
        tone: 'danger',
        message: `The import stopped. ${getErrorMessage(error)}`,
      }),
  });

  return {
    step: getStep(preview, saving.status),
    preview,
    progress,
    addedCount: preview?.added.length ?? 0,
    updatedCount: preview && shouldUpdatePrices ? preview.changed.length : 0,
    isReading: reading.isPending,
    readErrorMessage: reading.error && getErrorMessage(reading.error),
    hasSaveFailed: saving.isError,
    currency,
    setCurrency,
    shouldUpdatePrices,
    setShouldUpdatePrices,
    chooseFile: () => reading.mutate(),
    startImport: () => saving.mutate(),
    discardFile: () => {
      reading.reset();
      saving.reset();
      setShouldUpdatePrices(false);
    },
  };
};
