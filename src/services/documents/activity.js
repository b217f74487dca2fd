import * as core from '@chalkbill/core';

import { runDocumentTransaction } from './documentContext.js';

/** Stores the result of a core transition, which stamps what it changes. */
export const applyTransition = (id, transition) =>
  runDocumentTransaction(id, (document, context, transaction) => {
    const next = transition(document, context);
    return next === document
      ? document
      : transaction.saveStampedRecord('documents', next);
  });

const createAction = transition => id => applyTransition(id, transition);

const createActionWithDetails = transition => (id, details) =>
  applyTransition(id, (document, context) =>
    transition(document, details, context),
  );

export const freezeSnapshots = createAction(core.freezeSnapshots);
export const updateSnapshots = createAction(core.updateSnapshots);
export const markAccepted = createAction(core.markAccepted);
export const markDeclined = createAction(core.markDeclined);
export const markReceived = createAction(core.markReceived);
export const undoReceived = createAction(core.undoReceived);
export const voidInvoice = createAction(core.voidInvoice);
export const undoVoid = createAction(core.undoVoid);
export const markReminded = createActionWithDetails(core.markReminded);
export const recordPayment = createActionWithDetails(core.recordPayment);
export const recordRefund = createActionWithDetails(core.recordRefund);
export const correctPayment = createActionWithDetails(core.correctPayment);
export const withdrawPayment = createActionWithDetails(core.withdrawPayment);
