import {
  clientFormSchema,
  createId,
  toClientFormValues,
} from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSnackbar } from '../../context/index.js';
import { useClientActions } from './useClientActions.js';
import { useUnsavedInput } from '../common/useUnsavedInput.js';

/** The client picker's form. Unsaved typing is restored unless `name` starts another client. */
export const useQuickClientForm = ({ name, onCreated }) => {
  const { saveClient } = useClientActions();
  const { showError } = useSnackbar();
  const { initialInput, saveInput, clearInput } =
    useUnsavedInput('quickClient');
  // A fixed id makes a double tap save one client.
  const [id] = useState(createId);
  const { control, formState, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: initialInput?.name.startsWith(name)
      ? initialInput
      : toClientFormValues({ name }),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveInput({ ...values }),
      }),
    [saveInput, subscribe],
  );

  const submitClient = handleSubmit(async fields => {
    try {
      const client = await saveClient({ ...fields, id });
      await clearInput();
      onCreated(client);
    } catch (error) {
      showError(error);
    }
  });

  return { control, isSaving: formState.isSubmitting, submitClient };
};
