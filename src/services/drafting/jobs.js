import { LIMITS } from '@chalkbill/core';

import { getOpenAccount } from '../../store/index.js';
import { buildDraft } from '../documents/index.js';

/** What New document captures. `transcript` is null until `recording` is transcribed. */
export const EMPTY_JOB = Object.freeze({
  type: 'estimate',
  clientId: null,
  text: '',
  recording: null,
  transcript: null,
  photoIds: [],
});

export const listJobMediaIds = ({ recording, photoIds }) =>
  recording ? [recording.audioId, ...photoIds] : photoIds;

export const hasJobInput = job =>
  job.text.trim() !== '' || listJobMediaIds(job).length > 0;

export const toJobInput = ({ text, transcript, recording, photoIds }) => ({
  text: text.trim(),
  transcript: transcript?.trim() ?? '',
  audioId: recording?.audioId ?? null,
  photoIds,
});

const getLengthError = (text, maxLength) =>
  text.length > maxLength
    ? `Keep this to ${maxLength.toLocaleString('en-US')} characters.`
    : null;

/** Returns a message or null for each of the job's text fields. */
export const getJobErrors = job => {
  const { text, transcript } = toJobInput(job);
  return {
    text: getLengthError(text, LIMITS.jobTextLength),
    transcript: getLengthError(transcript, LIMITS.transcriptLength),
  };
};

/** An unsaved Draft that keeps the job as its input. */
export const buildJobDraft = (job, fields) =>
  buildDraft({
    type: job.type,
    clientId: job.clientId,
    jobInput: hasJobInput(job) ? toJobInput(job) : null,
    ...fields,
  });

export const saveJobMedia =
  file =>
  (dispatch, getState, { mediaStore }) =>
    mediaStore.save(file, { ownerId: dispatch(getOpenAccount()).uid });

export const removeJobMedia =
  ids =>
  (dispatch, getState, { mediaStore }) =>
    Promise.all(ids.map(id => mediaStore.remove(id)));
