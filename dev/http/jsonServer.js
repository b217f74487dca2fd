import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { HOST } from '../addresses.js';

/**
 * Serves JSON over POST on 127.0.0.1.
 * @param routes async handlers by path; each takes the parsed request body
 * @param allowedOrigin the one web origin that may call the server, if any
 */
export const startJsonServer = async ({ port, routes, allowedOrigin }) => {
  const server = http.createServer(async (request, response) => {
    const { origin } = request.headers;
    const sendJson = (status, body) =>
      response
        .writeHead(status, { 'Content-Type': 'application/json' })
        .end(JSON.stringify(body));

    if (origin && origin !== allowedOrigin) {
      return sendJson(403, { error: `Origin ${origin} is not allowed` });
    }
    if (origin) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }
    if (!Object.hasOwn(routes, request.url)) {
      return sendJson(404, { error: `No route for ${request.url}` });
    }
    try {
      sendJson(200, { result: await routes[request.url](await json(request)) });
    } catch (error) {
      sendJson(500, { error: error.message });
    }
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
