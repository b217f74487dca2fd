import { expect, test } from '../support/fixtures.js';
import { getAdmin, waitUntil } from '../support/index.js';
import {
  BUSINESS_NAME,
  advanceToMoneyStep,
  advanceToTradeStep,
  finishFromMoneyStep,
  signUp,
} from '../support/onboardingPage.js';
import { createSampleLogo } from '../support/sampleImages.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const getField = (page, name) => page.getByRole('textbox', { name });

const readSyncedProfile = async email => {
  const { auth, firestore } = getAdmin();
  const { uid } = await auth.getUserByEmail(email);
  const profileRef = firestore.doc(`users/${uid}/profile/profile`);
  await waitUntil(async () => (await profileRef.get()).exists, {
    description: 'the profile to sync',
  });
  return (await profileRef.get()).data();
};

test('the answers become the business profile', async ({ page }) => {
  const email = await signUp(page);
  await advanceToMoneyStep(page);
  await pressButton(page, /^Currency/);
  await page.getByRole('searchbox').fill('yen');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await getField(page, 'Sales tax rate').fill('8.25');
  await pressButton(page, 'Next');
  await getField(page, 'Phone').fill('555 010 0199');
  await getField(page, 'Address').fill('4 Mill Lane\nSpringfield');

  await pressButton(page, 'Finish');

  expect(await readSyncedProfile(email)).toMatchObject({
    name: BUSINESS_NAME,
    trade: 'painting',
    currency: 'JPY',
    taxRatePct: 8.25,
    phone: '555 010 0199',
    address: '4 Mill Lane\nSpringfield',
    email,
  });
});

test('finishing leads to a Paywall that can be dismissed', async ({ page }) => {
  await signUp(page);
  await advanceToMoneyStep(page);
  await finishFromMoneyStep(page);

  await pressButton(page, 'Continue with the free plan');

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a German phone suggests euros and VAT, and reads a decimal comma', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ locale: 'de-DE' });
  const email = await signUp(page);
  await advanceToMoneyStep(page);

  await getField(page, 'VAT rate').fill('7,5');
  await finishFromMoneyStep(page);

  expect(await readSyncedProfile(email)).toMatchObject({
    currency: 'EUR',
    taxName: 'VAT',
    taxRatePct: 7.5,
  });
});

test('a chosen logo is saved with the profile', async ({ phone, page }) => {
  const email = await signUp(page);
  const { mimeType, base64 } = createSampleLogo();

  await phone.chooseFiles(() => pressButton(page, 'Add your logo'), {
    name: 'logo.png',
    mimeType,
    buffer: Buffer.from(base64, 'base64'),
  });
  await page.getByRole('button', { name: 'Remove logo' }).waitFor();
  await advanceToMoneyStep(page);
  await finishFromMoneyStep(page);

  expect((await readSyncedProfile(email)).logoId).toEqual(expect.any(String));
});

test('a logo file that is no image gets a message', async ({ phone, page }) => {
  await signUp(page);

  await phone.chooseFiles(() => pressButton(page, 'Add your logo'), {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('plain text'),
  });

  await expect(page.getByRole('alert')).toContainText(/photo|image|picture/);
});

test('the business name is required', async ({ page }) => {
  await signUp(page);

  await pressButton(page, 'Next');

  await expect(page.getByRole('alert')).toContainText('name');
});

test('the trade is required', async ({ page }) => {
  await signUp(page);
  await advanceToTradeStep(page);

  await pressButton(page, 'Next');

  await expect(page.getByRole('alert')).toHaveText('Choose your trade.');
});

test('a tax rate above 100 is refused', async ({ page }) => {
  await signUp(page);
  await advanceToMoneyStep(page);

  await getField(page, 'Sales tax rate').fill('101');
  await pressButton(page, 'Next');

  await expect(page.getByRole('alert')).toContainText('100');
});

test('the step and the answers survive a restart', async ({ phone, page }) => {
  await signUp(page);
  await advanceToMoneyStep(page);
  await getField(page, 'Sales tax rate').fill('8.25');
  await phone.waitForStoredText('8.25');

  await phone.restart();

  await expect(getField(page, 'Sales tax rate')).toHaveValue('8.25');
  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Painting' })).toBeChecked();
});
