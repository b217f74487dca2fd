import { randomUUID } from 'node:crypto';

import { createUser } from '../support/users.js';
import { startFunctionsHost } from './support/functionsHost.js';
import { readUsage } from './support/owners.js';

const PRIMER = {
  id: 'primer',
  description: 'Prime walls',
  quantity: 2,
  unit: 'room',
  unitPrice: 14000,
  priceSource: 'suggested',
};

let host;
let user;

beforeAll(async () => {
  host = await startFunctionsHost();
});

beforeEach(async () => {
  user = await createUser();
});

afterAll(() => host.close());

const requestChanges = instruction =>
  host.callFunction(
    'reviseDocument',
    {
      requestId: randomUUID(),
      trade: 'painting',
      currency: 'USD',
      taxRatePct: 0,
      lines: [PRIMER],
      instruction,
    },
    user,
  );

test('returns the changes that were asked for', async () => {
  const { changes } = await requestChanges('add the hallway, drop the primer');

  expect(changes).toMatchObject([
    { kind: 'remove', lineId: 'primer' },
    { kind: 'add', after: { description: 'Paint hallway walls' } },
  ]);
});

test('counts as a generation', async () => {
  await requestChanges('drop the primer');

  expect((await readUsage(host, user)).aiGenerations).toBe(1);
});

test('costs nothing when nothing changes', async () => {
  await requestChanges('drop the gazebo');

  expect((await readUsage(host, user)).aiGenerations).toBe(0);
});

test('refuses an empty instruction', async () => {
  await expect(requestChanges(' ')).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'Say what to change.',
  });
});
