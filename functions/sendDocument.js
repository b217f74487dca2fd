import {
  createSentEntry,
  getBase64Length,
  getPrintedVersion,
  getTemplate,
  isDraft,
  isPro,
  LIMITS,
  listSendProblems,
  markReminded,
  parseRecord,
  sendDocumentRequestSchema,
  UserFacingError,
} from '@chalkbill/core';

import { runWithAllowance, UnknownOutcomeError } from './lib/allowance.js';
import {
  buildMessage,
  deliverCopy,
  deliverMessage,
} from './lib/documentEmail.js';
import { hashKey } from './lib/hash.js';
import { readAccount } from './lib/usage.js';
import { appendActivity, readRecord } from './sync/index.js';

const MAX_MESSAGE_BYTES = 100000;
const SERVER_DEVICE_ID = 'server';

const checkTemplateAccess = async ({ data, uid, services }) => {
  if (!getTemplate(data.templateId).premium) {
    return;
  }
  const { entitlement } = await readAccount(services, uid);
  if (!isPro(entitlement, services.now())) {
    throw new UserFacingError(
      'pro-required',
      'This template comes with Pro. Upgrade, or choose a basic template.',
    );
  }
};

const readSendableDocument = async ({ data, uid, services }) => {
  const document = await readRecord(
    services,
    uid,
    'documents',
    data.documentId,
  );
  if (!document) {
    throw new UserFacingError(
      'not-found',
      "We couldn't find this document in your account. Sync and try again.",
    );
  }
  const [problem] = listSendProblems(document);
  if (problem) {
    throw new UserFacingError('invalid-argument', problem.message);
  }
  if (data.purpose === 'reminder' && isDraft(document)) {
    throw new UserFacingError(
      'invalid-argument',
      'Send this document before sending a reminder.',
    );
  }

  const storedVersion = getPrintedVersion(document);
  const hasChanged = ['number', 'total', 'contentHash'].some(
    field => (data[field] ?? storedVersion[field]) !== storedVersion[field],
  );
  if (hasChanged) {
    throw new UserFacingError(
      'document-changed',
      'This document just changed on another phone. Check it and send again.',
    );
  }
  return document;
};

const createActivityEntry = (document, purpose, now) => {
  const stamp = { now, deviceId: SERVER_DEVICE_ID };
  const channel = 'email';
  switch (purpose) {
    case 'document':
      return createSentEntry(document, { channel, ...stamp });
    case 'reminder':
      return markReminded(document, { channel }, stamp).activity.at(-1);
    default:
      return null;
  }
};

const emailDocument = async context => {
  const { data, services } = context;
  await checkTemplateAccess(context);
  const document = await readSendableDocument(context);
  const message = buildMessage(context, document);
  const now = services.now();
  const activity = createActivityEntry(document, data.purpose, now);
  if (activity) {
    // Throws before any email leaves if the document has no room for the entry.
    parseRecord('documents', {
      ...document,
      activity: [...document.activity, activity],
    });
  }

  await deliverMessage(services, message);
  const isCopySent = data.copyToSelf
    ? await deliverCopy(context, message)
    : false;
  return { sentAt: now, activity, isCopySent };
};

const emailDocumentOnce = async context => {
  const { data, uid, services } = context;
  // A requestId reused for another document or recipient is a different send:
  // replaying the first result would report an email that never left.
  const sendId = hashKey(
    data.requestId,
    data.documentId,
    data.purpose,
    data.to,
  );
  try {
    return await runWithAllowance(
      services,
      {
        uid,
        counter: 'exports',
        operation: 'sendDocument',
        requestId: sendId,
        isRepeatable: false,
      },
      () => emailDocument(context),
    );
  } catch (error) {
    if (!(error instanceof UnknownOutcomeError)) {
      throw error;
    }
    throw new UserFacingError(
      'send-unknown',
      "The mail server didn't answer, so this email may have been sent. Check with your client before sending it again.",
      { cause: error },
    );
  }
};

export const sendDocument = {
  schema: sendDocumentRequestSchema,
  maxRequestBytes: getBase64Length(LIMITS.pdfBytes) + MAX_MESSAGE_BYTES,
  options: { timeoutSeconds: 120, memory: '1GiB', concurrency: 16 },
  handler: async context => {
    const { data, uid, services } = context;
    const result = await emailDocumentOnce(context);
    // Idempotent, so a retry repairs a crash between the send and this write.
    if (result.activity) {
      await appendActivity(services, uid, data.documentId, result.activity);
    }
    return result;
  },
};
