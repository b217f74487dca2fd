import {
  UserFacingError,
  createId,
  generateRequestSchema,
  selectRelevantPrices,
} from '@chalkbill/core';
import isEqual from 'fast-deep-equal';

import {
  selectLocalValue,
  selectLocaleSettings,
  selectProfile,
} from '../../store/index.js';
import { listJobPhotos } from '../editor/index.js';
import { listPrices } from '../prices/index.js';
import { setLocalValue } from '../records/index.js';
import { toJobInput } from './jobs.js';
import { parseRequest } from './parseRequest.js';

// The last request whose draft has not been opened. The server answers a repeated
// request id from its receipt, at no further charge.
const PENDING_REQUEST_NAME = 'pendingGeneration';

/** The values that, when changed, make a request a new one rather than a retry. */
const selectRequestKey = (state, job) => {
  const { trade, currency, taxRatePct } = selectProfile(state);
  const { text, transcript, photoIds } = toJobInput(job);
  return {
    documentType: job.type,
    text,
    transcript,
    photoIds,
    trade,
    currency,
    taxRatePct,
  };
};

/** The id under which `job` was already sent, or null. */
export const selectPendingRequestId = (state, job) => {
  const pendingRequest = selectLocalValue(state, PENDING_REQUEST_NAME);
  return isEqual(pendingRequest?.key, selectRequestKey(state, job))
    ? pendingRequest.requestId
    : null;
};

export const storePendingRequest = (job, requestId) => (dispatch, getState) =>
  dispatch(
    setLocalValue(PENDING_REQUEST_NAME, {
      key: selectRequestKey(getState(), job),
      requestId,
    }),
  );

export const clearPendingRequest = () =>
  setLocalValue(PENDING_REQUEST_NAME, null);

const readPhotos = async ({ files, mediaStore }, photoIds) => {
  const photos = await listJobPhotos(mediaStore, photoIds);
  if (photos.length < photoIds.length) {
    throw new UserFacingError(
      'photo-missing',
      'A photo is no longer on this phone. Remove it and try again.',
    );
  }
  return Promise.all(
    photos.map(async ({ uri, mimeType }) => ({
      mimeType,
      base64: await files.readBase64(uri),
    })),
  );
};

/** Resolves to a valid generateDocument request. It holds nothing of the client. */
export const buildGenerationRequest =
  job => async (dispatch, getState, services) => {
    const state = getState();
    const { photoIds, ...fields } = selectRequestKey(state, job);
    const { text, transcript, trade, currency } = fields;
    const prices = await dispatch(listPrices());
    return parseRequest(generateRequestSchema, {
      ...fields,
      requestId: selectPendingRequestId(state, job) ?? createId(),
      locale: selectLocaleSettings(state).locale,
      photos: await readPhotos(services, photoIds),
      priceBook: selectRelevantPrices(prices, `${text}\n${transcript}`, {
        trade,
        currency,
      }),
    });
  };
