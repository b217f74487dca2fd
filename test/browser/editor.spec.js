import {
  openFirstDocument,
  openSeededDocument,
} from '../support/editorPage.js';
import { expect, test } from '../support/fixtures.js';

// The sortable list ignores touches until it has positioned its rows absolutely.
const isDraggable = handle =>
  handle.closest('[style*="position:"]')?.style.position === 'absolute';

const getTop = async locator => (await locator.boundingBox()).y;

test('keeps unsaved typing after leaving and a restart', async ({
  phone,
  page,
}) => {
  const editor = await openSeededDocument(phone);
  await editor.getLineRow('Walls').click();
  await editor.getField('Quantity').fill('5');
  await editor.getButton('Back').click();
  await openFirstDocument(page);
  await expect(editor.total).toContainText('$850.00');

  await phone.waitForStoredText('"quantity":"5"');
  await phone.restart();
  await openFirstDocument(page);
  await expect(editor.total).toContainText('$850.00');

  await editor.getButton('Discard changes').click();
  await expect(editor.total).toContainText('$400.00');
});

test('scrolls to a discount that deleted lines left above the subtotal', async ({
  phone,
  page,
}) => {
  const editor = await openSeededDocument(phone, {
    lines: ['Hall', 'Stairs', 'Landing'].map(description => ({
      description,
      unitPrice: 100000,
    })),
    discount: 200000,
    taxRatePct: 20,
  });
  await expect(editor.total).toContainText('$1,200.00');
  for (const description of ['Stairs', 'Landing']) {
    await editor.getLineRow(description).click();
    await editor.getButton('Delete item').click();
  }
  await page.getByRole('button', { name: /Job details/ }).click();
  await editor.getField('Order number').click();

  await editor.getButton('Save draft').click();

  const error = page.getByText("The discount can't be more than the subtotal.");
  await expect(error).toBeInViewport();
  await editor.getField('Discount').fill('100');
  await expect(error).toBeHidden();
});

test('restores a deleted line in its place with Undo', async ({ phone }) => {
  const editor = await openSeededDocument(phone);
  await editor.getLineRow('Primer').click();
  await editor.getButton('Delete item').click();
  await expect(editor.total).toContainText('$360.00');

  await editor.getButton('Undo').click();

  await expect(editor.lineRows).toContainText(['Walls', 'Primer', 'Cleanup']);
});

test('reorders lines by dragging and by button', async ({ phone, page }) => {
  const editor = await openSeededDocument(phone);
  await editor.getButton('Reorder').click();
  const handles = page.getByTestId('drag-handle');
  await expect.poll(() => handles.first().evaluate(isDraggable)).toBe(true);
  await handles.first().hover();
  const target = await handles.last().boundingBox();

  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + target.height, { steps: 30 });
  // The list reorders on a later frame than the move.
  await expect
    .poll(() => getTop(editor.getButton('Move Cleanup up')))
    .toBeLessThan(target.y - target.height / 2);
  await page.mouse.up();
  await expect(editor.getButton('Move Walls down')).toBeDisabled();
  await editor.getButton('Move Cleanup up').click();
  await editor.getButton('Done').click();

  await expect(editor.lineRows).toContainText(['Cleanup', 'Primer', 'Walls']);
});

test('keeps 87,50 through two saves on a German phone', async ({
  openPhone,
}) => {
  const phone = await openPhone({ locale: 'de-DE' });
  const editor = await openSeededDocument(phone, { currency: 'EUR' });
  await editor.getLineRow('Primer').click();
  await editor.getField('Unit price').fill('87,50');
  await editor.getButton('Save draft').click();
  await expect(phone.page.getByText('Saved as EST-0001')).toBeVisible();

  await phone.restart();
  await openFirstDocument(phone.page);
  await editor.getField('Notes').fill('Zwei Anstriche');
  await editor.getButton('Save draft').click();

  await expect(phone.page.getByText('Saved as EST-0001')).toBeVisible();
  await expect(editor.total).toContainText('447,50');
});

test('changes the currency without converting', async ({ phone, page }) => {
  const editor = await openSeededDocument(phone);

  await page.getByRole('button', { name: /^Currency:/ }).click();
  await page.getByLabel('Search currencies').fill('JPY');
  await page.getByRole('radio', { name: /JPY/ }).click();

  await expect(page.getByText(/Nothing was converted/)).toBeVisible();
  await expect(editor.total).toHaveText('Total¥400');
});

test('totals an untaxed line, a second tax, a percentage discount and a deposit', async ({
  phone,
  page,
}) => {
  const editor = await openSeededDocument(phone, {
    taxRatePct: 5,
    taxName: 'GST',
  });
  await editor.getLineRow('Cleanup').click();
  await editor.getButton('Item tax').click();
  await page.getByRole('switch', { name: 'No tax on this item' }).click();
  await page.getByRole('button', { name: /discount a percentage/ }).click();
  await editor.getField('Discount').fill('10');
  await page.getByRole('button', { name: /Tax options/ }).click();
  await editor.getField('Second tax').fill('QST');
  await editor.getField('Second rate').fill('9.975');
  await page.getByRole('button', { name: /Deposit Ask/ }).click();
  await editor.getField('Deposit').fill('50');

  await editor.getButton('Save draft').click();

  await expect(page.getByText('Saved as EST-0001')).toBeVisible();
  await expect(editor.getGroup('GST 5%')).toContainText('$15.30');
  await expect(editor.getGroup('QST 9.975%')).toContainText('$30.52');
  await expect(editor.total).toContainText('$405.82');
  await expect(editor.getGroup('Deposit requested')).toContainText('$202.91');
});

test('asks before editing a sent invoice, and before going below what was paid', async ({
  phone,
  page,
}) => {
  const editor = await openSeededDocument(phone, {
    type: 'invoice',
    steps: [{ action: 'send' }, { action: 'pay', amount: 30000 }],
  });
  await editor.getButton('More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Edit/ }).click();
  await expect(page.getByText(/has already been sent/)).toBeVisible();
  await editor.getButton('Edit anyway').click();
  await editor.getLineRow('Walls').click();
  await editor.getField('Quantity').fill('1');

  await editor.getButton('Save').click();

  await expect(page.getByText(/overpaid by \$50\.00/)).toBeVisible();
  await editor.getButton('Save anyway').click();
  await expect(page.getByText('Saved as INV-0001')).toBeVisible();
});
