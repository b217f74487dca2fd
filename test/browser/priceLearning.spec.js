import { createDocumentPage } from '../support/documentPage.js';
import { createEditorPage } from '../support/editorPage.js';
import { expect, test } from '../support/fixtures.js';
import { createBusiness, createEmailAddress } from '../support/index.js';
import { openNewDocument } from '../support/newDocumentPage.js';

const FIRST_JOB_TEXT = 'repaint 2 bedrooms';
const SIMILAR_JOB_TEXT = 'the guest room needs a fresh coat';

const generateEstimate = async (page, jobText) => {
  const newDocument = await openNewDocument(page);
  await page.getByRole('checkbox', { name: 'Ann Lee' }).click();
  await newDocument.description.fill(jobText);
  await newDocument.getButton('Generate').click();
  return newDocument;
};

/** Needs the Editor open, and ends on the Dashboard. */
const sendEstimate = async page => {
  const detail = createDocumentPage(page);
  await detail.tapButton('Send');
  await detail.sendEmail();
  await expect(detail.status).toContainText('Pending');
  await detail.tapButton('Back');
};

test.beforeEach(async ({ phone, page }) => {
  const clients = [{ name: 'Ann Lee', email: createEmailAddress() }];
  await phone.signIn(await createBusiness({ clients }));
  const newDocument = await generateEstimate(page, FIRST_JOB_TEXT);
  await newDocument.giveConsent();
  await expect(createEditorPage(page).lineRows).toHaveText([/Suggested/]);
});

test("drafts a similar job at the owner's edited price", async ({ page }) => {
  const editor = createEditorPage(page);
  await editor.lineRows.click();
  await editor.getField('Unit price').fill('387.50');
  await sendEstimate(page);

  await generateEstimate(page, SIMILAR_JOB_TEXT);

  await expect(editor.lineRows).toHaveText([/1 room × \$387\.50.*Your price/]);
});

test('does not learn a suggestion that was sent untouched', async ({
  page,
}) => {
  await sendEstimate(page);

  await generateEstimate(page, SIMILAR_JOB_TEXT);

  await expect(createEditorPage(page).lineRows).toHaveText([/Suggested/]);
});
