import { expect, test } from '../support/fixtures.js';
import { createBusiness } from '../support/index.js';
import {
  describeInvoice,
  getDocumentRow,
  listRowMatches,
  openTab,
  pressButton,
} from '../support/tabsPage.js';

const getField = (page, name) => page.getByRole('textbox', { name });

test.beforeEach(async ({ phone, page }) => {
  const account = await createBusiness({
    clients: [
      { name: 'Ann Lee', email: 'ann+jobs@example.com' },
      { name: 'Bo Chen' },
    ],
    documents: [
      describeInvoice(50000, ['send'], { clientName: 'Ann Lee' }),
      describeInvoice(7000, ['send'], { clientName: 'Bo Chen' }),
    ],
  });
  await phone.signIn(account);
  await openTab(page, 'Clients');
});

test('a new client appears in alphabetical order', async ({ page }) => {
  await pressButton(page, 'Add client');
  await getField(page, 'Name').fill('Acme Lettings');
  await getField(page, 'Tax ID').fill('12-3456789');

  await pressButton(page, 'Save');

  await expect(page.getByRole('group', { name: 'Details' })).toContainText(
    '12-3456789',
  );
  await pressButton(page, 'Back');
  await expect
    .poll(() => listRowMatches(page, /Acme|Ann Lee|Bo Chen/))
    .toEqual(['Acme', 'Ann Lee', 'Bo Chen']);
});

test('an invalid email address blocks Save', async ({ page }) => {
  await pressButton(page, 'Add client');
  await getField(page, 'Name').fill('Cy');
  await getField(page, 'Email').fill('cy@example');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('email');
});

test('leaving with unsaved typing asks first', async ({ page }) => {
  await pressButton(page, 'Bo Chen');
  await pressButton(page, 'Edit client');
  await getField(page, 'Name').fill('Bo Chen Ltd');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('heading', { name: 'Bo Chen Ltd' }),
  ).toBeVisible();
});

test("the detail page shows only that client's documents and balance", async ({
  page,
}) => {
  await pressButton(page, /^Ann Lee/);

  await expect(page.getByRole('group', { name: 'Outstanding' })).toContainText(
    '$500.00',
  );
  await expect(getDocumentRow(page, 'INV-')).toHaveText([/INV-0001/]);
});

test('Email opens an encoded mailto URL', async ({ page }) => {
  await page.evaluate(() => {
    window.open = url => {
      window.openedUrl = url;
    };
  });
  await pressButton(page, /^Ann Lee/);

  await pressButton(page, 'Email');

  expect(await page.evaluate(() => window.openedUrl)).toBe(
    'mailto:ann%2Bjobs@example.com',
  );
});

test('New invoice starts with the client chosen', async ({ page }) => {
  await pressButton(page, 'Bo Chen');

  await pressButton(page, 'New invoice');

  await expect(page.getByRole('radio', { name: 'Invoice' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Bo Chen' })).toBeChecked();
});

test("deleting a client keeps the client's documents", async ({ page }) => {
  await pressButton(page, /^Ann Lee/);

  await pressButton(page, 'Delete client');
  await pressButton(page, 'Delete');

  await expect(
    page.getByRole('button', { name: /Ann Lee|Bo Chen/ }),
  ).toHaveText([/Bo Chen/]);
  await openTab(page, 'Documents');
  await expect(getDocumentRow(page, 'INV-0001')).toContainText('Ann Lee');
});

test('search finds a client by email address', async ({ page }) => {
  await page.getByRole('searchbox').fill('JOBS');

  await expect(
    page.getByRole('button', { name: /Ann Lee|Bo Chen/ }),
  ).toHaveText([/Ann Lee/]);
});
