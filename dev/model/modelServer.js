import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { createExchangeLog } from './exchangeLog.js';
import { MODEL_NAME, ROUTES } from './routes.js';

const sendJson = (response, status, body) => {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
};

const sendError = (response, status, message, code = null) =>
  sendJson(response, status, { error: { message, type: 'api_error', code } });

const handleModelRequest = async ({ request, response, rawBody, log }) => {
  const path = request.url;
  const route = ROUTES.get(path);
  const parsed = await route.parseRequest(rawBody, request.headers);
  const searchText = `${path} ${rawBody}`;
  log.recordRequest(searchText, { path, ...parsed });

  const script = log.takeScript(searchText) ?? {};
  await delay(script.delayMs ?? 0);
  if (script.fault === 'disconnect') {
    response.destroy();
  } else if (script.status) {
    sendError(response, script.status, 'Scripted error.', script.errorCode);
  } else if (script.fault !== 'hang') {
    sendJson(response, 200, route.buildReply(parsed, script));
  }
};

const handleRequest = async (request, response, log) => {
  const rawBody = await buffer(request);
  if (request.method === 'POST' && ROUTES.has(request.url)) {
    await handleModelRequest({ request, response, rawBody, log });
  } else if (request.url === '/v1/models') {
    const data = [{ id: MODEL_NAME, object: 'model' }];
    sendJson(response, 200, { object: 'list', data });
  } else if (request.url === '/control/scripts') {
    log.addScript(JSON.parse(rawBody));
    sendJson(response, 200, {});
  } else if (request.url === '/control/requests') {
    sendJson(response, 200, log.listRequests(JSON.parse(rawBody).match));
  } else {
    sendError(response, 404, `No route for ${request.method} ${request.url}.`);
  }
};

/** Starts the stand-in OpenAI-compatible server; port 0 selects a free port. */
export const startModelServer = async ({ port }) => {
  const log = createExchangeLog();
  const server = createServer((request, response) =>
    handleRequest(request, response, log).catch(error =>
      sendError(response, 400, error.message),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
};
