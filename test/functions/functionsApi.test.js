import { UserFacingError } from '@chalkbill/core';
import express from 'express';
import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { FIREBASE_OPTIONS } from '../../dev/addresses.js';
import { createFirebaseServices } from '../../src/api/index.js';
import { startHttpServer } from './support/httpServer.js';

let server;
let api;
let handleRequest;

beforeAll(async () => {
  const app = express();
  app.use(express.json(), (request, response) =>
    handleRequest(request, response),
  );
  server = await startHttpServer(app);
  ({ api } = createFirebaseServices({
    firebaseConfig: FIREBASE_OPTIONS,
    functionsOrigin: server.origin,
    persistence: inMemoryPersistence,
  }));
});

afterAll(() => Promise.all([server.close(), deleteApp(getApp())]));

const echoRequest = ({ path, body }, response) =>
  response.json({ result: { path, data: body.data } });

const getErrorForReply = (status, body) => {
  handleRequest = (request, response) => response.status(status).send(body);
  return api.sync({}).catch(error => error);
};

test('calls the function of the same name at functionsOrigin', async () => {
  handleRequest = echoRequest;

  expect(await api.generateDocument({ text: 'Paint' })).toEqual({
    path: '/generateDocument',
    data: { text: 'Paint' },
  });
});

test('omits undefined fields and keeps null ones', async () => {
  handleRequest = echoRequest;

  const { data } = await api.sync({ text: undefined, dueDate: null });

  expect(Object.keys(data)).toEqual(['dueDate']);
});

test("keeps the server's code and message unaltered", async () => {
  const details = { code: 'free-limit', message: 'No drafts left.' };

  const error = await getErrorForReply(429, {
    error: { status: 'RESOURCE_EXHAUSTED', message: details.message, details },
  });

  expect(error).toBeInstanceOf(UserFacingError);
  expect(error).toMatchObject(details);
});

test.each([
  [401, 'unauthenticated'],
  [404, 'internal'],
  [429, 'unavailable'],
  [500, 'internal'],
  [503, 'unavailable'],
  [504, 'timeout'],
  [200, 'internal'],
])('a plain HTTP %d page gives %s', async (status, code) => {
  const error = await getErrorForReply(status, '<html></html>');

  expect(error).toMatchObject({ code, message: expect.stringMatching(/\.$/) });
});

test('a dropped connection gives offline', async () => {
  handleRequest = request => request.socket.destroy();

  await expect(api.sync({})).rejects.toMatchObject({ code: 'offline' });
});

test('deleteAccount does not take a missing token for a deleted account', async () => {
  handleRequest = (request, response) => response.sendStatus(401);

  await expect(api.deleteAccount()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
