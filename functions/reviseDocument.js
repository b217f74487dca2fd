import {
  LIMITS,
  buildRevisionPrompt,
  createDraftingContext,
  groundRevision,
  reviseRequestSchema,
} from '@chalkbill/core';

import { runWithAllowance } from './lib/allowance.js';

const draftChanges = async (draftingModel, request) => {
  const context = createDraftingContext(request);
  const reply = await draftingModel.completePrompt(
    buildRevisionPrompt(context),
  );
  return groundRevision(reply.content, context);
};

export const reviseDocument = {
  schema: reviseRequestSchema,
  // A whole document's lines, plus the instruction and the price-book entries.
  maxRequestBytes: 2 * LIMITS.recordBytes,
  options: { timeoutSeconds: 120 },
  handler: ({ data, uid, services }) =>
    runWithAllowance(
      services,
      {
        uid,
        counter: 'aiGenerations',
        operation: 'reviseDocument',
        requestId: data.requestId,
        isChargeable: revision => revision.changes.length > 0,
      },
      () => draftChanges(services.draftingModel, data),
    ),
};
