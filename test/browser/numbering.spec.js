import { expect, test } from '../support/fixtures.js';
import { createBusiness } from '../support/index.js';
import {
  deleteFromMenu,
  describeInvoice,
  getDocumentRow,
  openTab,
  pressButton,
} from '../support/tabsPage.js';

const saveBlankInvoice = async (page, { clickCount = 1 } = {}) => {
  await pressButton(page, 'New invoice');
  await pressButton(page, 'Start blank');
  await page.getByRole('button', { name: 'Save draft' }).click({ clickCount });
  await page.getByRole('heading', { name: /^INV-/ }).waitFor();
  await pressButton(page, 'Back');
};

test('a double tap on Save takes one number', async ({ phone, page }) => {
  await phone.signIn(await createBusiness({ profile: { nextInvoiceNo: 7 } }));

  await saveBlankInvoice(page, { clickCount: 2 });
  await saveBlankInvoice(page);

  await expect(getDocumentRow(page, 'INV-')).toHaveText([
    /INV-0008/,
    /INV-0007/,
  ]);
});

test('the numbers of deleted invoices are not reused', async ({
  phone,
  page,
}) => {
  await phone.signIn(
    await createBusiness({ documents: Array(3).fill(describeInvoice(100)) }),
  );
  await openTab(page, 'Documents');
  await deleteFromMenu(page, 'INV-0003');
  await deleteFromMenu(page, 'INV-0002');
  await openTab(page, 'Dashboard');

  await saveBlankInvoice(page);

  await expect(getDocumentRow(page, 'INV-')).toHaveText([
    /INV-0004/,
    /INV-0001/,
  ]);
});

test('INV-10000 follows INV-9999', async ({ phone, page }) => {
  await phone.signIn(
    await createBusiness({
      profile: { nextInvoiceNo: 9999 },
      documents: [describeInvoice(100)],
    }),
  );

  await saveBlankInvoice(page);

  await expect(getDocumentRow(page, 'INV-')).toHaveText([
    /INV-10000/,
    /INV-9999/,
  ]);
});
