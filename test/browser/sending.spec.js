import { openClientDocument } from '../support/documentPage.js';
import { expect, test } from '../support/fixtures.js';
import {
  createEmailAddress,
  getAdmin,
  listEmails,
  readAttachment,
  readPdf,
  waitForEmail,
} from '../support/index.js';

const openSendSheet = async (phone, document, business) => {
  const screen = await openClientDocument(phone, document, business);
  await screen.tapButton('Send');
  return screen;
};

test('an edited email survives closing the sheet and arrives as edited', async ({
  phone,
  page,
}) => {
  const screen = await openSendSheet(phone);
  await screen.tapButton(/^Email/);
  await screen.getField('Subject').fill('Your <hallway> & stairs');
  await screen.getField('Message').fill('Hi Ann, here it is.');
  await screen.getOption('Mobile PDF').click();
  await page.getByRole('switch', { name: 'Send me a copy' }).click();
  await screen.tapButton('Close');
  await expect(page.getByLabel('Subject')).toHaveCount(0);

  await screen.tapButton('Send');
  await screen.sendEmail();

  await expect(screen.status).toContainText('Outstanding');
  const email = await waitForEmail(screen.clientAddress);
  expect(email.subject).toBe('Your <hallway> & stairs');
  expect(email.text).toContain('Hi Ann, here it is.');
  const { fileName, content } = await readAttachment(email);
  const pdf = await readPdf(content);
  expect(fileName).toBe('Invoice INV-0001 - Brightside Painting.pdf');
  expect(pdf.text).toContain('$500.00');
  expect(pdf.pages[0].width).toBeLessThan(400);
  await waitForEmail(screen.account.email, { subject: /^Copy: / });
});

test('an address saved after sending receives the reminder', async ({
  phone,
}) => {
  const address = createEmailAddress();
  const screen = await openSendSheet(
    phone,
    {},
    { clients: [{ name: 'Ann Lee' }] },
  );
  await screen.tapButton(/^Email/);
  await screen.getField('To').fill(address);
  await screen.tapButton('Send');
  await screen.tapButton('Save address');

  await screen.tapButton('Send reminder');
  await expect(screen.getButton(/^Email/)).toContainText(address);
  await screen.sendEmail();

  const reminder = await waitForEmail(address, { count: 2 });
  expect(reminder.subject).toMatch(/reminder/i);
});

test('a retry after a lost reply sends no second email', async ({
  phone,
  page,
}) => {
  phone.allowConsoleError(/ERR_FAILED/);
  const screen = await openSendSheet(phone);
  const dropReply = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/sendDocument', dropReply, { times: 1 });
  await screen.sendEmail();
  await expect(page.getByText('may have been sent')).toBeVisible();

  await screen.tapButton('Send');

  await expect(page.getByText(/^Already sent to/)).toBeVisible();
  expect(await listEmails(screen.clientAddress)).toHaveLength(1);
});

test('offline, email is disabled and sharing moves the status', async ({
  phone,
}) => {
  const screen = await openSendSheet(phone);
  await phone.setAirplaneMode(true);
  await expect(screen.getButton(/^Email.*Offline/)).toBeDisabled();

  const [file] = await phone.receiveSharedFiles(() =>
    screen.tapButton(/^Share PDF/),
  );

  expect((await readPdf(file.content)).text).toContain('INV-0001');
  await expect(screen.status).toContainText('Outstanding');
});

test('a cancelled share leaves a Draft and costs no export', async ({
  phone,
  page,
}) => {
  const screen = await openSendSheet(phone);
  await phone.setShareResult('cancelled');

  await screen.tapButton(/^Share PDF/);

  await expect(screen.getButton(/^Share PDF/)).toBeEnabled();
  await expect(page.getByText('3 of 3 free sends')).toBeVisible();
  await screen.tapButton('Close');
  await expect(screen.getButton('Save draft')).toBeVisible();
});

test('an unknown share result moves the status only after a yes', async ({
  phone,
}) => {
  const screen = await openSendSheet(phone);
  await phone.setShareResult('unknown');

  await screen.tapButton(/^Share PDF/);
  await screen.tapButton('Not yet');
  await screen.tapButton(/^Share PDF/);
  await screen.tapButton('Yes, I sent it');

  await expect(screen.activity.getByText('Shared')).toHaveCount(1);
});

test('a failed print shows an error and costs no export', async ({
  phone,
  page,
}) => {
  const screen = await openSendSheet(phone);
  await page.evaluate(() => {
    window.devPhone.services.pdfPrinter.printHtml = () =>
      Promise.reject(new Error('printHtml timed out'));
  });

  await screen.tapButton(/^Share PDF/);

  await expect(page.getByText("Couldn't make the PDF")).toBeVisible();
  await expect(page.getByText('3 of 3 free sends')).toBeVisible();
});

test('a send stopped by the free limit continues after a purchase', async ({
  phone,
  page,
}) => {
  const screen = await openSendSheet(phone);
  await phone.setShareResult('unknown');
  for (let exportCount = 0; exportCount < 3; exportCount += 1) {
    await screen.tapButton(/^Share PDF/);
    await screen.tapButton('Not yet');
  }
  await expect(page.getByText('0 of 3 free sends')).toBeVisible();

  await screen.sendEmail();
  await screen.tapButton(/^(Start free trial|Subscribe)$/);

  await expect(screen.status).toContainText('Outstanding');
  expect(await listEmails(screen.clientAddress)).toHaveLength(1);
});

test('a price changed on a sent document can update the price book', async ({
  phone,
  page,
}) => {
  const item = { description: 'Paint hallway', unit: 'job' };
  const screen = await openSendSheet(
    phone,
    {
      lines: [
        { ...item, quantity: 1, unitPrice: 50000, priceSource: 'stated' },
      ],
    },
    { prices: [{ ...item, unitPrice: 45000 }] },
  );
  await screen.tapButton(/^Share PDF/);
  await expect(page.getByText('Your price book says $450.00')).toBeVisible();

  await screen.tapButton('Update my price');

  await expect(screen.getButton('Update my price')).toHaveCount(0);
  const { uid, records } = screen.account;
  const priceRef = getAdmin().firestore.doc(
    `users/${uid}/prices/${records.prices[0].id}`,
  );
  await expect
    .poll(async () => (await priceRef.get()).get('unitPrice'))
    .toBe(50000);
});

test('a document edited after sending says so until it is sent again', async ({
  phone,
}) => {
  const screen = await openClientDocument(phone, {
    steps: [{ action: 'send' }],
  });
  await screen.runMenuAction('Edit');
  await screen.tapButton('Edit anyway');
  await screen.getField('Notes').fill('Paint is included.');
  await screen.tapButton(/^Save/);
  await expect(phone.page.getByText('Saved as INV-0001')).toBeVisible();
  await screen.tapButton('Back');
  await expect(screen.status).toContainText('Changed since sent');

  await screen.tapButton('Send the new version');
  await screen.tapButton(/^Share PDF/);

  await expect(screen.activity).toContainText('Shared');
  await expect(screen.status).not.toContainText('Changed since sent');
});
