import { randomUUID } from 'node:crypto';

import { model } from '../support/stack.js';
import { createUser } from '../support/users.js';
import { startFunctionsHost } from './support/functionsHost.js';
import { readUsage } from './support/owners.js';

let host;
let user;
// The audio's bytes, by which the model server matches a scripted reply.
let match;

beforeAll(async () => {
  host = await startFunctionsHost();
  user = await createUser();
});

beforeEach(() => {
  match = randomUUID();
});

afterAll(() => host.close());

const getAudioBase64 = () => Buffer.from(match).toString('base64');

const transcribeAudio = async () => {
  const audio = { mimeType: 'audio/mp4', base64: getAudioBase64() };
  return (await host.callFunction('transcribe', { audio }, user)).transcript;
};

test("returns the endpoint's transcript", async () => {
  await model.scriptReply({ match, transcript: ' Repaint two bedrooms. ' });

  expect(await transcribeAudio()).toBe('Repaint two bedrooms.');
});

test('uploads the audio bytes under a name that tells their format', async () => {
  await transcribeAudio();

  expect(await model.listRequests(match)).toMatchObject([
    { file: { name: 'recording.m4a', base64: getAudioBase64() } },
  ]);
});

test('does not count against the free tier', async () => {
  await transcribeAudio();

  expect(await readUsage(host, user)).toEqual({ aiGenerations: 0, exports: 0 });
});

test.each([
  [{ transcript: ' ' }, 1],
  [{ status: 400 }, 1],
  [{ status: 429, errorCode: 'insufficient_quota' }, 1],
  [{ fault: 'hang' }, 1],
  [{ status: 429 }, 2],
  [{ status: 503 }, 2],
  [{ fault: 'disconnect' }, 2],
])(
  'the reply %j gives an empty transcript after %d attempt(s)',
  async (reply, attemptCount) => {
    await model.scriptReply({ match, ...reply, times: 3 });

    expect(await transcribeAudio()).toBe('');
    expect(await model.listRequests(match)).toHaveLength(attemptCount);
  },
);
