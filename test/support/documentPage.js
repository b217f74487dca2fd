import { createBusiness } from './business.js';
import { getDocumentRow } from './tabsPage.js';
import { createEmailAddress } from './users.js';

/** Locators and steps for the detail screen, Preview and their sheets. */
export const createDocumentPage = page => {
  const getByName = (role, name) => page.getByRole(role, { name, exact: true });
  const getField = name => getByName('textbox', name);
  const tapButton = name => getByName('button', name).click();

  return {
    status: getByName('group', 'Status'),
    activity: getByName('group', 'Activity'),
    getButton: name => getByName('button', name),
    getOption: name => getByName('radio', name),
    getField,
    tapButton,

    runMenuAction: async name => {
      await tapButton('More actions');
      await page
        .getByRole('dialog')
        .getByRole('button', { name, exact: true })
        .click();
    },

    /** Needs the Send sheet open. */
    sendEmail: async () => {
      await tapButton(/^Email/);
      await tapButton('Send');
    },

    /** Needs the payment sheet open. */
    saveAmount: async amountText => {
      await getField('Amount').fill(amountText);
      await tapButton(/^Save (payment|deposit|refund)$/);
    },
  };
};

/** Signs in to a new business with one document of 500.00 for Ann Lee, and opens it. */
export const openClientDocument = async (phone, document, business) => {
  const clientAddress = createEmailAddress();
  const account = await createBusiness({
    clients: [{ name: 'Ann Lee', email: clientAddress }],
    documents: [
      {
        type: 'invoice',
        lines: [
          {
            description: 'Paint hallway',
            quantity: 1,
            unit: 'job',
            unitPrice: 50000,
          },
        ],
        ...document,
      },
    ],
    ...business,
  });
  await phone.signIn(account);
  await getDocumentRow(phone.page, account.records.documents[0].number).click();
  return { ...createDocumentPage(phone.page), account, clientAddress };
};
