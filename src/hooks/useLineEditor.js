import { completeDescription, formatAmountInput } from '@chalkbill/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { isSuggestedLine, parseFormLine } from '../services/editor/index.js';
import { usePriceBook } from './usePriceBook.js';
import { useProfile } from './useProfile.js';

const MIN_QUERY_LENGTH = 2;

/** The field that the owner most likely opened the line to change, or null. */
const getInitialFieldName = line => {
  if (line.description === '') {
    return 'description';
  }
  return line.unitPrice === null || isSuggestedLine(line) ? 'unitPrice' : null;
};

/** The expanded line at `index`: its parsed values, completions and price source rules. */
export const useLineEditor = ({ form, index, format }) => {
  const { control, setValue } = form;
  const formLine = useWatch({ control, name: `lines.${index}` });
  const line = parseFormLine(formLine, format);
  const [initialFieldName] = useState(() => getInitialFieldName(line));

  const { prices } = usePriceBook();
  const { trade } = useProfile();
  const [typedText, setTypedText] = useState('');
  const query = useDeferredValue(typedText.trim());
  const completions = useMemo(
    () =>
      query.length < MIN_QUERY_LENGTH
        ? []
        : completeDescription(prices, query, { trade, ...format }),
    [format, prices, query, trade],
  );

  const getPath = fieldName => `lines.${index}.${fieldName}`;

  const setFields = fields =>
    Object.entries(fields)
      .filter(([name, value]) => value !== form.getValues(getPath(name)))
      .forEach(([name, value]) => setValue(getPath(name), value));

  return {
    line,
    hasOwnTaxRate: formLine.taxRatePct !== '',
    initialFieldName,
    completions,
    getPath,

    changeDescription: description => {
      setFields({ description });
      setTypedText(description);
    },

    changeUnitPrice: unitPrice =>
      setFields({ unitPrice, priceSource: 'stated', basePrice: null }),

    confirmPrice: () => setFields({ priceSource: 'stated' }),

    /** A price that the owner stated is never replaced. */
    applyCompletion: ({ description, unit, unitPrice, priceSource }) => {
      const hasStatedPrice =
        line.priceSource === 'stated' && line.unitPrice !== null;
      setFields({ description, unit });
      if (!hasStatedPrice) {
        setFields({
          unitPrice:
            unitPrice === null ? '' : formatAmountInput(unitPrice, format),
          priceSource: priceSource ?? 'stated',
          basePrice: null,
        });
      }
      setTypedText('');
      form.setFocus(getPath('quantity'));
    },
  };
};
