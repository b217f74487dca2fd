import { once } from 'node:events';
import net from 'node:net';
import { HOST } from '../addresses.js';
import { checkCommands, checkPortsAreFree } from './prerequisites.js';

afterEach(() => jest.restoreAllMocks());

test('a missing command is named, with how to install it', () => {
  jest.replaceProperty(process, 'env', { PATH: '' });

  expect(checkCommands).toThrow(
    'firebase is not on PATH: install the Firebase CLI',
  );
});

test('a busy port is named, with its service', async () => {
  const server = net.createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();

  const check = checkPortsAreFree({ inbox: port }).finally(() =>
    server.close(),
  );

  await expect(check).rejects.toThrow(`Port ${port} (inbox) is not available`);
});
