import { readLines } from '@chalkbill/core';
import { useMemo } from 'react';

import { getErrorMessage } from '../../config/errorMessages.js';
import { useFormatters } from '../common/useFormatters.js';
import { usePriceBook } from '../prices/usePriceBook.js';
import { useProfile } from '../profile/useProfile.js';
import { useUnsavedText } from '../common/useUnsavedText.js';

/** Reads a typed note into draft lines on the phone, with no server call. */
export const useQuickEntry = ({ documentId, currency }) => {
  const [text, setText] = useUnsavedText('quickEntry', documentId);
  const { locale } = useFormatters();
  const { prices: priceBook } = usePriceBook();
  const { trade } = useProfile();

  const result = useMemo(() => {
    try {
      const options = { currency, locale, trade, priceBook };
      return { draftLines: readLines(text, options) };
    } catch (error) {
      return { draftLines: [], errorMessage: getErrorMessage(error) };
    }
  }, [currency, locale, priceBook, text, trade]);

  return { text, setText, ...result };
};
