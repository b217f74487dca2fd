import { listDocumentActions } from '@chalkbill/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { describeDocumentAction } from '../../config/documentActions.js';
import { ROUTES } from '../../config/routes.js';
import { useDialog, useSnackbar } from '../../context/index.js';
import { recordSend } from '../../services/sending/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useClient } from '../clients/useClient.js';
import { useDeleteDocument } from './useDeleteDocument.js';
import { useDocument } from './useDocument.js';
import { useDocumentActions } from './useDocumentActions.js';
import { useExclusiveRunner } from '../common/useExclusiveRunner.js';
import { useOpenDocument } from './useOpenDocument.js';
import { usePaymentEntry } from './usePaymentEntry.js';
import { useProfile } from '../profile/useProfile.js';

const SENDING_ACTIONS = { recordSend };

/** The actions that a document offers now, next step first, and the state of the sheets that they open. */
export const useDocumentCommands = (documentId, { onDeleted } = {}) => {
  const view = useDocument(documentId);
  const { document, state, sourceEstimate } = view;
  const invoiceView = useDocument(state?.convertedInvoiceId ?? null);
  const profile = useProfile();
  const { client } = useClient(document?.clientId ?? null);
  const navigation = useNavigation();
  const documentActions = useDocumentActions();
  const sendingActions = useAccountActions(SENDING_ACTIONS);
  const openDocument = useOpenDocument();
  const deleteDocument = useDeleteDocument();
  const { confirm } = useDialog();
  const { showSnackbar, showError } = useSnackbar();
  const runTask = useExclusiveRunner();
  const paymentEntry = usePaymentEntry(view);
  const [sendSheet, setSendSheet] = useState({
    visible: false,
    purpose: 'document',
  });

  const openSendSheet = purpose => setSendSheet({ visible: true, purpose });

  const changeStatus = async (transition, outcomeText) => {
    await transition(documentId);
    showSnackbar({ message: `${document.number} ${outcomeText}` });
  };

  const openNewDraft = async (createDraft, outcomeText) => {
    const { id, number } = await createDraft(documentId);
    openDocument({ id, status: 'Draft' });
    showSnackbar({ message: `${outcomeText} ${number}` });
  };

  const confirmAndVoid = async () => {
    const isConfirmed = await confirm({
      title: `Void ${document.number}?`,
      message:
        'It keeps its number, and nothing is owed on it any more. Money already taken stays in Received until you refund it.',
      confirmLabel: 'Void invoice',
      tone: 'danger',
      icon: 'ban-outline',
    });
    if (isConfirmed) {
      await changeStatus(documentActions.voidInvoice, 'voided');
    }
  };

  const confirmAndUpdateSnapshots = async () => {
    const isConfirmed = await confirm({
      title: `Update ${document.number}?`,
      message:
        "It will show your business details, how to pay and the client's details as they are now. Its items and total stay the same.",
      confirmLabel: 'Update',
      icon: 'refresh-outline',
    });
    if (isConfirmed) {
      await changeStatus(documentActions.updateSnapshots, 'updated');
    }
  };

  const handlersById = {
    send: () => openSendSheet('document'),
    remind: () => openSendSheet('reminder'),
    sendReceipt: () => openSendSheet('receipt'),
    recordPayment: () => paymentEntry.openNewEntry('payment'),
    recordRefund: () => paymentEntry.openNewEntry('refund'),
    markSent: () =>
      changeStatus(
        id => sendingActions.recordSend(id, { channel: 'manual' }),
        'marked as sent',
      ),
    markAccepted: () =>
      changeStatus(documentActions.markAccepted, 'marked accepted'),
    markDeclined: () =>
      changeStatus(documentActions.markDeclined, 'marked declined'),
    markReceived: () =>
      changeStatus(documentActions.markReceived, 'marked received'),
    undoReceived: () =>
      changeStatus(
        documentActions.undoReceived,
        'is no longer marked received',
      ),
    updateSnapshots: confirmAndUpdateSnapshots,
    void: confirmAndVoid,
    undoVoid: () => changeStatus(documentActions.undoVoid, 'is no longer void'),
    convert: () =>
      openNewDraft(documentActions.convertEstimate, 'Converted to'),
    duplicate: () =>
      openNewDraft(documentActions.duplicateDocument, 'Duplicated as'),
    openInvoice: () =>
      openDocument({
        id: state.convertedInvoiceId,
        status: invoiceView.state?.status,
      }),
    edit: () => navigation.navigate(ROUTES.Editor, { documentId }),
    delete: async () => {
      if (await deleteDocument(documentId)) {
        onDeleted?.();
      }
    },
  };

  const hasInvoice = invoiceView.isLoading || Boolean(invoiceView.document);
  const actionIds = document
    ? listDocumentActions(document, {
        sourceEstimate,
        profile,
        client,
        hasInvoice,
      })
    : [];

  return {
    view,
    invoiceView,
    actions: actionIds.map(id => ({
      ...describeDocumentAction(id, {
        type: document.type,
        isSent: state.lastSent !== null,
      }),
      onPress: () => runTask(handlersById[id]).catch(showError),
    })),
    paymentEntry,
    sendSheet,
    closeSendSheet: () =>
      setSendSheet(current => ({ ...current, visible: false })),
  };
};
