import { setImmediate as waitForIdle } from 'node:timers/promises';

import { PROFILE_ID, createLine, listDocumentActions } from '@chalkbill/core';

import { deleteClient, saveClient } from '../../src/services/clients/index.js';
import { updateProfile } from '../../src/services/profile/index.js';
import {
  runNoticeAction,
  selectSyncNotices,
  syncNow,
} from '../../src/services/sync/index.js';
import { saveTestDocument } from '../support/testStore.js';
import {
  DOCUMENT_ACTIONS,
  createUnitPrice,
  hasPayment,
} from './documentActions.js';

export const DAY_MS = 86400000;

export const createDocument = async (
  { history, random },
  phone,
  type = random.pickItem(['invoice', 'invoice', 'estimate']),
) => {
  const token = history.createToken();
  const document = await saveTestDocument(phone, {
    type,
    notes: token,
    lines: [
      createLine({
        description: 'Paint hallway',
        unitPrice: createUnitPrice(random),
      }),
    ],
  });
  history.saves.push({ collection: 'documents', id: document.id, token });
  return document;
};

const createAndSendDocument = async (world, phone) =>
  DOCUMENT_ACTIONS.send(world, phone, await createDocument(world, phone));

const pickDocument = async ({ random }, phone) => {
  const summary = random.pickItem(await phone.listSummaries('documents'));
  return summary && phone.readRecord('documents', summary.id);
};

const actOnDocument = async (world, phone) => {
  const document = await pickDocument(world, phone);
  if (!document) {
    return;
  }
  const offeredNames = listDocumentActions(document);
  const name = world.random.pickItem(
    [
      // The suggested next step and editing are the likeliest actions.
      offeredNames[0],
      ...offeredNames.filter(offeredName => offeredName === 'edit'),
      ...offeredNames,
      ...(hasPayment(document) ? ['correctPayment'] : []),
    ].filter(candidate => candidate in DOCUMENT_ACTIONS),
  );
  world.trace.push(`  ${name} ${document.number} (${document.id})`);
  await DOCUMENT_ACTIONS[name](world, phone, document);
  world.countEvent(`action: ${name}`);
};

export const changeClient = async ({ history, random }, phone) => {
  const [summary] = await phone.listSummaries('clients');
  const client = summary && (await phone.readRecord('clients', summary.id));
  if (client && random.nextBoolean(0.2)) {
    await phone.dispatch(deleteClient(client.id));
    history.recordDiscard('clients', client);
    history.lastClientTexts.set(client.id, null);
    return;
  }
  const token = history.createToken();
  const notes = client ? `${client.notes} ${token}` : token;
  const { id } = await phone.dispatch(
    saveClient({ id: client?.id, name: 'Ann Lee', notes }),
  );
  history.saves.push({ collection: 'clients', id, token });
  history.lastClientTexts.set(id, notes);
};

const editProfile = async ({ history }, phone) => {
  const token = history.createToken();
  const { terms } = await phone.readRecord('profile', PROFILE_ID);
  await phone.dispatch(updateProfile({ terms: `${terms} ${token}` }));
  history.saves.push({ collection: 'profile', id: PROFILE_ID, token });
};

const restoreLostEdit = async (
  { history },
  phone,
  { id, collection, recordId },
) => {
  const replaced = await phone.readRecord(collection, recordId);
  await phone.dispatch(runNoticeAction(id));
  history.recordDiscard(collection, { ...replaced, activity: [] });
  if (collection === 'clients') {
    history.lastClientTexts.set(
      recordId,
      (await phone.readRecord(collection, recordId)).notes,
    );
  }
};

const answerNotice = async (world, phone) => {
  const notice = world.random.pickItem(
    selectSyncNotices(phone.getState()).filter(
      ({ actionLabel }) => actionLabel,
    ),
  );
  if (notice?.kind === 'lostEdit') {
    await restoreLostEdit(world, phone, notice);
    world.countEvent('action: restoreLostEdit');
  } else if (notice?.kind === 'duplicateNumber') {
    world.history.renumberedIds.add(notice.recordId);
    world.runInBackground(phone.dispatch(runNoticeAction(notice.id)));
    world.countEvent('action: renumber');
  }
};

const startSync = (world, phone) =>
  world.runInBackground(phone.dispatch(syncNow()));

const deliverMessage = async ({ network }) => {
  if (network.hasMessages()) {
    await network.deliverMessage();
  }
};

/** Empties the network. Messages are still dropped and repeated at the usual rate. */
const syncAndDeliverAll = async (world, phone) => {
  startSync(world, phone);
  await waitForIdle();
  while (world.network.hasMessages()) {
    await world.network.deliverMessage();
    await waitForIdle();
  }
};

/** Saves from an editor that stayed open during a sync. */
const editStaleDocument = async (world, phone) => {
  const document = await pickDocument(world, phone);
  await syncAndDeliverAll(world, phone);
  if (document) {
    await DOCUMENT_ACTIONS.edit(world, phone, document);
  }
};

const scheduleKill = ({ random }, phone) =>
  phone.killAfterWrites(random.nextInteger(0, 2));

const changeClock = ({ history, random }, phone) => {
  phone.clockSkewMs = random.pickItem([-DAY_MS, 0, DAY_MS]);
  history.hasClockChanged = true;
};

const STEP_WEIGHTS = [
  [deliverMessage, 30],
  [actOnDocument, 26],
  [startSync, 14],
  [syncAndDeliverAll, 6],
  [answerNotice, 6],
  [scheduleKill, 4],
  [changeClient, 4],
  [createDocument, 3],
  [createAndSendDocument, 3],
  [editStaleDocument, 2],
  [editProfile, 1],
  [changeClock, 1],
];

/** Each step function, repeated by its weight. */
export const WEIGHTED_STEPS = STEP_WEIGHTS.flatMap(([step, weight]) =>
  Array(weight).fill(step),
);
