import {
  LIMITS,
  MAX_PHOTO_BASE64_LENGTH,
  buildDraftPrompt,
  createDraftingContext,
  generateRequestSchema,
  groundDraft,
} from '@chalkbill/core';

import { runWithAllowance } from './lib/allowance.js';

// The text, the transcript and the price-book entries, in any script.
const MAX_TEXT_BYTES = 200000;

const draftDocument = async (draftingModel, request) => {
  const context = createDraftingContext(request);
  const reply = await draftingModel.completePrompt(buildDraftPrompt(context));
  return groundDraft(reply.content, context);
};

export const generateDocument = {
  schema: generateRequestSchema,
  maxRequestBytes:
    LIMITS.jobPhotoCount * MAX_PHOTO_BASE64_LENGTH + MAX_TEXT_BYTES,
  // Each request may hold three photos in memory.
  options: { timeoutSeconds: 120, memory: '1GiB', concurrency: 16 },
  handler: ({ data, uid, services }) =>
    runWithAllowance(
      services,
      {
        uid,
        counter: 'aiGenerations',
        operation: 'generateDocument',
        requestId: data.requestId,
        isChargeable: draft => draft.lines.length > 0,
      },
      () => draftDocument(services.draftingModel, data),
    ),
};
