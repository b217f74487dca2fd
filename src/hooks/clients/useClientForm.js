import {
  clientFormSchema,
  createId,
  toClientFormValues,
} from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSnackbar } from '../../context/index.js';
import { useClientActions } from './useClientActions.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';
import { useUnsavedInput } from '../common/useUnsavedInput.js';

/** The form for `client`, or for a new one if it is null. Calls `onSaved(id)` once. */
export const useClientForm = ({ client, onSaved }) => {
  const { showError } = useSnackbar();
  const { saveClient } = useClientActions();
  const { initialInput, saveInput, clearInput } = useUnsavedInput(
    `clientForm:${client?.id ?? 'new'}`,
  );
  // Saving on top of the version that was opened lets sync detect a concurrent
  // edit. A new client's id is fixed here, so a double tap saves one record.
  const [openedClient] = useState(
    () => initialInput?.openedClient ?? client ?? { id: createId() },
  );
  const [isSaved, setIsSaved] = useState(false);
  const openedValues = toClientFormValues(openedClient);
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: initialInput?.values ?? openedValues,
  });
  const values = useWatch({ control });
  const hasUnsavedChanges = !isSaved && !isEqual(values, openedValues);

  useEffect(() => {
    saveInput(hasUnsavedChanges ? { openedClient, values } : null);
  }, [hasUnsavedChanges, openedClient, saveInput, values]);

  useDiscardGuard(hasUnsavedChanges, clearInput);

  // In an effect, so that useDiscardGuard has released the route first.
  const handleSaved = useEffectEvent(() => onSaved(openedClient.id));
  useEffect(() => {
    if (isSaved) {
      handleSaved();
    }
  }, [isSaved]);

  const submitForm = handleSubmit(async fields => {
    try {
      // An untouched form must not overwrite an edit that has since synced.
      if (hasUnsavedChanges) {
        await saveClient({ ...openedClient, ...fields });
      }
      setIsSaved(true);
    } catch (error) {
      showError(error);
    }
  });

  return { control, setFocus, submitForm, isSaving: formState.isSubmitting };
};
