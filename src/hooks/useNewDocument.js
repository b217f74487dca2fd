import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { useSnackbar } from '../context/index.js';
import {
  buildJobDraft,
  getJobErrors,
  hasJobInput,
} from '../services/drafting/index.js';
import { useAccountActions } from './useAccountActions.js';
import { useClient } from './useClient.js';
import { useDraftLauncher } from './useDraftLauncher.js';
import { useGeneration } from './useGeneration.js';
import { useJob } from './useJob.js';
import { useJobPhotos } from './useJobPhotos.js';
import { useStoredFileUri } from './useStoredFileUri.js';
import { useVoiceNote } from './useVoiceNote.js';

const ACTIONS = { buildJobDraft };

/** Connects New document's inputs to the job, and the job to the Editor. */
export const useNewDocument = initialFields => {
  const actions = useAccountActions(ACTIONS);
  const { showError } = useSnackbar();
  const { openDraft } = useDraftLauncher();
  const { job: storedJob, ...jobActions } = useJob(initialFields);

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
  });
  const blankDraft = useMutation({
    mutationFn: () => openInEditor({ document: actions.buildJobDraft(job) }),
    onError: error => showError(error),
  });

  const errors = getJobErrors(job);
  const isBusy = voiceNote.isBusy || photos.isAdding || blankDraft.isPending;

  return {
    job,
    client,
    errors,
    voiceNote,
    photos,
    generation,
    canClear: hasJobInput(job) && !isBusy,
    canSubmit: !isBusy && !errors.text && !errors.transcript,
    updateJob: changes => {
      generation.dismissError();
      jobActions.updateJob(changes);
    },
    clearJob: () => {
      generation.dismissError();
      photos.dismissError();
      voiceNote.deleteRecording();
      jobActions.clearJob();
    },
    generateDraft: () => {
      Keyboard.dismiss();
      generation.startGeneration(job);
    },
    startBlankDraft: () => blankDraft.mutate(),
  };
};
