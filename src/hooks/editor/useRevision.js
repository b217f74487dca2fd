import { createId } from '@chalkbill/core';
import isEqual from 'fast-deep-equal';
import { useRef } from 'react';

import { getErrorMessage } from '../../config/errorMessages.js';
import {
  buildRevisionRequest,
  requestRevision,
} from '../../services/editor/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useAiConsent } from '../capture/useAiConsent.js';
import { usePaidGate } from '../billing/usePaidGate.js';

const ACTIONS = { buildRevisionRequest, requestRevision };

/** Asks the model for changes to the form's lines. `proposal` is {changes, notices} or null. */
export const useRevision = ({ form, documentType }) => {
  const actions = useAccountActions(ACTIONS);
  const { ensureConsent } = useAiConsent();
  const { ensureAccess, openPaywall } = usePaidGate();
  const unansweredRef = useRef(null);

  // A retry reuses its request id, so a reply that was lost is not charged twice.
  const sendRequest = async request => {
    if (!isEqual(request, unansweredRef.current?.request)) {
      unansweredRef.current = { request, requestId: createId() };
    }
    const { requestId } = unansweredRef.current;
    const proposal = await actions.requestRevision({ ...request, requestId });
    unansweredRef.current = null;
    return proposal;
  };

  const mutation = useExclusiveMutation({
    mutationFn: async instruction => {
      // A retry may already be paid for, so only the server can refuse it.
      const hasAccess =
        unansweredRef.current !== null || (await ensureAccess('generation'));
      if (!hasAccess || !(await ensureConsent())) {
        return null;
      }
      const request = await actions.buildRevisionRequest({
        instruction,
        documentType,
        values: form.getValues(),
      });
      try {
        return await sendRequest(request);
      } catch (error) {
        if (error.code !== 'free-limit') {
          throw error;
        }
        return (await openPaywall('generation')) ? sendRequest(request) : null;
      }
    },
  });

  return {
    proposal: mutation.data ?? null,
    isPending: mutation.isPending,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
    requestChanges: mutation.mutate,
    resetRevision: mutation.reset,
  };
};
