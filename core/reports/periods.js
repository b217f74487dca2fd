import { addDays, addMonths, getMonth } from '../dates/index.js';
import { orderCurrencies } from './orderCurrencies.js';

export const isInvoiced = ({ type, status, outcome }) =>
  type === 'invoice' && status !== 'Draft' && outcome !== 'void';

const addSecondTax = (secondTaxes, { name, amount }) => {
  const sum = secondTaxes.find(tax => tax.name === name);
  if (sum) {
    sum.amount += amount;
  } else {
    secondTaxes.push({ name, amount });
  }
};

/**
 * Sums the dates `from` to `to`, inclusive, for each currency. Invoices and
 * their tax count on the issue date; money counts on the date it moved.
 * `secondTaxes` ({name, amount}) are included in `tax`.
 */
export const getPeriodReport = (summaries, { from, to, defaultCurrency }) => {
  const rowsByCurrency = {};
  const getRow = currency => {
    rowsByCurrency[currency] ??= {
      currency,
      invoiced: 0,
      received: 0,
      tax: 0,
      secondTaxes: [],
      invoiceCount: 0,
    };
    return rowsByCurrency[currency];
  };
  const isInPeriod = date => date >= from && date <= to;

  for (const summary of summaries) {
    if (isInvoiced(summary) && isInPeriod(summary.issueDate)) {
      const row = getRow(summary.currency);
      row.invoiced += summary.total;
      row.tax += summary.tax;
      row.invoiceCount += 1;
      if (summary.secondTax) {
        addSecondTax(row.secondTaxes, summary.secondTax);
      }
    }
    for (const [date, amount, currency] of summary.receipts) {
      if (isInPeriod(date)) {
        getRow(currency).received += amount;
      }
    }
  }
  return orderCurrencies(Object.keys(rowsByCurrency), defaultCurrency).map(
    getRow,
  );
};

const MONTH_COUNT_BY_UNIT = { month: 1, quarter: 3, year: 12 };

const getDateRange = (firstMonth, monthCount) => ({
  from: `${firstMonth}-01`,
  to: addDays(`${addMonths(firstMonth, monthCount)}-01`, -1),
});

/** Returns the twelve calendar months that end with the month of `today`. */
export const getTrailingYearPeriod = today => {
  const monthCount = MONTH_COUNT_BY_UNIT.year;
  return {
    id: 'last-12-months',
    label: 'Last 12 months',
    ...getDateRange(addMonths(getMonth(today), 1 - monthCount), monthCount),
  };
};

/** Returns this and last month, quarter and year, with ids such as 'this-year'. */
export const listReportPeriods = today => {
  const monthIndex = Number(today.slice(5, 7)) - 1;
  return Object.entries(MONTH_COUNT_BY_UNIT).flatMap(([unit, monthCount]) => {
    const firstMonth = addMonths(getMonth(today), -(monthIndex % monthCount));
    return [
      {
        id: `this-${unit}`,
        label: `This ${unit}`,
        ...getDateRange(firstMonth, monthCount),
      },
      {
        id: `last-${unit}`,
        label: `Last ${unit}`,
        ...getDateRange(addMonths(firstMonth, -monthCount), monthCount),
      },
    ];
  });
};
