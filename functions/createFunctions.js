import * as logger from 'firebase-functions/logger';

import { createAppStoreNotifications } from './appStoreNotifications.js';
import { checkAccount } from './checkAccount.js';
import { confirmEmail } from './confirmEmail.js';
import { deleteAccount } from './deleteAccount.js';
import { createFinishAccountDeletions } from './finishAccountDeletions.js';
import { generateDocument } from './generateDocument.js';
import { createCallable } from './lib/callable.js';
import { createPages } from './pages/index.js';
import { createPlayNotifications } from './playNotifications.js';
import { requestCode } from './requestCode.js';
import { reviseDocument } from './reviseDocument.js';
import { sendDocument } from './sendDocument.js';
import { sync } from './sync/index.js';
import { transcribe } from './transcribe.js';
import { verifyCode } from './verifyCode.js';
import { verifyPurchase } from './verifyPurchase.js';

const REGION = 'us-central1';

const CALLABLES = {
  checkAccount,
  confirmEmail,
  deleteAccount,
  generateDocument,
  requestCode,
  reviseDocument,
  sendDocument,
  sync,
  transcribe,
  verifyCode,
  verifyPurchase,
};

/**
 * Builds every Cloud Function from the services that an entry point hands in:
 * `{firestore, auth, mailer, draftingModel, transcriber, purchaseVerifiers, settings}`.
 * `secrets` maps a function's name to the secrets that it may read.
 */
export const createFunctions = (entryServices, { secrets = {} } = {}) => {
  const services = { logger, now: Date.now, ...entryServices };
  const getOptions = name => ({ region: REGION, secrets: secrets[name] ?? [] });

  const callables = Object.entries(CALLABLES).map(([name, definition]) => [
    name,
    createCallable(services, {
      ...definition,
      name,
      options: { ...getOptions(name), ...definition.options },
    }),
  ]);

  return {
    ...Object.fromEntries(callables),
    appStoreNotifications: createAppStoreNotifications(
      services,
      getOptions('appStoreNotifications'),
    ),
    finishAccountDeletions: createFinishAccountDeletions(
      services,
      getOptions('finishAccountDeletions'),
    ),
    pages: createPages(services, getOptions('pages')),
    playNotifications: createPlayNotifications(
      services,
      getOptions('playNotifications'),
    ),
  };
};
