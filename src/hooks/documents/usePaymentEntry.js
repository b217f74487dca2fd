import { createId } from '@chalkbill/core';
import { useState } from 'react';

import { useFormatters } from '../common/useFormatters.js';
import { useToday } from '../common/useToday.js';

const DEFAULT_METHOD = 'transfer';

const getSuggestedAmount = (kind, { document, state }) => {
  if (kind === 'refund') {
    return state.overpaid > 0 ? state.overpaid : state.paid;
  }
  return document.type === 'estimate' ? state.depositDue : state.balance;
};

/** Selects the payment or refund of `view`, from `useDocument`, that the payment sheet edits. */
export const usePaymentEntry = view => {
  const { document, state } = view;
  const { formatAmountInput } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [entry, setEntry] = useState(null);

  const openEntry = ({ amount, date, method, note, ...identity }) => {
    setEntry({
      ...identity,
      // Each opening mounts a new form, also for the same payment.
      formKey: createId(),
      defaultValues: {
        amount:
          amount === 0
            ? ''
            : formatAmountInput(Math.abs(amount), identity.currency),
        date,
        method: method ?? DEFAULT_METHOD,
        note,
      },
    });
    setIsOpen(true);
  };

  return {
    entry,
    isOpen,

    /** `kind` is 'payment' or 'refund'. The id is fixed here, so a repeated save records once. */
    openNewEntry: kind =>
      openEntry({
        id: createId(),
        isNew: true,
        kind,
        documentId: document.id,
        currency: document.currency,
        amount: getSuggestedAmount(kind, view),
        date: today,
        method: state.payments.at(-1)?.method,
        note: '',
      }),

    openStoredEntry: id =>
      openEntry({
        ...state.payments.find(payment => payment.id === id),
        isNew: false,
      }),

    closeEntry: () => setIsOpen(false),
  };
};
