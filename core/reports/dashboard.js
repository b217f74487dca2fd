import { addMonths } from '../dates/index.js';
import { sumAmounts } from '../money/index.js';
import { STATUSES } from '../schemas/constants.js';
import { orderCurrencies } from './orderCurrencies.js';

const getCurrencyFigures = (
  { outstanding = 0, receivedByMonth = {}, dueByDate = {} },
  today,
) => {
  const overdueSums = Object.keys(dueByDate)
    .filter(dueDate => dueDate < today)
    .map(dueDate => dueByDate[dueDate]);
  return {
    received: sumAmounts(Object.values(receivedByMonth)),
    outstanding,
    overdue: sumAmounts(overdueSums.map(sums => sums.amount)),
    overdueCount: sumAmounts(overdueSums.map(sums => sums.count)),
  };
};

export const getDashboardFigures = (
  { documentCount = 0, statusCounts = {}, currencies = {} },
  { today, defaultCurrency },
) => {
  const rows = orderCurrencies(Object.keys(currencies), defaultCurrency).map(
    currency => ({
      currency,
      ...getCurrencyFigures(currencies[currency] ?? {}, today),
    }),
  );
  return {
    documentCount,
    statusCounts: Object.fromEntries(
      STATUSES.map(status => [status, statusCounts[status] ?? 0]),
    ),
    overdueCount: sumAmounts(rows.map(row => row.overdueCount)),
    currencies: rows,
  };
};

/** Returns money received net of refunds for each month up to `lastMonth`, oldest first. */
export const getMonthlyReceived = (
  rollup,
  { currency, lastMonth, monthCount = 12 },
) => {
  const receivedByMonth = rollup.currencies?.[currency]?.receivedByMonth ?? {};
  return Array.from({ length: monthCount }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - monthCount);
    return { month, received: receivedByMonth[month] ?? 0 };
  });
};
