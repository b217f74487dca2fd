import { expect, test } from '../support/fixtures.js';
import { createBusiness } from '../support/index.js';

const PRICES = [
  { description: 'Façade wash', unit: 'job', unitPrice: 32000 },
  { description: 'Stain the porch', unit: 'job', unitPrice: 48000 },
];

const getPriceRows = page => page.getByRole('button', { name: /Not used yet/ });

const savePrice = async (page, textsByLabel) => {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Save price' }).click();
};

test.beforeEach(async ({ phone, page }) => {
  await phone.signIn(await createBusiness({ prices: PRICES }));
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Price book/ }).click();
  await expect(getPriceRows(page)).toHaveCount(2);
});

test('finds a price regardless of accents, and edits it', async ({ page }) => {
  await page.getByLabel('Search prices').fill('facade');
  await expect(getPriceRows(page)).toHaveCount(1);

  await getPriceRows(page).click();
  await savePrice(page, { 'Unit price': '350' });

  await expect(getPriceRows(page)).toContainText('$350.00');
});

test('adds a price', async ({ page }) => {
  await page.getByRole('button', { name: 'Add a price' }).click();

  await savePrice(page, { Description: 'Call-out', 'Unit price': '75' });

  await expect(
    getPriceRows(page).filter({ hasText: 'Call-out' }),
  ).toContainText('$75.00');
});

test('asks before a new entry replaces a known one', async ({ page }) => {
  await page.getByRole('button', { name: 'Add a price' }).click();

  await savePrice(page, {
    Description: 'stain the porch',
    Unit: 'job',
    'Unit price': '5',
  });

  await expect(
    page.getByText(/already in your price book at \$480\.00/),
  ).toBeVisible();
});

test('forgets a price, and restores it with Undo', async ({ page }) => {
  await getPriceRows(page).first().click();
  await page.getByRole('button', { name: 'Forget this price' }).click();
  await expect(getPriceRows(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getPriceRows(page)).toHaveCount(2);
});
