import { useMemo } from 'react';

import { selectSearchResults } from '../../store/index.js';
import { useWindowedRows } from '../common/useWindowedRows.js';

export const useClients = ({ query = '' } = {}) => {
  const criteria = useMemo(() => ({ collection: 'clients', query }), [query]);
  const { rows, ...list } = useWindowedRows(selectSearchResults, criteria);
  return { clients: rows, ...list };
};
