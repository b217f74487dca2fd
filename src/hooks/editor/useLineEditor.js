import { formatAmountInput } from '@chalkbill/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { isSuggestedLine, parseFormLine } from '../../services/editor/index.js';

/** The field that the owner most likely opened the line to change, or null. */
const getInitialFieldName = line => {
  if (line.description === '') {
    return 'description';
  }
  if (line.quantity === null) {
    return 'quantity';
  }
  return line.unitPrice === null || isSuggestedLine(line) ? 'unitPrice' : null;
};

/** Edits the expanded line at `index`, keeping its price source accurate. */
export const useLineEditor = ({ form, index, format }) => {
  const { control, setValue } = form;
  const getPath = fieldName => `lines.${index}.${fieldName}`;
  const getFormLine = () => form.getValues(`lines.${index}`);
  const [initialFieldName] = useState(() =>
    getInitialFieldName(parseFormLine(getFormLine(), format)),
  );
  const basePrice = useWatch({ control, name: getPath('basePrice') });

  const setFields = fields =>
    Object.entries(fields)
      .filter(([name, value]) => value !== form.getValues(getPath(name)))
      .forEach(([name, value]) => setValue(getPath(name), value));

  return {
    basePrice,
    hasOwnTaxRate: getFormLine().taxRatePct !== '',
    initialFieldName,
    getPath,

    changeDescription: description => setFields({ description }),

    changeUnitPrice: unitPrice =>
      setFields({ unitPrice, priceSource: 'stated', basePrice: null }),

    confirmPrice: () => setFields({ priceSource: 'stated' }),

    /** A price that the owner stated is never replaced. */
    applyCompletion: ({ description, unit, unitPrice, priceSource }) => {
      const line = parseFormLine(getFormLine(), format);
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
      form.setFocus(getPath('quantity'));
    },
  };
};
