import { APP_ID } from '@chalkbill/core';
import express from 'express';

import { createPlayVerifier } from '../../../functions/clients/playVerifier.js';
import { startHttpServer } from './httpServer.js';

const ACCESS_TOKEN = 'local-access-token';
const BASE_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

// A fixed token, so that the library never looks for a credential elsewhere.
const createLocalAuth = ({ OAuth2 }) => {
  const client = new OAuth2();
  client.setCredentials({ access_token: ACCESS_TOKEN });
  return client;
};

/**
 * A local Play Developer API, and the release's verifier pointed at it. `replies`
 * maps a purchase token to its subscription, or to an HTTP error status.
 */
export const startPlayServer = async () => {
  const replies = new Map();
  const acknowledgedTokens = [];
  const app = express();

  app.use((request, response, next) =>
    request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`
      ? next()
      : response.sendStatus(401),
  );
  app.get(`${BASE_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const reply = replies.get(request.params.token) ?? 400;
    return typeof reply === 'number'
      ? response.sendStatus(reply)
      : response.json(reply);
  });
  app.post(
    `${BASE_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request, response) => {
      acknowledgedTokens.push(request.params.token);
      response.sendStatus(204);
    },
  );
  const { origin, close } = await startHttpServer(app);

  return {
    replies,
    acknowledgedTokens,
    verifier: createPlayVerifier({
      createAuth: createLocalAuth,
      rootUrl: origin,
      // The library loads its default with import(), which Jest cannot run.
      fetchImplementation: fetch,
    }),
    close,
  };
};
