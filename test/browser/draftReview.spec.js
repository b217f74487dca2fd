import { createEditorPage, openFirstDocument } from '../support/editorPage.js';
import { expect, test } from '../support/fixtures.js';
import { openNewDocument } from '../support/newDocumentPage.js';

const getUnusedAmountNotice = page => page.getByText(/no line uses it/);

const saveAndReopen = async ({ phone, page }) => {
  const editor = createEditorPage(page);
  await editor.getButton('Save draft').click();
  await expect(page.getByRole('heading', { name: /EST-0001/ })).toBeVisible();
  await phone.restart();
  await openFirstDocument(page);
  await expect(editor.lineRows.first()).toBeVisible();
};

test.beforeEach(async ({ phone, page, account }) => {
  await phone.signIn(account);
  const screen = await openNewDocument(page);
  await screen.description.fill(
    'repaint 2 bedrooms, paint the hallway 200-300',
  );
  await screen.getButton('Generate').click();
  await screen.giveConsent();
  await expect(getUnusedAmountNotice(page)).toBeVisible();
});

test('a notice outlasts a save and a restart', async ({ phone, page }) => {
  await saveAndReopen({ phone, page });

  await expect(getUnusedAmountNotice(page)).toBeVisible();
});

test('a dismissed notice does not return', async ({ phone, page }) => {
  await createEditorPage(page).getButton('Dismiss').click();

  await saveAndReopen({ phone, page });

  await expect(getUnusedAmountNotice(page)).toBeHidden();
});

test('extras are not offered in another currency', async ({ page }) => {
  const extras = createEditorPage(page).getGroup('Often forgotten');
  await expect(extras).toBeVisible();

  await page.getByRole('button', { name: /^Currency:/ }).click();
  await page.getByRole('searchbox').fill('JPY');
  await page.getByRole('radio', { name: /JPY/ }).click();

  await expect(
    page.getByRole('button', { name: /^Currency:.*JPY/ }),
  ).toBeVisible();
  await expect(extras).toBeHidden();
});
