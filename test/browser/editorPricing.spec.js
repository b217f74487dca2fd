import { createEditorPage, openSeededDocument } from '../support/editorPage.js';
import { expect, test } from '../support/fixtures.js';

const PRICES = [
  {
    description: 'Limewash feature wall',
    unit: 'wall',
    unitPrice: 32000,
    useCount: 2,
  },
  {
    description: 'Stain the porch',
    unit: 'job',
    unitPrice: 48000,
    useCount: 9,
  },
];

test('completes a description from the price book', async ({ phone }) => {
  const editor = await openSeededDocument(phone, {}, { prices: PRICES });
  await editor.getButton('Add item').click();
  await editor.getField('Description').fill('lime');

  await editor
    .getGroup('Matching items')
    .getByText(/Limewash/)
    .click();
  await editor.getButton('Done').click();

  await expect(editor.getLineRow('Limewash')).toContainText(
    /1 wall × \$320\.00.*Your price/,
  );
});

test('offers the most used price as the first quick add', async ({ phone }) => {
  const editor = await openSeededDocument(phone, {}, { prices: PRICES });
  const firstChip = editor.getGroup('Quick add').getByRole('button').first();
  await expect(firstChip).toContainText('Stain the porch');

  await firstChip.click();

  await expect(editor.total).toContainText('$880.00');
});

test('marks a suggestion as stated once it is edited or confirmed', async ({
  phone,
}) => {
  const editor = await openSeededDocument(phone, {
    lines: ['Hall', 'Stairs', 'Landing'].map(description => ({
      description,
      unitPrice: 10000,
      priceSource: 'suggested',
    })),
  });

  await editor.getLineRow('Hall').click();
  await editor.getField('Unit price').fill('120');
  await editor.getButton('Confirm the price of Stairs').click();

  await expect(editor.lineRows).toContainText([
    'You said',
    'You said',
    'Suggested',
  ]);
});

test('reads a Quick entry note into lines while offline', async ({ phone }) => {
  const editor = await openSeededDocument(phone, { lines: [] });
  await phone.setAirplaneMode(true);
  await editor.getButton('Quick entry').click();
  await editor
    .getField('Items and prices')
    .fill('2.5 hrs labour at 90, 3 taps $45 each, disposal 30');

  await editor.getButton('Add 3 items').click();

  await expect(editor.total).toContainText('$390.00');
});

test('marks up only the chosen lines', async ({ phone, page }) => {
  const editor = await openSeededDocument(phone);
  await editor.getButton('Markup').click();
  await editor.getField('Markup').fill('20');
  await page.getByRole('checkbox', { name: /Walls/ }).click();

  await editor.getButton('Apply to 2 items').click();

  await expect(editor.lineRows).toContainText(['$150.00', '$48.00', '$72.00']);
});

test('shows requested changes before applying them, and undoes them', async ({
  phone,
  page,
}) => {
  const editor = await openSeededDocument(phone);
  await editor.getButton('Ask for a change').click();
  await editor
    .getField('What should change?')
    .fill('add the hallway for $200, drop the primer');
  await editor.getButton('Show changes').click();
  await editor.getButton('Agree and continue').click();
  await expect(editor.getGroup('Proposed changes')).toContainText(
    /Primer.*Remove/,
  );
  await expect(page.getByText('Draft · $400.00')).toBeAttached();

  await editor.getButton('Apply changes').click();
  await expect(editor.lineRows).toContainText(['Walls', 'Cleanup', /hallway/i]);
  await expect(editor.total).toContainText('$560.00');

  await editor.getButton('Undo').click();
  await expect(editor.lineRows).toContainText(['Walls', 'Primer', 'Cleanup']);
  await expect(editor.total).toContainText('$400.00');
});

test.describe('asking for a change with no free drafts left', () => {
  const INSTRUCTION = 'drop the primer';

  test.beforeEach(async ({ phone }) => {
    const editor = await openSeededDocument(phone, {}, { aiGenerations: 3 });
    await editor.getButton('Ask for a change').click();
    await editor.getField('What should change?').fill(INSTRUCTION);
    await editor.getButton('Show changes').click();
  });

  test('resumes after a purchase', async ({ page }) => {
    const editor = createEditorPage(page);

    await editor.getButton('Start free trial').click();
    await editor.getButton('Agree and continue').click();

    await expect(editor.getGroup('Proposed changes')).toContainText(
      /Primer.*Remove/,
    );
  });

  test('keeps the request when the Paywall is declined', async ({ page }) => {
    const editor = createEditorPage(page);

    await editor.getButton('Continue with the free plan').click();

    await expect(editor.getField('What should change?')).toHaveValue(
      INSTRUCTION,
    );
  });
});
