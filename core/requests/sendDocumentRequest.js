import { z } from 'zod';

import {
  amountSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  LIMITS,
} from '../schemas/index.js';
import { createBase64Schema } from './base64.js';

// The base64 of '%PDF', with which every PDF starts.
const PDF_BASE64_PREFIX = 'JVBERi';
const NOT_A_PDF_MESSAGE = "The attachment isn't a PDF.";

const MAX_SUBJECT_LENGTH = 500;

export const emailMessageSchema = z.object({
  to: emailSchema,
  subject: createTextSchema(MAX_SUBJECT_LENGTH)
    .trim()
    .min(1, 'Enter a subject.'),
  body: createTextSchema(LIMITS.notesLength),
  copyToSelf: z.boolean().nullish(),
});

export const sendDocumentRequestSchema = z.strictObject({
  ...emailMessageSchema.shape,
  requestId: idSchema,
  documentId: idSchema,
  purpose: z.enum(['document', 'reminder', 'receipt']),
  templateId: z.string().max(LIMITS.shortTextLength),
  pdfBase64: createBase64Schema({
    maxBytes: LIMITS.pdfBytes,
    tooLargeMessage:
      'This PDF is too large to email. Send the Mobile PDF or remove a photo.',
    invalidMessage: NOT_A_PDF_MESSAGE,
  }).startsWith(PDF_BASE64_PREFIX, NOT_A_PDF_MESSAGE),
  // What the PDF shows, so that the server can detect a concurrent edit.
  number: z.string().max(LIMITS.shortTextLength).nullish(),
  total: amountSchema.nullish(),
  contentHash: idSchema.nullish(),
});
