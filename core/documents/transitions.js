// Each transition returns the next document, or the same object when it is a repeat.
import { stampRecord } from '../sync/stampRecord.js';
import { assertActionAvailable, assertComplete } from './actions.js';
import {
  createEntry,
  createSentEntry,
  listActiveEntries,
  withdrawEntries,
} from './activity.js';
import {
  appendEntry,
  applyLiveSnapshots,
  replaceSnapshots,
} from './snapshots.js';
import { deriveDocumentState } from './state.js';

/** Pass `printedVersion` if the document may have changed since it was printed. */
export const markSent = (document, { channel, printedVersion }, context) => {
  assertComplete(document);
  const { lastSent, changedSinceSent } = deriveDocumentState(document, context);
  if (channel === 'manual' && lastSent && !changedSinceSent) {
    return document;
  }
  const { now, deviceId } = context;
  const entry = createSentEntry(applyLiveSnapshots(document, context), {
    channel,
    printedVersion,
    now,
    deviceId,
  });
  return appendEntry(document, entry, context);
};

/** Records a reminder that has already gone out, so no state can refuse it. */
export const markReminded = (document, { channel }, context) =>
  appendEntry(
    document,
    createEntry(document, { kind: 'reminded', channel }, context),
    context,
  );

/** Replaces the frozen snapshots with the current profile and client. */
export const updateSnapshots = (document, context) => {
  const updated = replaceSnapshots(document, context);
  if (updated === document) {
    return document;
  }
  assertActionAvailable(document, 'updateSnapshots', context);
  return stampRecord(updated, document, context);
};

const setOutcome = (document, { action, kind, outcome }, context) => {
  if (deriveDocumentState(document, context).outcome === outcome) {
    return document;
  }
  assertActionAvailable(document, action, context);
  return appendEntry(
    document,
    createEntry(document, { kind }, context),
    context,
  );
};

export const markAccepted = (document, context) =>
  setOutcome(
    document,
    { action: 'markAccepted', kind: 'accepted', outcome: 'accepted' },
    context,
  );

export const markDeclined = (document, context) =>
  setOutcome(
    document,
    { action: 'markDeclined', kind: 'declined', outcome: 'declined' },
    context,
  );

export const voidInvoice = (document, context) =>
  setOutcome(
    document,
    { action: 'void', kind: 'voided', outcome: 'void' },
    context,
  );

export const undoVoid = (document, context) =>
  withdrawEntries(
    document,
    listActiveEntries(document).filter(entry => entry.kind === 'voided'),
    context,
  );
