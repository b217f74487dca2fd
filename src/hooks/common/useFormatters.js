import {
  formatAmount,
  formatAmountInput,
  formatDate,
  formatDecimal,
  parseAmount,
  parseDecimal,
} from '@chalkbill/core';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { selectLocaleSettings } from '../../store/index.js';

const selectFormatters = createSelector(
  [selectLocaleSettings],
  ({ locale, region, deviceCurrency }) => ({
    locale,
    region,
    deviceCurrency,
    formatAmount: (amount, currency) =>
      formatAmount(amount, { currency, locale }),
    formatAmountInput: (amount, currency) =>
      formatAmountInput(amount, { currency, locale }),
    parseAmount: (text, currency) => parseAmount(text, { currency, locale }),
    formatDecimal: value => formatDecimal(value, { locale }),
    parseDecimal: text => parseDecimal(text, { locale }),
    formatDate: (date, options) => formatDate(date, { ...options, locale }),
  }),
);

/** Core's formatters and parsers, bound to the phone's locale. */
export const useFormatters = () => useSelector(selectFormatters);
