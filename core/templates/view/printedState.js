import { deriveDocumentState } from '../../documents/index.js';

/**
 * Derives the figures that the page and its message show. `amountDue` is what
 * the client is asked to pay now: an invoice's balance or an estimate's deposit.
 */
export function derivePrintedState(document, sourceEstimate = null) {
  const state = deriveDocumentState(
    { activity: [], ...document },
    { sourceEstimate },
  );
  // A document without `activity` carries its `status` as a field.
  const { paid, balance } =
    !document.activity && document.status === 'Received'
      ? { paid: state.total, balance: 0 }
      : state;
  const isInvoice = document.type === 'invoice';
  const isVoid = state.outcome === 'void';

  return {
    ...state,
    paid,
    balance,
    isInvoice,
    isVoid,
    isPaid: isInvoice && !isVoid && paid > 0 && balance === 0,
    amountDue: isInvoice ? balance : state.depositDue,
  };
}
