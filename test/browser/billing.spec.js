import { PURCHASE_KEY } from '../../dev/billing/localBillingClient.js';
import { expect, test } from '../support/fixtures.js';
import { callFunction, createBusiness } from '../support/index.js';
import { pressButton } from '../support/tabsPage.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const getPlanName = (page, name) => page.getByText(name, { exact: true });

// Both taps arrive before the app renders again.
const tapTwice = button => {
  button.click();
  button.click();
};

const openSettings = async (phone, account) => {
  await phone.signIn(account);
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
};

const buyYearlyPlan = async page => {
  await pressButton(page, 'Start free trial');
  await expect(getPlanName(page, 'Pro, yearly')).toBeVisible();
};

const openPhoneWithSameStoreAccount = async (openPhone, page) => {
  const purchase = await page.evaluate(
    key => localStorage.getItem(key),
    PURCHASE_KEY,
  );
  const phone = await openPhone();
  await phone.page.evaluate(
    entry => localStorage.setItem(...entry),
    [PURCHASE_KEY, purchase],
  );
  return phone;
};

test.beforeEach(async ({ phone, account }) => {
  await openSettings(phone, account);
  await pressButton(phone.page, 'See Pro plans');
});

test('buying the weekly plan starts its trial', async ({ page }) => {
  await page.getByRole('radio', { name: /Weekly/ }).click();
  await expect(page.getByText('3 days free, then $4.99 a week.')).toBeVisible();

  await pressButton(page, 'Start free trial');

  await expect(getPlanName(page, 'Pro, weekly')).toBeVisible();
  await expect(page.getByText(/^Free trial ends/)).toBeVisible();
});

test('a double tap makes one request to the store', async ({ page }) => {
  await page.evaluate(() => {
    const { billingClient } = window.devPhone.services;
    const { requestPurchase } = billingClient;
    window.purchaseRequestCount = 0;
    billingClient.requestPurchase = (...args) => {
      window.purchaseRequestCount += 1;
      return requestPurchase(...args);
    };
  });

  await page
    .getByRole('button', { name: 'Start free trial' })
    .evaluate(tapTwice);

  await expect(getPlanName(page, 'Pro, yearly')).toBeVisible();
  expect(await page.evaluate(() => window.purchaseRequestCount)).toBe(1);
});

test('a failed purchase shows an error', async ({ phone, page }) => {
  await phone.setDeviceSetting('purchaseOutcome', 'fail');

  await pressButton(page, 'Start free trial');

  await expect(page.getByRole('alert')).toContainText(
    "couldn't complete the purchase",
  );
});

test('a cancelled purchase keeps the free plan, with no error', async ({
  phone,
  page,
}) => {
  await phone.setDeviceSetting('purchaseOutcome', 'cancel');

  await pressButton(page, 'Start free trial');

  await expect(
    page.getByRole('button', { name: 'Start free trial' }),
  ).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await pressButton(page, 'Continue with the free plan');
  await expect(getPlanName(page, 'Free plan')).toBeVisible();
});

test('a pending purchase grants Pro only once it is approved', async ({
  phone,
  page,
}) => {
  await phone.setDeviceSetting('purchaseOutcome', 'pending');
  await pressButton(page, 'Start free trial');
  await expect(page.getByText(/waiting for approval/)).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getPlanName(page, 'Free plan')).toBeVisible();

  await phone.setDeviceSetting('purchaseOutcome', 'succeed');

  await expect(getPlanName(page, 'Pro, yearly')).toBeVisible();
});

test('an unverified purchase is retried at the next launch', async ({
  phone,
  page,
}) => {
  phone.allowConsoleError(/ERR_FAILED/);
  await page.route('**/verifyPurchase', route => route.abort());
  await pressButton(page, 'Start free trial');
  await expect(
    page.getByText(/couldn't confirm your purchase yet/),
  ).toBeVisible();
  await page.unrouteAll();

  await phone.restart();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getPlanName(page, 'Pro, yearly')).toBeVisible();
});

test("a second phone restores to a new account only after the buyer's is deleted", async ({
  page,
  account,
  openPhone,
}) => {
  await buyYearlyPlan(page);
  const secondPhone = await openPhoneWithSameStoreAccount(openPhone, page);
  secondPhone.allowConsoleError(/status of 400/);
  await openSettings(secondPhone, await createBusiness());
  await pressButton(secondPhone.page, 'Restore purchases');
  await expect(
    secondPhone.page.getByText(/another Chalkbill account/),
  ).toBeVisible();
  await page.close();

  await callFunction('deleteAccount', {}, account);
  await pressButton(secondPhone.page, 'Restore purchases');

  await expect(getPlanName(secondPhone.page, 'Pro, yearly')).toBeVisible();
});

test('Pro works offline until it expires', async ({ phone, page }) => {
  await buyYearlyPlan(page);
  await phone.setAirplaneMode(true);
  await page.clock.install();
  await phone.restart();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getPlanName(page, 'Pro, yearly')).toBeVisible();

  await page.clock.fastForward(4 * DAY_MS);

  await expect(page.getByText(/^Pro ended/)).toBeVisible();
});
