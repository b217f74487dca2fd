import {
  getBase64Length,
  LIMITS,
  transcribeRequestSchema,
  UserFacingError,
} from '@chalkbill/core';

import { logFailure } from './lib/logging.js';

const MAX_METADATA_BYTES = 100000;

export const transcribe = {
  schema: transcribeRequestSchema,
  maxRequestBytes: getBase64Length(LIMITS.audioBytes) + MAX_METADATA_BYTES,
  options: { timeoutSeconds: 90, memory: '1GiB', concurrency: 16 },
  handler: async ({ data, services }) => {
    try {
      return {
        transcript: await services.transcriber.transcribeAudio(data.audio),
      };
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      // The app treats a failed endpoint like silence, and keeps the recording.
      logFailure(services, 'transcribe', error);
      return { transcript: '' };
    }
  },
};
