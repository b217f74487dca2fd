/*
 * A rollup is a tree of sums over document summaries, independent of the date:
 *   {documentCount, statusCounts: {[status]: count}, currencies: {[code]:
 *     {outstanding, receivedByMonth: {[month]: amount}, dueByDate: {[date]: {count, amount}}}}}
 * Zero sums and empty branches are omitted, so equal books give equal rollups
 * and the size grows with months and open due dates, not with documents.
 */
import { getMonth } from '../dates/index.js';
import { hasBalanceDue, matchesStatus } from '../documents/index.js';

/** Adds `sign` times `source` into `target`, mutating only `target`. */
const accumulateSums = (target, source, sign) => {
  for (const [key, value] of Object.entries(source)) {
    target[key] =
      typeof value === 'number'
        ? (target[key] ?? 0) + sign * value
        : accumulateSums(target[key] ?? {}, value, sign);
  }
  return target;
};

const isZeroSum = sum =>
  typeof sum === 'number' ? sum === 0 : Object.keys(sum).length === 0;

/** Returns `sums` plus `delta`, sharing the branches that `delta` does not touch. */
const applyDelta = (sums, delta) => {
  const result = { ...sums };
  for (const [key, value] of Object.entries(delta)) {
    result[key] =
      typeof value === 'number'
        ? (sums[key] ?? 0) + value
        : applyDelta(sums[key] ?? {}, value);
    if (isZeroSum(result[key])) {
      delete result[key];
    }
  }
  return result;
};

/** Returns the partial rollups that `summary` contributes. */
const listContributions = summary => {
  const { status, currency, balance, dueDate, receipts } = summary;
  const contributions = receipts.map(([date, amount, receiptCurrency]) => ({
    currencies: {
      [receiptCurrency]: { receivedByMonth: { [getMonth(date)]: amount } },
    },
  }));
  contributions.push({ documentCount: 1 });
  if (matchesStatus(summary, status)) {
    contributions.push({ statusCounts: { [status]: 1 } });
  }
  if (hasBalanceDue(summary)) {
    const dueByDate = dueDate
      ? { [dueDate]: { count: 1, amount: balance } }
      : {};
    contributions.push({
      currencies: { [currency]: { outstanding: balance, dueByDate } },
    });
  }
  return contributions;
};

/** Subtracts the `removed` summaries and adds the `added` ones. An edit is one of each. */
export const updateRollup = (rollup, { removed, added }) => {
  const delta = {};
  for (const contribution of removed.flatMap(listContributions)) {
    accumulateSums(delta, contribution, -1);
  }
  for (const contribution of added.flatMap(listContributions)) {
    accumulateSums(delta, contribution, 1);
  }
  return applyDelta(rollup, delta);
};

export const createRollup = summaries =>
  updateRollup({}, { removed: [], added: summaries });
