import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.js';
import { createBusiness, getAdmin, model } from '../support/index.js';
import { openNewDocument } from '../support/newDocumentPage.js';

// The stand-in model selects scripts and requests by a unique word.
const createJobText = () =>
  `repaint 2 bedrooms ${randomUUID().replace(/[\d-]/g, 'x')}`;

const getUsageRef = ({ uid }) =>
  getAdmin().firestore.doc(`users/${uid}/account/usage`);

const setGenerationCount = (account, aiGenerations) =>
  getUsageRef(account).set({ aiGenerations, exports: 0 });

const describeJob = async (phone, account, text) => {
  await phone.signIn(account);
  const screen = await openNewDocument(phone.page);
  await screen.description.fill(text);
  return screen;
};

test('creates a client and starts a blank invoice for them', async ({
  phone,
  page,
  account,
}) => {
  const screen = await describeJob(phone, account, '');
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await screen.getButton('Add a client').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ann Lee');
  await screen.getButton('Add client').click();
  await expect(page.getByRole('checkbox', { name: 'Ann Lee' })).toBeChecked();

  await screen.getButton('Start blank').click();
  await expect(
    page.getByRole('heading', { name: 'New invoice' }),
  ).toBeVisible();
  await expect(screen.getButton(/Ann Lee/)).toBeVisible();
});

test('shows the chip of a client found by search', async ({ phone, page }) => {
  const names = ['Ann Lee', 'Northfield Property Management Ltd', 'Zoë Park'];
  const account = await createBusiness({
    clients: names.map(name => ({ name })),
  });
  const screen = await describeJob(phone, account, '');
  await screen.getButton('Find or add').click();
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('zoe');
  await screen.getButton(/Zoë Park/).click();
  await expect(
    page.getByRole('checkbox', { name: 'Zoë Park', checked: true }),
  ).toBeInViewport();
});

test('sends nothing to the model until the owner consents', async ({
  phone,
  account,
}) => {
  const text = createJobText();
  const screen = await describeJob(phone, account, text);
  await screen.getButton('Generate').click();
  await screen.getButton('Not now').click();
  await screen.getButton('Generate').click();
  expect(await model.listRequests(text)).toEqual([]);

  await screen.giveConsent();
  await expect(screen.editorHeading).toBeVisible();
});

test('keeps over-long text and blocks Generate', async ({
  phone,
  page,
  account,
}) => {
  const text = 'a'.repeat(2001);
  const screen = await describeJob(phone, account, text);
  await expect(page.getByText('Keep this to 2,000 characters.')).toBeVisible();
  await expect(screen.getButton('Generate')).toBeDisabled();
  await expect(screen.description).toHaveValue(text);
});

test('keeps the input after an empty result', async ({
  phone,
  page,
  account,
}) => {
  const screen = await describeJob(phone, account, 'asdf qwerty');
  await screen.getButton('Generate').click();
  await screen.giveConsent();
  await expect(page.getByText("Couldn't build items")).toBeVisible();
  await expect(screen.description).toHaveValue('asdf qwerty');
});

test('retries a cancelled last free generation at no further cost', async ({
  phone,
  page,
  account,
}) => {
  const text = createJobText();
  await setGenerationCount(account, 2);
  const screen = await describeJob(phone, account, text);
  const heldRoute = new Promise(resolve =>
    page.route('**/generateDocument', resolve, { times: 1 }),
  );
  await screen.getButton('Generate').click();
  await screen.giveConsent();
  await expect(page.getByRole('alert')).toHaveText(
    'Writing and pricing the items',
  );
  await screen.getButton('Cancel').click();
  await (await heldRoute).continue();
  await expect(page.getByText('0 of 3 free AI drafts left')).toBeVisible();

  await screen.getButton('Generate').click();
  await expect(screen.editorHeading).toBeVisible();
  expect(await model.listRequests(text)).toHaveLength(1);
});

test('resumes the generation after buying Pro at the limit', async ({
  phone,
  page,
  account,
}) => {
  await setGenerationCount(account, 3);
  const screen = await describeJob(phone, account, createJobText());
  await expect(page.getByText('0 of 3 free AI drafts left')).toBeVisible();
  await screen.getButton('Generate').click();
  await screen.getButton('Start free trial').click();
  await screen.giveConsent();
  await expect(screen.editorHeading).toBeVisible();
});

test('resumes after the Paywall when only the server knows of the limit', async ({
  phone,
  account,
}) => {
  const screen = await describeJob(phone, account, createJobText());
  await screen.getButton('Generate').click();
  await screen.getButton('Agree and continue').waitFor();
  await setGenerationCount(account, 3);
  await screen.giveConsent();
  await screen.getButton('Start free trial').click();
  await expect(screen.editorHeading).toBeVisible();
});

test('offers an unsaved draft in place of the job that it came from', async ({
  phone,
  page,
  account,
}) => {
  const screen = await describeJob(phone, account, createJobText());
  await screen.getButton('Start blank').click();
  await screen.getButton('Back').click();
  await openNewDocument(page);
  await expect(screen.description).toHaveValue('');

  await screen.getButton(/Continue your estimate/).click();
  await expect(screen.editorHeading).toBeVisible();
});
