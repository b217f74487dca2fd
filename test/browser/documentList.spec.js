import { expect, test } from '../support/fixtures.js';
import { createBusiness } from '../support/index.js';
import { getButton } from '../support/locators.js';
import {
  deleteFromMenu,
  describeInvoice,
  getDocumentRow,
  listRowMatches,
  openTab,
  pressButton,
  waitForSync,
} from '../support/tabsPage.js';

const DOCUMENTS = [
  describeInvoice(10000, ['send'], { clientName: 'José Núñez', daysAgo: 2 }),
  describeInvoice(20000, [], { clientName: 'Ann Lee', daysAgo: 1 }),
  describeInvoice(30000, [], { clientName: 'Ann Lee', type: 'estimate' }),
];

const openDocuments = async (phone, documents = DOCUMENTS) => {
  const account = await createBusiness({
    clients: [{ name: 'Ann Lee' }, { name: 'José Núñez' }],
    documents,
  });
  await phone.signIn(account);
  await waitForSync(phone.page);
  await openTab(phone.page, 'Documents');
  return account;
};

const expectNumbers = (page, expected) =>
  expect.poll(() => listRowMatches(page, /(EST|INV)-\d+/)).toEqual(expected);

const swipeRow = async (page, number) => {
  const row = getDocumentRow(page, number);
  // Unlike boundingBox, hover waits until the row has stopped moving.
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
  await page.mouse.up();
};

const swipeToDelete = async (page, number) => {
  await swipeRow(page, number);
  await pressButton(page, 'Delete');
};

const corruptRecord = (page, id) =>
  page.evaluate(async recordId => {
    const { storage } = window.devPhone.services;
    const keys = await storage.getAllKeys();
    await storage.setItem(
      keys.find(key => key.endsWith(recordId)),
      '{"truncated',
    );
  }, id);

test('search ignores case and accents, and keeps the focus', async ({
  phone,
  page,
}) => {
  await openDocuments(phone);

  await page.getByRole('searchbox').click();
  await page.keyboard.type('JOSE nun');

  await expectNumbers(page, ['INV-0001']);
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('type and status chips combine', async ({ phone, page }) => {
  await openDocuments(phone);

  await page.getByRole('checkbox', { name: 'Invoices' }).click();
  await page.getByRole('checkbox', { name: 'Draft' }).click();

  await expectNumbers(page, ['INV-0002']);
});

test('a swipe deletes only after confirmation', async ({ phone, page }) => {
  await openDocuments(phone);

  await swipeToDelete(page, 'INV-0001');
  await pressButton(page.getByRole('dialog'), 'Cancel');
  await expect(page.getByText('Delete', { exact: true })).toHaveCount(0);
  await swipeToDelete(page, 'INV-0002');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expectNumbers(page, ['EST-0001', 'INV-0001']);
});

test('a tap closes a swiped row without opening it', async ({
  phone,
  page,
}) => {
  await openDocuments(phone);
  await swipeRow(page, 'INV-0001');
  await expect(getButton(page, 'Delete')).toBeVisible();

  const { x, y, width, height } = await getDocumentRow(
    page,
    'INV-0001',
  ).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(getButton(page, 'Delete')).toHaveCount(0);
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a swiped row closes when the list reuses it', async ({ phone, page }) => {
  await openDocuments(phone);
  await page.getByRole('searchbox').fill('INV-0001');
  await expectNumbers(page, ['INV-0001']);
  await swipeRow(page, 'INV-0001');
  await expect(getButton(page, 'Delete')).toBeVisible();

  await page.getByRole('searchbox').fill('INV-0002');

  await expectNumbers(page, ['INV-0002']);
  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test("a row's menu deletes without a gesture", async ({ phone, page }) => {
  await openDocuments(phone);

  await deleteFromMenu(page, 'EST-0001');

  await expectNumbers(page, ['INV-0002', 'INV-0001']);
});

test('a double tap opens a linked document once', async ({ phone, page }) => {
  await openDocuments(phone, [
    describeInvoice(10000, ['send', 'accept', 'convert', 'send'], {
      type: 'estimate',
    }),
  ]);
  await getDocumentRow(page, 'INV-0001').click();

  // Both clicks run in one task, so the second arrives during the preload.
  await getButton(page, /From estimate/).evaluate(link => {
    link.click();
    link.click();
  });
  await expect(page.getByRole('heading', { name: 'EST-0001' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
});

test('scrolling reaches the oldest of 120 documents', async ({
  phone,
  page,
}) => {
  await openDocuments(
    phone,
    Array.from({ length: 120 }, (_, daysAgo) =>
      describeInvoice(100, [], { daysAgo }),
    ),
  );
  await getDocumentRow(page, 'INV-0001').hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 6000);
      return getDocumentRow(page, 'INV-0120').count();
    })
    .toBe(1);
});

test.describe('a corrupt document', () => {
  test.beforeEach(async ({ phone, page }) => {
    const { records } = await openDocuments(phone);
    await phone.setAirplaneMode(true);
    await corruptRecord(page, records.documents[1].id);
  });

  test('can be removed from the screen that fails to open it', async ({
    page,
  }) => {
    await getDocumentRow(page, 'INV-0002').click();
    await pressButton(page, 'Remove damaged copy');
    await pressButton(page, 'Remove');

    await expectNumbers(page, ['EST-0001', 'INV-0001']);
  });

  test('can be removed with a swipe', async ({ page }) => {
    await swipeToDelete(page, 'INV-0002');
    await pressButton(page, 'Remove');

    await expectNumbers(page, ['EST-0001', 'INV-0001']);
  });
});
