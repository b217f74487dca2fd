import { createPrice, derivePriceId, learnPrices } from '@chalkbill/core';

import { isLiveRecord } from '../../repositories/index.js';
import { runTransaction } from '../../store/index.js';
import {
  assertWithinRecordLimit,
  importRecords,
  loadSummaries,
  writeInBatches,
} from '../records/index.js';

/**
 * A price's id derives from its description, unit and currency, so an edit can change it.
 * A form's `fields` include the `versionVector` of the record that it was filled from.
 */
const writePrice = async (transaction, fields) => {
  const price = createPrice(fields, transaction.getClock().now);
  const stored = await transaction.getRecord('prices', fields.id ?? price.id);
  if (!isLiveRecord(stored)) {
    assertWithinRecordLimit(transaction, 'prices');
  }
  const previous = isLiveRecord(stored) ? stored : price;
  const { versionVector } = fields;
  const isRenamed = previous.id !== price.id;
  if (isRenamed) {
    await transaction.deleteRecord('prices', previous.id, { versionVector });
  }
  return transaction.saveRecord('prices', {
    ...price,
    ...(!isRenamed && { versionVector }),
    aliases: price.aliases.length > 0 ? price.aliases : previous.aliases,
    useCount: Math.max(fields.useCount ?? 0, previous.useCount),
    lastUsedAt: fields.lastUsedAt ?? previous.lastUsedAt,
  });
};

export const readPrice = id =>
  runTransaction(transaction => transaction.getRecord('prices', id));

export const savePrice = fields =>
  runTransaction(transaction => writePrice(transaction, fields));

const assignId = fields => ({
  ...fields,
  id: fields.id ?? derivePriceId(fields),
});

export const savePrices = (prices, options) =>
  importRecords('prices', prices.map(assignId), writePrice, options);

export const deletePrice = id =>
  runTransaction(transaction => transaction.deleteRecord('prices', id));

export const listPrices = () => loadSummaries('prices');

/** Saves what `document` teaches, and resolves to the price changes that need the owner's word. */
export const learnDocumentPrices = async (account, document, now) => {
  const prices = await account.loadSummaries('prices');
  const { learned, questions } = learnPrices(prices, document, now);
  await writeInBatches(account, learned, writePrice);
  return questions;
};
