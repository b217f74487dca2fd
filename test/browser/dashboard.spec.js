import { expect, test } from '../support/fixtures.js';
import { createBusiness } from '../support/index.js';
import {
  describeInvoice,
  getDashboardTotal,
  getDocumentRow,
  listRowMatches,
  openTab,
  pressButton,
} from '../support/tabsPage.js';

const signInWith = async (phone, documents) =>
  phone.signIn(
    await createBusiness({ clients: [{ name: 'Ann Lee' }], documents }),
  );

test('sums each currency separately', async ({ phone, page }) => {
  await signInWith(phone, [
    describeInvoice(50000, ['send']),
    describeInvoice(22000, ['send', 'receive']),
    describeInvoice(9900),
    describeInvoice(30000, ['send'], { currency: 'EUR' }),
  ]);

  await expect(getDashboardTotal(page, 'Outstanding')).toContainText('$500.00');
  await expect(getDashboardTotal(page, 'Received')).toContainText('$220.00');
  await expect(getDashboardTotal(page, 'Outstanding', 'EUR')).toContainText(
    '€300.00',
  );
});

test('a status count opens its documents, whatever was searched before', async ({
  phone,
  page,
}) => {
  await signInWith(phone, [
    describeInvoice(100),
    describeInvoice(200, ['send']),
  ]);
  await openTab(page, 'Documents');
  await page.getByRole('searchbox').fill('nobody');
  await openTab(page, 'Dashboard');

  await pressButton(page, '1 Outstanding');

  await expect(
    page.getByRole('checkbox', { name: 'Outstanding' }),
  ).toBeChecked();
  await expect(getDocumentRow(page, 'INV-')).toHaveText([/INV-0002/]);
});

test('Overdue opens the late invoices, oldest first', async ({
  phone,
  page,
}) => {
  await signInWith(
    phone,
    [200, 70, 0].map(daysAgo => describeInvoice(10000, ['send'], { daysAgo })),
  );

  await pressButton(page, '2 invoices overdue $200.00');

  await expect
    .poll(() => listRowMatches(page, /INV-\d+/))
    .toEqual(['INV-0001', 'INV-0002']);
});

test('offers to continue a draft that was never saved', async ({
  phone,
  page,
  account,
}) => {
  await phone.signIn(account);
  await pressButton(page, 'New invoice');
  await pressButton(page, 'Start blank');
  const notesField = page.getByRole('textbox', { name: 'Notes' });
  await notesField.fill('Side gate');
  await pressButton(page, 'Back');

  await pressButton(page, /^Continue your invoice/);

  await expect(notesField).toHaveValue('Side gate');
});
