import { randomUUID } from 'node:crypto';
import { deriveDocumentState } from '@chalkbill/core';
import { openClientDocument } from '../support/documentPage.js';
import { createEditorPage } from '../support/editorPage.js';
import { expect, test } from '../support/fixtures.js';
import {
  callFunction,
  createBusiness,
  getAdmin,
  readPdf,
  waitForEmail,
} from '../support/index.js';
import { openNewDocument } from '../support/newDocumentPage.js';
import { onboardPainter } from '../support/onboardingPage.js';
import {
  describeInvoice,
  getDashboardTotal,
  getDocumentRow,
  pressButton,
} from '../support/tabsPage.js';

const JOB_TEXT = 'repaint 2 bedrooms';

const signInWithDocuments = async (phone, documents) =>
  phone.signIn(
    await createBusiness({ clients: [{ name: 'Ann Lee' }], documents }),
  );

/** Opens a blank estimate in the Editor and types one line. */
const startManualDraft = async (page, { quantity, unitPrice }) => {
  const newDocument = await openNewDocument(page);
  await newDocument.getButton('Start blank').click();
  const editor = createEditorPage(page);
  await editor.getButton('Add item').click();
  await editor.getField('Description').fill('Stain the porch');
  await editor.getField('Quantity').fill(quantity);
  await editor.getField('Unit price').fill(unitPrice);
  return editor;
};

const readServerDocument = async ({ uid }, documentId) => {
  const path = `users/${uid}/documents/${documentId}`;
  return (await getAdmin().firestore.doc(path).get()).data();
};

const generateOnServer = account =>
  callFunction(
    'generateDocument',
    {
      requestId: randomUUID(),
      text: JOB_TEXT,
      trade: 'painting',
      currency: 'USD',
      taxRatePct: 0,
    },
    account,
  );

test('1. New account', async ({ page }) => {
  await onboardPainter(page);

  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(getDashboardTotal(page, 'Received')).toContainText('$0.00');
  await expect(getDashboardTotal(page, 'Outstanding')).toContainText('$0.00');
});

test('2. AI estimate from text', async ({ phone, page, account }) => {
  await phone.signIn(account);
  const newDocument = await openNewDocument(page);
  await newDocument.description.fill(JOB_TEXT);

  await newDocument.getButton('Generate').click();
  await newDocument.giveConsent();

  await expect(createEditorPage(page).lineRows.first()).toContainText(
    /× \$[1-9]/,
  );
  await expect(page.getByText(/^Draft · /)).toBeVisible();
});

test('3. Totals', async ({ phone, page, account }) => {
  await phone.signIn(account);
  const editor = await startManualDraft(page, {
    quantity: '2',
    unitPrice: '150.00',
  });

  await editor.getField('Tax rate').fill('10');
  await editor.getField('Discount').fill('20');

  await expect(editor.getGroup('Subtotal')).toContainText('$300.00');
  await expect(editor.getGroup(/tax 10%/i)).toContainText('$28.00');
  await expect(editor.total).toContainText('$308.00');
});

test('4. Validation', async ({ phone, page, account }) => {
  await phone.signIn(account);
  const editor = await startManualDraft(page, {
    quantity: '0',
    unitPrice: '150.00',
  });

  await editor.getButton('Save draft').click();

  await expect(editor.getGroup('Item 1').getByRole('alert')).toHaveText(
    'Quantity must be greater than 0.',
  );
  await editor.getButton('Back').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('5. Sending an estimate', async ({ phone }) => {
  const screen = await openClientDocument(phone, { type: 'estimate' });
  const [draft] = screen.account.records.documents;

  await screen.tapButton('Send');
  await screen.sendEmail();

  await expect(screen.status).toContainText('Pending');
  await waitForEmail(screen.clientAddress, { subject: /EST-0001/ });
  const estimate = await readServerDocument(screen.account, draft.id);
  expect(deriveDocumentState(estimate)).toMatchObject({
    status: 'Pending',
    sentAt: expect.any(Number),
  });
});

test('6. Conversion', async ({ phone, page }) => {
  const screen = await openClientDocument(phone, {
    type: 'estimate',
    lines: [
      { description: 'Walls', quantity: 2, unitPrice: 15000 },
      { description: 'Primer', quantity: 1, unitPrice: 4000 },
    ],
    steps: [{ action: 'send' }],
  });

  await screen.tapButton('Mark accepted');
  await screen.tapButton('Convert to invoice');

  const editor = createEditorPage(page);
  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
  await expect(page.getByText('Draft · $340.00')).toBeVisible();
  await expect(editor.getGroup('Client')).toContainText('Ann Lee');
  await expect(editor.lineRows).toHaveText([
    /Walls.*2 × \$150\.00/,
    /Primer.*1 × \$40\.00/,
  ]);

  await screen.tapButton('Back');
  await expect(screen.getButton('Open invoice')).toBeVisible();
  await expect(screen.getButton('Convert to invoice')).toHaveCount(0);
  await screen.tapButton('More actions');
  await expect(screen.getButton('Duplicate')).toBeVisible();
  await expect(screen.getButton('Convert to invoice')).toHaveCount(0);
});

test('7. Recording payment', async ({ phone, page }) => {
  await signInWithDocuments(phone, [
    describeInvoice(50000, ['send']),
    describeInvoice(12000, ['send']),
    describeInvoice(3000, ['send', 'receive']),
  ]);
  const received = getDashboardTotal(page, 'Received');
  const outstanding = getDashboardTotal(page, 'Outstanding');
  await expect(received).toContainText('$30.00');
  await expect(outstanding).toContainText('$620.00');

  await getDocumentRow(page, 'INV-0001').click();
  await pressButton(page, 'Mark received');
  await pressButton(page, 'Back');

  await expect(received).toContainText('$530.00');
  await expect(outstanding).toContainText('$120.00');
});

test('8. Multi-currency dashboard', async ({ phone, page }) => {
  await signInWithDocuments(phone, [
    describeInvoice(30000, ['send'], { currency: 'EUR' }),
    describeInvoice(50000, ['send'], { currency: 'USD' }),
  ]);

  await expect(getDashboardTotal(page, 'Outstanding', 'EUR')).toContainText(
    '€300.00',
  );
  await expect(getDashboardTotal(page, 'Outstanding', 'USD')).toContainText(
    '$500.00',
  );
});

test('9. Free limit', async ({ phone, page, account }) => {
  for (let generationCount = 0; generationCount < 3; generationCount += 1) {
    await generateOnServer(account);
  }
  await phone.signIn(account);
  const newDocument = await openNewDocument(page);
  await newDocument.description.fill(JOB_TEXT);

  await newDocument.getButton('Generate').click();

  await expect(
    page.getByRole('heading', { name: 'Chalkbill Pro' }),
  ).toBeVisible();
});

test('10. Offline drafting', async ({ phone, page, account }) => {
  await phone.signIn(account);
  await phone.setAirplaneMode(true);
  const editor = await startManualDraft(page, {
    quantity: '2',
    unitPrice: '150.00',
  });

  await editor.getButton('Save draft').click();

  await expect(page.getByText('Saved as EST-0001')).toBeVisible();
  await phone.restart();
  await expect(getDocumentRow(page, 'EST-0001')).toContainText('$300.00');
  const newDocument = await openNewDocument(page);
  await newDocument.description.fill(JOB_TEXT);
  await expect(
    page.getByText('Offline', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(newDocument.getButton('Generate')).toBeDisabled();
});

test('11. Export formats', async ({ phone }) => {
  const screen = await openClientDocument(phone);
  const exportPdf = async buttonName => {
    await screen.tapButton('Export');
    const [file] = await phone.receiveSharedFiles(() =>
      screen.tapButton(buttonName),
    );
    return file.content;
  };
  await screen.tapButton('Preview');

  const mobilePdf = await exportPdf(/^Mobile PDF/);
  const printPdf = await exportPdf(/^Print PDF/);

  // In a single column, the client and each part of a line start at one margin.
  const [{ items }] = (await readPdf(mobilePdf)).pages;
  const leftEdges = ['Ann Lee', 'Paint hallway', '1 job'].map(text =>
    Math.round(items.find(item => item.text.startsWith(text)).x),
  );
  expect(new Set(leftEdges).size).toBe(1);
  expect(mobilePdf.length).toBeLessThan(printPdf.length);
});

test('12. Microphone denied', async ({ phone, page, account }) => {
  await phone.setPermission('microphone', 'denied');
  await phone.signIn(account);

  const newDocument = await openNewDocument(page);

  await expect(newDocument.getButton('Open settings')).toBeVisible();
  await expect(newDocument.recordButton).toBeHidden();
});
