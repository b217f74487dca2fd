import { useMemo } from 'react';

import { selectSearchResults } from '../../store/index.js';
import { useWindowedRows } from '../common/useWindowedRows.js';

export const usePrices = ({ query = '' } = {}) => {
  const criteria = useMemo(() => ({ collection: 'prices', query }), [query]);
  const { rows, ...list } = useWindowedRows(selectSearchResults, criteria);
  return { prices: rows, ...list };
};
