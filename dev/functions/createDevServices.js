import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createDraftingModel } from '../../functions/clients/draftingModel.js';
import { createMailer } from '../../functions/clients/mailer.js';
import { createOpenAiEndpoint } from '../../functions/clients/openAiEndpoint.js';
import { createTranscriber } from '../../functions/clients/transcriber.js';
import { getPorts, getUrls, HOST } from '../addresses.js';
import { localVerifier } from '../billing/localVerifier.js';
import { LOCAL_STORE } from '../billing/receipts.js';

const OPERATOR = {
  name: 'Chalkbill development',
  address: '1 Example Street, Springfield',
  email: 'support@chalkbill.test',
  aiProviderName: 'the development model',
  mailProviderName: 'the local inbox',
};

/** The release's clients, pointed at the local inbox and the stand-in model. */
export const createDevServices = ({ portOffset, models = {} }) => {
  const standInModel = {
    baseUrl: `${getUrls(portOffset).model}/v1`,
    apiKey: 'stand-in',
    model: 'stand-in',
  };
  const createEndpoint = settings =>
    createOpenAiEndpoint(() => settings ?? standInModel);

  return {
    firestore: getFirestore(),
    auth: getAuth(),
    mailer: createMailer(() => ({
      host: HOST,
      port: getPorts(portOffset).smtp,
      security: 'none',
      fromAddress: 'documents@chalkbill.test',
    })),
    draftingModel: createDraftingModel(createEndpoint(models.drafting)),
    transcriber: createTranscriber(createEndpoint(models.transcription)),
    purchaseVerifiers: { [LOCAL_STORE]: localVerifier },
    settings: {
      getOperator: () => OPERATOR,
      getHashKey: () => 'development-hash-key',
    },
  };
};
