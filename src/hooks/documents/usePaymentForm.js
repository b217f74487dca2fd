import { createPaymentFormSchema } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDialog, useSnackbar } from '../../context/index.js';
import {
  applyPaymentChange,
  checkPaymentChange,
} from '../../services/payments/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation.js';
import { useExclusiveTask } from '../common/useExclusiveTask.js';
import { useFormatters } from '../common/useFormatters.js';

const ACTIONS = { applyPaymentChange, checkPaymentChange };
const RECORD_OPERATIONS = { payment: 'recordPayment', refund: 'recordRefund' };

const resolveValues = (values, context, options) =>
  zodResolver(createPaymentFormSchema(context))(values, context, options);

/** The form that records, corrects and removes the entry of `usePaymentEntry`. */
export const usePaymentForm = ({ document, state }, { entry, closeEntry }) => {
  const actions = useAccountActions(ACTIONS);
  const { locale, formatAmount } = useFormatters();
  const { confirm } = useDialog();
  const confirmDiscard = useDiscardConfirmation();
  const { showSnackbar } = useSnackbar();
  const { isRunning, runTask } = useExclusiveTask();
  const [error, setError] = useState(null);
  const isNewRefund = entry.isNew && entry.kind === 'refund';
  const form = useForm({
    defaultValues: entry.defaultValues,
    resolver: resolveValues,
    context: {
      locale,
      currency: entry.currency,
      maxAmount: isNewRefund ? state.paid : null,
    },
  });
  const { isDirty } = form.formState;

  const confirmOverpayment = message =>
    confirm({
      title: 'More than the total',
      message,
      confirmLabel: 'Record anyway',
      tone: 'warning',
    });

  const commitChange = async (operation, fields, successMessage) => {
    const change = {
      operation,
      documentId: entry.documentId,
      payment: { id: entry.id, ...fields },
    };
    const warning = await actions.checkPaymentChange(document.id, change, {
      locale,
    });
    if (warning === null || (await confirmOverpayment(warning))) {
      await actions.applyPaymentChange(change);
      closeEntry();
      showSnackbar({ message: successMessage });
    }
  };

  const saveEntry = fields => {
    if (entry.isNew) {
      const amount = formatAmount(fields.amount, entry.currency);
      return commitChange(
        RECORD_OPERATIONS[entry.kind],
        fields,
        `${amount} ${entry.kind} recorded`,
      );
    }
    // The amount of a "Mark received" entry is derived, and it has no method or note.
    const changes = entry.kind === 'settled' ? { date: fields.date } : fields;
    return commitChange('correctPayment', changes, 'Changes saved');
  };

  const confirmAndRemove = async () => {
    const isConfirmed = await confirm({
      title:
        entry.kind === 'refund'
          ? 'Remove this refund?'
          : 'Remove this payment?',
      message: 'It will leave your books as if it had never been recorded.',
      confirmLabel: 'Remove',
      tone: 'danger',
    });
    if (isConfirmed) {
      await commitChange('withdrawPayment', {}, 'Removed from your books');
    }
  };

  return {
    control: form.control,
    error,
    isSaving: isRunning,

    closeForm: async () => {
      if (!isDirty || (await confirmDiscard())) {
        closeEntry();
      }
    },

    submitForm: () => runTask(form.handleSubmit(saveEntry)).catch(setError),

    removeEntry: () => runTask(confirmAndRemove).catch(setError),
  };
};
