import { PROFILE_ID } from '@chalkbill/core';

import {
  markReceived,
  readDocument,
  saveDocument,
  updateDocument,
} from '../../src/services/documents/index.js';
import {
  dismissNotice,
  runNoticeAction,
} from '../../src/services/sync/index.js';
import { selectLocalValue } from '../../src/store/index.js';
import {
  createPhone,
  createSharedDocument,
  createTwoPhones,
  installAdvancingClock,
  listNotices,
  readRecord,
  syncInOrder,
} from './phones.js';

const DAY_MS = 86400000;

beforeEach(installAdvancingClock);

const readNotes = async (phone, id) =>
  (await readRecord(phone, 'documents', id)).notes;

const editConcurrently = async optionsB => {
  const shared = await createSharedDocument({}, optionsB);
  await shared.phoneA.dispatch(updateDocument(shared.id, { notes: 'Earlier' }));
  await shared.phoneB.dispatch(updateDocument(shared.id, { notes: 'Later' }));
  return shared;
};

describe.each([
  ['earlier', ({ phoneA, phoneB }) => [phoneA, phoneB, phoneA]],
  ['later', ({ phoneA, phoneB }) => [phoneB, phoneA, phoneB]],
])('when the %s of two concurrent edits syncs first', (_, listSyncOrder) => {
  let shared;

  beforeEach(async () => {
    shared = await editConcurrently();
    await syncInOrder(...listSyncOrder(shared));
  });

  test('both phones show the later edit', async () => {
    expect(await readNotes(shared.phoneA, shared.id)).toBe('Later');
    expect(await readNotes(shared.phoneB, shared.id)).toBe('Later');
  });

  test('only the phone whose edit lost gets a notice', () => {
    expect(listNotices(shared.phoneA)).toMatchObject([
      {
        kind: 'lostEdit',
        title: 'Invoice INV-0007 was changed on another phone',
      },
    ]);
    expect(listNotices(shared.phoneB)).toEqual([]);
  });
});

test('a lost edit says what restoring it would replace', async () => {
  const { phoneA, phoneB, id } = await editConcurrently();
  await phoneB.dispatch(updateDocument(id, { dueDate: '2027-12-24' }));

  await syncInOrder(phoneB, phoneA);

  expect(listNotices(phoneA)[0].message).toContain('replaces: dates, notes.');
});

test('restoring a lost edit reaches the other phone and keeps its payment', async () => {
  const { phoneA, phoneB, id } = await editConcurrently();
  await phoneB.dispatch(markReceived(id));
  await syncInOrder(phoneB, phoneA);

  await phoneA.dispatch(runNoticeAction(listNotices(phoneA)[0].id));
  await syncInOrder(phoneA, phoneB);

  expect(await phoneB.dispatch(readDocument(id))).toMatchObject({
    document: { notes: 'Earlier' },
    state: { status: 'Received' },
  });
  expect(listNotices(phoneA)).toEqual([]);
});

test('a lost edit survives a restart until it is dismissed', async () => {
  const { server, phoneA, phoneB } = await editConcurrently();
  await syncInOrder(phoneB, phoneA);

  const restarted = await createPhone(server, { storage: phoneA.storage });
  const [notice] = listNotices(restarted);
  await restarted.dispatch(dismissNotice(notice.id));

  expect(notice.kind).toBe('lostEdit');
  expect(listNotices(restarted)).toEqual([]);
});

test('an edit made on top of another is not a conflict', async () => {
  const { phoneA, phoneB, id } = await createSharedDocument();

  await phoneB.dispatch(updateDocument(id, { notes: 'Later' }));
  await syncInOrder(phoneB, phoneA);

  expect(await readNotes(phoneA, id)).toBe('Later');
  expect(listNotices(phoneA)).toEqual([]);
});

test('an edit overwritten from an editor opened earlier is kept as a lost edit', async () => {
  const { phoneA, phoneB, id } = await createSharedDocument();
  const editorCopy = await readRecord(phoneA, 'documents', id);
  await phoneB.dispatch(updateDocument(id, { notes: 'Meanwhile' }));
  await syncInOrder(phoneB, phoneA);

  await phoneA.dispatch(saveDocument({ ...editorCopy, notes: 'Stale' }));
  await syncInOrder(phoneA, phoneB);

  expect(listNotices(phoneB)).toMatchObject([{ kind: 'lostEdit' }]);
});

test('the later edit wins from a phone whose clock is a day behind', async () => {
  const { phoneA, phoneB, id } = await editConcurrently({
    getTime: () => Date.now() - DAY_MS,
  });

  await syncInOrder(phoneB, phoneA);

  expect(await readNotes(phoneA, id)).toBe('Later');
});

test('a reply handled a day late leaves the clock offset unchanged', async () => {
  let suspendedMs = 0;
  const { server, phoneB } = await createTwoPhones({
    getTime: () => Date.now() + suspendedMs,
  });
  phoneB.api.sync.mockImplementationOnce(async request => {
    const reply = await server.handleSync(request);
    suspendedMs = DAY_MS;
    return reply;
  });

  await syncInOrder(phoneB);

  expect(selectLocalValue(phoneB.getState(), 'clockOffsetMs')).toBe(0);
});

test('an edit made while a request is in flight is sent too', async () => {
  const { server, phoneA, phoneB, id } = await createSharedDocument();
  await phoneA.dispatch(updateDocument(id, { notes: 'Sent first' }));
  phoneA.api.sync.mockImplementationOnce(async request => {
    await phoneA.dispatch(updateDocument(id, { notes: 'Typed meanwhile' }));
    return server.handleSync(request);
  });

  await syncInOrder(phoneA, phoneB);

  expect(await readNotes(phoneB, id)).toBe('Typed meanwhile');
});

test("a second Onboarding does not replace the account's profile", async () => {
  const { server } = await createTwoPhones();
  const phoneC = await createPhone(server, { profile: { name: 'Blank' } });

  await syncInOrder(phoneC);

  expect(await readRecord(phoneC, 'profile', PROFILE_ID)).toMatchObject({
    name: 'Brush & Co',
    nextInvoiceNo: 7,
  });
});
