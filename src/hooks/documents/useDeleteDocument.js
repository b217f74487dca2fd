import { describeDeletion } from '@chalkbill/core';
import { useCallback } from 'react';

import { useDialog, useSnackbar } from '../../context/index.js';
import { useDamagedRecord } from '../sync/useDamagedRecord.js';
import { useDocumentActions } from './useDocumentActions.js';
import { useFormatters } from '../common/useFormatters.js';

const VOID_OPTION = {
  label: 'Void instead',
  value: 'void',
  variant: 'secondary',
};
const DELETE_OPTION = { label: 'Delete', value: 'delete', variant: 'danger' };

/** `deleteDocument(id)` asks first, shows its own errors, and resolves to whether it deleted. */
export const useDeleteDocument = () => {
  const actions = useDocumentActions();
  const { locale } = useFormatters();
  const { removeDamagedRecord } = useDamagedRecord();
  const { choose } = useDialog();
  const { showSnackbar, showError } = useSnackbar();

  const deleteDocument = useCallback(
    async id => {
      try {
        const { document, sourceEstimate } = await actions.readDocument(id);
        const { message, canVoid } = describeDeletion(document, {
          sourceEstimate,
          locale,
        });
        const choice = await choose({
          title: `Delete ${document.number}?`,
          message,
          tone: 'danger',
          icon: 'trash-outline',
          options: canVoid ? [VOID_OPTION, DELETE_OPTION] : [DELETE_OPTION],
        });
        if (choice === 'void') {
          await actions.voidInvoice(id);
          showSnackbar({ message: `${document.number} voided` });
        } else if (choice === 'delete') {
          await actions.deleteDocument(id);
          showSnackbar({ message: `${document.number} deleted` });
        }
        return choice === 'delete';
      } catch (error) {
        if (error.code === 'unreadable-record') {
          return removeDamagedRecord('documents', id);
        }
        showError(error);
        return false;
      }
    },
    [actions, choose, locale, removeDamagedRecord, showError, showSnackbar],
  );

  return deleteDocument;
};
