import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  buildJobDraft,
  getJobErrors,
  hasJobInput,
} from '../../services/drafting/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useClient } from '../clients/useClient.js';
import { useDraftLauncher } from '../editor/useDraftLauncher.js';
import { useGeneration } from './useGeneration.js';
import { useJob } from './useJob.js';
import { useJobPhotos } from './useJobPhotos.js';
import { useStoredFileUri } from '../media/useStoredFileUri.js';
import { useVoiceNote } from './useVoiceNote.js';

const ACTIONS = { buildJobDraft };

/** Connects New document's inputs to the job, and the job to the Editor. */
export const useNewDocument = initialFields => {
  const actions = useAccountActions(ACTIONS);
  const { openDraft } = useDraftLauncher();
  const [submitError, setSubmitError] = useState(null);
  const dismissSubmitError = () => setSubmitError(null);
  const { job: storedJob, ...jobActions } = useJob({
    ...initialFields,
    onChange: dismissSubmitError,
  });

  // The client of a job that was kept for later may have been deleted since.
  const { client, isLoading: isClientLoading } = useClient(storedJob.clientId);
  const job =
    client || isClientLoading ? storedJob : { ...storedJob, clientId: null };

  const audioUri = useStoredFileUri(job.recording?.audioId);
  const voiceNote = useVoiceNote({
    recording: job.recording && { ...job.recording, uri: audioUri },
    onChange: jobActions.setRecording,
    onTranscript: jobActions.setTranscript,
  });
  const photos = useJobPhotos({
    photoIds: job.photoIds,
    onAdd: jobActions.addPhoto,
    onRemove: jobActions.removePhoto,
  });

  const openInEditor = async ({ document, review }) => {
    await openDraft(document, { review });
    await jobActions.releaseJob();
  };
  const generation = useGeneration({
    onTranscript: jobActions.setTranscript,
    onDraft: openInEditor,
    onError: setSubmitError,
  });
  const blankDraft = useExclusiveMutation({
    mutationFn: () => openInEditor({ document: actions.buildJobDraft(job) }),
    onError: error => setSubmitError(error),
  });

  const errors = getJobErrors(job);
  const isBusy = voiceNote.isBusy || photos.isAdding || blankDraft.isPending;

  return {
    job,
    errors,
    voiceNote,
    photos,
    generation,
    canClear: hasJobInput(job) && !isBusy,
    canSubmit: !isBusy && !errors.text && !errors.transcript,
    submitError,
    dismissSubmitError,
    updateJob: jobActions.updateJob,
    clearJob: () => {
      photos.dismissError();
      voiceNote.deleteRecording();
      jobActions.clearJob();
    },
    generateDraft: () => {
      Keyboard.dismiss();
      dismissSubmitError();
      generation.startGeneration(job);
    },
    startBlankDraft: () => blankDraft.mutate(),
  };
};
