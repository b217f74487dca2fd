import { once } from 'node:events';
import { createServer } from 'node:http';

import { HOST } from '../../../dev/addresses.js';

/** Serves `handleRequest` on a free local port. */
export const startHttpServer = async handleRequest => {
  const server = createServer(handleRequest).listen(0, HOST);
  // A busy test could otherwise reuse a connection just as the server closes it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    origin: `http://${HOST}:${server.address().port}`,
    close: () => {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
};
