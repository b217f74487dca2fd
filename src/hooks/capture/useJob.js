import { useRef, useState } from 'react';

import { useSnackbar } from '../../context/index.js';
import {
  EMPTY_JOB,
  hasJobInput,
  listJobMediaIds,
  removeJobMedia,
  saveJobMedia,
} from '../../services/drafting/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useUnsavedInput } from '../common/useUnsavedInput.js';

const ACTIONS = { removeJobMedia, saveJobMedia };

/** The job being captured. It stays on the phone, files included, until a draft takes it. */
export const useJob = ({ type, clientId, onChange }) => {
  const actions = useAccountActions(ACTIONS);
  const { showError } = useSnackbar();
  const { initialInput, saveInput, clearInput } =
    useUnsavedInput('newDocument');
  const [job, setJob] = useState({
    ...EMPTY_JOB,
    ...initialInput,
    ...(type && { type }),
    ...(clientId && { clientId }),
  });
  // A file can finish saving after further typing, or after the screen has closed.
  const latestJobRef = useRef(job);

  const updateJob = changes => {
    const previousJob = latestJobRef.current;
    const nextJob = { ...previousJob, ...changes };
    latestJobRef.current = nextJob;
    setJob(nextJob);
    onChange();
    saveInput(hasJobInput(nextJob) ? nextJob : null);

    const keptIds = listJobMediaIds(nextJob);
    const unusedIds = listJobMediaIds(previousJob).filter(
      id => !keptIds.includes(id),
    );
    if (unusedIds.length > 0) {
      actions.removeJobMedia(unusedIds).catch(showError);
    }
  };

  const addPhoto = async image => {
    const photoId = await actions.saveJobMedia(image);
    updateJob({ photoIds: [...latestJobRef.current.photoIds, photoId] });
  };

  const removePhoto = photoId =>
    updateJob({
      photoIds: latestJobRef.current.photoIds.filter(id => id !== photoId),
    });

  const saveRecording = async ({ uri, ...details }) => ({
    ...details,
    audioId: await actions.saveJobMedia({ uri, mimeType: details.mimeType }),
  });

  const setRecording = async recording =>
    updateJob({
      recording: recording && (await saveRecording(recording)),
      transcript: null,
    });

  return {
    job,
    updateJob,
    addPhoto,
    removePhoto,
    setRecording,
    setTranscript: transcript => updateJob({ transcript }),
    clearJob: () => updateJob({ ...EMPTY_JOB, type: job.type }),
    // Unlike clearJob, this leaves the files: the draft now owns them.
    releaseJob: clearInput,
  };
};
