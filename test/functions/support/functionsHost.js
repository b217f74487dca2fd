import './configureFramework.js';

import { randomInt } from 'node:crypto';

import express from 'express';

import { HOST } from '../../../dev/addresses.js';
import { createDevServices } from '../../../dev/functions/createDevServices.js';
import { createDraftingModel } from '../../../functions/clients/draftingModel.js';
import { createMailer } from '../../../functions/clients/mailer.js';
import { createOpenAiEndpoint } from '../../../functions/clients/openAiEndpoint.js';
import { createTranscriber } from '../../../functions/clients/transcriber.js';
import { createFunctions } from '../../../functions/createFunctions.js';
import { closeAdmin, getAdmin } from '../../support/admin.js';
import { portOffset, urls } from '../../support/stack.js';
import { startHttpServer } from './httpServer.js';
import { startMailServer } from './mailServer.js';

// Of the mail and model clients. It also bounds successful calls on a busy machine.
const CLIENT_TIMEOUT_MS = 20000;

export const FROM_ADDRESS = 'documents@chalkbill.test';

/** A header value from the IPv6 documentation range, for per-caller limits. */
export const createCallerAddress = () =>
  `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;

const createApp = functions => {
  const bodyOptions = {
    limit: '32mb',
    verify: (request, response, rawBody) => {
      request.rawBody = rawBody;
    },
  };
  const app = express();
  app.use(express.json(bodyOptions), express.urlencoded(bodyOptions));
  for (const [name, handler] of Object.entries(functions)) {
    app.use(`/${name}`, (request, response) => handler(request, response));
  }
  return app;
};

/**
 * Serves createFunctions over HTTP from this process, against the Auth and
 * Firestore emulators. Unlike the Functions emulator, it lets a test inject
 * mail faults, move the clock and read the logs, and it starts no process for
 * each concurrent call.
 */
export const startFunctionsHost = async ({
  loadFunctions = createFunctions,
  ...serviceOverrides
} = {}) => {
  getAdmin();
  const mail = await startMailServer();
  const endpoint = createOpenAiEndpoint(
    () => ({ baseUrl: `${urls.model}/v1`, apiKey: 'test', model: 'test' }),
    { timeoutMs: CLIENT_TIMEOUT_MS },
  );
  const logEntries = [];
  const appendLogEntry = (...entry) => logEntries.push(entry);
  // Frozen, so that no test straddles the boundary of a rate-limit window.
  let time = Date.now();

  const services = {
    ...createDevServices({ portOffset }),
    mailer: createMailer(
      () => ({
        host: HOST,
        port: mail.port,
        security: 'none',
        fromAddress: FROM_ADDRESS,
      }),
      { timeoutMs: CLIENT_TIMEOUT_MS },
    ),
    draftingModel: createDraftingModel(endpoint),
    transcriber: createTranscriber(endpoint),
    logger: {
      info: appendLogEntry,
      warn: appendLogEntry,
      error: appendLogEntry,
    },
    now: () => time,
    ...serviceOverrides,
  };
  const functions = await loadFunctions(services);
  const server = await startHttpServer(createApp(functions));

  const postBody = async (name, body, user, caller = createCallerAddress()) => {
    const response = await fetch(`${server.origin}/${name}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Forwarded-For': caller,
        ...(user && { Authorization: `Bearer ${user.idToken}` }),
      },
      body,
    });
    const { result, error } = JSON.parse(await response.text());
    if (error) {
      const { message, status, details } = error;
      throw Object.assign(new Error(message), { status, code: details?.code });
    }
    return result;
  };

  return {
    origin: server.origin,
    functions,
    services,
    mail,
    postBody,
    /** Rejects with `{code, status, message}`; `code` is the UserFacingError's. */
    callFunction: (name, data, user, caller) =>
      postBody(name, JSON.stringify({ data }), user, caller),
    getLogText: () => JSON.stringify(logEntries),
    advanceClock: durationMs => {
      time += durationMs;
    },
    close: () => Promise.all([server.close(), mail.close(), closeAdmin()]),
  };
};

/** Resolves to 'ok', or to the code (else the status) that `call` rejects with. */
export const getOutcome = call =>
  call.then(
    () => 'ok',
    error => error.code ?? error.status ?? error.message,
  );
