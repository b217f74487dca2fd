import { randomUUID } from 'node:crypto';

import { COLLECTIONS, getRecordSchema } from '@chalkbill/core';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { createRulesEnvironment } from '../support/rules.js';

const AUTH_TIME = 1000;
const ALL_OPERATIONS = ['create', 'get', 'list', 'update', 'delete'];

let environment;
let uid;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await createRulesEnvironment();
});

afterAll(() => environment.cleanup());

const writeAsServer = (path, data) =>
  environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );

const deleteAsServer = path =>
  environment.withSecurityRulesDisabled(context =>
    deleteDoc(doc(context.firestore(), path)),
  );

const connectAs = userId =>
  environment
    .authenticatedContext(userId, { auth_time: AUTH_TIME })
    .firestore();

const createActiveUid = async () => {
  const userId = randomUUID();
  await writeAsServer(`accounts/${userId}`, { status: 'active' });
  return userId;
};

const isAllowed = operation =>
  operation.then(
    () => true,
    error => {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return false;
    },
  );

const listAllowedOperations = async (firestore, path) => {
  const ref = doc(firestore, path);
  const data = { userId: uid };
  await deleteAsServer(path);
  const results = { create: await isAllowed(setDoc(ref, data)) };
  await writeAsServer(path, data);
  results.get = await isAllowed(getDoc(ref));
  results.list = await isAllowed(getDocs(ref.parent));
  results.update = await isAllowed(updateDoc(ref, { updatedAt: 2 }));
  results.delete = await isAllowed(deleteDoc(ref));
  return ALL_OPERATIONS.filter(operation => results[operation]);
};

const getAccessByActor = async path => ({
  owner: await listAllowedOperations(connectAs(uid), path),
  otherUser: await listAllowedOperations(
    connectAs(await createActiveUid()),
    path,
  ),
  signedOut: await listAllowedOperations(
    environment.unauthenticatedContext().firestore(),
    path,
  ),
});

const canOwnerWrite = (collectionName, data) =>
  isAllowed(
    setDoc(doc(connectAs(uid), `users/${uid}/${collectionName}/record`), data),
  );

const createRecordWithEveryField = schema => ({
  ...Object.fromEntries(Object.keys(schema.shape).map(name => [name, null])),
  userId: uid,
});

beforeEach(async () => {
  uid = await createActiveUid();
});

describe.each(COLLECTIONS)('users/{uid}/%s', collectionName => {
  test('only the owner has access', async () => {
    expect(
      await getAccessByActor(`users/${uid}/${collectionName}/record`),
    ).toEqual({ owner: ALL_OPERATIONS, otherUser: [], signedOut: [] });
  });

  test.each([
    ['record', {}],
    ['tombstone', { deleted: true }],
  ])('every field of the %s schema is accepted', async (_, record) => {
    const schema = getRecordSchema(collectionName, record);

    expect(
      await canOwnerWrite(collectionName, createRecordWithEveryField(schema)),
    ).toBe(true);
  });

  test.each(['pro', 'role', 'sequence'])(
    'the field %s is refused',
    async field => {
      expect(
        await canOwnerWrite(collectionName, { userId: uid, [field]: 1 }),
      ).toBe(false);
    },
  );

  test.each([{ userId: 'other-user' }, { id: 'record' }])(
    'the record %j is refused for its userId',
    async record => {
      expect(await canOwnerWrite(collectionName, record)).toBe(false);
    },
  );
});

test.each(['entitlement', 'usage'])(
  'users/{uid}/account/%s is read-only, and only for the owner',
  async name => {
    expect(await getAccessByActor(`users/${uid}/account/${name}`)).toEqual({
      owner: ['get'],
      otherUser: [],
      signedOut: [],
    });
  },
);

test.each([
  'users/{uid}',
  'users/{uid}/account/role',
  'users/{uid}/changes/entry',
  'users/{uid}/numbers/entry',
  'users/{uid}/sync/state',
  'users/{uid}/quarantine/entry',
  'users/{uid}/requests/receipt',
  'users/{uid}/exportEvents/event',
  'users/{uid}/documents/record/nested/entry',
  'accounts/{uid}',
  'codes/entry',
  'rateLimits/entry',
  'purchases/entry',
])('%s is closed to everyone', async pathTemplate => {
  expect(await getAccessByActor(pathTemplate.replace('{uid}', uid))).toEqual({
    owner: [],
    otherUser: [],
    signedOut: [],
  });
});

test('no query spans accounts', async () => {
  const firestore = connectAs(uid);

  expect([
    await isAllowed(getDocs(collectionGroup(firestore, 'documents'))),
    await isAllowed(getDocs(collection(firestore, 'users'))),
  ]).toEqual([false, false]);
});

describe('the account marker', () => {
  const listOwnerOperations = () =>
    listAllowedOperations(connectAs(uid), `users/${uid}/clients/record`);

  test('is required for writes', async () => {
    await deleteAsServer(`accounts/${uid}`);

    expect(await listOwnerOperations()).toEqual(['get', 'list']);
  });

  test.each(['deleting', 'deleted'])(
    'denies everything when its status is %s',
    async status => {
      await writeAsServer(`accounts/${uid}`, { status });

      expect(await listOwnerOperations()).toEqual([]);
    },
  );

  test.each([
    ['denies a session from before a revocation', AUTH_TIME + 1, []],
    ['admits a session from after a revocation', AUTH_TIME, ALL_OPERATIONS],
  ])('%s', async (_, minAuthTime, expected) => {
    await writeAsServer(`accounts/${uid}`, { status: 'active', minAuthTime });

    expect(await listOwnerOperations()).toEqual(expected);
  });
});
