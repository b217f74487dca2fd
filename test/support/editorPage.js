import { createBusiness } from './business.js';
import { getDocumentRow } from './tabsPage.js';

const SAMPLE_LINES = [
  { description: 'Walls', quantity: 2, unit: 'room', unitPrice: 15000 },
  { description: 'Primer', quantity: 1, unit: 'gal', unitPrice: 4000 },
  { description: 'Cleanup', quantity: 1, unit: 'job', unitPrice: 6000 },
];

/** Locators for the Editor's controls. */
export const createEditorPage = page => {
  const getByName = (role, name) => page.getByRole(role, { name, exact: true });
  const lineRows = getByName('group', 'Items').getByRole('button', {
    name: /×|Needs a price/,
  });
  return {
    lineRows,
    total: getByName('group', 'Total'),
    getButton: name => getByName('button', name),
    getField: name => getByName('textbox', name),
    getGroup: name => getByName('group', name),
    getLineRow: description => lineRows.filter({ hasText: description }),
  };
};

export const openFirstDocument = page =>
  getDocumentRow(page, /(EST|INV)-0001/).click();

/** Signs in to a new business that has one document, and opens it from the Dashboard. */
export const openSeededDocument = async (phone, document, business) => {
  const account = await createBusiness({
    clients: [{ name: 'Ann Lee', email: 'ann@example.com' }],
    documents: [{ type: 'estimate', lines: SAMPLE_LINES, ...document }],
    ...business,
  });
  await phone.signIn(account);
  await openFirstDocument(phone.page);
  return createEditorPage(phone.page);
};
