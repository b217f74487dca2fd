import { LIMITS, SYNC_FORMAT_VERSION, createSentEntry } from '@chalkbill/core';

import { PROJECT_ID, HOST } from '../../dev/addresses.js';
import { appendActivity, sync } from '../../functions/sync/index.js';
import {
  TEST_CONTEXT,
  createTestDraft,
  createTestLine,
  createTestProfile,
} from '../support/bookkeeping.js';
import {
  callFunction,
  closeAdmin,
  createUser,
  getAdmin,
  ports,
} from '../support/index.js';

const BASE_REQUEST = { formatVersion: SYNC_FORMAT_VERSION, cursor: 0 };

let owner;

beforeEach(async () => {
  owner = await createUser();
});

afterAll(closeAdmin);

const getServices = () => ({ ...getAdmin(), now: Date.now });

const callSync = (request, user = owner) =>
  callFunction('sync', { ...BASE_REQUEST, ...request }, user);

const createChange = (collection, record) => ({
  collection,
  record: { ...record, userId: owner.uid },
});

const createClientChange = fields =>
  createChange('clients', { ...TEST_CONTEXT.client, ...fields });

const createDocumentChange = fields =>
  createChange('documents', createTestDraft(fields));

const pullRecords = async collection =>
  (await callSync()).changes
    .filter(change => change.collection === collection)
    .map(change => change.record);

test('refuses a call without a token', async () => {
  await expect(callSync({}, null)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('returns a document of 500 lines exactly as it was pushed', async () => {
  const lines = Array.from({ length: LIMITS.lineCount }, () =>
    createTestLine(4.1, 6525),
  );
  const change = createDocumentChange({
    lines,
    number: '2027/0012',
    notes: 'Gaps <3 mm\n🎨',
  });

  await callSync({ changes: [change] });

  expect(await pullRecords('documents')).toEqual([
    { ...change.record, numberRevision: 1 },
  ]);
});

test('stores text that ends in half an emoji', async () => {
  await callSync({
    changes: [createClientChange({ name: 'Ann 🎨'.slice(0, -1) })],
  });

  expect(await pullRecords('clients')).toMatchObject([{ name: 'Ann \uFFFD' }]);
});

test('a repeated push writes nothing', async () => {
  const request = { changes: [createDocumentChange()] };
  const { cursor } = await callSync(request);

  expect((await callSync(request)).cursor).toBe(cursor);
});

test("another user cannot write the owner's record", async () => {
  const change = createClientChange();
  await callSync({ changes: [change] });
  const edit = createClientChange({
    name: 'Changed',
    updatedAt: change.record.updatedAt + 1,
  });

  const { refusals } = await callSync({ changes: [edit] }, await createUser());

  expect(refusals).toMatchObject([{ index: 0, code: 'wrong-owner' }]);
  expect(await pullRecords('clients')).toEqual([change.record]);
});

test("another user pulls none of the owner's records", async () => {
  await callSync({ changes: [createClientChange()] });

  expect((await callSync({}, await createUser())).changes).toEqual([]);
});

test.each([
  ['an entitlement', { entitlement: { pro: true } }],
  ['a usage count', { usage: { exports: 0 } }],
  ['a role', { role: 'admin' }],
  [
    'the account collection',
    {
      changes: [
        { collection: 'account', record: { id: 'entitlement', pro: true } },
      ],
    },
  ],
])('refuses a request that carries %s', async (_, request) => {
  await expect(callSync(request)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test.each([{ pro: true }, { role: 'admin' }, { sequence: 1 }])(
  'refuses a profile with %j',
  async fields => {
    const reply = await callSync({
      changes: [createChange('profile', createTestProfile(fields))],
    });

    expect(reply).toMatchObject({
      changes: [],
      refusals: [{ code: 'invalid-record' }],
      account: { entitlement: { pro: false } },
    });
  },
);

test('refuses each invalid record alone and stores the rest', async () => {
  const createLongLine = () => ({
    ...createTestLine(1, 100),
    description: 'é'.repeat(5000),
  });
  const changes = [
    { collection: 'documents', record: null },
    createClientChange({ id: 'with/slash' }),
    createDocumentChange({ lines: Array.from({ length: 50 }, createLongLine) }),
    createClientChange(),
  ];

  const { refusals } = await callSync({ changes });

  expect(refusals).toMatchObject([
    { index: 0, code: 'invalid-record' },
    { index: 1, code: 'invalid-record' },
    { index: 2, code: 'record-too-large' },
  ]);
  expect((await callSync()).changes).toEqual([changes[3]]);
});

test('refuses a format newer than its own', async () => {
  await expect(
    callSync({ formatVersion: SYNC_FORMAT_VERSION + 1 }),
  ).rejects.toMatchObject({ code: 'unavailable' });
});

test('simultaneous pushes of one number end with distinct numbers', async () => {
  await callSync({
    changes: [createChange('profile', createTestProfile({ nextInvoiceNo: 2 }))],
  });

  await Promise.all(
    [1, 2, 3].map(() => callSync({ changes: [createDocumentChange()] })),
  );

  const numbers = (await pullRecords('documents')).map(
    document => document.number,
  );
  expect(numbers).toEqual(['INV-0001', 'INV-0002', 'INV-0003']);
});

test('appendActivity adds an entry once and a pull returns it', async () => {
  const { record } = createDocumentChange();
  const { cursor } = await callSync({
    changes: [{ collection: 'documents', record }],
  });
  const entry = createSentEntry(record, {
    id: 'email',
    channel: 'email',
    now: Date.now(),
    deviceId: 'server',
  });

  await appendActivity(getServices(), owner.uid, record.id, entry);
  await appendActivity(getServices(), owner.uid, record.id, entry);

  expect((await callSync({ cursor })).changes).toMatchObject([
    { record: { activity: [entry] } },
  ]);
});

describe('a malformed record written directly through the rules', () => {
  let validChange;

  beforeEach(async () => {
    validChange = createClientChange({ id: 'valid' });
    await callSync({
      changes: [createClientChange({ id: 'malformed' }), validChange],
    });
    const response = await fetch(
      `http://${HOST}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/users/${owner.uid}/clients/malformed`,
      {
        method: 'PATCH',
        headers: { Authorization: `Bearer ${owner.idToken}` },
        body: JSON.stringify({
          fields: {
            userId: { stringValue: owner.uid },
            name: { integerValue: 5 },
          },
        }),
      },
    );
    expect(response.status).toBe(200);
  });

  test('is reported while the other records are returned', async () => {
    expect(await callSync()).toMatchObject({
      changes: [validChange],
      unreadable: [{ collection: 'clients', id: 'malformed' }],
    });
  });

  test('is quarantined when a valid version replaces it', async () => {
    await callSync({ changes: [createClientChange({ id: 'malformed' })] });

    const { docs } = await getAdmin()
      .firestore.collection(`users/${owner.uid}/quarantine`)
      .get();
    expect(docs.map(snapshot => snapshot.get('name'))).toEqual([5]);
    expect(await pullRecords('clients')).toHaveLength(2);
  });
});

test('a push that was authorized before the account was deleted writes nothing', async () => {
  const data = sync.schema.parse({
    ...BASE_REQUEST,
    changes: [createClientChange()],
  });
  await callSync(data);
  await callFunction('deleteAccount', {}, owner);

  const push = sync.handler({ data, uid: owner.uid, services: getServices() });

  await expect(push).rejects.toMatchObject({ code: 'account-deleted' });
  expect(
    await getAdmin().firestore.doc(`users/${owner.uid}`).listCollections(),
  ).toEqual([]);
});
