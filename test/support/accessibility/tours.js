import { ROUTES } from '../../../src/config/routes.js';
import { createPhotoFile } from '../newDocumentPage.js';
import { advanceToTradeStep, signUp } from '../onboardingPage.js';
import { openTab, pressButton } from '../tabsPage.js';
import { createEmailAddress } from '../users.js';
import {
  injectPreviewFailure,
  restartWithNewerDataFormat,
  restartWithPendingStorage,
  signInWithForgottenPassword,
  suspendSync,
} from './sessionSteps.js';

const CLIENTS_FILE = {
  name: 'clients.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Name,Email\nZoe Ray,zoe@example.com\n,bo@example.com\n'),
};

// A step is a function of the phone, or the name of a button to press.
const selectTab = name => phone => openTab(phone.page, name);
const selectOption = name => phone =>
  phone.page.getByRole('radio', { name }).click();
const fillField = (name, text) => phone =>
  phone.page.getByRole('textbox', { name, exact: true }).fill(text);
const waitForButton = name => phone =>
  phone.page.getByRole('button', { name }).waitFor();
const waitForHeading = name => phone =>
  phone.page.getByRole('heading', { name }).waitFor();
const waitForText = text => phone => phone.page.getByText(text).waitFor();
const chooseFile = (buttonName, file) => phone =>
  phone.chooseFiles(() => pressButton(phone.page, buttonName), file);

const waitForRecording = phone =>
  phone.page
    .getByRole('timer')
    .filter({ hasNotText: /^0:0[01]/ })
    .waitFor();

const visitRoute = (route, ...steps) => ({ name: route, route, steps });
const visitDialog = (dialog, ...steps) => ({ name: dialog, dialog, steps });
const visitState = (name, ...steps) => ({ name, steps });

/** Each starts on Welcome. */
export const SIGNED_OUT_TOURS = {
  'signing up': [
    visitRoute(ROUTES.Welcome),
    visitState('Welcome with errors', 'Continue'),
    visitRoute(
      ROUTES.OneTimeCode,
      fillField('Email', createEmailAddress()),
      'Email me a code',
    ),
    visitState('Onboarding: business', 'Back', phone => signUp(phone.page)),
    visitState('Onboarding: trade', phone => advanceToTradeStep(phone.page)),
    visitState(
      'Onboarding: money',
      selectOption('Painting'),
      'Next',
      waitForButton(/^Currency/),
    ),
    visitState('Onboarding: contact', 'Next', waitForButton('Finish')),
    visitRoute(ROUTES.Paywall, 'Finish', waitForButton('Start free trial')),
    visitState('Empty Dashboard', 'Close', waitForButton('Create')),
  ],
  'opening an account': [
    visitState('New password', suspendSync, signInWithForgottenPassword),
    visitState(
      'New password with an error',
      'Save password',
      waitForText(/^Use at least/),
    ),
    visitState('Restore', 'Not now', waitForHeading('Opening your account')),
    visitState(
      'Restore while offline',
      phone => phone.setAirplaneMode(true),
      waitForHeading('Offline'),
    ),
    visitState(
      'Storage error',
      restartWithNewerDataFormat,
      waitForHeading('Couldn’t open your books'),
    ),
    visitState('Launch', restartWithPendingStorage),
  ],
};

/** Each starts on the Dashboard of signInToTourBusiness. */
export const SIGNED_IN_TOURS = {
  'the tabs and clients': [
    visitRoute(ROUTES.Dashboard, waitForButton(/EST-0001/)),
    visitDialog('Backup and sync', /^Sync status/),
    visitRoute(ROUTES.Reports, 'Close', 'Reports'),
    visitRoute(ROUTES.Documents, 'Back', selectTab('Documents')),
    visitRoute(ROUTES.Clients, selectTab('Clients')),
    visitRoute(ROUTES.ClientDetail, /^Ann Lee/, waitForButton(/EST-0001/)),
    visitRoute(ROUTES.ClientForm, 'Edit client'),
    visitDialog('Discard', fillField('Name', 'Ann Li'), 'Close'),
  ],
  'drafting a document': [
    visitRoute(ROUTES.Editor, /EST-0001/, waitForButton('Save draft')),
    visitDialog(
      'Quick entry',
      'Quick entry',
      fillField('Items and prices', '3 doors at 85'),
    ),
    visitState('Editor with a snackbar', /^Add 1/),
    visitDialog('Mark up prices', 'Markup'),
    visitDialog('Ask for a change', 'Close', 'Ask for a change'),
    visitDialog('Client', 'Close', /Ann Lee/),
    visitState('New client form', /^New client/, waitForButton('Add client')),
    visitState('Editor while reordering', 'Close', 'Reorder'),
    visitState('Editor with an open line', 'Done', /^Siding/, 'Item tax'),
  ],
  'describing a job': [
    visitRoute(ROUTES.NewDocument, 'New'),
    visitState(
      'New document with a photo',
      fillField('Describe the job', 'Paint 2 rooms and 3 doors'),
      chooseFile('Choose photos', createPhotoFile()),
      waitForButton('Remove photo'),
    ),
    visitDialog(
      'Use AI to draft?',
      /^Record a voice note/,
      waitForRecording,
      'Stop recording',
    ),
    visitState(
      'New document with a voice note',
      'Agree and continue',
      fillField('What you said', 'Two coats'),
    ),
    visitState(
      'Editor with a generated draft',
      'Generate',
      /^Deposit/,
      /^Tax options/,
      /^Job details/,
    ),
  ],
  'sending and payments': [
    visitRoute(
      ROUTES.DocumentDetail,
      selectTab('Documents'),
      /INV-0001/,
      waitForButton('Mark received'),
    ),
    visitDialog('Record payment', /^Record/),
    visitDialog('INV-0001', 'Close', 'More actions'),
    visitRoute(ROUTES.Preview, 'Close', 'Preview'),
    visitDialog('Export', 'Export'),
    visitDialog('Send', 'Close', 'Send'),
    visitState('Email form', /^Email/, waitForButton('Back')),
  ],
  'the settings': [
    visitRoute(ROUTES.Settings, selectTab('Settings')),
    visitDialog('Appearance', /^Appearance/),
    visitRoute(ROUTES.ConfirmEmail, 'Close', 'Confirm email'),
    visitRoute(ROUTES.BusinessSettings, /^(Close|Back)$/, /Business profile/),
    visitRoute(ROUTES.TaxSettings, 'Back', /^Currency and tax/),
    visitDialog('Currency', /^Currency/),
    visitRoute(ROUTES.PaymentSettings, 'Close', 'Back', /^Getting paid/),
    visitRoute(ROUTES.StyleSettings, 'Back', /^Document style/),
    visitRoute(ROUTES.NumberingSettings, 'Back', /^Numbering/),
    visitRoute(ROUTES.LegalSettings, 'Back', /^Legal details/),
  ],
  "the owner's data": [
    visitRoute(ROUTES.PriceBook, selectTab('Settings'), /^Price book/),
    visitDialog('Edit price', /^Paint walls/),
    visitRoute(ROUTES.ExportData, 'Close', 'Back', /^Export data/),
    visitRoute(ROUTES.DeleteAccount, 'Back', /^Delete account/),
    visitRoute(ROUTES.ImportData, 'Back', /^Import clients/),
    visitState(
      'Import preview',
      chooseFile('Choose a file', CLIENTS_FILE),
      waitForButton('Import 1 client'),
    ),
  ],
  'a render error': [
    visitState(
      'Error boundary',
      injectPreviewFailure,
      /EST-0001/,
      'Preview',
      waitForButton('Back to Chalkbill'),
    ),
    visitRoute(
      ROUTES.Dashboard,
      'Back to Chalkbill',
      waitForButton(/EST-0001/),
    ),
  ],
};

export const runSteps = async (phone, steps) => {
  for (const step of steps) {
    await (typeof step === 'function'
      ? step(phone)
      : pressButton(phone.page, step));
  }
};
