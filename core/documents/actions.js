import { UserFacingError } from '../errors/index.js';
import { listSettlingMarks } from './ledger.js';
import { hasOutdatedSnapshots } from './snapshots.js';
import { deriveDocumentState } from './state.js';

// The first action of each stage is its suggested next step.
const ACTIONS_BY_STAGE = {
  estimate: {
    Draft: ['send', 'markSent', 'edit', 'duplicate', 'delete'],
    Pending: [
      'markAccepted',
      'remind',
      'send',
      'recordPayment',
      'markDeclined',
      'edit',
      'updateSnapshots',
      'duplicate',
      'delete',
    ],
    accepted: [
      'convert',
      'recordPayment',
      'send',
      'recordRefund',
      'markDeclined',
      'edit',
      'updateSnapshots',
      'duplicate',
      'delete',
    ],
    declined: [
      'duplicate',
      'markAccepted',
      'send',
      'recordRefund',
      'edit',
      'delete',
    ],
    converted: ['openInvoice', 'send', 'duplicate', 'delete'],
    invoiceDeleted: ['duplicate', 'send', 'recordRefund', 'delete'],
  },
  invoice: {
    Draft: [
      'send',
      'markReceived',
      'markSent',
      'recordPayment',
      'recordRefund',
      'edit',
      'duplicate',
      'delete',
    ],
    Outstanding: [
      'markReceived',
      'recordPayment',
      'remind',
      'send',
      'recordRefund',
      'edit',
      'updateSnapshots',
      'duplicate',
      'void',
      'delete',
    ],
    Received: [
      'sendReceipt',
      'undoReceived',
      'send',
      'recordPayment',
      'recordRefund',
      'edit',
      'updateSnapshots',
      'duplicate',
      'void',
      'delete',
    ],
    void: ['duplicate', 'recordRefund', 'undoVoid', 'delete'],
  },
};

/**
 * Lists the actions that `document` offers now, the suggested next step first.
 * `hasInvoice` is false for a converted estimate whose invoice was deleted.
 * Without `profile`, the list omits 'updateSnapshots'.
 */
export const listDocumentActions = (
  document,
  { sourceEstimate, profile, client, hasInvoice = true } = {},
) => {
  const { status, outcome, total, paid, balance } = deriveDocumentState(
    document,
    { sourceEstimate },
  );
  const stage =
    outcome === 'converted' && !hasInvoice
      ? 'invoiceDeleted'
      : outcome ?? status;
  const conditionsByAction = {
    recordRefund: paid > 0,
    remind: document.type === 'estimate' || balance > 0,
    undoReceived:
      listSettlingMarks(document, { currency: document.currency, total })
        .length > 0,
    updateSnapshots:
      Boolean(profile) && hasOutdatedSnapshots(document, { profile, client }),
  };
  return ACTIONS_BY_STAGE[document.type][stage].filter(
    action => conditionsByAction[action] ?? true,
  );
};

/** Guards against a stale screen: another phone may have changed the document. */
export const assertActionAvailable = (document, action, context) => {
  if (!listDocumentActions(document, context).includes(action)) {
    throw new UserFacingError(
      'action-unavailable',
      `That can't be done with this ${document.type} as it is now.`,
    );
  }
};

export const listSendProblems = ({ clientSnapshot, lines }) => {
  const problems = [];
  if (clientSnapshot.name.trim() === '') {
    problems.push({ field: 'client', message: 'Add a client first.' });
  }
  if (lines.length === 0) {
    problems.push({ field: 'lines', message: 'Add at least one item first.' });
  }
  return problems;
};

export const assertComplete = document => {
  const [problem] = listSendProblems(document);
  if (problem) {
    throw new UserFacingError('incomplete-document', problem.message);
  }
};
