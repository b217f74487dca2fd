import {
  EMPTY_DRAFT_MESSAGE,
  UserFacingError,
  toDocumentLine,
} from '@chalkbill/core';

import { getOpenAccount, runForAccount } from '../../store/index.js';
import {
  buildGenerationRequest,
  storePendingRequest,
} from './generationRequest.js';
import { buildJobDraft, hasJobInput } from './jobs.js';
import { createInaudibleError, transcribeAudio } from './transcription.js';

const SILENT_RECORDING_NOTICE = {
  code: 'silent-recording',
  message: 'Your voice note was silent, so it was left out.',
};

const isUntranscribed = job =>
  job.recording !== null && job.transcript === null;

const isSilent = job => isUntranscribed(job) && job.recording.isSilent;

const needsTranscription = job => isUntranscribed(job) && !isSilent(job);

/** Throws unless `job` holds something that the model can draft from. */
export const assertUsableJob = job => {
  if (!hasJobInput(job)) {
    throw new UserFacingError('empty-job', 'Describe the job first.');
  }
  if (isSilent(job) && !hasJobInput({ ...job, recording: null })) {
    throw createInaudibleError();
  }
};

/** The stages that generateDraft reports for `job`, in order. */
export const listGenerationStages = job => [
  ...(needsTranscription(job) ? ['transcribing'] : []),
  'preparing',
  'drafting',
];

const requestLines =
  request =>
  async (dispatch, getState, { api }) => {
    const reply = await api.generateDocument(request);
    if (reply.lines.length === 0) {
      throw new UserFacingError('empty-draft', EMPTY_DRAFT_MESSAGE);
    }
    return reply;
  };

/**
 * Resolves to `{document, review}` for the Editor. Once `signal` is aborted it
 * rejects before its next step; a request in flight cannot be recalled.
 */
export const generateDraft =
  (capturedJob, { signal, onStage, onTranscript }) =>
  async dispatch => {
    const { uid } = dispatch(getOpenAccount());
    const runStep = async thunk => {
      const result = await dispatch(runForAccount(uid, thunk));
      if (signal.aborted) {
        throw new Error('generateDraft was aborted through its signal.');
      }
      return result;
    };

    const job = { ...capturedJob };
    if (needsTranscription(job)) {
      onStage('transcribing');
      job.transcript = await runStep(transcribeAudio(job.recording));
      onTranscript(job.transcript);
    }

    onStage('preparing');
    const request = await runStep(buildGenerationRequest(job));
    await runStep(storePendingRequest(job, request.requestId));

    onStage('drafting');
    const { lines, scopeOfWork, notices, assumptions, extras } = await runStep(
      requestLines(request),
    );

    return {
      document: await runStep(
        buildJobDraft(job, {
          lines: lines.map(toDocumentLine),
          notes: scopeOfWork,
          aiGenerated: true,
        }),
      ),
      review: {
        notices: isSilent(job)
          ? [SILENT_RECORDING_NOTICE, ...notices]
          : notices,
        assumptions,
        extras,
      },
    };
  };
