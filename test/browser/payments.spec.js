import { openClientDocument } from '../support/documentPage.js';
import { expect, test } from '../support/fixtures.js';
import { readAttachment, readPdfText, waitForEmail } from '../support/index.js';
import { decodeQrCode } from '../support/pdfFixtures.js';
import {
  getDashboardTotal,
  getDocumentRow,
  openTab,
} from '../support/tabsPage.js';

const PAYMENT_LINK = 'https://pay.example.com/brightside';
const DAY_MS = 24 * 60 * 60 * 1000;
const SENT = { steps: [{ action: 'send' }] };
const PART_PAID = {
  steps: [{ action: 'send' }, { action: 'pay', amount: 20000 }],
};

const receivePdf = async (address, subject) => {
  const email = await waitForEmail(address, { subject });
  const { content } = await readAttachment(email);
  return {
    email,
    base64: content.toString('base64'),
    text: await readPdfText(content),
  };
};

const expectDashboardTotals = async (page, { received, outstanding }) => {
  await expect(getDashboardTotal(page, 'Received')).toContainText(received);
  await expect(getDashboardTotal(page, 'Outstanding')).toContainText(
    outstanding,
  );
};

test('a job runs from deposit through part payment and reminder to settlement', async ({
  phone,
  page,
}) => {
  const screen = await openClientDocument(
    phone,
    {
      ...SENT,
      type: 'estimate',
      deposit: { pct: 30 },
      lines: [{ description: 'Repaint house', quantity: 1, unitPrice: 400000 }],
    },
    { profile: { paymentLink: PAYMENT_LINK, defaultDueDays: 14 } },
  );

  await test.step('take the deposit and convert', async () => {
    await screen.tapButton('Record deposit');
    await expect(screen.getField('Amount')).toHaveValue('1200.00');
    await screen.tapButton('Save deposit');
    await screen.tapButton('Convert to invoice');
  });

  await test.step('send the invoice and take 800.00', async () => {
    await screen.tapButton('Send');
    await screen.sendEmail();
    await screen.tapButton('Record payment');
    await screen.saveAmount('800');
    await expect(screen.status).toContainText('$2,000.00 of $4,000.00 paid');
    await screen.tapButton('Back');
    await expect(screen.status).toContainText('Converted');
    await screen.tapButton('Back');
    await expectDashboardTotals(page, {
      received: '$2,000.00',
      outstanding: '$2,000.00',
    });
  });

  await test.step('remind the client once it is overdue', async () => {
    await page.clock.setSystemTime(Date.now() + 20 * DAY_MS);
    await phone.restart();
    await getDocumentRow(page, 'INV-0001').click();
    await expect(screen.status).toContainText('Overdue');
    await screen.tapButton('Send reminder');
    await screen.sendEmail();
    await expect(screen.activity).toContainText('Reminder emailed');

    const pdf = await receivePdf(screen.clientAddress, /^Reminder/);
    expect(pdf.email.text).toContain('the balance due is $2,000.00');
    expect(pdf.text).toMatch(/Paid[^$]*\$2,000\.00/i);
    expect(pdf.text).toMatch(/Balance due\s*\$2,000\.00/i);
    expect(await decodeQrCode(pdf)).toBe(PAYMENT_LINK);
  });

  await test.step('settle it', async () => {
    await screen.tapButton('Mark received');
    await expect(screen.status).toContainText('Paid in full');
    await screen.tapButton('Back');
    await expectDashboardTotals(page, {
      received: '$4,000.00',
      outstanding: '$0.00',
    });
  });
});

test('a double tap on Mark accepted does not also convert', async ({
  phone,
}) => {
  const screen = await openClientDocument(phone, { ...SENT, type: 'estimate' });

  await screen.getButton('Mark accepted').dblclick();

  await expect(screen.getButton('Convert to invoice')).toBeEnabled();
  await expect(screen.status).toContainText('Accepted');
});

test('Undo returns a received invoice to its balance', async ({ phone }) => {
  const screen = await openClientDocument(phone, PART_PAID);
  await screen.tapButton('Mark received');

  await screen.tapButton('Undo');

  await expect(screen.status).toContainText('Balance due$300.00');
});

test('a paid invoice goes out as a receipt', async ({ phone }) => {
  const screen = await openClientDocument(phone, {
    steps: [{ action: 'receive' }],
  });

  await screen.tapButton('Send receipt');
  await screen.sendEmail();

  const pdf = await receivePdf(screen.clientAddress, /^Receipt/);
  expect(pdf.text).toMatch(/receipt/i);
});

test('an overpayment asks first, and a refund of the excess clears it', async ({
  phone,
  page,
}) => {
  const screen = await openClientDocument(phone, SENT);
  await screen.tapButton('Record payment');
  await screen.saveAmount('550');
  await expect(page.getByText('overpaid by $50.00')).toBeVisible();
  await screen.tapButton('Record anyway');
  await expect(screen.status).toContainText('Overpaid');

  await screen.tapButton('Record refund');
  await screen.tapButton('Save refund');

  await expect(screen.status).toContainText('Paid in full');
});

test('a payment is corrected from its activity row', async ({ phone }) => {
  const screen = await openClientDocument(phone, PART_PAID);

  await screen.tapButton(/^Payment received/);
  await screen.saveAmount('120');

  await expect(screen.status).toContainText('Balance due$380.00');
});

test('deleting a paid invoice says what leaves the books and offers Void', async ({
  phone,
  page,
}) => {
  const screen = await openClientDocument(phone, PART_PAID);

  await screen.runMenuAction('Delete');
  await expect(
    page.getByText('$200.00 will be removed from Received'),
  ).toBeVisible();
  await screen.tapButton('Void instead');

  await expect(screen.status).toContainText('Void');
});

test('a reminder shows new payment details once the invoice is updated', async ({
  phone,
  page,
}) => {
  const screen = await openClientDocument(phone, SENT, {
    profile: { paymentInstructions: 'Account 11111111' },
  });
  await screen.tapButton('Back');
  await openTab(page, 'Settings');
  await screen.tapButton(/Getting paid/);
  await screen.getField('Payment instructions').fill('Account 22222222');
  await screen.tapButton('Save');
  await openTab(page, 'Dashboard');
  await getDocumentRow(page, 'INV-0001').click();

  await screen.tapButton('Use latest details');
  await screen.tapButton('Update');
  await expect(page.getByText('Use latest details')).toHaveCount(0);
  await screen.tapButton('Send reminder');
  await screen.sendEmail();

  const pdf = await receivePdf(screen.clientAddress, /^Reminder/);
  expect(pdf.text).toContain('Account 22222222');
});
