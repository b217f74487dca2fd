import { parseCsvRows } from '../support/csv.js';
import { expect, test } from '../support/fixtures.js';
import { createBusiness } from '../support/index.js';
import { openTab } from '../support/tabsPage.js';

const CLIENTS_CSV = 'Name;Email\nZoë Ray;zoe@example.com\n;bo@example.com\n';

const createPaidInvoice = ({ paid, ...fields }) => ({
  type: 'invoice',
  clientName: 'Ann Lee',
  taxRatePct: 10,
  lines: [{ description: 'Painting', quantity: 1, unitPrice: 50000 }],
  steps: [{ action: 'send' }, { action: 'pay', amount: paid }],
  ...fields,
});

const BUSINESS = {
  clients: [{ name: 'Ann Lee' }],
  prices: [{ description: 'Labor', unit: 'hour', unitPrice: 6000 }],
  documents: [
    createPaidInvoice({ paid: 20000 }),
    createPaidInvoice({ paid: 7500, currency: 'EUR' }),
  ],
};

const tapButton = (page, name) => page.getByRole('button', { name }).click();

const chooseFile = (phone, content) =>
  phone.chooseFiles(() => tapButton(phone.page, 'Choose a file'), {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });

const choosePeriod = async (page, name) => {
  await tapButton(page, /^Period/);
  await page.getByRole('radio', { name }).click();
};

const getReport = (page, currency) =>
  page.getByRole('group', { name: `${currency} report` });

test.beforeEach(async ({ phone, page }) => {
  await phone.signIn(await createBusiness(BUSINESS));
  await openTab(page, 'Settings');
});

test('names a skipped row in the preview', async ({ phone, page }) => {
  await tapButton(page, 'Import clients');
  await chooseFile(phone, CLIENTS_CSV);

  await page.getByRole('checkbox', { name: /Skipped/ }).click();

  await expect(page.getByText('Row 3: bo@example.com')).toBeVisible();
  await expect(page.getByText('It has no name.')).toBeVisible();
});

test('a second import of a file finds nothing new', async ({ phone, page }) => {
  await tapButton(page, 'Import clients');
  await chooseFile(phone, CLIENTS_CSV);
  await tapButton(page, 'Import 1 client');
  await tapButton(page, 'Import another file');

  await chooseFile(phone, CLIENTS_CSV);

  await expect(page.getByText('Already in your clients.')).toBeVisible();
  await expect(page.getByText(/nothing new/)).toBeVisible();
});

test('refuses a file that is not text', async ({ phone, page }) => {
  await tapButton(page, 'Import clients');

  await chooseFile(phone, [0x50, 0x4b, 0x03, 0x04, 0xff]);

  await expect(page.getByRole('alert')).toContainText('Save As');
});

test('updates a changed price when asked to', async ({ phone, page }) => {
  await tapButton(page, 'Import prices');
  await chooseFile(phone, 'Item;Unit;Price\nLabor;hour;72,50\n');

  await page.getByRole('switch', { name: /Update 1 price/ }).click();
  await tapButton(page, 'Import 1 price');
  await tapButton(page, 'Done');
  await tapButton(page, 'Price book');

  await expect(page.getByRole('button', { name: /^Labor/ })).toContainText(
    '$72.50',
  );
});

test('exports the four spreadsheets offline', async ({ phone, page }) => {
  await tapButton(page, 'Export data');
  await phone.setAirplaneMode(true);

  const files = await phone.receiveSharedFiles(
    () => tapButton(page, 'Export all spreadsheets'),
    4,
  );

  const { content } = files.find(file => file.fileName.includes('payments'));
  const amounts = parseCsvRows(content.toString()).map(row => row.Amount);
  expect(amounts.sort()).toEqual(['200.00', '75.00']);
});

test('reports each currency apart', async ({ page }) => {
  await tapButton(page, 'Reports');

  await expect(getReport(page, 'USD')).toContainText(
    /\$200\.00.*\$550\.00.*\$50\.00/,
  );
  await expect(getReport(page, 'EUR')).toContainText(
    /€75\.00.*€550\.00.*€50\.00/,
  );
});

test("the chart's accessible name holds the chosen currency's figures", async ({
  page,
}) => {
  await tapButton(page, 'Reports');

  await page.getByRole('checkbox', { name: 'EUR' }).click();

  await expect(
    page.getByRole('img', { name: /^Bar chart.*: €75\.00$/ }),
  ).toBeVisible();
});

test('a custom period excludes money outside it', async ({ page }) => {
  await tapButton(page, 'Reports');
  await choosePeriod(page, /^Custom dates/);

  await tapButton(page, /^To:/);
  const dialog = page.getByRole('dialog', { name: 'Choose a date' });
  await dialog.getByLabel('Date', { exact: true }).fill('2020-06-30');
  await dialog.getByRole('button', { name: 'Done' }).click();

  await expect(getReport(page, 'USD')).toContainText(/Received\$0\.00/);
});

test("Export opens with the report's period", async ({ page }) => {
  await tapButton(page, 'Reports');
  await choosePeriod(page, /^Last year/);

  await tapButton(page, 'Export data');

  await expect(
    page.getByRole('heading', { name: 'Export data' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Period: Last year' }),
  ).toBeVisible();
});
