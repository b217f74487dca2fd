import { UserFacingError, transcribeRequestSchema } from '@chalkbill/core';

import { parseRequest } from './parseRequest.js';

export const createInaudibleError = () =>
  new UserFacingError('inaudible', "Couldn't hear that.");

/** Resolves to a non-empty transcript of the MediaStore file `audioId`, or else of `uri`. */
export const transcribeAudio =
  ({ audioId, uri, mimeType }) =>
  async (dispatch, getState, { api, files, mediaStore }) => {
    const audioUri = audioId ? await mediaStore.getUri(audioId) : uri;
    const audio = { mimeType, base64: await files.readBase64(audioUri) };
    const { transcript } = await api.transcribe(
      parseRequest(transcribeRequestSchema, { audio }),
    );
    if (transcript === '') {
      throw createInaudibleError();
    }
    return transcript;
  };
