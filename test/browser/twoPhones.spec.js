import { createEditorPage } from '../support/editorPage.js';
import { expect, test } from '../support/fixtures.js';
import { callFunction, createBusiness } from '../support/index.js';
import {
  describeInvoice,
  getDashboardTotal,
  getDocumentRow,
  getSyncStatus,
  openTab,
  pressButton,
  waitForSync,
} from '../support/tabsPage.js';

const openTwoPhones = async (openPhone, business) => {
  test.slow();
  const account = await createBusiness({
    clients: [{ name: 'Ann Lee' }],
    ...business,
  });
  const signInPhone = async () => {
    const phone = await openPhone();
    await phone.signIn(account);
    await waitForSync(phone.page);
    await phone.setAirplaneMode(true);
    return phone;
  };
  return Promise.all([signInPhone(), signInPhone()]);
};

/** Gives each phone in turn a connection until it has synced. */
const syncInOrder = async (...phones) => {
  for (const phone of phones) {
    await expect(getSyncStatus(phone.page)).toHaveAccessibleName(
      /Saved on this phone/,
    );
    await phone.setAirplaneMode(false);
    await waitForSync(phone.page);
    await phone.setAirplaneMode(true);
  }
};

const saveInvoice = async (page, unitPrice) => {
  const editor = createEditorPage(page);
  await pressButton(page, 'New');
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await pressButton(page, 'Start blank');
  await editor.getButton('Add item').click();
  await editor.getField('Description').fill('Painting');
  await editor.getField('Unit price').fill(unitPrice);
  await editor.getButton('Save draft').click();
  await expect(page.getByText('Saved as INV-0007')).toBeVisible();
  await pressButton(page, 'Back');
};

const markReceived = async page => {
  await getDocumentRow(page, 'INV-0001').click();
  await pressButton(page, 'Mark received');
  await expect(page.getByRole('group', { name: 'Status' })).toContainText(
    'Received',
  );
  await pressButton(page, 'Back');
};

const saveNotes = async (page, notes) => {
  await createEditorPage(page).getField('Notes').fill(notes);
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText(/^Saved/).last()).toBeVisible();
};

const openPriceForm = async (page, description) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Price book/);
  await page.getByRole('button', { name: description }).click();
};

/** Needs the price form open, and ends on the Dashboard. */
const saveUnitPrice = async (page, unitPrice) => {
  await page.getByRole('textbox', { name: 'Unit price' }).fill(unitPrice);
  await pressButton(page, 'Save price');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
};

test('two offline phones that each save INV-0007 end with different numbers', async ({
  openPhone,
}) => {
  const [phoneA, phoneB] = await openTwoPhones(openPhone, {
    profile: { nextInvoiceNo: 7 },
  });
  await saveInvoice(phoneA.page, '110');
  await saveInvoice(phoneB.page, '250');

  await syncInOrder(phoneA, phoneB, phoneA);

  for (const { page } of [phoneA, phoneB]) {
    await expect(getDocumentRow(page, /110\.00.*INV-0007/)).toBeVisible();
    await expect(getDocumentRow(page, /250\.00.*INV-0008/)).toBeVisible();
  }
  await expect(
    phoneB.page.getByText('Invoice INV-0007 is now INV-0008'),
  ).toBeVisible();
});

test('220.00 marked received offline reaches the other phone after a restart', async ({
  openPhone,
}) => {
  const [phoneA, phoneB] = await openTwoPhones(openPhone, {
    documents: [describeInvoice(22000, ['send'])],
  });
  await markReceived(phoneA.page);
  await phoneA.restart();

  await syncInOrder(phoneA, phoneB);

  await expect(getDashboardTotal(phoneB.page, 'Received')).toContainText(
    '$220.00',
  );
});

test('a later offline edit of the notes leaves 300.00 received on both phones', async ({
  openPhone,
}) => {
  const [phoneA, phoneB] = await openTwoPhones(openPhone, {
    documents: [describeInvoice(30000, ['send'])],
  });
  await markReceived(phoneA.page);
  await getDocumentRow(phoneB.page, 'INV-0001').click();
  await pressButton(phoneB.page, 'More actions');
  await pressButton(phoneB.page.getByRole('dialog'), 'Edit');
  await pressButton(phoneB.page, 'Edit anyway');
  await saveNotes(phoneB.page, 'Use the side gate');
  await phoneB.restart();

  await syncInOrder(phoneA, phoneB, phoneA);

  for (const { page } of [phoneA, phoneB]) {
    await expect(getDashboardTotal(page, 'Received')).toContainText('$300.00');
    await getDocumentRow(page, 'INV-0001').click();
    await expect(page.getByText('Use the side gate')).toBeVisible();
  }
});

test('the phone whose edit lost can restore it', async ({ openPhone }) => {
  const [phoneA, phoneB] = await openTwoPhones(openPhone, {
    documents: [describeInvoice(30000)],
  });
  for (const [{ page }, notes] of [
    [phoneA, 'Earlier'],
    [phoneB, 'Later'],
  ]) {
    await getDocumentRow(page, 'INV-0001').click();
    await saveNotes(page, notes);
    await pressButton(page, 'Back');
  }
  await syncInOrder(phoneB);
  await phoneA.setAirplaneMode(false);

  await pressButton(phoneA.page, 'Restore my version');
  await waitForSync(phoneA.page);
  await syncInOrder(phoneB);

  await getDocumentRow(phoneB.page, 'INV-0001').click();
  await expect(createEditorPage(phoneB.page).getField('Notes')).toHaveValue(
    'Earlier',
  );
});

test('a price overwritten from a form left open on another phone can be restored', async ({
  openPhone,
}) => {
  const [phoneA, phoneB] = await openTwoPhones(openPhone, {
    prices: [{ description: 'Ceiling', unit: 'room', unitPrice: 9000 }],
  });
  await openPriceForm(phoneA.page, 'Ceiling');
  await openPriceForm(phoneB.page, 'Ceiling');
  await saveUnitPrice(phoneB.page, '95');
  await syncInOrder(phoneB);
  await phoneA.setAirplaneMode(false);
  await expect(phoneA.page.getByText('$95.00')).toBeAttached();

  await saveUnitPrice(phoneA.page, '99');
  await waitForSync(phoneA.page);
  await phoneB.setAirplaneMode(false);

  await expect(
    phoneB.page.getByText('Ceiling was changed on another phone'),
  ).toBeVisible();
});

test('a phone says why it signs out of an account deleted elsewhere', async ({
  phone,
  page,
  account,
}) => {
  phone.allowConsoleError(/status of 40/);
  await phone.signIn(account);
  await phone.setAirplaneMode(true);
  await callFunction('deleteAccount', {}, account);

  await phone.setAirplaneMode(false);

  await expect(page.getByRole('textbox', { name: 'Password' })).toBeVisible();
  await expect(page.getByText(/^This account was deleted/)).toBeVisible();
});

test('a phone that was closed during the deletion erases its copy at launch', async ({
  phone,
  page,
  account,
}) => {
  phone.allowConsoleError(/status of 40/);
  const listStorageKeys = () =>
    page.evaluate(() => window.devPhone.services.storage.getAllKeys());
  await phone.signIn(account);
  await page.goto('about:blank');
  await callFunction('deleteAccount', {}, account);

  await phone.restart();

  await expect(page.getByRole('textbox', { name: 'Password' })).toBeVisible();
  await expect.poll(listStorageKeys).toEqual(['device']);
});
