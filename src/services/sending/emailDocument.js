import {
  UserFacingError,
  composeMessage,
  getPrintedVersion,
} from '@chalkbill/core';
import isEqual from 'fast-deep-equal';

import { getOpenAccount, runForAccount } from '../../store/index.js';
import { freezeSnapshots } from '../documents/index.js';
import { createPdf } from '../pdf/index.js';
import { reportBackgroundError, setLocalValue } from '../records/index.js';
import { syncDocument, syncNow } from '../sync/index.js';
import { isDefiniteFailure, startEmailAttempt } from './emailAttempt.js';
import { getEmailAttemptName } from './localNames.js';
import { readPrintRequest } from './printRequest.js';
import { recordSend } from './recordDelivery.js';

/** A sync can bring a new number, total or payment that the reviewed message would contradict. */
const assertUnchanged = (request, defaultMessage) => {
  if (!isEqual(composeMessage(request.document, request), defaultMessage)) {
    const { type, number } = request.document;
    throw new UserFacingError(
      'document-changed',
      `A change from another phone just updated ${type} ${number}, so nothing was sent. Check the message and send it again.`,
    );
  }
};

const recordEmail = (target, entry) => async dispatch => {
  if (target.purpose === 'document') {
    await dispatch(recordSend(target.documentId, { channel: 'email', entry }));
  }
  await dispatch(setLocalValue(getEmailAttemptName(target), null));
};

/**
 * Freezes, syncs, prints and emails a document. `message` is the parsed form, and
 * `defaultMessage` is what `composeMessage` gave for the version that the owner saw.
 * Rejects with code 'send-unknown' whenever the email may have been sent.
 */
export const emailDocument =
  ({ message, defaultMessage, isResend = false, ...printOptions }) =>
  async (dispatch, getState, services) => {
    const { documentId, purpose, templateId } = printOptions;
    const target = { documentId, purpose };
    const { uid } = dispatch(getOpenAccount());
    const dispatchForAccount = thunk => dispatch(runForAccount(uid, thunk));
    const storeAttempt = value =>
      dispatchForAccount(setLocalValue(getEmailAttemptName(target), value));

    await dispatchForAccount(freezeSnapshots(documentId));
    await dispatchForAccount(syncDocument(documentId));
    const request = await dispatchForAccount(readPrintRequest(printOptions));
    assertUnchanged(request, defaultMessage);
    const { number, total, contentHash } = getPrintedVersion(request.document);
    const { base64 } = await createPdf(services, request);

    const fingerprint = JSON.stringify([
      contentHash,
      defaultMessage,
      message.to,
      message.subject,
      message.body,
    ]);
    const { attempt, previousAttempt, isRetry, startedAt } =
      await dispatchForAccount(
        startEmailAttempt(target, { fingerprint, isResend }),
      );

    let reply;
    try {
      reply = await services.api.sendDocument({
        ...message,
        ...target,
        templateId,
        requestId: attempt.requestId,
        pdfBase64: base64,
        number,
        total,
        contentHash,
      });
    } catch (error) {
      if (isDefiniteFailure(error)) {
        await storeAttempt(previousAttempt);
        throw error;
      }
      if (error.code === 'send-unknown') {
        await storeAttempt({ ...attempt, status: 'unknown' });
      }
      throw new UserFacingError(
        'send-unknown',
        'This email may have been sent.',
        { cause: error },
      );
    }

    // The email has left, so a storage failure must not read as a failed send.
    await dispatchForAccount(recordEmail(target, reply.activity)).catch(error =>
      dispatch(reportBackgroundError(error)),
    );
    // Pulls the new usage count and a reminder's entry.
    dispatch(syncNow());
    return {
      isCopySent: reply.isCopySent,
      wasAlreadySent: isRetry && reply.sentAt < startedAt,
    };
  };
