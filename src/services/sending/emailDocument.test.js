import {
  UserFacingError,
  composeMessage,
  createSentEntry,
} from '@chalkbill/core';

import {
  createSharedDocument,
  createTwoPhones,
  syncInOrder,
} from '../../../test/sync/phones.js';
import { saveTestDocument } from '../../../test/support/testStore.js';
import {
  deleteDocument,
  readDocument,
  updateDocument,
} from '../documents/index.js';
import { createPdf } from '../pdf/index.js';
import { emailDocument, selectEmailAttemptStatus } from './index.js';

jest.mock('../pdf/createPdf.js', () => ({ createPdf: jest.fn() }));

const createError = code => new UserFacingError(code, `Failed with ${code}`);

const createSender = (phone, documentId) => {
  const target = { documentId, purpose: 'document' };
  const readView = () => phone.dispatch(readDocument(documentId));
  const sendDocument = jest.fn(async () => {
    const { document } = await readView();
    const now = Date.now();
    const activity = createSentEntry(document, {
      channel: 'email',
      now,
      deviceId: 'server',
    });
    return { sentAt: now, activity, isCopySent: false };
  });
  phone.api.sendDocument = sendDocument;

  const sendEmail = async options => {
    const { document } = await readView();
    const defaultMessage = composeMessage(document, { locale: 'en-US' });
    return phone.dispatch(
      emailDocument({
        ...target,
        templateId: 'classic',
        format: 'letter',
        message: { to: 'ann@example.com', ...defaultMessage },
        defaultMessage,
        ...options,
      }),
    );
  };

  return {
    phone,
    documentId,
    sendDocument,
    sendEmail,
    failEmail: async code => {
      sendDocument.mockRejectedValueOnce(createError(code));
      await expect(sendEmail()).rejects.toThrow(UserFacingError);
    },
    getStatus: async () => (await readView()).state.status,
    getAttemptStatus: () => selectEmailAttemptStatus(phone.getState(), target),
    countRequestIds: () =>
      new Set(sendDocument.mock.calls.map(([{ requestId }]) => requestId)).size,
  };
};

let sender;

beforeEach(async () => {
  createPdf.mockResolvedValue({ base64: 'JVBERi0=' });
  const { phoneA, id } = await createSharedDocument();
  sender = createSender(phoneA, id);
});

test('a sent email moves the status', async () => {
  await sender.sendEmail();

  expect(await sender.getStatus()).toBe('Outstanding');
});

test.each([
  ['recipient-refused', null],
  ['send-failed', null],
  ['timeout', 'unconfirmed'],
  ['internal', 'unconfirmed'],
  ['send-unknown', 'unknown'],
])('%s leaves a Draft with attempt status %s', async (code, expectedStatus) => {
  await sender.failEmail(code);

  expect(await sender.getStatus()).toBe('Draft');
  expect(sender.getAttemptStatus()).toBe(expectedStatus);
});

test('a failed print sends nothing', async () => {
  createPdf.mockRejectedValueOnce(createError('pdf-failed'));

  await expect(sender.sendEmail()).rejects.toMatchObject({
    code: 'pdf-failed',
  });
  expect(sender.sendDocument).not.toHaveBeenCalled();
});

test('a retry after a timeout reuses the requestId', async () => {
  await sender.failEmail('timeout');
  await sender.sendEmail();

  expect(sender.countRequestIds()).toBe(1);
});

test('a refused retry keeps the requestId of the unconfirmed attempt', async () => {
  await sender.failEmail('timeout');
  await sender.failEmail('rate-limited');
  await sender.sendEmail();

  expect(sender.countRequestIds()).toBe(1);
});

test('a replayed result is reported as already sent', async () => {
  await sender.failEmail('timeout');
  sender.sendDocument.mockResolvedValueOnce({ sentAt: 1, activity: null });

  expect(await sender.sendEmail()).toMatchObject({ wasAlreadySent: true });
});

test('a document edited after a timeout takes a new requestId', async () => {
  await sender.failEmail('timeout');
  await sender.phone.dispatch(
    updateDocument(sender.documentId, { notes: 'Two coats' }),
  );
  await sender.sendEmail();

  expect(sender.countRequestIds()).toBe(2);
});

test('an explicit resend after an unknown outcome takes a new requestId', async () => {
  await sender.failEmail('send-unknown');
  await sender.sendEmail({ isResend: true });

  expect(sender.countRequestIds()).toBe(2);
});

test('a second email after a success takes a new requestId', async () => {
  await sender.sendEmail();
  await sender.sendEmail();

  expect(sender.countRequestIds()).toBe(2);
});

test('deleting a document removes its stored attempt', async () => {
  await sender.failEmail('timeout');
  await sender.phone.dispatch(deleteDocument(sender.documentId));

  expect(sender.getAttemptStatus()).toBeNull();
});

test('a message is not sent when the sync renumbers its document', async () => {
  const { phoneA, phoneB } = await createTwoPhones();
  await saveTestDocument(phoneA);
  const { id } = await saveTestDocument(phoneB);
  await syncInOrder(phoneA);
  const senderB = createSender(phoneB, id);

  await expect(senderB.sendEmail()).rejects.toThrow('INV-0008');
  expect(senderB.sendDocument).not.toHaveBeenCalled();
});
