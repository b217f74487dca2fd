import {
  getUserRef,
  runAccountTransaction,
} from '../../functions/lib/accounts.js';
import { findUserByEmail } from '../../functions/lib/users.js';
import { getOutcome, startFunctionsHost } from './support/functionsHost.js';
import {
  callSync,
  createOwner,
  createSendRequest,
  grantPro,
  readStoredDocument,
} from './support/owners.js';

const NO_REMAINS = { collections: [], purchaseCount: 0, user: null };

let host;
let firestore;
let owner;

beforeAll(async () => {
  host = await startFunctionsHost();
  ({ firestore } = host.services);
});

beforeEach(async () => {
  owner = await createOwner(host);
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => host.close());

const deleteAccount = () => host.callFunction('deleteAccount', {}, owner);

const checkAccount = uid => host.callFunction('checkAccount', { uid });

const findRemains = async () => {
  const collections = await getUserRef(firestore, owner.uid).listCollections();
  const purchases = await firestore
    .collection('purchases')
    .where('userId', '==', owner.uid)
    .get();
  return {
    collections: collections.map(({ id }) => id),
    purchaseCount: purchases.size,
    user: await findUserByEmail(host.services.auth, owner.email),
  };
};

test('erases the records, usage, entitlement, purchases and Auth user', async () => {
  await host.callFunction('sendDocument', createSendRequest(owner), owner);
  await grantPro(host, owner);
  await firestore.collection('purchases').add({ userId: owner.uid });

  await deleteAccount();

  expect(await findRemains()).toEqual(NO_REMAINS);
});

test('leaves other accounts intact', async () => {
  const otherOwner = await createOwner(host);

  await deleteAccount();

  expect(await readStoredDocument(host, otherOwner)).not.toBeNull();
});

test("another phone's queue cannot bring records back", async () => {
  await deleteAccount();
  const changes = [{ collection: 'clients', record: owner.client }];

  const outcome = await getOutcome(callSync(host, owner, { changes }));

  expect(outcome).toBe('account-deleted');
  expect(await findRemains()).toEqual(NO_REMAINS);
});

test('a call that was already authenticated cannot write', async () => {
  await deleteAccount();
  const ref = getUserRef(firestore, owner.uid).collection('clients').doc();

  const write = runAccountTransaction(host.services, owner.uid, transaction =>
    transaction.set(ref, owner.client),
  );

  expect(await getOutcome(write)).toBe('account-deleted');
});

describe('an interrupted deletion', () => {
  beforeEach(async () => {
    jest
      .spyOn(firestore, 'recursiveDelete')
      .mockRejectedValueOnce(new Error('Simulated crash'));
    await getOutcome(deleteAccount());
  });

  test('already closes the account', async () => {
    expect(await getOutcome(callSync(host, owner))).toBe('account-deleted');
  });

  test('is already reported by checkAccount', async () => {
    expect(await checkAccount(owner.uid)).toEqual({ isDeleted: true });
  });

  test('is completed by a retry', async () => {
    await deleteAccount();

    expect(await findRemains()).toEqual(NO_REMAINS);
  });

  test('is completed by the scheduled function', async () => {
    await host.functions.finishAccountDeletions.run({});

    expect(await findRemains()).toEqual(NO_REMAINS);
  });
});

describe('checkAccount', () => {
  test('reports a deleted account', async () => {
    await deleteAccount();

    expect(await checkAccount(owner.uid)).toEqual({ isDeleted: true });
  });

  test('does not report a disabled account', async () => {
    await host.services.auth.updateUser(owner.uid, { disabled: true });

    expect(await checkAccount(owner.uid)).toEqual({ isDeleted: false });
  });

  test('does not report a uid that the project never had', async () => {
    expect(await checkAccount('unknownUid')).toEqual({ isDeleted: false });
  });

  test('refuses a uid that is a path', async () => {
    expect(await getOutcome(checkAccount('a/b/c'))).toBe('invalid-argument');
  });
});
