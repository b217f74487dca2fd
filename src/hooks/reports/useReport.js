import {
  formatMonth,
  getMonth,
  getMonthlyReceived,
  getPeriodReport,
  getTrailingYearPeriod,
} from '@chalkbill/core';
import { useMemo, useState } from 'react';

import { useDashboard } from '../documents/useDashboard.js';
import { useDocumentSummaries } from '../documents/useDocumentSummaries.js';
import { useFormatters } from '../common/useFormatters.js';
import { usePeriod } from './usePeriod.js';
import { useToday } from '../common/useToday.js';

export const useReport = () => {
  const { locale } = useFormatters();
  const { summaries, isLoading } = useDocumentSummaries();
  const { rollup, currencies, documentCount } = useDashboard();
  const periodPicker = usePeriod(getTrailingYearPeriod(useToday()));
  const [selectedCurrency, selectCurrency] = useState(null);
  const { from, to } = periodPicker.period;
  const defaultCurrency = currencies[0].currency;

  const totals = useMemo(
    () =>
      getPeriodReport(isLoading ? [] : summaries, {
        from,
        to,
        defaultCurrency,
      }),
    [defaultCurrency, from, isLoading, summaries, to],
  );

  const chartCurrencies = currencies.map(({ currency }) => currency);
  const currency = chartCurrencies.includes(selectedCurrency)
    ? selectedCurrency
    : defaultCurrency;
  const months = getMonthlyReceived(rollup, {
    currency,
    lastMonth: getMonth(to),
  }).map(({ month, received }) => ({
    month,
    received,
    label: formatMonth(month, { locale }),
    shortLabel: formatMonth(month, { locale, style: 'short' }),
  }));

  return {
    isEmpty: documentCount === 0,
    isLoading,
    periodPicker,
    totals,
    chart: {
      months,
      currency,
      currencies: chartCurrencies,
      onSelectCurrency: selectCurrency,
    },
  };
};
