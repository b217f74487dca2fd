import { getButton } from './locators.js';

const getGroup = (scope, name) =>
  scope.getByRole('group', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** `label` is 'Received' or 'Outstanding'. */
export const getDashboardTotal = (page, label, currency = 'USD') =>
  getGroup(getGroup(page, `${currency} totals`), label);

export const getDocumentRow = (page, number) =>
  page.getByRole('button', { name: number });

export const getSyncStatus = page =>
  page.getByRole('button', { name: /^Sync status:/ });

/** Needs the Dashboard or the Documents tab in front. */
export const waitForSync = page =>
  page.getByRole('button', { name: 'Sync status: Up to date' }).waitFor();

export const pressButton = (scope, name) => getButton(scope, name).click();

/** A document for createBusiness with one line of `amount`; `actions` are its steps. */
export const describeInvoice = (amount, actions = [], fields = {}) => ({
  type: 'invoice',
  lines: [{ description: 'Painting', unitPrice: amount }],
  steps: actions.map(action => ({ action })),
  ...fields,
});

export const deleteFromMenu = async (page, number) => {
  await pressButton(getGroup(page, number), 'More actions');
  await pressButton(page, /^Delete/);
  await pressButton(
    page.getByRole('dialog', { name: `Delete ${number}?` }),
    'Delete',
  );
  // The rows below move when the deletion is stored.
  await getGroup(page, number).waitFor({ state: 'hidden' });
};

/** The first match of `pattern` in each row, top to bottom. A recycling list's DOM order differs. */
export const listRowMatches = async (page, pattern) => {
  const texts = await page
    .getByRole('button', { name: pattern })
    .evaluateAll(rows =>
      rows
        .sort(
          (left, right) =>
            left.getBoundingClientRect().top -
            right.getBoundingClientRect().top,
        )
        .map(row => row.innerText),
    );
  return texts.map(text => text.match(pattern)[0]);
};
