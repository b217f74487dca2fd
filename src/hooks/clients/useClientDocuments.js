import { createRollup, getDashboardFigures } from '@chalkbill/core';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectDocumentRows } from '../../store/index.js';
import { useProfile } from '../profile/useProfile.js';
import { useToday } from '../common/useToday.js';

export const useClientDocuments = clientId => {
  const today = useToday();
  const defaultCurrency = useProfile()?.currency;
  const criteria = useMemo(() => ({ clientId }), [clientId]);
  const documents = useSelector(
    state => selectDocumentRows(state, criteria).rows,
    shallowEqual,
  );
  const isLoading = useSelector(
    state => selectDocumentRows(state, criteria).isLoading,
  );
  const balances = useMemo(
    () =>
      getDashboardFigures(createRollup(documents), { today, defaultCurrency })
        .currencies,
    [defaultCurrency, documents, today],
  );
  return { documents, balances, isLoading };
};
