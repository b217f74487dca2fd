import { buildFileName, UserFacingError } from '@chalkbill/core';

import { MailError } from '../clients/mailer.js';
import { UnknownOutcomeError } from './allowance.js';
import { logFailure } from './logging.js';

export const buildMessage = ({ data, email }, document) => ({
  fromName: document.businessSnapshot.name,
  replyTo: document.businessSnapshot.email || email,
  to: data.to,
  subject: data.subject,
  text: data.body,
  attachments: [
    {
      filename: buildFileName(document, { purpose: data.purpose }),
      contentType: 'application/pdf',
      content: Buffer.from(data.pdfBase64, 'base64'),
    },
  ],
});

const toDeliveryError = (error, recipient) => {
  switch (error.outcome) {
    case 'recipientRefused':
      return new UserFacingError(
        'recipient-refused',
        `The mail server refused ${recipient}. Check the address and try again.`,
      );
    case 'notSent':
      return new UserFacingError(
        'send-failed',
        "The email wasn't sent. Try again in a moment, or share the PDF instead.",
        { cause: error },
      );
    default:
      return new UnknownOutcomeError(error.message, { cause: error });
  }
};

export const deliverMessage = async ({ mailer }, message) => {
  try {
    await mailer.sendMail(message);
  } catch (error) {
    throw error instanceof MailError
      ? toDeliveryError(error, message.to)
      : error;
  }
};

// Not a Bcc, which would reach the owner even when the client's address is refused.
export const deliverCopy = async ({ email, services }, message) => {
  try {
    await services.mailer.sendMail({
      ...message,
      to: email,
      subject: `Copy: ${message.subject}`,
      text: `This is your copy of the email sent to ${message.to}.\n\n${message.text}`,
    });
    return true;
  } catch (error) {
    logFailure(services, 'sendDocument.copy', error);
    return false;
  }
};
