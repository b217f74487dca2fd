import { composeMessage, emailMessageSchema } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  applyEmailEdits,
  collectEmailEdits,
  getEmailInputKey,
  isMessageStale,
} from '../../services/sending/index.js';
import { useFormatters } from '../common/useFormatters.js';
import { useUnsavedInput } from '../common/useUnsavedInput.js';

/** The Send sheet's form. What the owner changes is kept on the phone until it is sent. */
export const useEmailForm = ({
  document,
  sourceEstimate,
  purpose,
  recipientAddress,
  isMobile,
}) => {
  const { locale } = useFormatters();
  const { initialInput, saveInput, clearInput } = useUnsavedInput(
    getEmailInputKey({ documentId: document.id, purpose }),
  );
  const [edits, setEdits] = useState(initialInput ?? {});
  const defaultMessage = useMemo(
    () => composeMessage(document, { locale, purpose, sourceEstimate }),
    [document, locale, purpose, sourceEstimate],
  );
  const defaults = {
    ...defaultMessage,
    to: recipientAddress,
    copyToSelf: false,
    isMobile,
  };
  const form = useForm({
    resolver: zodResolver(emailMessageSchema),
    defaultValues: applyEmailEdits(defaults, edits),
  });
  const { subscribe } = form;

  const handleValuesChange = useEffectEvent(values => {
    const nextEdits = collectEmailEdits(values, defaults, edits);
    setEdits(nextEdits);
    saveInput(Object.keys(nextEdits).length > 0 ? nextEdits : null);
  });
  const handleDefaultsChange = useEffectEvent(() =>
    form.reset(applyEmailEdits(defaults, edits)),
  );

  useEffect(() => {
    handleDefaultsChange();
  }, [defaults.to, defaults.subject, defaults.body]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => handleValuesChange(values),
      }),
    [subscribe],
  );

  return {
    form,
    defaultMessage,
    isMessageStale: isMessageStale(defaults, edits),
    resetMessage: () => form.reset({ ...form.getValues(), ...defaultMessage }),
    clearEdits: clearInput,
  };
};
