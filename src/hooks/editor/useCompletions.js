import { completeDescription } from '@chalkbill/core';
import { useDeferredValue, useMemo } from 'react';

import { usePriceBook } from '../prices/usePriceBook.js';
import { useProfile } from '../profile/useProfile.js';

const MIN_QUERY_LENGTH = 2;

/** Draft lines from the price book and the trade's presets that match `typedText`. */
export const useCompletions = (typedText, currency) => {
  const { prices } = usePriceBook();
  const { trade } = useProfile();
  const query = useDeferredValue(typedText.trim());

  return useMemo(
    () =>
      query.length < MIN_QUERY_LENGTH
        ? []
        : completeDescription(prices, query, { trade, currency }),
    [currency, prices, query, trade],
  );
};
