// The release entry: the only place that declares params and secrets.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString, select } from 'firebase-functions/params';

import { createAppStoreVerifier } from './clients/appStoreVerifier.js';
import { createDraftingModel } from './clients/draftingModel.js';
import { createMailer } from './clients/mailer.js';
import { createOpenAiEndpoint } from './clients/openAiEndpoint.js';
import {
  createPlayVerifier,
  createServiceAccountAuth,
} from './clients/playVerifier.js';
import { createTranscriber } from './clients/transcriber.js';
import { createFunctions } from './createFunctions.js';
import { requireSetting, requireSettings } from './lib/settings.js';

const smtp = {
  host: defineString('SMTP_HOST'),
  port: defineString('SMTP_PORT'),
  security: defineString('SMTP_SECURITY', {
    input: select(['tls', 'starttls']),
  }),
  user: defineString('SMTP_USER'),
  password: defineSecret('SMTP_PASSWORD'),
  fromAddress: defineString('MAIL_FROM_ADDRESS'),
};

const drafting = {
  baseUrl: defineString('DRAFTING_BASE_URL'),
  model: defineString('DRAFTING_MODEL'),
  apiKey: defineSecret('DRAFTING_API_KEY'),
};

const transcription = {
  baseUrl: defineString('TRANSCRIPTION_BASE_URL'),
  model: defineString('TRANSCRIPTION_MODEL'),
  apiKey: defineSecret('TRANSCRIPTION_API_KEY'),
};

const operator = {
  name: defineString('OPERATOR_NAME'),
  address: defineString('OPERATOR_ADDRESS'),
  email: defineString('OPERATOR_EMAIL'),
  aiProviderName: defineString('AI_PROVIDER_NAME'),
  mailProviderName: defineString('MAIL_PROVIDER_NAME'),
};

const appleAppId = defineString('APPLE_APP_ID');
const appleRootCertificates = defineString('APPLE_ROOT_CERTIFICATES');

const codeHashKey = defineSecret('CODE_HASH_KEY');

const secrets = {
  confirmEmail: [codeHashKey],
  generateDocument: [drafting.apiKey],
  pages: [codeHashKey, smtp.password],
  requestCode: [codeHashKey, smtp.password],
  reviseDocument: [drafting.apiKey],
  sendDocument: [smtp.password],
  transcribe: [transcription.apiKey],
  verifyCode: [codeHashKey],
};

const app = initializeApp();

const services = {
  firestore: getFirestore(app),
  auth: getAuth(app),
  mailer: createMailer(() => requireSettings(smtp)),
  draftingModel: createDraftingModel(
    createOpenAiEndpoint(() => requireSettings(drafting)),
  ),
  transcriber: createTranscriber(
    createOpenAiEndpoint(() => requireSettings(transcription)),
  ),
  purchaseVerifiers: {
    appStore: createAppStoreVerifier(() => ({
      appAppleId: Number(requireSetting(appleAppId)),
      rootCertificates: requireSetting(appleRootCertificates)
        .split(',')
        .map(certificate => Buffer.from(certificate, 'base64')),
      shouldCheckRevocation: true,
    })),
    playStore: createPlayVerifier({ createAuth: createServiceAccountAuth }),
  },
  settings: {
    getOperator: () => requireSettings(operator),
    getHashKey: () => requireSetting(codeHashKey),
  },
};

export const {
  appStoreNotifications,
  checkAccount,
  confirmEmail,
  deleteAccount,
  finishAccountDeletions,
  generateDocument,
  pages,
  playNotifications,
  requestCode,
  reviseDocument,
  sendDocument,
  sync,
  transcribe,
  verifyCode,
  verifyPurchase,
} = createFunctions(services, { secrets });
