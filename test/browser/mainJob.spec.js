import { createDocumentPage } from '../support/documentPage.js';
import { createEditorPage } from '../support/editorPage.js';
import { expect, test } from '../support/fixtures.js';
import {
  createBusiness,
  createEmailAddress,
  readAttachment,
  readPdfText,
  waitForEmail,
} from '../support/index.js';
import { openNewDocument } from '../support/newDocumentPage.js';
import { BUSINESS_NAME, onboardPainter } from '../support/onboardingPage.js';
import { getDashboardTotal, getDocumentRow } from '../support/tabsPage.js';

const JOB_TEXT = 'repaint 2 bedrooms';

const receivePdfText = async (address, subject) => {
  const email = await waitForEmail(address, { subject });
  const { content } = await readAttachment(email);
  return readPdfText(content);
};

/** Returns a live list with the text of every control tapped from now on, except text fields. */
const recordTaps = async page => {
  const taps = [];
  await page.exposeFunction('recordTap', name => taps.push(name));
  await page.evaluate(() =>
    document.addEventListener(
      'pointerdown',
      ({ target }) => {
        if (!target.matches('input, textarea')) {
          const control = target.closest('button, [role]');
          window.recordTap(control.ariaLabel ?? control.innerText);
        }
      },
      { capture: true },
    ),
  );
  return taps;
};

test('a new painter describes a job, sends the estimate and gets paid', async ({
  page,
}) => {
  const clientAddress = createEmailAddress();
  const editor = createEditorPage(page);
  const detail = createDocumentPage(page);

  await test.step('sign up and onboard', () => onboardPainter(page));

  await test.step('generate priced lines for a new client', async () => {
    const newDocument = await openNewDocument(page);
    await newDocument.getButton('Add a client').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Ann Lee');
    await page.getByRole('textbox', { name: 'Email' }).fill(clientAddress);
    await newDocument.getButton('Add client').click();
    await newDocument.description.fill(JOB_TEXT);
    await newDocument.getButton('Generate').click();
    await newDocument.giveConsent();

    await expect(editor.lineRows).toHaveText([/2 rooms × \$[1-9]/]);
  });

  await test.step('edit the price', async () => {
    await editor.lineRows.click();
    await editor.getField('Unit price').fill('412.50');

    await expect(editor.total).toContainText('$825.00');
  });

  await test.step('email the estimate', async () => {
    await editor.getButton('Send').click();
    await detail.sendEmail();

    await expect(detail.status).toContainText('Pending');
    const pdfText = await receivePdfText(clientAddress, /EST-0001/);
    expect(pdfText).toContain(BUSINESS_NAME);
    expect(pdfText).toContain('Ann Lee');
    expect(pdfText).toMatch(/\bTotal\s+\$825\.00/i);
  });

  await test.step('convert the accepted estimate and email the invoice', async () => {
    await detail.tapButton('Mark accepted');
    await detail.tapButton('Convert to invoice');
    await editor.getButton('Send').click();
    await detail.sendEmail();

    await expect(detail.status).toContainText('Outstanding');
    const pdfText = await receivePdfText(clientAddress, /INV-0001/);
    expect(pdfText).toMatch(/\bTotal\s+\$825\.00/i);
  });

  await test.step('mark it received and check the Dashboard', async () => {
    await detail.tapButton('Mark received');
    await expect(detail.status).toContainText('Received');
    await detail.tapButton('Back');
    await expect(detail.status).toContainText('Converted');
    await detail.tapButton('Back');

    await expect(getDashboardTotal(page, 'Received')).toContainText('$825.00');
    await expect(getDashboardTotal(page, 'Outstanding')).toContainText('$0.00');
    await expect(getDocumentRow(page, 'INV-0001')).toContainText('Received');
  });
});

test('an estimate for a saved client takes the description and 6 taps', async ({
  phone,
  page,
}) => {
  const clientAddress = createEmailAddress();
  const clients = [{ name: 'Ann Lee', email: clientAddress }];
  await phone.signIn(await createBusiness({ clients }));
  const detail = createDocumentPage(page);
  const taps = await recordTaps(page);

  const newDocument = await openNewDocument(page);
  await page.getByRole('checkbox', { name: 'Ann Lee' }).click();
  await newDocument.description.fill(JOB_TEXT);
  await newDocument.getButton('Generate').click();
  await newDocument.giveConsent();
  await detail.tapButton('Send');
  await detail.sendEmail();

  await expect(detail.status).toContainText('Pending');
  await waitForEmail(clientAddress, { subject: /EST-0001/ });
  const tapsWithoutConsent = taps.filter(name => name !== 'Agree and continue');
  expect(tapsWithoutConsent).toEqual(
    ['New', 'Ann Lee', 'Generate', 'Send', 'Email', 'Send'].map(name =>
      expect.stringContaining(name),
    ),
  );
});
