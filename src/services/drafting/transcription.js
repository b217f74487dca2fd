import { UserFacingError, transcribeRequestSchema } from '@chalkbill/core';

import { parseRequest } from './parseRequest.js';

export const createInaudibleError = () =>
  new UserFacingError('inaudible', "Couldn't hear that.");

/** Resolves to a non-empty transcript of an audio file. */
export const transcribeAudio =
  ({ uri, mimeType }) =>
  async (dispatch, getState, { api, files }) => {
    const audio = { mimeType, base64: await files.readBase64(uri) };
    const { transcript } = await api.transcribe(
      parseRequest(transcribeRequestSchema, { audio }),
    );
    if (transcript === '') {
      throw createInaudibleError();
    }
    return transcript;
  };
