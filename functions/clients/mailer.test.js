import { once } from 'node:events';
import { createServer } from 'node:net';

import { SMTPServer } from 'smtp-server';

import { createMailer } from './mailer.js';

const HOST = '127.0.0.1';

const sendMailThrough = async (server, config, options) => {
  const listener = server.listen(0, HOST);
  await once(listener, 'listening');
  const mailer = createMailer(
    () => ({
      host: HOST,
      port: listener.address().port,
      security: 'none',
      fromAddress: 'from@example.com',
      ...config,
    }),
    options,
  );
  try {
    await mailer.sendMail({ to: 'to@example.com', subject: 'Test', text: '' });
  } finally {
    listener.close();
  }
};

const createPlainTextServer = onAuth =>
  new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth,
  });

test('a server that never greets has not received the message', async () => {
  const server = createServer(socket => socket.resume());

  await expect(
    sendMailThrough(server, {}, { timeoutMs: 200 }),
  ).rejects.toMatchObject({ outcome: 'notSent' });
});

test('a server that closes the connection at once has not received the message', async () => {
  const server = createServer(socket => socket.end());

  await expect(sendMailThrough(server)).rejects.toMatchObject({
    outcome: 'notSent',
  });
});

test('signs in with the configured credentials', async () => {
  const onAuth = jest.fn((auth, session, done) => done(null, { user: 1 }));

  await sendMailThrough(createPlainTextServer(onAuth), {
    user: 'user',
    password: 'secret',
  });

  expect(onAuth.mock.calls[0][0]).toMatchObject({
    username: 'user',
    password: 'secret',
  });
});

test('starttls sends no credentials to a server without TLS', async () => {
  const onAuth = jest.fn();
  const config = { security: 'starttls', user: 'user', password: 'secret' };

  await expect(
    sendMailThrough(createPlainTextServer(onAuth), config),
  ).rejects.toMatchObject({ outcome: 'notSent' });
  expect(onAuth).not.toHaveBeenCalled();
});
