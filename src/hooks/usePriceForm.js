import { createPriceFormSchema, derivePriceId } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDialog, useSnackbar } from '../context/index.js';
import { useDamagedRecord } from './useDamagedRecord.js';
import { useFormatters } from './useFormatters.js';
import { usePriceActions } from './usePriceActions.js';
import { useProfile } from './useProfile.js';

// The schema depends on the currency, which is itself a value of the form.
const resolveValues = (values, context, options) =>
  zodResolver(createPriceFormSchema({ currency: values.currency, ...context }))(
    values,
    context,
    options,
  );

/** The form that adds, edits and forgets one entry of the price book. */
export const usePriceForm = () => {
  const { locale, formatAmount, formatAmountInput } = useFormatters();
  const { currency: defaultCurrency } = useProfile();
  const { savePrice, deletePrice, listPrices } = usePriceActions();
  const { confirm } = useDialog();
  const { showSnackbar, showError } = useSnackbar();
  const { removeDamagedRecord } = useDamagedRecord();
  const [isOpen, setIsOpen] = useState(false);
  const [price, setPrice] = useState(null);
  const form = useForm({ resolver: resolveValues, context: { locale } });
  const { isDirty, isSubmitting } = form.formState;

  /** Two entries with one description, unit and currency are one record. */
  const confirmReplacement = async fields => {
    const id = derivePriceId(fields);
    const existing = (await listPrices()).find(entry => entry.id === id);
    if (!existing || id === price?.id) {
      return true;
    }
    const amount = formatAmount(existing.unitPrice, existing.currency);
    return confirm({
      title: 'Replace your price?',
      message: `${existing.description} is already in your price book at ${amount}.`,
      confirmLabel: 'Replace',
      tone: 'warning',
    });
  };

  const storePrice = async parsedFields => {
    const currency = form.getValues('currency');
    const fields = { ...price, ...parsedFields, currency };
    if (await confirmReplacement(fields)) {
      await savePrice(fields);
      setIsOpen(false);
    }
  };

  const forgetPrice = async () => {
    await deletePrice(price.id);
    setIsOpen(false);
    showSnackbar({
      message: 'Price forgotten',
      action: {
        label: 'Undo',
        onPress: () => savePrice(price).catch(showError),
      },
    });
  };

  const handleWriteError = async error => {
    if (error.code !== 'unreadable-record' || price === null) {
      showError(error);
    } else if (await removeDamagedRecord('prices', price.id)) {
      setIsOpen(false);
    }
  };

  const confirmDiscard = () =>
    confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      tone: 'warning',
    });

  return {
    control: form.control,
    price,
    isOpen,
    isSubmitting,

    /** A null `selectedPrice` opens a blank form. */
    openForm: selectedPrice => {
      const currency = selectedPrice?.currency ?? defaultCurrency;
      form.reset({
        description: selectedPrice?.description ?? '',
        unit: selectedPrice?.unit ?? '',
        unitPrice: selectedPrice
          ? formatAmountInput(selectedPrice.unitPrice, currency)
          : '',
        currency,
      });
      setPrice(selectedPrice);
      setIsOpen(true);
    },

    closeForm: async () => {
      if (!isDirty || (await confirmDiscard())) {
        setIsOpen(false);
      }
    },

    submitForm: () => form.handleSubmit(storePrice)().catch(handleWriteError),

    forgetPrice: () => forgetPrice().catch(handleWriteError),
  };
};
