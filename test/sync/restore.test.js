import { SYNC_PAGE, UserFacingError, countJsonBytes } from '@chalkbill/core';

import {
  listClients,
  saveClient,
  saveClients,
} from '../../src/services/clients/index.js';
import {
  markSent,
  updateDocument,
} from '../../src/services/documents/index.js';
import { updateProfile } from '../../src/services/profile/index.js';
import { loadSummaries } from '../../src/services/records/index.js';
import { selectRestoreProgress } from '../../src/services/sync/index.js';
import {
  runTransaction,
  selectProfile,
  selectSession,
} from '../../src/store/index.js';
import {
  createMemoryServer,
  listServerRecords,
} from '../support/syncServer.js';
import {
  createPhone,
  createSharedDocument,
  createTwoPhones,
  readRecord,
  syncInOrder,
} from './phones.js';

const CLIENT_COUNT = 250;
const OFFLINE_ERROR = new UserFacingError('offline', 'Offline');

const getSessionStatus = phone => selectSession(phone.getState()).status;

test('a returning owner is not sent to Onboarding when the server is unreachable', async () => {
  const { server } = await createTwoPhones();
  const newPhone = await createPhone(server);
  newPhone.api.sync.mockRejectedValue(OFFLINE_ERROR);

  await syncInOrder(newPhone);

  expect(getSessionStatus(newPhone)).toBe('restoring');
});

test('Onboarding opens once the server reports no profile', async () => {
  const newPhone = await createPhone(await createMemoryServer());

  await syncInOrder(newPhone);

  expect(getSessionStatus(newPhone)).toBe('onboarding');
});

describe('a restore interrupted after its first page', () => {
  let server;
  let newPhone;

  beforeEach(async () => {
    let phoneA;
    ({ server, phoneA } = await createTwoPhones());
    const clients = Array.from({ length: CLIENT_COUNT }, (_, index) => ({
      name: `Client ${index}`,
    }));
    await phoneA.dispatch(saveClients(clients));
    await syncInOrder(phoneA);
    await phoneA.dispatch(updateProfile({ name: 'Changed last' }));
    await syncInOrder(phoneA);

    newPhone = await createPhone(server);
    newPhone.api.sync
      .mockImplementationOnce(server.handleSync)
      .mockRejectedValue(OFFLINE_ERROR);
    await syncInOrder(newPhone);
  });

  test('already has the profile, although it changed last', () => {
    expect(selectProfile(newPhone.getState()).name).toBe('Changed last');
  });

  test('still reports its progress after a restart', async () => {
    const restarted = await createPhone(server, { storage: newPhone.storage });

    expect(selectRestoreProgress(restarted.getState())).toMatchObject({
      isRestoring: true,
      restoredCount: SYNC_PAGE.recordCount,
      totalCount: CLIENT_COUNT + 1,
    });
  });

  test('resumes from its cursor and ends with every record', async () => {
    const restarted = await createPhone(server, { storage: newPhone.storage });

    await syncInOrder(restarted);

    expect(restarted.api.sync).toHaveBeenCalledTimes(2);
    expect(await restarted.dispatch(listClients())).toHaveLength(CLIENT_COUNT);
    expect(selectRestoreProgress(restarted.getState()).isRestoring).toBe(false);
  });
});

describe('a restore of three pages', () => {
  // The profile changed first, so its reserved slot stays empty.
  const FIRST_PAGE_COUNT = SYNC_PAGE.recordCount - 1;
  let server;
  let newPhone;

  const getRestoredCount = () =>
    selectRestoreProgress(newPhone.getState()).restoredCount;

  beforeEach(async () => {
    server = await createMemoryServer();
    const oldPhone = await createPhone(server, { profile: {} });
    await oldPhone.dispatch(
      saveClients(Array(CLIENT_COUNT).fill({ name: 'Ann' })),
    );
    await syncInOrder(oldPhone);
    newPhone = await createPhone(server);
  });

  afterEach(() => jest.useRealTimers());

  test('reads the stored clients once for each page', async () => {
    const getMany = jest.spyOn(newPhone.storage, 'getMany');

    await syncInOrder(newPhone);

    const clientReads = getMany.mock.calls
      .flat()
      .filter(([key]) => key.includes('/record/clients/'));
    expect(clientReads).toHaveLength(3);
  });

  test('requests each page once, before the previous one is stored', async () => {
    const restoredCounts = [];
    newPhone.api.sync.mockImplementation(request => {
      restoredCounts.push(getRestoredCount());
      return server.handleSync(request);
    });

    await syncInOrder(newPhone);

    expect(restoredCounts).toEqual([0, 0, FIRST_PAGE_COUNT]);
  });

  test('pushes a change that is saved after it began', async () => {
    newPhone.api.sync.mockImplementationOnce(async request => {
      await newPhone.dispatch(saveClient({ name: 'Bo' }));
      return server.handleSync(request);
    });

    await syncInOrder(newPhone);

    expect(await listServerRecords(server, 'clients')).toHaveLength(
      CLIENT_COUNT + 1,
    );
  });

  test('does not notify subscribers of the middle page at once', async () => {
    jest.useFakeTimers();
    const notifiedCounts = new Set();
    newPhone.subscribe(() => notifiedCounts.add(getRestoredCount()));

    await syncInOrder(newPhone);

    expect([...notifiedCounts]).toEqual([0, FIRST_PAGE_COUNT]);
  });
});

test.each([
  [{}, false],
  [{ notes: 'Edited' }, true],
])(
  'a sent document with the later changes %j is restored with changedSinceSent %s',
  async (changes, changedSinceSent) => {
    const { server, phoneA, id } = await createSharedDocument();
    await phoneA.dispatch(markSent(id, { channel: 'share' }));
    await phoneA.dispatch(updateDocument(id, changes));
    const newPhone = await createPhone(server);

    await syncInOrder(phoneA, newPhone);

    expect(await newPhone.dispatch(loadSummaries('documents'))).toMatchObject([
      { changedSinceSent },
    ]);
  },
);

test('large pictures are pushed and pulled in pages within the byte limit', async () => {
  const { phoneA, phoneB } = await createTwoPhones();
  const picture = {
    mimeType: 'image/png',
    base64: 'A'.repeat(290000),
    width: 1,
    height: 1,
    thumbnail: null,
  };
  await phoneA.dispatch(
    runTransaction(async transaction => {
      for (let index = 0; index < 8; index += 1) {
        await transaction.saveRecord('media', {
          ...picture,
          id: `logo-${index}`,
        });
      }
    }),
  );

  await syncInOrder(phoneA, phoneB);

  const requests = phoneA.api.sync.mock.calls.map(([request]) => request);
  const replies = await Promise.all(
    phoneB.api.sync.mock.results.map(({ value }) => value),
  );
  expect(
    Math.max(...[...requests, ...replies].map(countJsonBytes)),
  ).toBeLessThan(SYNC_PAGE.byteCount);
  expect(await readRecord(phoneB, 'media', 'logo-7')).toMatchObject(picture);
});
