import { z } from 'zod';

import { LIMITS } from '../schemas/index.js';
import { createBase64Schema } from './base64.js';

const UNREADABLE_MESSAGE = "That recording can't be read. Record it again.";

export const AUDIO_EXTENSIONS = Object.freeze({
  'audio/m4a': 'm4a',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
  'audio/webm': 'webm',
});

// Recorders may append parameters, as in 'audio/webm;codecs=opus'.
const mimeTypeSchema = z
  .string(UNREADABLE_MESSAGE)
  .transform(mimeType => mimeType.split(';', 1)[0])
  .pipe(z.enum(Object.keys(AUDIO_EXTENSIONS), UNREADABLE_MESSAGE));

export const transcribeRequestSchema = z.strictObject({
  audio: z.strictObject({
    mimeType: mimeTypeSchema,
    base64: createBase64Schema({
      maxBytes: LIMITS.audioBytes,
      tooLargeMessage: 'That recording is too large. Record a shorter one.',
      invalidMessage: UNREADABLE_MESSAGE,
    }),
  }),
});
