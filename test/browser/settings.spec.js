import { expect, test } from '../support/fixtures.js';
import { createBusiness, getAdmin } from '../support/index.js';
import { getButton, getField } from '../support/locators.js';
import {
  createPhotoFile,
  openNewDocument,
} from '../support/newDocumentPage.js';
import { openTab } from '../support/tabsPage.js';

const readProfile = async ({ uid }) =>
  (await getAdmin().firestore.doc(`users/${uid}/profile/profile`).get()).data();

const openSettings = async (phone, account) => {
  await phone.signIn(account);
  await openTab(phone.page, 'Settings');
};

const openSettingsPage = async (phone, account, rowName) => {
  await openSettings(phone, account);
  await getButton(phone.page, rowName).click();
};

const expectSyncedProfile = (account, fields) =>
  expect.poll(() => readProfile(account)).toMatchObject(fields);

test('saves the name, logo and trade', async ({ phone, page, account }) => {
  await openSettingsPage(phone, account, /Business profile/);
  await getField(page, 'Business name').fill('Lee Roofing');
  await phone.chooseFiles(
    () => getButton(page, /logo/i).click(),
    createPhotoFile(),
  );
  await expect(getButton(page, /Remove/)).toBeVisible();
  await getButton(page, /^Trade:/).click();
  await page.getByRole('radio', { name: 'Roofing' }).click();
  await getButton(page, 'Save').click();
  await expectSyncedProfile(account, {
    name: 'Lee Roofing',
    trade: 'roofing',
    logoId: expect.any(String),
  });
});

test('saves how to pay once the IBAN is valid', async ({
  phone,
  page,
  account,
}) => {
  await openSettingsPage(phone, account, /Getting paid/);
  await getField(page, 'Payment link').fill('pay.example.com/lee');
  await getField(page, 'Invoices due in').fill('7');
  await getField(page, 'IBAN').fill('DE89 3704 0044 0532 0130 01');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('IBAN');

  await getField(page, 'IBAN').fill('de89 3704 0044 0532 0130 00');
  await getButton(page, 'Save').click();
  await expectSyncedProfile(account, {
    paymentLink: 'https://pay.example.com/lee',
    defaultDueDays: 7,
    iban: 'DE89370400440532013000',
  });
});

test('moves the next number forward, never back', async ({ phone, page }) => {
  const account = await createBusiness({ profile: { nextInvoiceNo: 8 } });
  await openSettingsPage(phone, account, /Numbering/);
  await getField(page, 'Invoices: Next number').fill('7');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter 8 or higher')).toBeVisible();

  await getField(page, 'Invoices: Next number').fill('250');
  await getButton(page, 'Save').click();
  await getButton(page, 'Skip ahead').click();
  await expect(getButton(page, /Numbering/)).toContainText('INV-0250');
});

test.describe('in Canada', () => {
  test.use({ locale: 'en-CA' });

  test('suggests QST as the second tax', async ({ phone, page, account }) => {
    await openSettingsPage(phone, account, /Currency and tax/);
    await getButton(page, /Second tax/).click();
    await getButton(page, /^QST/).click();
    await getButton(page, 'Save').click();
    await expectSyncedProfile(account, {
      secondTax: { name: 'QST', ratePct: 9.975 },
    });
  });

  test('suggests the GST/HST number', async ({ phone, page, account }) => {
    await openSettingsPage(phone, account, /Legal details/);
    await getButton(page, 'GST/HST no.').click();
    await getField(page, 'Number').fill('123456789 RT0001');
    await getButton(page, 'Save').click();
    await expectSyncedProfile(account, {
      businessIds: [{ label: 'GST/HST no.', value: '123456789 RT0001' }],
    });
  });
});

test('saves a premium default template after buying Pro', async ({
  phone,
  page,
  account,
}) => {
  await openSettingsPage(phone, account, /Document style/);
  await page.getByRole('radio', { name: 'Banner, locked' }).click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('radio', { name: 'A4' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Start free trial').click();
  await expectSyncedProfile(account, {
    defaultTemplateId: 'banner',
    brandColor: '#0f766e',
    paperFormat: 'a4',
  });
});

test('asks before leaving unsaved changes', async ({
  phone,
  page,
  account,
}) => {
  await openSettingsPage(phone, account, /Getting paid/);
  await getField(page, 'Terms').fill('Net 30');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Terms')).toHaveValue('Net 30');
});

test('asks for AI consent again once it is withdrawn', async ({
  phone,
  page,
  account,
}) => {
  await openSettings(phone, account);
  const consentSwitch = page.getByRole('switch', { name: 'AI drafting' });
  await consentSwitch.click();
  await getButton(page, 'Agree and continue').click();
  await expect(consentSwitch).toBeChecked();
  await consentSwitch.click();
  await expect(consentSwitch).not.toBeChecked();

  const screen = await openNewDocument(page);
  await screen.description.fill('repaint 2 bedrooms');
  await screen.getButton('Generate').click();
  await expect(
    page.getByRole('dialog', { name: 'Use AI to draft?' }),
  ).toContainText('the local stand-in model');
});

test('reports unsynced changes at sign-out', async ({
  phone,
  page,
  account,
}) => {
  await openSettingsPage(phone, account, /Getting paid/);
  await phone.setAirplaneMode(true);
  await getField(page, 'Terms').fill('Net 30');
  await getButton(page, 'Save').click();
  await getButton(page, /^Sign out/).click();
  await expect(page.getByText('1 change hasn’t synced yet.')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
});

test('deletes the account on the server and the phone', async ({
  phone,
  page,
  account,
}) => {
  const listStorageKeys = () =>
    page.evaluate(() => window.devPhone.services.storage.getAllKeys());
  await openSettingsPage(phone, account, 'Delete account');
  await expect(
    page.getByText('doesn’t cancel your subscription'),
  ).toBeVisible();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete everything').click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await readProfile(account)).toBeUndefined();
  expect(await listStorageKeys()).toEqual(['device']);
});
