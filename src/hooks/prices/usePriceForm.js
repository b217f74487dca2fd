import { createPriceFormSchema, derivePriceId } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDialog, useSnackbar } from '../../context/index.js';
import { useDamagedRecord } from '../sync/useDamagedRecord.js';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation.js';
import { useFormatters } from '../common/useFormatters.js';
import { usePriceActions } from './usePriceActions.js';
import { useProfile } from '../profile/useProfile.js';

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
  const { savePrice, deletePrice, listPrices, readPrice } = usePriceActions();
  const { confirm } = useDialog();
  const confirmDiscard = useDiscardConfirmation();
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
    // An untouched form must not overwrite an edit that has since synced.
    if (!isDirty) {
      setIsOpen(false);
      return;
    }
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

  const fillForm = record => {
    const currency = record?.currency ?? defaultCurrency;
    form.reset({
      description: record?.description ?? '',
      unit: record?.unit ?? '',
      unitPrice: record ? formatAmountInput(record.unitPrice, currency) : '',
      currency,
    });
    setPrice(record);
    setIsOpen(true);
  };

  // Unlike a list row, the record has the versionVector that exposes a concurrent edit.
  const openStoredPrice = async id => {
    try {
      fillForm(await readPrice(id));
    } catch (error) {
      if (error.code === 'unreadable-record') {
        await removeDamagedRecord('prices', id);
      } else {
        showError(error);
      }
    }
  };

  return {
    control: form.control,
    price,
    isOpen,
    isSubmitting,

    /** A null `selectedPrice` opens a blank form. */
    openForm: selectedPrice =>
      selectedPrice ? openStoredPrice(selectedPrice.id) : fillForm(null),

    closeForm: async () => {
      if (!isDirty || (await confirmDiscard())) {
        setIsOpen(false);
      }
    },

    submitForm: () => form.handleSubmit(storePrice)().catch(showError),

    forgetPrice: () => forgetPrice().catch(showError),
  };
};
