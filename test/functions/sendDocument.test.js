import { deriveDocumentState, LIMITS, templates } from '@chalkbill/core';

import { readAttachment, waitForEmail } from '../support/inbox.js';
import { callFunction } from '../support/stack.js';
import { createEmailAddress } from '../support/users.js';
import {
  FROM_ADDRESS,
  getOutcome,
  startFunctionsHost,
} from './support/functionsHost.js';
import {
  createOwner,
  createSendRequest,
  grantPro,
  PDF_CONTENT,
  readStoredDocument,
  readUsage,
  setUsage,
  TODAY,
} from './support/owners.js';

const PREMIUM_TEMPLATE_ID = templates.find(({ premium }) => premium).id;
const UNSENT_STATE = { status: 'Draft', sentAt: null, exportCount: 0 };

let host;
let owner;

beforeAll(async () => {
  host = await startFunctionsHost();
});

beforeEach(async () => {
  owner = await createOwner(host);
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => host.close());

const sendDocument = fields =>
  host.callFunction('sendDocument', createSendRequest(owner, fields), owner);

const listClientEmails = () => host.mail.listEmails(owner.client.email);

const listActivityKinds = async () =>
  (await readStoredDocument(host, owner)).activity.map(({ kind }) => kind);

const readSendState = async () => {
  const document = await readStoredDocument(host, owner);
  const { status, sentAt } = deriveDocumentState(document, { today: TODAY });
  const usage = await readUsage(host, owner);
  return { status, sentAt, exportCount: usage.exports };
};

describe('the email', () => {
  test('carries the message and the PDF byte for byte', async () => {
    await sendDocument({ subject: 'Façade — 見積', body: 'Gaps <3 mm & more' });

    const [email] = listClientEmails();
    expect(email).toMatchObject({
      subject: 'Façade — 見積',
      text: 'Gaps <3 mm & more',
      html: false,
      attachments: [
        {
          filename: 'Invoice INV-0001 - Brightside Painting.pdf',
          contentType: 'application/pdf',
          content: PDF_CONTENT,
        },
      ],
    });
  });

  test("comes from our address under the business's name", async () => {
    await sendDocument();

    expect(listClientEmails()[0].from.value).toEqual([
      { name: 'Brightside Painting', address: FROM_ADDRESS },
    ]);
  });

  test("has Reply-To the business's address", async () => {
    owner = await createOwner(host, { email: 'office@example.com' });

    await sendDocument();

    expect(listClientEmails()[0].replyTo.value).toMatchObject([
      { address: 'office@example.com' },
    ]);
  });

  test("has Reply-To the account's address if the business has none", async () => {
    await sendDocument();

    expect(listClientEmails()[0].replyTo.value).toMatchObject([
      { address: owner.email },
    ]);
  });

  test('keeps header syntax in the name and subject as text', async () => {
    const text = 'A", <other@example.com>\r\nBcc: other@example.com';
    owner = await createOwner(host, { name: text });

    await sendDocument({ subject: text });

    const [email] = listClientEmails();
    expect(email.recipients).toEqual([owner.client.email]);
    expect(email.from.value).toMatchObject([{ address: FROM_ADDRESS }]);
    expect(email.headers.has('bcc')).toBe(false);
  });

  test('has a file name without the slash of a number', async () => {
    owner = await createOwner(host, { invoicePrefix: '2027/' });

    await sendDocument();

    expect(listClientEmails()[0].attachments[0].filename).toMatch(
      /^Invoice 2027[^/]0001 - Brightside Painting\.pdf$/,
    );
  });

  test('can carry a PDF at the size limit', async () => {
    const pdf = Buffer.concat([PDF_CONTENT], LIMITS.pdfBytes);

    await sendDocument({ pdfBase64: pdf.toString('base64') });

    expect(listClientEmails()[0].attachments[0].size).toBe(LIMITS.pdfBytes);
  });
});

describe('a successful send', () => {
  test('moves the status forward and uses one free send', async () => {
    const { sentAt } = await sendDocument();

    expect(await readSendState()).toEqual({
      status: 'Outstanding',
      sentAt,
      exportCount: 1,
    });
  });

  test('records the number, currency and total that went out', async () => {
    await sendDocument();

    expect((await readStoredDocument(host, owner)).activity).toMatchObject([
      { kind: 'sent', number: 'INV-0001', currency: 'USD', total: 30000 },
    ]);
  });

  test.each([
    ['reminder', ['reminded', 'sent']],
    ['receipt', ['sent']],
  ])('of a %s leaves the activity %j', async (purpose, expected) => {
    await sendDocument();

    await sendDocument({ purpose });

    expect((await listActivityKinds()).sort()).toEqual(expected);
    expect(listClientEmails()).toHaveLength(2);
  });
});

describe('a copy to oneself', () => {
  test("goes to the account's address at no extra charge", async () => {
    await sendDocument({ copyToSelf: true });

    expect(host.mail.listEmails(owner.email)).toMatchObject([
      { attachments: [{ content: PDF_CONTENT }] },
    ]);
    expect(await readSendState()).toMatchObject({ exportCount: 1 });
  });

  test("is not sent when the client's address is refused", async () => {
    host.mail.setFault(owner.client.email, 'refuseRecipient');

    await getOutcome(sendDocument({ copyToSelf: true }));

    expect(host.mail.listEmails(owner.email)).toEqual([]);
  });

  test('does not fail the send when it is refused', async () => {
    host.mail.setFault(owner.email, 'refuseRecipient');

    expect(await sendDocument({ copyToSelf: true })).toMatchObject({
      isCopySent: false,
    });
  });
});

describe('a repeated requestId', () => {
  test('sends, records and charges once', async () => {
    const sendAgain = () => sendDocument({ requestId: 'request' });

    await Promise.all([sendAgain(), sendAgain()]);
    await sendAgain();

    expect(listClientEmails()).toHaveLength(1);
    expect(await listActivityKinds()).toEqual(['sent']);
    expect(await readSendState()).toMatchObject({ exportCount: 1 });
  });

  test('with another recipient is a new send', async () => {
    const to = createEmailAddress();
    await sendDocument({ requestId: 'request' });

    await sendDocument({ requestId: 'request', to });

    expect(host.mail.listEmails(to)).toHaveLength(1);
  });

  test('sends after a failure that delivered nothing', async () => {
    host.mail.setFault(owner.client.email, 'deferRecipient');
    await getOutcome(sendDocument({ requestId: 'request' }));
    host.mail.clearFault(owner.client.email);

    await sendDocument({ requestId: 'request' });

    expect(listClientEmails()).toHaveLength(1);
  });

  test('writes the sent entry that a failure after delivery left out', async () => {
    const { firestore } = host.services;
    const runTransaction = firestore.runTransaction.bind(firestore);
    // In order: the reservation, the charge and the sent entry.
    jest
      .spyOn(firestore, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Simulated outage'));
    await expect(sendDocument({ requestId: 'request' })).rejects.toThrow();

    await sendDocument({ requestId: 'request' });

    expect(await listActivityKinds()).toEqual(['sent']);
    expect(listClientEmails()).toHaveLength(1);
  });

  test('never sends after an unknown outcome', async () => {
    host.mail.setFault(owner.client.email, 'drop');
    await getOutcome(sendDocument({ requestId: 'request' }));
    host.mail.clearFault(owner.client.email);

    const outcome = await getOutcome(sendDocument({ requestId: 'request' }));

    expect(outcome).toBe('send-unknown');
    expect(listClientEmails()).toHaveLength(1);
  });
});

describe('a mail server fault', () => {
  test.each([
    ['refuseRecipient', 'recipient-refused', /Check the address/],
    ['deferRecipient', 'send-failed', /wasn't sent/],
    ['refuseMessage', 'send-failed', /wasn't sent/],
    ['stall', 'send-unknown', /may have been sent/],
    ['drop', 'send-unknown', /may have been sent/],
  ])('%s gives %s and changes nothing', async (fault, code, message) => {
    host.mail.setFault(owner.client.email, fault);

    await expect(sendDocument()).rejects.toMatchObject({
      code,
      message: expect.stringMatching(message),
    });
    expect(await readSendState()).toEqual(UNSENT_STATE);
  });

  test("is logged without the client's address", async () => {
    host.mail.setFault(owner.client.email, 'refuseMessage');

    await getOutcome(sendDocument());

    expect(host.getLogText()).toContain('"status":554');
    expect(host.getLogText()).not.toContain(owner.client.email);
  });
});

describe('a refused request', () => {
  test.each([
    ['pro-required', { templateId: PREMIUM_TEMPLATE_ID }],
    ['not-found', { documentId: 'missing' }],
    ['document-changed', { number: 'INV-0002' }],
    ['document-changed', { total: 29999 }],
    ['document-changed', { contentHash: 'other-content' }],
    ['invalid-argument', { purpose: 'reminder' }],
    ['invalid-argument', { to: 'dana@' }],
    ['invalid-argument', { documentId: '../profile/profile' }],
    ['invalid-argument', { pdfBase64: 'PGh0bWw+PC9odG1sPg==' }],
  ])('gives %s for %j', async (expected, fields) => {
    expect(await getOutcome(sendDocument(fields))).toBe(expected);
    expect(listClientEmails()).toEqual([]);
    expect(await readSendState()).toEqual(UNSENT_STATE);
  });

  test("gives not-found for another account's document", async () => {
    const { document } = await createOwner(host);

    expect(await getOutcome(sendDocument({ documentId: document.id }))).toBe(
      'not-found',
    );
  });

  test('gives resource-exhausted once the free sends are used', async () => {
    await setUsage(host, owner, { exports: 3 });

    await expect(sendDocument()).rejects.toMatchObject({
      status: 'RESOURCE_EXHAUSTED',
      code: 'free-limit',
    });
  });
});

test('Pro sends a premium template without counting it', async () => {
  await grantPro(host, owner);

  await sendDocument({ templateId: PREMIUM_TEMPLATE_ID });

  expect(await readSendState()).toMatchObject({
    status: 'Outstanding',
    exportCount: 0,
  });
});

test('the Functions emulator delivers the PDF to the development inbox', async () => {
  await callFunction('sendDocument', createSendRequest(owner), owner);

  const attachment = await readAttachment(
    await waitForEmail(owner.client.email),
  );
  expect(attachment.content).toEqual(PDF_CONTENT);
});
