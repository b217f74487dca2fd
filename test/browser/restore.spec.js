import { SYNC_PAGE } from '@chalkbill/core';
import { expect, test } from '../support/fixtures.js';
import { createBusiness, seedRecords } from '../support/index.js';
import { createSampleLogo } from '../support/sampleImages.js';
import {
  describeInvoice,
  getDashboardTotal,
  openTab,
  pressButton,
  waitForSync,
} from '../support/tabsPage.js';

const SYNC_URL_PATTERN = '**/us-central1/sync';

const addClient = async (page, name) => {
  await openTab(page, 'Clients');
  await pressButton(page, 'Add client');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
};

const signOut = async page => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Sign out/);
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await page.getByRole('textbox', { name: 'Password' }).waitFor();
};

test('a new phone restores documents, clients, prices and the logo', async ({
  phone,
  page,
}) => {
  const logo = { ...createSampleLogo(), thumbnail: null };
  const account = await createBusiness({
    profile: { logoId: logo.id },
    clients: [{ name: 'Ann Lee' }],
    prices: [{ description: 'Ceiling', unit: 'room', unitPrice: 9000 }],
    documents: [describeInvoice(22000, ['send', 'receive'])],
  });
  const [{ userId, createdAt, updatedAt, deviceId }] = account.records.profile;
  await seedRecords(account, {
    media: [{ ...logo, userId, createdAt, updatedAt, deviceId }],
  });

  await phone.signIn(account);

  await expect(page.locator('img')).toHaveAttribute(
    'src',
    `data:image/png;base64,${logo.base64}`,
  );
  await expect(getDashboardTotal(page, 'Received')).toContainText('$220.00');
  await openTab(page, 'Clients');
  await expect(
    page.getByRole('button', { name: 'Ann Lee', exact: true }),
  ).toBeVisible();
  await openTab(page, 'Settings');
  await pressButton(page, /^Price book/);
  await expect(page.getByRole('button', { name: 'Ceiling' })).toContainText(
    '$90.00',
  );
});

test('totals are marked incomplete until the last page is restored', async ({
  phone,
  page,
}) => {
  const account = await createBusiness({
    clients: [{ name: 'Ann Lee' }],
    documents: Array(SYNC_PAGE.recordCount + 10).fill(
      describeInvoice(100, ['send']),
    ),
  });
  let releaseLastPage;
  const lastPageReleased = new Promise(resolve => {
    releaseLastPage = resolve;
  });
  await page.route(SYNC_URL_PATTERN, async route => {
    if (route.request().postDataJSON().data.cursor > 0) {
      await lastPageReleased;
    }
    await route.continue();
  });

  await phone.signIn(account);
  await expect(page.getByText(/of 112 items are here/)).toBeVisible();
  await expect(page.getByText('Incomplete totals')).toBeVisible();
  releaseLastPage();

  await expect(page.getByText('Incomplete totals')).toBeHidden();
  await expect(getDashboardTotal(page, 'Outstanding')).toContainText('$110.00');
});

test('a second account on the phone sees nothing of the first', async ({
  phone,
  page,
  account,
}) => {
  await phone.signIn(
    await createBusiness({
      clients: [{ name: 'Ann Lee' }],
      documents: [describeInvoice(50000, ['send'])],
    }),
  );
  await expect(getDashboardTotal(page, 'Outstanding')).toContainText('$500.00');
  await signOut(page);

  await phone.signIn(account);

  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(getDashboardTotal(page, 'Outstanding')).toContainText('$0.00');
  await openTab(page, 'Clients');
  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('a change made after the sign-in was lost syncs after signing in again', async ({
  phone,
  page,
  account,
}) => {
  await phone.signIn(account);
  await waitForSync(page);
  await page.evaluate(() => window.devPhone.services.auth.signOut());
  await addClient(page, 'Bo Chen');

  await pressButton(page, 'Sign in again');
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await pressButton(page, 'Continue');

  await waitForSync(page);
  await openTab(page, 'Clients');
  await expect(page.getByRole('button', { name: 'Bo Chen' })).toBeVisible();
});

test('a refused record is named, and can be sent again', async ({
  phone,
  page,
  account,
}) => {
  await phone.signIn(account);
  // The form accepts no invalid client, so the name is removed in transit.
  await page.route(SYNC_URL_PATTERN, route =>
    route.continue({
      postData: route.request().postData().replace('Bo Chen', ''),
    }),
  );
  await addClient(page, 'Bo Chen');
  const notice = page.getByText(/Bo Chen.* couldn.t sync/);
  await expect(notice).toBeVisible();
  await page.unroute(SYNC_URL_PATTERN);

  await pressButton(page, 'Try again');

  await waitForSync(page);
  await expect(notice).toBeHidden();
});
