import { applyLiveSnapshots, createClient, createId } from '@chalkbill/core';

import { isLiveRecord } from '../../repositories/index.js';
import { getOpenAccount, runTransaction } from '../../store/index.js';
import { readDocumentContext } from '../documents/index.js';
import {
  assertWithinRecordLimit,
  importRecords,
  loadSummaries,
  writeInBatches,
} from '../records/index.js';

const assignId = fields => ({ ...fields, id: fields.id ?? createId() });

const writeClient = async (transaction, fields) => {
  const stored = await transaction.getRecord('clients', fields.id);
  if (isLiveRecord(stored)) {
    return transaction.saveRecord('clients', { ...stored, ...fields });
  }
  assertWithinRecordLimit(transaction, 'clients');
  const context = { ...transaction.getClock(), userId: transaction.uid };
  return transaction.saveRecord('clients', createClient(fields, context));
};

export const saveClient = fields =>
  runTransaction(async transaction => {
    const { id } = await writeClient(transaction, assignId(fields));
    return transaction.loadRecord('clients', id);
  });

export const saveClients = (clients, options) =>
  importRecords('clients', clients.map(assignId), writeClient, options);

export const listClients = () => loadSummaries('clients');

const storeLiveClientDetails = async (transaction, { id }) => {
  const document = await transaction.getReadableRecord('documents', id);
  if (isLiveRecord(document)) {
    const context = await readDocumentContext(transaction, document);
    const { clientSnapshot } = applyLiveSnapshots(document, context);
    await transaction.saveRecord('documents', { ...document, clientSnapshot });
  }
};

/** Drafts show the live client, so they take a copy of its details first. */
export const deleteClient = id => async dispatch => {
  const account = dispatch(getOpenAccount());
  const summaries = await account.loadSummaries('documents');
  const drafts = summaries.filter(
    ({ clientId, status }) => clientId === id && status === 'Draft',
  );
  await writeInBatches(account, drafts, storeLiveClientDetails);
  await account.runTransaction(transaction =>
    transaction.deleteRecord('clients', id),
  );
};
