import { getPaperFormat } from '@chalkbill/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { useDialog, useSnackbar } from '../../context/index.js';
import {
  emailDocument,
  recordShare,
  selectEmailAttemptStatus,
} from '../../services/sending/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useDocumentExport } from './useDocumentExport.js';
import { useEmailForm } from './useEmailForm.js';
import { useExportGate } from './useExportGate.js';
import { useFormatters } from '../common/useFormatters.js';
import { usePaidGate } from '../billing/usePaidGate.js';
import { useProfile } from '../profile/useProfile.js';
import { useRecipient } from './useRecipient.js';

const ACTIONS = { emailDocument, recordShare };
const PAYWALL_REASONS_BY_CODE = {
  'free-limit': 'export',
  'pro-required': 'template',
};

const describeEmailResult = (
  { to, copyToSelf },
  { isCopySent, wasAlreadySent },
) => {
  if (wasAlreadySent) {
    return { message: `Already sent to ${to}, so it wasn't sent twice.` };
  }
  if (copyToSelf && !isCopySent) {
    return {
      message: `Sent to ${to}, but your copy couldn't be sent.`,
      tone: 'warning',
    };
  }
  return { message: `Sent to ${to}` };
};

/** Emails or shares a document. `printOptions` override its template and the default paper. */
export const useSendFlow = ({
  view,
  purpose,
  printOptions,
  runTask,
  onSent,
}) => {
  const { document, sourceEstimate } = view;
  const profile = useProfile();
  const { region } = useFormatters();
  const {
    templateId = document.templateId,
    paperFormat = getPaperFormat(profile, region),
    isMobile = false,
  } = printOptions;
  const target = { documentId: document.id, purpose };

  const actions = useAccountActions(ACTIONS);
  const { authorizeExport, isTemplateLocked } = useExportGate();
  const { exportDocument } = useDocumentExport();
  const { openPaywall } = usePaidGate();
  const { confirm } = useDialog();
  const { showSnackbar } = useSnackbar();
  const { recipientAddress, createSaveAddressAction } = useRecipient(document);
  const emailForm = useEmailForm({
    document,
    sourceEstimate,
    purpose,
    recipientAddress,
    isMobile,
  });
  const { form, defaultMessage } = emailForm;
  const attemptStatus = useSelector(state =>
    selectEmailAttemptStatus(state, target),
  );
  const [error, setError] = useState(null);

  const getFormat = () => (form.getValues('isMobile') ? 'mobile' : paperFormat);

  const finishSending = async notice => {
    await emailForm.clearEdits();
    showSnackbar(notice);
    onSent();
  };

  // The server can know of a limit that this phone has not synced yet.
  const requestEmail = async request => {
    try {
      return await actions.emailDocument(request);
    } catch (requestError) {
      const reason = PAYWALL_REASONS_BY_CODE[requestError.code];
      if (reason && (await openPaywall(reason))) {
        return actions.emailDocument(request);
      }
      throw requestError;
    }
  };

  const sendEmail = async message => {
    Keyboard.dismiss();
    // An unconfirmed attempt may have used the last free send, so the server gates its retry.
    const isRetry =
      attemptStatus === 'unconfirmed' && !isTemplateLocked(templateId);
    const allowedTemplateId = isRetry
      ? templateId
      : await authorizeExport(templateId);
    if (allowedTemplateId === null) {
      return;
    }
    const result = await requestEmail({
      ...target,
      templateId: allowedTemplateId,
      format: getFormat(),
      message,
      defaultMessage,
      isResend: attemptStatus === 'unknown',
    });
    await finishSending({
      ...describeEmailResult(message, result),
      action: createSaveAddressAction(message.to),
    });
  };

  const confirmShared = () =>
    confirm({
      title: 'Did you send it?',
      message: `Your phone doesn't say whether the PDF went to ${document.clientSnapshot.name}.`,
      confirmLabel: 'Yes, I sent it',
      cancelLabel: 'Not yet',
      icon: 'share-outline',
    });

  const sharePdf = async () => {
    const { result, printedVersion } = await exportDocument({
      ...target,
      templateId,
      format: getFormat(),
      fileType: 'pdf',
      message: purpose === 'reminder' ? defaultMessage.body : undefined,
    });
    if (
      result === 'shared' ||
      (result === 'unknown' && (await confirmShared()))
    ) {
      await actions.recordShare(target, printedVersion);
      await finishSending({ message: `${document.number} shared` });
    }
  };

  const handleError = sendError => {
    if (sendError.code === 'recipient-refused') {
      form.setError(
        'to',
        { message: sendError.message },
        { shouldFocus: true },
      );
    } else if (sendError.code !== 'send-unknown') {
      // An unknown outcome is reported through `attemptStatus`, which survives a restart.
      setError(sendError);
    }
  };

  const runSendTask = task => {
    setError(null);
    return runTask(task).catch(handleError);
  };

  return {
    emailForm,
    recipientAddress,
    attemptStatus,
    error,
    sendEmail: () => runSendTask(form.handleSubmit(sendEmail)),
    sharePdf: () => runSendTask(sharePdf),
  };
};
