import { randomUUID } from 'node:crypto';

import {
  assignNumber,
  createClient,
  createDocument,
  createLine,
  createProfile,
  SYNC_FORMAT_VERSION,
} from '@chalkbill/core';

import { DAY_MS } from '../../../functions/lib/durations.js';
import {
  getEntitlementRef,
  getUsageRef,
  readAccount,
} from '../../../functions/lib/usage.js';
import { readRecord } from '../../../functions/sync/index.js';
import { createEmailAddress, createUser } from '../../support/users.js';

export const TODAY = '2027-03-01';
export const PDF_CONTENT = Buffer.from('%PDF-1.7\n\xff\x00\n%%EOF\n', 'latin1');

export const callSync = (host, user, fields) =>
  host.callFunction(
    'sync',
    { formatVersion: SYNC_FORMAT_VERSION, cursor: 0, ...fields },
    user,
  );

/** A free account with a synced profile, client and Draft invoice of 300.00. */
export const createOwner = async (host, profileFields) => {
  const user = await createUser();
  const stamp = { userId: user.uid, now: Date.now(), deviceId: 'phone' };
  const client = createClient(
    { name: 'Dana Whitfield', email: createEmailAddress() },
    stamp,
  );
  const newProfile = createProfile(
    {
      name: 'Brightside Painting',
      trade: 'painting',
      currency: 'USD',
      ...profileFields,
    },
    { ...stamp, region: 'US' },
  );
  const lines = [
    createLine({ description: 'Paint bedroom', quantity: 2, unitPrice: 15000 }),
  ];
  const { document, profile } = assignNumber(
    createDocument(
      { type: 'invoice', lines },
      { ...stamp, profile: newProfile, client, today: TODAY },
    ),
    newProfile,
  );

  const { refusals } = await callSync(host, user, {
    changes: [
      { collection: 'profile', record: profile },
      { collection: 'clients', record: client },
      { collection: 'documents', record: document },
    ],
  });
  if (refusals.length > 0) {
    throw new Error(`sync refused the fixture: ${JSON.stringify(refusals)}`);
  }
  return { ...user, client, document };
};

export const createSendRequest = (owner, fields) => ({
  requestId: randomUUID(),
  documentId: owner.document.id,
  purpose: 'document',
  templateId: 'classic',
  to: owner.client.email,
  subject: 'Your invoice',
  body: 'Thanks for your business.',
  pdfBase64: PDF_CONTENT.toString('base64'),
  ...fields,
});

export const grantPro = ({ services }, { uid }, durationMs = 7 * DAY_MS) =>
  getEntitlementRef(services.firestore, uid).set({
    pro: true,
    plan: 'weekly',
    expiresAt: services.now() + durationMs,
    inTrial: false,
  });

export const setUsage = ({ services }, { uid }, usage) =>
  getUsageRef(services.firestore, uid).set(usage);

export const readUsage = async ({ services }, { uid }) =>
  (await readAccount(services, uid)).usage;

export const readEntitlement = async (host, user) =>
  (await callSync(host, user)).account.entitlement;

export const readStoredDocument = ({ services }, { uid, document }) =>
  readRecord(services, uid, 'documents', document.id);

/** The one-time code in the newest email to `address`. */
export const readEmailedCode = ({ mail }, address) =>
  mail.listEmails(address).at(-1).text.match(/\d{6}/)[0];
