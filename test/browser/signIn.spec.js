import { expect, test } from '../support/fixtures.js';
import {
  createEmailAddress,
  getAdmin,
  readCode,
  signInUser,
  urls,
} from '../support/index.js';
import { getButton, getField } from '../support/locators.js';

const RESEND_DELAY_MS = 60000;

const getDashboardTab = page => page.getByRole('tab', { name: 'Dashboard' });

const submitPassword = async (page, { email, password }) => {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Continue').click();
};

const requestCode = async (page, email, buttonName = 'Email me a code') => {
  await getField(page, 'Email').fill(email);
  await getButton(page, buttonName).click();
  await getField(page, 'Six-digit code').waitFor();
  return readCode(email);
};

const enterCode = (page, code) => getField(page, 'Six-digit code').fill(code);

const setEmailVerified = (account, emailVerified) =>
  getAdmin().auth.updateUser(account.uid, { emailVerified });

test.describe('with a password', () => {
  test('a new address gets an account and starts Onboarding', async ({
    page,
  }) => {
    await submitPassword(page, {
      email: createEmailAddress(),
      password: 'first-password',
    });

    await expect(getField(page, 'Business name')).toBeVisible();
  });

  test('a returning owner reaches the Dashboard, whatever the case and spacing of the address', async ({
    page,
    account,
  }) => {
    await submitPassword(page, {
      email: ` ${account.email.toUpperCase()} `,
      password: account.password,
    });

    await expect(getDashboardTab(page)).toBeVisible();
  });

  test('a mistyped password gets a clear message', async ({
    page,
    account,
  }) => {
    await submitPassword(page, {
      email: account.email,
      password: 'mistyped-password',
    });

    await expect(page.getByRole('alert')).toContainText(
      "password doesn't match",
    );
  });

  test('an invalid address gets an error on its field', async ({ page }) => {
    await submitPassword(page, { email: 'sam@', password: 'first-password' });

    await expect(page.getByRole('alert')).toContainText('email address');
  });

  test('the password can be shown', async ({ page }) => {
    await expect(getField(page, 'Password')).toHaveJSProperty(
      'type',
      'password',
    );

    await getButton(page, 'Show password').click();

    await expect(getField(page, 'Password')).toHaveJSProperty('type', 'text');
  });

  test('offline, Welcome says so and keeps what was typed', async ({
    phone,
    page,
    account,
  }) => {
    await phone.setAirplaneMode(true);

    await submitPassword(page, account);

    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expect(getField(page, 'Password')).toHaveValue(account.password);
  });
});

test.describe('with a one-time code', () => {
  test('a pasted code with a space signs the owner in', async ({
    page,
    account,
  }) => {
    await setEmailVerified(account, true);
    const code = await requestCode(page, account.email);

    await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

    await expect(getDashboardTab(page)).toBeVisible();
  });

  test('a wrong code is refused and cleared', async ({ page }) => {
    const code = await requestCode(page, createEmailAddress());

    await enterCode(page, code === '000000' ? '111111' : '000000');

    await expect(page.getByRole('alert')).toContainText('wrong or has expired');
    await expect(getField(page, 'Six-digit code')).toHaveValue('');
  });

  test('a new code can be requested after the countdown', async ({ page }) => {
    const email = createEmailAddress();
    await requestCode(page, email);
    await expect(getButton(page, 'Send a new code')).toBeHidden();

    await page.clock.setSystemTime(Date.now() + RESEND_DELAY_MS);
    await getButton(page, 'Send a new code').click();
    await enterCode(page, await readCode(email, { count: 2 }));

    await expect(getField(page, 'Business name')).toBeVisible();
  });

  test('a forgotten password is replaced after a code', async ({
    page,
    account,
  }) => {
    await setEmailVerified(account, true);
    await enterCode(
      page,
      await requestCode(page, account.email, 'Forgot password?'),
    );

    await getField(page, 'New password').fill('replacement-password');
    await getButton(page, 'Save password').click();

    await expect(getDashboardTab(page)).toBeVisible();
    const user = await signInUser({
      email: account.email,
      password: 'replacement-password',
    });
    expect(user.uid).toBe(account.uid);
  });

  test('an owner whose password was removed may skip setting a new one', async ({
    page,
    account,
  }) => {
    await setEmailVerified(account, false);
    await enterCode(page, await requestCode(page, account.email));

    await getButton(page, 'Not now').click();

    await expect(getDashboardTab(page)).toBeVisible();
  });
});

test.describe('on a new phone', () => {
  const isSyncRequest = url =>
    url.href.startsWith(urls.functions) && url.pathname.endsWith('/sync');

  test('a hanging restore shows progress instead of Onboarding', async ({
    page,
    account,
  }) => {
    await page.route(isSyncRequest, () => {});

    await submitPassword(page, account);

    await expect(
      page.getByRole('heading', { name: 'Opening your account' }),
    ).toBeVisible();
  });

  test('a failed restore offers a retry', async ({ phone, page, account }) => {
    phone.allowConsoleError(/ERR_FAILED/);
    await page.route(isSyncRequest, route => route.abort());

    await submitPassword(page, account);

    await expect(getButton(page, 'Try again')).toBeVisible();
  });

  test('the owner can sign out of a hanging restore', async ({
    page,
    account,
  }) => {
    await page.route(isSyncRequest, () => {});
    await submitPassword(page, account);

    await getButton(page, 'Sign out').click();

    await expect(getField(page, 'Password')).toHaveValue('');
  });
});
